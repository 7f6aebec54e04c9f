export { useServerEvent, useSocketConnected } from './hooks';
export { emit, emitWithAck, onServerEvent } from './socket';
export { useServerSync } from './use-server-sync';

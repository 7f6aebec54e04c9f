export * from './factories';
export { phone } from './phone';
export * from './render';
export * from './server';
export { socket } from './socket';

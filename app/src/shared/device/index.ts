export { connectionChanged, connectionSlice, useIsOffline, watchNetwork } from './connection';
export * from './foreground';
export * from './ids';
export * from './location';
export { mapsLink } from './maps-link';

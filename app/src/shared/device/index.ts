export * from './connection';
export * from './foreground';
export * from './ids';
export * from './location';

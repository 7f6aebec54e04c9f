export { useRole, useSession, useUser } from './hooks';
export { restoreSession, signIn, wipeDevice } from './lifecycle';
export * from './slice';

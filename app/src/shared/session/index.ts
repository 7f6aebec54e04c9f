export { useRole, useSession, useUser } from './hooks';
export { restoreSession, signIn, wipeDevice } from './lifecycle';
export {
  sessionSlice,
  signedIn,
  signedOut,
  userReceived,
  type Session,
  type WithSession,
} from './slice';

import type { User } from '@multiservice/domain';
import { forgetSavedFiles } from '../device/files';
import { forgetPictures } from '../device/pictures';
import { clearNotifications } from '../device/notifications';
import type { Thunk } from '../store';
import { sessionSlice, signedIn, signedOut, type WithSession } from './slice';
import { tokenStore } from './token-store';

const KEYCHAIN_RETRY_MS = 1000;

/** A locked iPhone can refuse a keychain read, which must never look like being signed out. */
async function readTokenPatiently(): Promise<string | null> {
  for (;;) {
    try {
      return await tokenStore.read();
    } catch {
      await new Promise((resolve) => setTimeout(resolve, KEYCHAIN_RETRY_MS));
    }
  }
}

export const restoreSession = (): Thunk<Promise<void>, WithSession> => async (dispatch, state) => {
  const token = state().session.signedIn ? await readTokenPatiently() : null;
  dispatch(token ? sessionSlice.actions.tokenRestored(token) : signedOut({ erased: false }));
};

export const signIn =
  (token: string, user: User | null): Thunk<Promise<void>> =>
  async (dispatch) => {
    await tokenStore.write(token);
    dispatch(signedIn({ token, user }));
  };

/** What a user leaves outside the store. One part failing must not spare the others. */
export async function wipeDevice(): Promise<void> {
  await Promise.allSettled([
    tokenStore.clear(),
    forgetPictures(),
    forgetSavedFiles(),
    clearNotifications(),
  ]);
}

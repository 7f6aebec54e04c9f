import type { User } from '@multiservice/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Session {
  /** False until the keychain has been read after a start. */
  ready: boolean;
  /** Kept in the app's storage, which a reinstall clears while the keychain survives. */
  signedIn: boolean;
  token: string | null;
  /** Null until Profile setup. */
  user: User | null;
  /** The last session ended because the account was erased. */
  erased: boolean;
}

export interface WithSession {
  session: Session;
}

const NOBODY: Session = { ready: false, signedIn: false, token: null, user: null, erased: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState: NOBODY,
  reducers: {
    signedIn: (_, { payload }: PayloadAction<{ token: string; user: User | null }>) => ({
      ...NOBODY,
      ...payload,
      ready: true,
      signedIn: true,
    }),
    signedOut: (_, { payload }: PayloadAction<{ erased: boolean }>) => ({
      ...NOBODY,
      ...payload,
      ready: true,
    }),
    tokenRestored(session, { payload }: PayloadAction<string>) {
      session.token = payload;
      session.ready = true;
    },
    userReceived(session, { payload }: PayloadAction<User>) {
      if (session.signedIn) session.user = payload;
    },
  },
});

export const { signedIn, signedOut, userReceived } = sessionSlice.actions;

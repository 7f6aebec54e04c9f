import NetInfo from '@react-native-community/netinfo';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

interface Connection {
  /** The phone has a network. */
  network: boolean;
  /** The latest request reached the server. */
  server: boolean;
}

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { network: true, server: true } as Connection,
  reducers: {
    connectionChanged(connection, { payload }: PayloadAction<Partial<Connection>>) {
      Object.assign(connection, payload);
    },
  },
  selectors: { isOffline: ({ network, server }) => !network || !server },
});

export const { connectionChanged } = connectionSlice.actions;

/** True with no network, and also when the server cannot be reached. */
export const useIsOffline = (): boolean => useSelector(connectionSlice.selectors.isOffline);

export function watchNetwork(onChange: (connected: boolean) => void): () => void {
  // By default netinfo probes a Google address. Our own server is the one that matters.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}

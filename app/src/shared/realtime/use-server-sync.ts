import { ORDER_ROLES, isOneOf } from '@multiservice/domain';
import { useEffect, useRef } from 'react';
import { api, applyOrder, commonApi, useActiveOrdersQuery, useMeQuery } from '../api';
import { connectionChanged, useIsOffline, useOnForeground, watchNetwork } from '../device';
import { signedOut, useSession } from '../session';
import { useAppDispatch, type Thunk } from '../store';
import { useServerEvent } from './hooks';
import { reconnectNow, stayConnected } from './socket';

/** Recovers an event that was lost although the socket stayed up. */
const BACKSTOP_MS = 15_000;
const PROBE_MS = 2000;

/** Refetches every query that a mounted screen uses, unless it is being fetched already. */
const refetchShown = api.internalActions.onOnline;

const probeServer = (): Thunk<void, never> => (dispatch) =>
  void dispatch(
    commonApi.endpoints.health.initiate(undefined, { subscribe: false, forceRefetch: true }),
  );

function useRecovery(): void {
  const dispatch = useAppDispatch();
  const offline = useIsOffline();
  const catchUp = (): void => {
    reconnectNow();
    dispatch(refetchShown());
  };
  useOnForeground(catchUp);
  useEffect(() => watchNetwork((network) => dispatch(connectionChanged({ network }))), [dispatch]);
  useEffect(() => {
    if (!offline) return;
    const probing = setInterval(() => dispatch(probeServer()), PROBE_MS);
    return () => clearInterval(probing);
  }, [offline, dispatch]);

  const wasOffline = useRef(offline);
  useEffect(() => {
    if (wasOffline.current && !offline) catchUp();
    wasOffline.current = offline;
  });
}

/** Keeps the cache in step with the server. The shell mounts it once. */
export function useServerSync(): void {
  const dispatch = useAppDispatch();
  const { token, user } = useSession();
  const socketToken = user && token;

  useRecovery();
  useMeQuery(undefined, { skip: !token });
  useActiveOrdersQuery(undefined, {
    skip: !socketToken || !isOneOf(ORDER_ROLES, user?.role),
    pollingInterval: BACKSTOP_MS,
    selectFromResult: () => ({}),
  });
  useServerEvent('order:state', (order) => socketToken && dispatch(applyOrder(order)));
  useEffect(() => {
    if (!socketToken) return;
    return stayConnected(socketToken, {
      onConnect: () => dispatch(refetchShown()),
      onFailure: () => dispatch(probeServer()),
      onEnded: (end) => dispatch(signedOut(end)),
    });
  }, [socketToken, dispatch]);
}

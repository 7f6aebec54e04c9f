import type { ServerEvents } from '@multiservice/domain';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { onServerEvent, socket } from './socket';

/** Calls the latest `handler` for each such event while the component is mounted. */
export function useServerEvent<Event extends keyof ServerEvents>(
  event: Event,
  handler: (payload: ServerEvents[Event]) => void,
): void {
  const onEvent = useEffectEvent(handler);
  useEffect(() => onServerEvent(event, (payload) => onEvent(payload)), [event]);
}

function watchLink(onChange: () => void): () => void {
  socket.on('connect', onChange).on('disconnect', onChange);
  return () => void socket.off('connect', onChange).off('disconnect', onChange);
}

/** An effect that depends on this runs again after every reconnect. */
export const useSocketConnected = (): boolean =>
  useSyncExternalStore(watchLink, () => socket.connected);

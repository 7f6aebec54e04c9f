import type {
  Acknowledgement,
  ClientEvent,
  ClientPayload,
  ServerEvents,
} from '@multiservice/domain';
import { io } from 'socket.io-client';
import { SERVER_URL, type ApiError } from '../api';
import { REPLY_TIMEOUT_MS } from '../api/http';

const RETRY_MS = { first: 500, longest: 10_000, afterRefusal: 2000 };

export const socket = io(SERVER_URL, {
  autoConnect: false,
  transports: ['websocket'],
  reconnectionDelay: RETRY_MS.first,
  reconnectionDelayMax: RETRY_MS.longest,
});

export function onServerEvent<Event extends keyof ServerEvents>(
  event: Event,
  handler: (payload: ServerEvents[Event]) => void,
): () => void {
  socket.on<string>(event, handler);
  return () => void socket.off<string>(event, handler);
}

/** Sends now or not at all: Socket.IO would queue it, even for the next user. False if not sent. */
export function emit<Event extends ClientEvent>(
  event: Event,
  payload: ClientPayload<Event>,
): boolean {
  if (socket.connected) socket.emit<string>(event, payload);
  return socket.connected;
}

/** Resolves once the server accepts the event, and otherwise rejects with an `ApiError`. */
export async function emitWithAck<Event extends ClientEvent>(
  event: Event,
  payload: ClientPayload<Event>,
): Promise<void> {
  if (!socket.connected) throw { kind: 'offline' } satisfies ApiError;
  const answer = (await socket
    .timeout(REPLY_TIMEOUT_MS)
    .emitWithAck<string>(event, payload)
    .catch(() => null)) as Acknowledgement | null;
  if (!answer) throw { kind: socket.connected ? 'timeout' : 'offline' } satisfies ApiError;
  if ('error' in answer) throw { kind: 'refused', ...answer.error } satisfies ApiError;
}

/** Skips what is left of the back-off. */
export function reconnectNow(): void {
  if (socket.active && !socket.connected) socket.disconnect().connect();
}

interface Watchers {
  onConnect: () => void;
  onFailure: () => void;
  onEnded: (end: { erased: boolean }) => void;
}

/** Keeps the socket open with this token until the returned function is called. */
export function stayConnected(token: string, watchers: Watchers): () => void {
  let retry: ReturnType<typeof setTimeout> | undefined;
  // Socket.IO retries a lost link by itself, but not one that the server closed or refused.
  const onDown = (): void => {
    clearTimeout(retry);
    if (!socket.active)
      retry = setTimeout(() => socket.connect(), RETRY_MS.afterRefusal * (0.5 + Math.random()));
  };
  const onError = ({ data }: Error & { data?: { code?: string; erased?: boolean } }): void => {
    if (data?.code === 'signed_out') return watchers.onEnded({ erased: data.erased === true });
    watchers.onFailure();
    onDown();
  };
  const listeners = Object.entries({
    connect: watchers.onConnect,
    connect_error: onError,
    disconnect: onDown,
    'session:ended': watchers.onEnded,
  });

  for (const [event, listener] of listeners) socket.on(event, listener);
  socket.auth = { token };
  socket.connect();
  return () => {
    for (const [event, listener] of listeners) socket.off(event, listener);
    clearTimeout(retry);
    socket.disconnect();
    socket.sendBuffer = [];
  };
}

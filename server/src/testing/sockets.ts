import type { ServerEvents } from '@multiservice/domain';
import { io } from 'socket.io-client';

const PATIENCE_MS = 30_000;

/** A socket that remembers every event. A refused connection throws an error with `data.code`. */
export async function connect(url: string, token: string) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  const log: [event: string, payload: any][] = [];
  socket.onAny((event, payload) => log.push([event, payload]));
  await new Promise<void>((connected, refused) =>
    socket.on('connect', connected).on('connect_error', refused),
  );

  const heard = <Event extends keyof ServerEvents>(event: Event): ServerEvents[Event][] =>
    log.filter(([name]) => name === event).map(([, payload]) => payload);

  return {
    socket,
    log,
    heard,
    /** The first such event, whether it has already come or is still to come. */
    async hears<Event extends keyof ServerEvents>(
      event: Event,
      matches: (payload: ServerEvents[Event]) => unknown = () => true,
    ) {
      for (const giveUpAt = Date.now() + PATIENCE_MS; Date.now() < giveUpAt;) {
        const found = heard(event).find(matches);
        if (found) return found;
        await new Promise((wake) => setTimeout(wake, 5));
      }
      throw new Error(`No such ${event} came. Heard: ${JSON.stringify(log)}`);
    },
    /** Emits, and gives the acknowledgement. */
    ask: (event: string, payload?: unknown) =>
      socket.timeout(PATIENCE_MS).emitWithAck(event, payload),
  };
}

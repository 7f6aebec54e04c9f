import type { Server as HttpServer } from 'node:http';
import {
  clientEvents,
  type Acknowledgement,
  type ClientEvent,
  type ClientPayload,
  type ServerEvents,
} from '@multiservice/domain';
import { Server as SocketServer, type DefaultEventsMap, type Socket } from 'socket.io';
import type { Visitor } from '../caller';
import type { Channel } from '../database/database';
import { toRefusal } from '../failure';
import { MAX_BODY_BYTES, type Gate } from '../gate';
import { parseInput, Refusal } from '../refusal';
import { Relay } from './relay';

const MAX_SOCKETS_PER_USER = 20;

/** User ids. Empty sides of an order may be passed as they are. */
export type Recipients = readonly (string | null | undefined)[];

type UserSocket = Socket<DefaultEventsMap, DefaultEventsMap, DefaultEventsMap, Visitor>;
type Handler<Event extends ClientEvent> = (user: Visitor, payload: ClientPayload<Event>) => unknown;
type Reply = <Event extends keyof ServerEvents>(event: Event, payload: ServerEvents[Event]) => void;
type Delivery = [userIds: string[], event: keyof ServerEvents, payload: unknown, session?: string];

/** Socket.IO. An event goes to every socket of the users it concerns, on whichever process. */
export class Realtime {
  private readonly io: SocketServer;
  private readonly relay?: Relay<Delivery>;
  private readonly sockets = new Map<string, Set<UserSocket>>();
  private readonly handlers = new Map<string, Handler<never>>();
  private readonly greeters: ((user: Visitor, reply: Reply) => Promise<void>)[] = [];
  private draining = false;

  constructor(
    http: HttpServer,
    private readonly gate: Gate,
    channel?: Channel,
  ) {
    this.relay = channel && new Relay(channel, gate.log);
    this.io = new SocketServer(http, {
      serveClient: false,
      maxHttpBufferSize: MAX_BODY_BYTES,
      allowRequest: (_, answer) => answer(null, !this.draining),
    });
    this.io.use((socket, next) => {
      this.admit(socket)
        .then(() => gate.limiter.take('requestsPerUser', socket.data.id))
        .then(
          () => next(),
          (error: unknown) => {
            const data = toRefusal(error, gate.log, 'connect').toBody('vi').error;
            next(Object.assign(new Error(data.code), { data }));
          },
        );
    });
    this.io.on('connection', (socket) => this.welcome(socket));
  }

  async start(): Promise<void> {
    // Clients resync when they reconnect, which recovers whatever was lost in a gap.
    await this.relay?.listen(
      (delivery) => this.deliver(delivery),
      () => this.dropConnections(),
    );
  }

  /** Handles an event from the app. Its acknowledgement carries a refusal that `handler` throws. */
  on<Event extends ClientEvent>(event: Event, handler: Handler<Event>): void {
    this.handlers.set(event, handler);
  }

  onConnect(greeter: (user: Visitor, reply: Reply) => Promise<void>): void {
    this.greeters.push(greeter);
  }

  emit<Event extends keyof ServerEvents>(
    to: Recipients,
    event: Event,
    payload: ServerEvents[Event],
  ): void {
    const userIds = to.filter((id, index): id is string => !!id && to.indexOf(id) === index);
    if (userIds.length) this.broadcast([userIds, event, payload]);
  }

  /** Closes the sockets of one token or, with no `sessionId`, of all the user's tokens. */
  endSession(userId: string, how: { sessionId?: string; erased: boolean }): void {
    this.broadcast([[userId], 'session:ended', { erased: how.erased }, how.sessionId]);
  }

  /** Who is connected to this process. */
  visitors(): Visitor[] {
    return [...this.sockets.values()].flatMap((own) => [...own].map((socket) => socket.data));
  }

  refuseSockets(): void {
    this.draining = true;
    this.dropConnections();
  }

  async close(): Promise<void> {
    this.io.engine.close();
    await this.relay?.drain();
  }

  /** Closes the transport and not the socket, so that clients reconnect by themselves. */
  private dropConnections(): void {
    for (const socket of this.io.sockets.sockets.values()) socket.conn.close();
  }

  private broadcast(delivery: Delivery): void {
    this.deliver(delivery);
    this.relay?.send(delivery);
  }

  private deliver([userIds, event, payload, sessionId]: Delivery): void {
    for (const userId of userIds)
      for (const socket of this.sockets.get(userId) ?? []) {
        if (sessionId && socket.data.sessionId !== sessionId) continue;
        socket.emit(event, payload);
        if (event === 'session:ended') socket.disconnect(true);
      }
  }

  private async admit(socket: UserSocket): Promise<void> {
    const { token } = socket.handshake.auth;
    const visitor = typeof token === 'string' && (await this.gate.authenticate(token));
    if (!visitor) throw new Refusal('signed_out');
    socket.data = visitor;
  }

  private welcome(socket: UserSocket): void {
    const { id } = socket.data;
    const own = this.sockets.get(id) ?? new Set();
    this.sockets.set(id, own.add(socket));
    socket.on('disconnect', () => {
      own.delete(socket);
      if (!own.size) this.sockets.delete(id);
    });
    if (own.size > MAX_SOCKETS_PER_USER) own.values().next().value?.disconnect(true);

    socket.onAny((event: ClientEvent, ...rest: unknown[]) => {
      const last = rest.at(-1);
      const acknowledge = typeof last === 'function' ? last : undefined;
      void this.receive(socket, event, rest[0]).then((answer) => acknowledge?.(answer));
    });
    for (const greet of this.greeters)
      greet(socket.data, (event, payload) => socket.emit(event, payload)).catch((err: unknown) => {
        this.gate.log.warn({ err, userId: id }, 'greeting failed');
        socket.conn.close();
      });
  }

  private async receive(
    socket: UserSocket,
    event: ClientEvent,
    payload: unknown,
  ): Promise<Acknowledgement> {
    try {
      // Positions are many and their own query checks the sender. Anything else looks afresh.
      const isPosition = event === 'position:send';
      this.gate.limiter.take(isPosition ? 'positionsPerUser' : 'requestsPerUser', socket.data.id);
      if (!isPosition) await this.admit(socket);
      const handler = this.handlers.get(event);
      if (!handler) throw new Refusal('not_found');
      await handler(socket.data, parseInput<unknown>(clientEvents[event], payload) as never);
      return { ok: true };
    } catch (error) {
      const during = this.handlers.has(event) ? event : 'socket event';
      return toRefusal(error, this.gate.log, during).toBody(socket.data.language);
    }
  }
}

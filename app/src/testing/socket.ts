import type { ServerEvents } from '@multiservice/domain';
import { act } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';

const events = new EventEmitter().setMaxListeners(0);
const accept: (event: string, payload: any) => Promise<object> = async () => ({ ok: true });

/** Stands in for the Socket.IO client. `push`, `drop` and `restore` play the server. */
export const socket = {
  connected: false,
  active: false,
  auth: {},
  /** What the app emitted. */
  sent: [] as [event: string, payload: any][],
  /** Answers what the app emits with an acknowledgement. */
  acknowledge: accept,
  /** While false, attempts to connect get nowhere. */
  reachable: true,

  push: <Event extends keyof ServerEvents>(event: Event, payload: ServerEvents[Event]) =>
    act(async () => void events.emit(event, payload)),
  drop: () =>
    act(async () => {
      Object.assign(socket, { connected: false, reachable: false });
      events.emit('disconnect', 'transport close');
    }),
  restore: () =>
    act(async () => {
      socket.reachable = true;
      socket.connect();
    }),
  refuse: (data: object) =>
    act(async () => {
      Object.assign(socket, { connected: false, active: false });
      events.emit('connect_error', Object.assign(new Error('refused'), { data }));
    }),
  reset() {
    Object.assign(socket, { connected: false, reachable: true, sent: [], acknowledge: accept });
  },

  on(event: string, listener: (...args: any[]) => void) {
    events.on(event, listener);
    return socket;
  },
  off(event: string, listener: (...args: any[]) => void) {
    events.off(event, listener);
    return socket;
  },
  connect() {
    Object.assign(socket, { active: true, connected: socket.reachable });
    if (socket.connected) events.emit('connect');
    return socket;
  },
  disconnect() {
    Object.assign(socket, { active: false, connected: false });
    events.emit('disconnect', 'io client disconnect');
    return socket;
  },
  emit: (event: string, payload: unknown) => socket.sent.push([event, payload]),
  timeout: () => socket,
  emitWithAck(event: string, payload: unknown) {
    socket.emit(event, payload);
    return socket.acknowledge(event, payload);
  },
};

import type { Server, Tx } from './server';

type Listener<Value> = (tx: Tx, value: Value) => Promise<void> | void;

/** Lets a feature move the features above it, inside its own transaction, without importing them. */
export class Hook<Value> {
  private readonly listeners = new WeakMap<Server, Listener<Value>[]>();

  on(server: Server, listener: Listener<Value>): void {
    this.listeners.set(server, [...(this.listeners.get(server) ?? []), listener]);
  }

  /** A listener refuses by throwing. */
  async raise(tx: Tx, value: Value): Promise<void> {
    for (const listener of this.listeners.get(tx.server) ?? []) await listener(tx, value);
  }
}

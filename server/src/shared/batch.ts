/**
 * Gathers what arrives into batches that run one at a time, at least `gapMs` apart. A quiet server
 * adds no wait, and a busy one pays for one query for each batch.
 */
export class Batcher<Item, Result> {
  private next?: { items: Item[]; done: Promise<Result> };
  private rested: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly gapMs: number,
    private readonly run: (items: Item[]) => Promise<Result>,
  ) {}

  /** Resolves with the result of the item's batch. */
  add(item: Item): Promise<Result> {
    this.next ??= this.schedule();
    this.next.items.push(item);
    return this.next.done;
  }

  /** Resolves once everything added so far has run. */
  async drain(): Promise<void> {
    await this.rested;
  }

  private schedule(): { items: Item[]; done: Promise<Result> } {
    const items: Item[] = [];
    const done = this.rested.then(() => {
      this.next = undefined;
      return this.run(items);
    });
    const rest = (): Promise<unknown> => new Promise((wake) => setTimeout(wake, this.gapMs));
    this.rested = done.then(rest, rest);
    return { items, done };
  }
}

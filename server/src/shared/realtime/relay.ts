import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import { Batcher } from '../batch';
import type { Channel } from '../database/database';

const GAP_MS = 15;
/** A NOTIFY holds under 8,000 bytes. */
const PART_LENGTH = 7900;

/**
 * Passes messages to the other server processes. They travel in batches and rest in no table: a
 * long batch is cut into numbered parts, which PostgreSQL delivers together and in order.
 */
export class Relay<Message> {
  private readonly origin = randomUUID();
  private readonly batcher: Batcher<Message, void>;
  private unsent = false;

  constructor(
    private readonly channel: Channel,
    log: Logger,
  ) {
    this.batcher = new Batcher(GAP_MS, (messages) =>
      this.publish(messages).catch((err: unknown) => {
        if (!this.unsent) log.warn({ err }, 'events did not reach the other servers');
        this.unsent = true;
      }),
    );
  }

  send(message: Message): void {
    void this.batcher.add(message);
  }

  listen(onMessage: (message: Message) => void, onGap: () => void): Promise<void> {
    let text = '';
    return this.channel.listen(
      (part) => {
        const [origin, partsLeft, content = ''] = part.split(' ');
        if (origin === this.origin) return;
        text += content;
        if (partsLeft !== '0') return;
        const batch = Buffer.from(text, 'base64').toString();
        text = '';
        (JSON.parse(batch) as Message[]).forEach(onMessage);
      },
      () => {
        // The rest of a batch that the outage cut short will never come.
        text = '';
        onGap();
      },
    );
  }

  drain(): Promise<void> {
    return this.batcher.drain();
  }

  private async publish(messages: Message[]): Promise<void> {
    const text = Buffer.from(JSON.stringify(messages)).toString('base64');
    const count = Math.ceil(text.length / PART_LENGTH);
    await this.channel.publish(
      Array.from({ length: count }, (_, index) => {
        const content = text.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH);
        return `${this.origin} ${count - index - 1} ${content}`;
      }),
    );
    this.unsent = false;
  }
}

import { setTimeout as sleep } from 'node:timers/promises';
import type { ArgsOf, ReplyOf, Route } from '@multiservice/domain';
import type { Random } from '../random';
import type { Person, World } from '../world';

const LOST_REPLIES = 0.04;
const EARLY_TIMEOUTS = 0.02;
const RETRY_MS = 40;

/** No answer came, so the caller cannot tell whether the write happened. */
export class NoAnswer extends Error {}

/** A bad connection to servers that come and go. */
export class Network {
  readonly counts = { requests: 0, droppedReplies: 0, unreachable: 0, unavailable: 0 };

  constructor(
    private readonly servers: World[],
    private readonly random: Random,
    private readonly givenUp: AbortSignal,
  ) {}

  async once<R extends Route>(person: Person, route: R, args?: ArgsOf<R>): Promise<ReplyOf<R>> {
    this.givenUp.throwIfAborted();
    const { random, counts } = this;
    counts.requests++;
    const answer = random.pick(this.servers).call(route, args, person.token);
    const isWrite = route.method !== 'GET';
    if (isWrite && random.chance(LOST_REPLIES + EARLY_TIMEOUTS)) {
      const handled = answer.catch(() => {});
      // After an early timeout, whatever the phone sends next races the request itself.
      if (random.chance(LOST_REPLIES / (LOST_REPLIES + EARLY_TIMEOUTS))) await handled;
      counts.droppedReplies++;
      throw new NoAnswer();
    }
    try {
      return await answer;
    } catch (error: any) {
      if (error.status && error.code !== 'unavailable') throw error;
      counts[error.status ? 'unavailable' : 'unreachable']++;
      await sleep(RETRY_MS);
      throw new NoAnswer();
    }
  }

  /** Repeats the same request until it is answered. An `expected` refusal gives undefined. */
  async insist<R extends Route>(
    person: Person,
    route: R,
    args?: ArgsOf<R>,
    expected: string[] = [],
  ): Promise<ReplyOf<R> | undefined> {
    for (;;) {
      try {
        return await this.once(person, route, args);
      } catch (error: any) {
        if (expected.includes(error.code)) return undefined;
        if (!(error instanceof NoAnswer)) throw error;
      }
    }
  }
}

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@multiservice/domain';
import { and, gt, lte, sql } from 'drizzle-orm';
import type { Clock } from './clock';
import type { Db } from './database/database';
import { arg, prepared, statement } from './database/prepared';
import { Refusal } from './refusal';
import { rateCounts } from './tables';

/** Each is well above real use. Those per address allow for thousands behind a carrier's NAT. */
export const RATE_LIMITS = {
  requestsPerUser: { max: 6000, windowMs: MINUTE_MS },
  positionsPerUser: { max: 1200, windowMs: MINUTE_MS },
  messagesPerUser: { max: 120, windowMs: MINUTE_MS },
  photosPerUser: { max: 300, windowMs: HOUR_MS },
  downloadsPerUser: { max: 20, windowMs: HOUR_MS },
  codesPerAddress: { max: 300, windowMs: HOUR_MS },
  signedOutPerAddress: { max: 1200, windowMs: MINUTE_MS },
};
export type RateRule = keyof typeof RATE_LIMITS;

/** A process tells the others once it has used this share of a limit, so light use costs no write. */
const SHARE_WORTH_TELLING = 0.05;

interface Count {
  rule: RateRule;
  subject: string;
  endsAt: number;
  remaining: number;
  untold: number;
}

const spend = statement(sql`
  with news as (
    select * from unnest(${arg('rules')}::text[], ${arg('subjects')}::text[],
      ${arg('ends')}::timestamptz[], ${arg('maxes')}::int[], ${arg('used')}::int[]
    ) as n(rule, subject, ends_at, max, used)
  )
  insert into rate_counts as c (rule, subject, ends_at, remaining, max)
  select rule, subject, ends_at, max - used, max from news order by subject, rule
  on conflict (subject, rule, ends_at)
  do update set remaining = c.remaining - (excluded.max - excluded.remaining)`);

const findSpent = prepared((db) =>
  db
    .select()
    .from(rateCounts)
    .where(and(sql`${rateCounts.remaining} <= 0`, gt(rateCounts.endsAt, arg('now')))),
);

/** Counts in memory, so that a check costs no query, and pools the counts through the database. */
export class RateLimiter {
  private readonly counts = new Map<string, Count>();

  constructor(
    private readonly db: Db,
    private readonly clock: Clock,
  ) {}

  /** Counts one use, or refuses it. */
  take(rule: RateRule, subject: string): void {
    const now = this.clock.now().getTime();
    const count = this.countOf(rule, subject, now);
    if (count.remaining <= 0)
      throw new Refusal('too_many_requests', {
        seconds: Math.ceil((count.endsAt - now) / SECOND_MS),
      });
    count.remaining--;
    count.untold++;
  }

  /** Takes back a use that came to nothing. */
  giveBack(rule: RateRule, subject: string): void {
    const count = this.countOf(rule, subject, this.clock.now().getTime());
    count.remaining++;
    count.untold--;
  }

  /** Adds this process's uses to the shared counts, and learns which limits are spent. */
  async share(): Promise<void> {
    const now = this.clock.now();
    const news = [...this.counts.values()].filter(
      ({ rule, untold, remaining }) =>
        untold >= (remaining > 0 ? RATE_LIMITS[rule].max * SHARE_WORTH_TELLING : 1),
    );
    if (news.length) {
      const used = news.map((count) => count.untold);
      await spend(this.db, {
        rules: news.map((count) => count.rule),
        subjects: news.map((count) => count.subject),
        ends: news.map((count) => new Date(count.endsAt).toISOString()),
        maxes: news.map((count) => RATE_LIMITS[count.rule].max),
        used,
      });
      news.forEach((count, index) => (count.untold -= used[index]!));
    }
    for (const { rule, subject, endsAt } of await findSpent(this.db, { now })) {
      const count = this.countOf(rule as RateRule, subject, now.getTime());
      if (count.endsAt === endsAt.getTime()) count.remaining = 0;
    }
  }

  async forgetEnded(): Promise<void> {
    const now = this.clock.now();
    for (const [key, count] of this.counts)
      if (count.endsAt <= now.getTime()) this.counts.delete(key);
    await this.db.delete(rateCounts).where(lte(rateCounts.endsAt, now));
  }

  private countOf(rule: RateRule, subject: string, now: number): Count {
    const { max, windowMs } = RATE_LIMITS[rule];
    const endsAt = now - (now % windowMs) + windowMs;
    const key = rule + subject;
    let count = this.counts.get(key);
    if (count?.endsAt !== endsAt)
      this.counts.set(key, (count = { rule, subject, endsAt, remaining: max, untold: 0 }));
    return count;
  }
}

// What customers see: the offerings of open businesses, and one offering with its slots.
import {
  vietnamDate,
  type ListedOffering,
  type Page,
  type QueryOf,
  type ReplyOf,
  type routes,
} from '@multiservice/domain';
import { and, eq, gt, or, sql } from 'drizzle-orm';
import { folded, wordStartsOf } from '../../shared/database/folded';
import { pageBounds, toPage } from '../../shared/database/paging';
import { orNotFound } from '../../shared/refusal';
import type { Reader } from '../../shared/server';
import { isOnline, providers, users, type ProviderRow } from '../accounts';
import { toOffering } from './offerings';
import { offerings, slots, type OfferingRow } from './tables';

const isApproved = sql`${offerings.type} = any(${providers.serviceTypes})`;
const searched = sql`' ' || ${folded(sql`(${providers.businessName} || ' ' || ${offerings.title})`)}`;

const toListed = (
  row: { offerings: OfferingRow; providers: ProviderRow },
  now: Date,
): ListedOffering => ({
  ...toOffering(row.offerings),
  business: {
    name: row.providers.businessName!,
    premises: row.providers.premises!,
    open: isOnline(row.providers, now),
  },
});

export async function listOpenOfferings(
  { db, now }: Reader,
  query: QueryOf<typeof routes.offerings>,
): Promise<Page<ListedOffering>> {
  const { lat = null, lng = null, type, q = '' } = query;
  const { from, take } = pageBounds(query, 0);
  // Only the order matters here, and it is null for everyone without a position.
  const remoteness = sql`((${providers.premises}->>'lat')::float8 - ${lat}) ^ 2
    + (((${providers.premises}->>'lng')::float8 - ${lng}) * cos(radians(${lat}))) ^ 2`;
  const rows = await db
    .select()
    .from(offerings)
    .innerJoin(providers, eq(providers.userId, offerings.businessId))
    .where(
      and(
        gt(providers.onlineUntil, now),
        isApproved,
        type && eq(offerings.type, type),
        ...wordStartsOf(q).map((word) => sql`(${searched}) ~ ${word}`),
      ),
    )
    .orderBy(remoteness, providers.businessName, providers.userId, offerings.seq)
    .limit(take)
    .offset(from);
  const numbered = rows.map((row, index) => ({ ...row, seq: from + index + 1 }));
  return toPage(numbered, query, (row) => toListed(row, now));
}

export async function viewOffering(
  { db, now }: Reader,
  viewerId: string,
  offeringId: string,
): Promise<ReplyOf<typeof routes.offering>> {
  const [found] = await db
    .select({ offerings, providers })
    .from(offerings)
    .innerJoin(providers, eq(providers.userId, offerings.businessId))
    .innerJoin(users, eq(users.id, offerings.businessId))
    .where(
      and(
        eq(offerings.id, offeringId),
        or(eq(users.id, viewerId), and(eq(users.status, 'active'), isApproved)),
      ),
    );
  const listed = toListed(orNotFound(found), now);
  const today = vietnamDate(now);
  const upcoming = await db
    .select()
    .from(slots)
    .where(
      and(
        eq(slots.offeringId, offeringId),
        gt(slots.end, now),
        or(gt(slots.start, now), eq(slots.date, today)),
      ),
    )
    .orderBy(slots.start, slots.id);
  return {
    ...listed,
    today,
    slots: upcoming.map(({ businessId, date, start, end, ...slot }) => ({
      ...slot,
      start: start.toISOString(),
      end: end.toISOString(),
    })),
  };
}

import {
  TRIP_TYPES,
  type Order,
  type Page,
  type Party,
  type Point,
  type QueryOf,
  type Role,
  type routes,
} from '@multiservice/domain';
import { and, desc, eq, inArray, isNull, lt, sql, type SQL } from 'drizzle-orm';
import type { Caller } from '../../shared/caller';
import { onePage, pageBounds, toPage } from '../../shared/database/paging';
import { arg, prepared, type Prepared } from '../../shared/database/prepared';
import { Refusal } from '../../shared/refusal';
import type { Reader } from '../../shared/server';
import { orders } from './tables';
import { fullOrder, sidesOf, toOrder, type FullOrder } from './view';

const RECENT_TRIPS = 30;
const RECENT_DESTINATIONS = 5;

const byId = prepared((db) =>
  db
    .select(fullOrder)
    .from(orders)
    .where(eq(orders.id, arg('orderId'))),
);

export const findOrder = async ({ db }: Reader, orderId: string): Promise<FullOrder | undefined> =>
  (await byId(db, { orderId }))[0];

export const findOrders = ({ db }: Reader, orderIds: string[]): Promise<FullOrder[]> =>
  db.select(fullOrder).from(orders).where(inArray(orders.id, orderIds));

/** To a stranger, an order does not exist. */
export function asParty<Found extends FullOrder>(order: Found | undefined, userId: string): Found {
  if (!order || !sidesOf(order, userId).length) throw new Refusal('not_found');
  return order;
}

export const ownOrder = async (
  reader: Reader,
  orderId: string,
  userId: string,
): Promise<FullOrder> => asParty(await findOrder(reader, orderId), userId);

type Lists = Record<'all' | 'active', Prepared<FullOrder[]>>;

function listsOf(party: Party): Lists {
  const list = (filter?: SQL): Prepared<FullOrder[]> =>
    prepared((db) =>
      db
        .select(fullOrder)
        .from(orders)
        .where(
          and(
            eq(orders[`${party}Id`], arg('userId')),
            lt(orders.seq, arg('from')),
            sql`coalesce(${orders.type} = ${arg('type')}, true)`,
            filter,
          ),
        )
        .orderBy(filter ? sql`${orders.seq} + 0 desc` : desc(orders.seq))
        .limit(sql.placeholder('take')),
    );
  // "+ 0" keeps the few active orders from being sought along the index of the whole history.
  return { all: list(), active: list(isNull(orders.endedAt)) };
}

const LISTS: Partial<Record<Role, Lists>> = {
  customer: listsOf('customer'),
  driver: listsOf('provider'),
  merchant: listsOf('merchant'),
};

export async function listOrders(
  { db }: Reader,
  user: Caller,
  query: QueryOf<typeof routes.orders>,
): Promise<Page<Order>> {
  const list = LISTS[user.role]?.[query.only ?? 'all'];
  const rows = await list?.(db, {
    userId: user.id,
    type: query.type ?? null,
    ...pageBounds(query),
  });
  return toPage(rows ?? [], query, (order) => toOrder(order, user.id));
}

const latestTrips = prepared((db) =>
  db
    .select({ dropoff: orders.dropoff })
    .from(orders)
    .where(and(eq(orders.customerId, arg('customerId')), inArray(orders.type, TRIP_TYPES)))
    .orderBy(desc(orders.seq))
    .limit(RECENT_TRIPS),
);

export async function recentDestinations({ db }: Reader, customerId: string): Promise<Page<Point>> {
  const byAddress = new Map<string, Point>();
  for (const { dropoff } of await latestTrips(db, { customerId }))
    if (dropoff && !byAddress.has(dropoff.address)) byAddress.set(dropoff.address, dropoff);
  return onePage([...byAddress.values()].slice(0, RECENT_DESTINATIONS));
}

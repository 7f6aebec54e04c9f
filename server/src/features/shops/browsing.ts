// What customers see: the open merchants, and one merchant's menu.
import {
  isOneOf,
  kmBetween,
  MAX_DELIVERY_KM,
  METRES_PER_DEGREE,
  SHOP_TYPES,
  type ListedShop,
  type Page,
  type QueryOf,
  type routes,
  type Shop,
  type ShopMenu,
} from '@multiservice/domain';
import { and, eq, gt, not, sql, type SQL } from 'drizzle-orm';
import { folded, wordStartsOf } from '../../shared/database/folded';
import { pageBounds, toPage } from '../../shared/database/paging';
import { arg, prepared } from '../../shared/database/prepared';
import type { Reader } from '../../shared/server';
import { averageRating, isOnline, providers, users, type ProviderRow } from '../accounts';
import { catalogItems, shownItem } from './tables';

const SAMPLE_ITEMS = sql.raw('3');
/** Distances are rounded to 0.1 km before they are held against the limit. */
const REACH_M = sql.raw(String(MAX_DELIVERY_KM * 1000 + 50));

const isListed = and(
  eq(users.id, providers.userId),
  eq(users.role, 'merchant'),
  eq(users.status, 'active'),
);

// Null without a position. Over 10 km the flat distance is within a metre of the great circle.
const premises = (axis: 'lat' | 'lng'): SQL => sql.raw(`(providers.premises->>'${axis}')::float8`);
const metres = sql`${sql.raw(String(METRES_PER_DEGREE))} * sqrt((${premises('lat')} - ${arg('lat')}) ^ 2
  + ((${premises('lng')} - ${arg('lng')}) * cos(radians((${premises('lat')} + ${arg('lat')}) / 2))) ^ 2)`;

const onSale = sql`from catalog_items i where i.merchant_id = providers.user_id and not i.hidden`;
/** Items for which every word of the search is in the shop's name or the item's. */
const matching = sql`${onSale} and (' ' || shop.folded_name || ' ' || i.folded_name) ~ all(${arg('words')}::text[])`;

const openShops = prepared((db) =>
  db
    .select({
      provider: providers,
      photoUrl: sql<
        string | null
      >`(select i.photo_url ${onSale} and i.photo_url is not null order by i.seq limit 1)`,
      sampleItems: sql<
        string[]
      >`array(select i.name ${matching} order by i.folded_name ~ all(${arg('words')}::text[]) desc, i.seq limit ${SAMPLE_ITEMS})`,
    })
    .from(providers)
    .innerJoin(users, isListed)
    // "offset 0" folds each shop's name once, not once for each of its items.
    .crossJoin(sql`lateral (select ${folded(providers.businessName)} as folded_name offset 0) shop`)
    .where(
      and(
        gt(providers.onlineUntil, arg('now')),
        sql`coalesce(${arg('type')} = any(${providers.serviceTypes}), true)`,
        sql`coalesce(${metres} < ${REACH_M}, true)`,
        sql`exists (select ${matching})`,
      ),
    )
    .orderBy(metres, sql`shop.folded_name`, providers.userId)
    .limit(sql.placeholder('take'))
    .offset(sql.placeholder('from')),
);

const shopById = prepared((db) =>
  db
    .select({ provider: providers })
    .from(providers)
    .innerJoin(users, isListed)
    .where(eq(providers.userId, arg('merchantId'))),
);

const itemsOnSale = prepared((db) =>
  db
    .select(shownItem)
    .from(catalogItems)
    .where(and(eq(catalogItems.merchantId, arg('merchantId')), not(catalogItems.hidden)))
    .orderBy(catalogItems.seq),
);

const toShop = (provider: ProviderRow, now: Date): Shop => ({
  id: provider.userId,
  name: provider.businessName!,
  serviceTypes: provider.serviceTypes.filter((type) => isOneOf(SHOP_TYPES, type)),
  premises: provider.premises!,
  ratingAvg: averageRating(provider),
  ratingCount: provider.ratingCount,
  open: isOnline(provider, now),
});

export async function listOpenShops(
  { db, now }: Reader,
  query: QueryOf<typeof routes.merchants>,
): Promise<Page<ListedShop>> {
  const { lat = null, lng = null, type = null, q = '' } = query;
  const bounds = pageBounds(query, 0);
  const rows = await openShops(db, { ...bounds, now, lat, lng, type, words: wordStartsOf(q) });
  return toPage(
    rows.map((row, index) => ({ ...row, seq: bounds.from + index + 1 })),
    query,
    ({ provider, photoUrl, sampleItems }) => ({
      ...toShop(provider, now),
      distanceKm: lat === null || lng === null ? null : kmBetween({ lat, lng }, provider.premises!),
      photoUrl,
      sampleItems,
    }),
  );
}

/** Undefined unless the merchant's account is active. */
export async function findMenu(
  { db, now }: Reader,
  merchantId: string,
): Promise<ShopMenu | undefined> {
  const [found] = await shopById(db, { merchantId });
  return (
    found && { merchant: toShop(found.provider, now), items: await itemsOnSale(db, { merchantId }) }
  );
}

// What a merchant does to their own items. The merchant's lock orders these and every sale.
import {
  MAX_CATALOG_ITEMS,
  type BodyOf,
  type CatalogItem,
  type routes,
} from '@multiservice/domain';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import { asRepeat, orNotFound, Refusal } from '../../shared/refusal';
import { sha256 } from '../../shared/secrets';
import type { Reader, Tx } from '../../shared/server';
import { lockCaller, requireActive } from '../accounts';
import { discardPhoto, keepPhoto } from '../photos';
import { catalogItems, shownItem } from './tables';

const ownItems = (merchantId: string, which?: SQL): SQL =>
  and(eq(catalogItems.merchantId, merchantId), which)!;

export const listCatalogue = ({ db }: Reader, merchantId: string): Promise<CatalogItem[]> =>
  db
    .select(shownItem)
    .from(catalogItems)
    .where(ownItems(merchantId))
    .orderBy(desc(catalogItems.seq));

export async function createItem(
  tx: Tx,
  merchantId: string,
  request: BodyOf<typeof routes.createCatalogItem>,
): Promise<CatalogItem> {
  requireActive(await lockCaller(tx, merchantId));
  const sent = { merchantId, requestHash: sha256(JSON.stringify(request)) };
  const [first] = await tx.db
    .select({ ...shownItem, requestHash: catalogItems.requestHash })
    .from(catalogItems)
    .where(eq(catalogItems.id, request.id));
  if (first) {
    const { requestHash, ...item } = asRepeat(first, sent);
    return item;
  }
  if ((await tx.db.$count(catalogItems, ownItems(merchantId))) >= MAX_CATALOG_ITEMS)
    throw new Refusal('catalog_full', { max: MAX_CATALOG_ITEMS });
  await showPhoto(tx, merchantId, request.photoUrl);
  const [item] = await tx.db
    .insert(catalogItems)
    .values({ ...request, ...sent })
    .returning(shownItem);
  return item!;
}

export async function editItem(
  tx: Tx,
  merchantId: string,
  itemId: string,
  changes: BodyOf<typeof routes.editCatalogItem>,
): Promise<CatalogItem> {
  requireActive(await lockCaller(tx, merchantId));
  const isIt = ownItems(merchantId, eq(catalogItems.id, itemId));
  const before = orNotFound((await tx.db.select(shownItem).from(catalogItems).where(isIt))[0]);
  await showPhoto(tx, merchantId, changes.photoUrl);
  const item = { ...before, ...changes };
  await tx.db.update(catalogItems).set(item).where(isIt);
  await dropPhotoIfUnused(tx, merchantId, before.photoUrl);
  return item;
}

export async function deleteItem(tx: Tx, merchantId: string, itemId: string): Promise<void> {
  requireActive(await lockCaller(tx, merchantId));
  const [deleted] = await tx.db
    .delete(catalogItems)
    .where(ownItems(merchantId, eq(catalogItems.id, itemId)))
    .returning(shownItem);
  await dropPhotoIfUnused(tx, merchantId, deleted?.photoUrl);
}

async function showPhoto(tx: Tx, merchantId: string, url?: string | null): Promise<void> {
  if (typeof url === 'string')
    await keepPhoto(tx, merchantId, { url, use: 'catalog', field: 'photoUrl' });
}

async function dropPhotoIfUnused(tx: Tx, merchantId: string, url?: string | null): Promise<void> {
  if (!url) return;
  const showsIt = ownItems(merchantId, eq(catalogItems.photoUrl, url));
  if (!(await tx.db.$count(catalogItems, showsIt))) await discardPhoto(tx, merchantId, url);
}

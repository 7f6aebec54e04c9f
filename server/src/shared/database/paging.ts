import type { Page, PageQuery } from '@multiservice/domain';
import { Refusal } from '../refusal';

/** The `seq` that a page starts beyond, and one row more than it holds, to learn if more follow. */
export function pageBounds(
  { cursor, limit }: PageQuery,
  first = Number.MAX_SAFE_INTEGER,
): { from: number; take: number } {
  if (cursor && !/^\d{1,15}$/.test(cursor))
    throw new Refusal('invalid_input', undefined, { cursor: 'invalid' });
  return { from: cursor ? Number(cursor) : first, take: limit + 1 };
}

export function toPage<Row extends { seq: number }, Item>(
  rows: Row[],
  { limit }: PageQuery,
  toItem: (row: Row) => Item,
): Page<Item> {
  const nextCursor = rows.length > limit ? String(rows[limit - 1]!.seq) : null;
  return { items: rows.slice(0, limit).map(toItem), nextCursor };
}

/** A list that is always short enough for one page. */
export const onePage = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

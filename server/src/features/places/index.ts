import { MAX_SAVED_PLACES, routes, type SavedPlace } from '@multiservice/domain';
import { and, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { onePage } from '../../shared/database/paging';
import { arg, prepared } from '../../shared/database/prepared';
import { asRepeat, orNotFound, Refusal } from '../../shared/refusal';
import type { Server, Tx } from '../../shared/server';
import { lockCaller } from '../accounts';
import { places } from './tables';

const { seq, ...shown } = getTableColumns(places);

const placesOf = prepared((db) =>
  db
    .select(shown)
    .from(places)
    .where(eq(places.userId, arg('userId')))
    .orderBy(desc(seq)),
);

const ownPlace = (userId: string, placeId: string): SQL =>
  and(eq(places.id, placeId), eq(places.userId, userId))!;

async function savePlace(tx: Tx, userId: string, place: SavedPlace): Promise<SavedPlace> {
  if ((await lockCaller(tx, userId)).status === 'pending') throw new Refusal('account_pending');
  const saved = await placesOf(tx.db, { userId });
  const first = saved.find(({ id }) => id === place.id);
  if (first) return asRepeat(first, place);
  if (saved.length >= MAX_SAVED_PLACES)
    throw new Refusal('too_many_places', { max: MAX_SAVED_PLACES });
  const [created] = await tx.db
    .insert(places)
    .values({ ...place, userId })
    .returning(shown);
  return created!;
}

export function installPlaces(server: Server): void {
  const { db, http } = server;
  http.handle(routes.savedPlaces, async ({ user }) =>
    onePage(await placesOf(db, { userId: user.id })),
  );
  http.handle(routes.savePlace, ({ user, body }) =>
    server.transact((tx) => savePlace(tx, user.id, body)),
  );
  http.handle(routes.editPlace, async ({ user, params, body }) => {
    const [edited] = await db
      .update(places)
      .set(body)
      .where(ownPlace(user.id, params.placeId))
      .returning(shown);
    return orNotFound(edited);
  });
  http.handle(routes.removePlace, async ({ user, params }) => {
    await db.delete(places).where(ownPlace(user.id, params.placeId));
  });
}

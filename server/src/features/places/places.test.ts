import { randomUUID } from 'node:crypto';
import { MAX_SAVED_PLACES, routes } from '@multiservice/domain';
import { expect, test } from 'vitest';
import { MARKET, outcomeOf, outcomesOf, startWorld, times } from '../../testing';

test('a place is saved once, and only its owner changes or removes it', async () => {
  const world = await startWorld();
  const [owner, stranger] = await Promise.all(times(2, () => world.customer()));
  const place = { ...MARKET, id: randomUUID(), label: 'Nhà' };
  const edit = { ...place, placeId: place.id, label: 'Work' };
  await owner.call(routes.savePlace, { ...place, label: 'Nhà'.normalize('NFD') });
  await owner.call(routes.savePlace, place);
  expect(await outcomeOf(owner.call(routes.savePlace, edit))).toBe('id_reused');
  expect(await outcomeOf(stranger.call(routes.savePlace, place))).toBe('id_reused');
  expect(await outcomeOf(stranger.call(routes.editPlace, edit))).toBe('not_found');
  await stranger.call(routes.removePlace, { placeId: place.id });
  expect((await owner.call(routes.savedPlaces)).items).toMatchObject([place]);

  expect(await owner.call(routes.editPlace, edit)).toMatchObject({ label: 'Work' });
  await owner.call(routes.removePlace, { placeId: place.id });
  const saves = times(MAX_SAVED_PLACES + 1, () =>
    owner.call(routes.savePlace, { ...place, id: randomUUID() }),
  );
  expect(await outcomesOf(saves)).toEqual({ ok: MAX_SAVED_PLACES, too_many_places: 1 });
});

import { routes } from '@multiservice/domain';
import { expect, test } from 'vitest';
import { FIVE_KM_NORTH, MARKET, outcomeOf, startWorld } from '../../testing';

test('without a map pack, directions are a straight line and tiles still come', async () => {
  const world = await startWorld();
  const { call } = await world.customer();
  const trip = {
    fromLat: MARKET.lat,
    fromLng: MARKET.lng,
    toLat: FIVE_KM_NORTH.lat,
    toLng: FIVE_KM_NORTH.lng,
  };
  const directions = routes.directions.reply.parse(await call(routes.directions, trip));
  expect(directions.byRoad).toBe(false);
  expect(directions.distanceM).toBeGreaterThanOrEqual(5199);
  expect(await outcomeOf(call(routes.directions, { ...trip, toLat: 91 }))).toBe('invalid_input');

  expect(
    routes.mapTile.reply.safeParse(await call(routes.mapTile, { z: 12, x: 3261, y: 1924 })).success,
  ).toBe(true);
  expect(await outcomeOf(call(routes.mapTile, { z: 99, x: 0, y: 0 }))).toBe('invalid_input');
});

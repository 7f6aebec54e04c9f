import { randomUUID } from 'node:crypto';
import { routes } from '@multiservice/domain';
import { expect, onTestFinished, test } from 'vitest';
import { assemble } from '../assemble';
import {
  MARKET,
  newTestDatabase,
  outcomeOf,
  rowsOf,
  startWorld,
  testOnPostgres,
  World,
} from '../testing';
import { practiceOptions } from './practice';

test('it starts with one admin, and its clock moves and then runs on', async () => {
  const world = await startWorld({ clock: undefined });
  expect(await rowsOf(world, 'select phone, role from users')).toEqual([
    { phone: '+84900000001', role: 'admin' },
  ]);
  await world.setClock('2031-05-05T00:00:00+07:00');
  const { now } = await world.advanceClock(3_600_000);
  expect(now).toMatch(/^2031-05-04T18:0/);
  await expect.poll(() => world.server.now > new Date(now)).toBe(true);
  expect(await outcomeOf(world.send('POST', '/stand-in/clock', {}))).toBe('invalid_input');
});

test('a failed or stalled route writes nothing, and a dropped reply comes after the write', async () => {
  const world = await startWorld();
  const { call, token } = await world.customer();
  const place = { ...MARKET, id: randomUUID() };
  await call(routes.savePlace, place);
  const remove = (signal?) =>
    fetch(`${world.url}/me/places/${place.id}`, {
      method: 'DELETE',
      headers: { authorization: `Bearer ${token}` },
      signal,
    });
  const saved = async () => (await call(routes.savedPlaces)).items.length;

  await world.fault('DELETE /me/places/:id', 'fail');
  expect([(await remove()).status, await saved()]).toEqual([503, 1]);
  await world.fault('DELETE /me/places/:id', 'stall');
  await expect(remove(AbortSignal.timeout(200))).rejects.toMatchObject({ name: 'TimeoutError' });
  expect(await saved()).toBe(1);
  await world.fault('DELETE /me/places/:id', 'drop-reply');
  await expect(remove()).rejects.toThrow('fetch failed');
  expect(await saved()).toBe(0);
  await world.fault('DELETE /me/places/:id', 'off');
  expect((await remove()).status).toBe(200);
});

testOnPostgres('its two routes exist on no other server', async () => {
  const database = { url: await newTestDatabase() };
  const server = await assemble({
    ...practiceOptions(),
    mapDataDir: undefined,
    webDir: undefined,
    database,
  });
  onTestFinished(() => server.close());
  const world = new World(await server.listen(0));
  expect(await outcomeOf(world.advanceClock(1))).toBe('not_found');
  expect(await outcomeOf(world.fault('GET /health', 'fail'))).toBe('not_found');
});

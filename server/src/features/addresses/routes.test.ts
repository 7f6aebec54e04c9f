import { MAX_QUERY_LENGTH, routes } from '@multiservice/domain';
import { expect, test } from 'vitest';
import { MARKET, newPhone, outcomeOf, startWorld } from '../../testing';

test('addresses are found however accents are typed, also during Profile setup', async () => {
  const world = await startWorld();
  const { call } = await world.signIn(newPhone());
  const { lat, lng } = MARKET;
  const search = async (q) => (await call(routes.searchAddresses, { q, lat, lng })).items;
  const [first] = await search('Đồng Khởi');
  expect(first.label).toContain('Đồng Khởi');
  for (const q of ['dong khoi', 'Đồng Khởi'.normalize('NFD')])
    expect((await search(q))[0]).toEqual(first);
  for (const q of ['', 'zzzzqqqq', '\0%(']) expect(await search(q)).toEqual([]);
  expect(await outcomeOf(search('a'.repeat(MAX_QUERY_LENGTH + 1)))).toBe('invalid_input');

  expect(await call(routes.reverseAddress, { lat, lng })).toMatchObject({
    lat,
    lng,
    address: expect.stringContaining('Bến Thành'),
  });
  expect(await outcomeOf(call(routes.reverseAddress, { lat: 'north', lng }))).toBe('invalid_input');
});

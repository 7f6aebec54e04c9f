import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { MAX_PAGE_SIZE, MINUTE_MS, routes } from '@multiservice/domain';
import { expect, test } from 'vitest';
import {
  newPhone,
  outcomeOf,
  outcomesOf,
  startRide,
  startWorld,
  testOnPostgres,
  times,
} from '../testing';
import { MAX_BODY_BYTES } from './gate';
import { RATE_LIMITS } from './rate-limits';

test('a bad request gets a refusal that names its cause, in the language of its sender', async () => {
  const world = await startWorld();
  const { call, token } = await world.customer({ language: 'vi' });
  const post = async (body, type = 'application/json') => {
    const headers = { authorization: `Bearer ${token}`, 'content-type': type };
    const response = await fetch(`${world.url}/wallet/topups`, { method: 'POST', headers, body });
    const { error } = (await response.json()) as any;
    return [response.status, error.code, ...Object.keys(error.fields ?? {})];
  };
  expect(await post('{"id":')).toEqual([400, 'malformed_request']);
  expect(await post('<a/>', 'text/xml')).toEqual([400, 'malformed_request']);
  expect(await post('[]')).toEqual([400, 'invalid_input', 'body']);
  expect(await post('{"amountVnd":"50.5"}')).toEqual([
    400,
    'invalid_input',
    'id',
    'amountVnd',
    'reference',
  ]);
  expect(await post(JSON.stringify('a'.repeat(MAX_BODY_BYTES)))).toEqual([413, 'too_large']);
  for (const query of [{ limit: MAX_PAGE_SIZE + 1 }, { cursor: '1 or 1' }])
    expect(await outcomeOf(call(routes.orders, query))).toBe('invalid_input');
  await expect(call(routes.order, { orderId: 'no-uuid' })).rejects.toMatchObject({
    status: 404,
    said: 'Không tìm thấy',
  });
});

test('a socket is told what is wrong with an event, and cut off for an oversized one', async () => {
  const world = await startWorld();
  const { ask, socket } = await world.connect(await world.customer());
  expect(await outcomeOf(ask('no:such', {}))).toBe('not_found');
  for (const payload of [undefined, 'text', { orderId: 7 }])
    expect(await outcomeOf(ask('order:join', payload))).toBe('invalid_input');
  socket.emit('chat:send', { text: 'a'.repeat(MAX_BODY_BYTES) });
  await once(socket as any, 'disconnect');
  expect(await outcomeOf(world.call(routes.health))).toBe('ok');
});

test('the limit per address counts codes that were sent, and says when to try again', async () => {
  const world = await startWorld({ sharedAddress: false });
  const { max, windowMs } = RATE_LIMITS.codesPerAddress;
  const ask = (phone) => world.call(routes.requestCode, { phone });
  expect(await outcomesOf(times(5, () => ask('0987654321')))).toEqual({ ok: 1, code_too_soon: 4 });
  for (let sent = 1; sent < max; sent++) await ask(newPhone());
  await expect(ask(newPhone())).rejects.toMatchObject({ status: 429, details: { seconds: 3600 } });
  await world.advanceClock(windowMs);
  expect(await outcomeOf(ask(newPhone()))).toBe('ok');
});

testOnPostgres(
  "servers pool a user's limit, which holds up nobody else and then lifts",
  async () => {
    const { world, customer, driver, orderId } = await startRide('accepted');
    const servers = [world, await startWorld({ database: world.database })];
    const phones = await Promise.all(servers.map((server) => server.connect(customer)));
    const send = (phone) =>
      outcomeOf(phone.ask('chat:send', { id: randomUUID(), orderId, text: 'Hello' }));
    const advanceClocks = async (ms) => {
      for (const server of servers) await server.advanceClock(ms);
    };
    // Neither server sees the whole limit used. Each may keep a few uses untold, hence the excess.
    const share = RATE_LIMITS.messagesPerUser.max / 2 + 10;
    for (const phone of phones) for (let sent = 0; sent < share; sent++) await send(phone);
    await advanceClocks(0);
    await advanceClocks(0);
    expect(await Promise.all(phones.map(send))).toEqual(['too_many_requests', 'too_many_requests']);
    expect(await send(await world.connect(driver))).toBe('ok');
    await advanceClocks(MINUTE_MS);
    expect(await Promise.all(phones.map(send))).toEqual(['ok', 'ok']);
  },
);

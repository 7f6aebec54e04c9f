import { DAY_MS, HOUR_MS, MINUTE_MS, routes } from '@multiservice/domain';
import { expect, test } from 'vitest';
import { newPhone, outcomeOf, outcomesOf, rowsOf, startWorld, times } from '../../testing';

const PHONE = '0912345678';

/** A world whose codes are random, as in production. */
async function startWithRealCodes() {
  const courier = { sent: [], isDown: false };
  const send = async (_phone, code) => {
    if (courier.isDown) throw new Error('down');
    courier.sent.push(code);
  };
  const world = await startWorld({ codes: { send }, logLevel: 'silent' });
  return {
    world,
    courier,
    ask: (phone = PHONE) => outcomeOf(world.call(routes.requestCode, { phone })),
    verify: (code = courier.sent.at(-1), phone = PHONE) =>
      outcomeOf(world.call(routes.verifyCode, { phone, code })),
    wrongCode: () => (courier.sent.at(-1) === '123456' ? '654321' : '123456'),
  };
}

test('a code is six digits, stored hashed, and works once however the phone is typed', async () => {
  const { world, courier, ask, verify } = await startWithRealCodes();
  await ask('+84 912.345.678');
  const [code] = courier.sent;
  expect(code).toMatch(/^\d{6}$/);
  const [stored] = await rowsOf(world, 'select * from sign_in_codes');
  expect(stored.phone).toBe('+84912345678');
  expect(Object.values(stored)).not.toContain(code);
  expect(await verify(code, '0912345679')).toBe('code_expired');
  expect((await Promise.all(times(5, () => verify()))).sort()).toEqual([
    ...times(4, () => 'code_expired'),
    'ok',
  ]);
});

test('a code is good for five tries, even at once, and for five minutes', async () => {
  const { world, ask, verify, wrongCode } = await startWithRealCodes();
  const guess = (count) =>
    outcomesOf(
      times(count, () => world.call(routes.verifyCode, { phone: PHONE, code: wrongCode() })),
    );
  await ask();
  expect(await guess(8)).toEqual({ code_wrong: 5, code_expired: 3 });
  expect(await verify()).toBe('code_expired');

  await world.advanceClock(MINUTE_MS);
  await ask();
  await guess(4);
  await world.advanceClock(5 * MINUTE_MS - 1);
  expect(await verify()).toBe('ok');
  await ask();
  await world.advanceClock(5 * MINUTE_MS);
  expect(await verify()).toBe('code_expired');
});

test('the next code waits a minute, an hour holds five, and an older one never returns', async () => {
  const { world, courier, ask, verify } = await startWithRealCodes();
  for (let sent = 0; sent < 5; sent++) {
    expect(await ask()).toBe('ok');
    await world.advanceClock(MINUTE_MS - 1);
    expect(await ask()).toBe(sent < 4 ? 'code_too_soon' : 'too_many_codes');
    await world.advanceClock(1);
  }
  await world.advanceClock(HOUR_MS - 5 * MINUTE_MS - 1);
  expect(await ask()).toBe('too_many_codes');
  for (const wait of [1, MINUTE_MS]) {
    await world.advanceClock(wait);
    expect(await ask()).toBe('ok');
  }
  expect(await verify()).toBe('ok');
  expect(await verify(courier.sent.at(-2))).toBe('code_expired');
});

test('a code that could not be sent costs no wait, and a known phone gets the same reply', async () => {
  const { world, courier, ask } = await startWithRealCodes();
  courier.isDown = true;
  expect(await ask()).toBe('code_not_sent');
  courier.isDown = false;
  expect(await world.call(routes.requestCode, { phone: PHONE })).toEqual(
    await world.call(routes.requestCode, { phone: '0900000001' }),
  );
});

test('a token is stored hashed and lasts 90 days from its last use', async () => {
  const world = await startWorld();
  const customer = await world.customer();
  expect(JSON.stringify(await rowsOf(world, 'select * from sessions'))).not.toContain(
    customer.token,
  );
  for (const [days, outcome] of [
    [89, 'ok'],
    [89, 'ok'],
    [90, 'signed_out'],
  ] as const) {
    await world.advanceClock(days * DAY_MS);
    expect(await outcomeOf(customer.call(routes.me))).toBe(outcome);
  }
});

test("signing out ends that token and its sockets, and leaves the user's other phone", async () => {
  const world = await startWorld();
  const here = await world.customer();
  const there = await world.signIn(here.user.phone);
  const [ending, staying] = await Promise.all([here, there].map(world.connect));
  await here.call(routes.signOut);
  await ending.hears('session:ended');
  await expect(world.connect(here)).rejects.toMatchObject({ data: { code: 'signed_out' } });
  expect(await outcomeOf(here.call(routes.me))).toBe('signed_out');
  expect(await staying.ask('notice:ack', { id: here.user.id })).toEqual({ ok: true });
});

test('a socket whose token was revoked unannounced is closed by the next sweep', async () => {
  const world = await startWorld();
  const phone = await world.connect(await world.customer());
  await rowsOf(world, 'delete from sessions');
  await world.advanceClock(0);
  expect(await phone.hears('session:ended')).toEqual({ erased: false });
});

test('a sign-in that never got a profile is purged after a day, with its photo', async () => {
  const world = await startWorld();
  const newcomer = await world.signIn(newPhone());
  await world.uploadPhoto(newcomer);
  await world.advanceClock(DAY_MS - 1);
  expect(await outcomeOf(newcomer.call(routes.me))).toBe('profile_required');
  await world.advanceClock(1);
  expect(await outcomeOf(newcomer.call(routes.me))).toBe('signed_out');
  expect(
    await rowsOf(world, 'select id from photos union select id from users where role is null'),
  ).toEqual([]);
});

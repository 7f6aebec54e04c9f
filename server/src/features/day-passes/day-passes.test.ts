import { randomUUID } from 'node:crypto';
import { routes, SECOND_MS } from '@multiservice/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import {
  expectCleanAudit,
  MARKET,
  newTestDatabase,
  outcomeOf,
  rowsOf,
  startRide,
  startWorld,
  testOnPostgres,
} from '../../testing';

const MIDNIGHT = '2027-03-01T17:00:00Z';
const goOnline = (provider) =>
  outcomeOf(provider.call(routes.setOnline, { online: true, ...MARKET }));
const buy = (provider, changes = {}) =>
  outcomeOf(
    provider.call(routes.buyDayPass, {
      id: randomUUID(),
      date: '2027-03-01',
      feeVnd: 20_000,
      ...changes,
    }),
  );

test('going online asks for a top-up, then a pass, then a position, and a day has one pass', async () => {
  const world = await startWorld();
  const driver = await world.provider('driver');
  const withoutPosition = () => driver.call(routes.setOnline, { online: true });
  await expect(withoutPosition()).rejects.toMatchObject({ said: 'Top up to go online' });
  await world.topUp(driver, 19_999);
  expect([await goOnline(driver), await buy(driver)]).toEqual(['top_up_needed', 'top_up_needed']);
  await world.topUp(driver, 1);
  expect([await goOnline(driver), await buy(driver)]).toEqual(['pass_needed', 'ok']);
  expect(await buy(driver)).toBe('pass_already_bought');
  expect(await outcomeOf(withoutPosition())).toBe('location_needed');
  expect((await driver.call(routes.me)).provider.online).toBe(false);
  expect(await goOnline(driver)).toBe('ok');
  expect(await world.balanceOf(driver)).toBe(0);
});

test("a pass costs the highest of the provider's own fees, and only the fee that was shown", async () => {
  const world = await startWorld();
  const driver = await world.provider('driver', { provider: { serviceTypes: ['ride', 'goods'] } });
  await world.topUp(driver, 50_000);
  await rowsOf(
    world,
    `update fee_configs set day_pass_vnd = case when (service_type, vehicle_class) = ('goods', 'car4') then 35000 else 90000 end
     where service_type <> 'ride' or vehicle_class <> 'car4'`,
  );
  expect([await buy(driver), await buy(driver, { feeVnd: 35_000 })]).toEqual([
    'pass_fee_changed',
    'ok',
  ]);
  expect(await world.balanceOf(driver)).toBe(15_000);
});

testOnPostgres.each(['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'with server and database in %s, a pass bought at 16:59:59Z ends at 17:00:00Z',
  async (zone) => {
    vi.stubEnv('TZ', zone);
    onTestFinished(() => void vi.unstubAllEnvs());
    const url = `${await newTestDatabase()}?options=-c%20timezone=${zone}`;
    const world = await startWorld({ database: { url } });
    expect(await rowsOf(world, 'show timezone')).toEqual([{ TimeZone: zone }]);
    const driver = await world.provider('driver');
    await world.topUp(driver, 50_000);
    await world.setClock('2027-03-01T16:59:59Z');
    const id = randomUUID();
    expect([await buy(driver, { id }), await goOnline(driver)]).toEqual(['ok', 'ok']);
    await world.advanceClock(999);
    expect(await driver.call(routes.dayPass)).toMatchObject({ active: true, endsInMs: 1 });
    await expectCleanAudit(world);

    await world.advanceClock(1);
    expect(await driver.call(routes.dayPass)).toMatchObject({ active: false, date: '2027-03-02' });
    expect((await driver.call(routes.me)).provider.online).toBe(false);
    expect([await buy(driver, { id }), await buy(driver), await goOnline(driver)]).toEqual([
      'ok',
      'pass_date_changed',
      'pass_needed',
    ]);
    expect(await world.balanceOf(driver)).toBe(30_000);
  },
);

test('every kind of provider is warned once at 23:30, and is offline at midnight', async () => {
  const world = await startWorld();
  const providers = await Promise.all(
    (['driver', 'merchant', 'business'] as const).map((role) => world.onlineProvider(role)),
  );
  const told = async () =>
    (
      await rowsOf(world, `select kind from notices where kind like 'pass%' order by created_at`)
    ).map(({ kind }) => kind);
  await world.setClock('2027-03-01T16:29:59Z');
  expect(await told()).toEqual([]);
  await world.advanceClock(SECOND_MS);
  await Promise.all(providers.map(goOnline));
  await world.advanceClock(SECOND_MS);
  await world.setClock(MIDNIGHT);
  expect(await told()).toEqual(
    ['pass_ending', 'pass_ended'].flatMap((kind) => providers.map(() => kind)),
  );
  expect(
    await rowsOf(
      world,
      'select user_id from providers where online_until is not null union select driver_id from positions',
    ),
  ).toEqual([]);
});

test('at midnight an open offer lapses, while accepted work finishes and is paid', async () => {
  const { world, driver, orderId } = await startRide('accepted');
  const [late, customer] = [await world.onlineProvider('driver'), await world.customer()];
  await world.setClock('2027-03-01T16:59:55Z');
  await late.call(routes.sendPosition, MARKET);
  const offered = await world.bookRide(customer);
  await world.advanceClock(0);
  expect((await late.call(routes.currentOffer)).offer).toMatchObject({ expiresInMs: 5000 });

  await world.setClock(MIDNIGHT);
  expect(await outcomeOf(late.call(routes.acceptOrder, { orderId: offered.id }))).toBe(
    'offer_closed',
  );
  expect(await driver.call(routes.sendPosition, MARKET)).toEqual({ onDuty: true });
  await world.drive(driver, orderId);
  expect(await world.balanceOf(driver)).toBe(54_000);
  expect(await world.offerTo(driver)).toBeUndefined();
  await expectCleanAudit(world);
});

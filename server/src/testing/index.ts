// test('a ride pays its driver in full', async () => {
//   const world = await startWorld();
//   const [customer, driver] = [await world.customer(), await world.onlineProvider('driver')];
//   const phone = await world.connect(driver);
//   const { id } = await world.bookRide(customer);
//   await phone.hears('offer:new');
//   await world.drive(driver, id);
//   await expect(world.bookRide(customer, { totalVnd: 1 })).rejects.toMatchObject({ code: 'price_changed' });
// });
import type { OrderState, PayMethod } from '@multiservice/domain';
import { onTestFinished, test } from 'vitest';
import { addAdmin } from '../features/accounts';
import type { ServerOptions } from '../shared/options';
import { openStandIn } from '../stand-in';
import { newDatabase } from './postgres';
import { connect } from './sockets';
import { newPhone, World, type Person } from './world';

export * from './bookings';
export * from './checks';
export * from './places';
export * from './postgres';
export * from './shops';
export * from './sockets';
export * from './world';

const postgresUrl = process.env.TEST_POSTGRES_URL;

/** Ten in the morning on a Monday in Vietnam. The clock stands there until a test moves it. */
export const START = '2027-03-01T03:00:00.000Z';

/** A test that proves nothing on PGlite, such as a race. */
export const testOnPostgres = test.skipIf(!postgresUrl);

export const newTestDatabase = () => newDatabase(postgresUrl!);

/** A stand-in in this process, on a new PostgreSQL database or, without PostgreSQL, on PGlite. */
export async function openWorld(options: Partial<ServerOptions> = {}) {
  const database = options.database ?? (postgresUrl ? { url: await newTestDatabase() } : {});
  const server = await openStandIn({
    clock: { now: () => new Date(START) },
    mapDataDir: undefined,
    webDir: undefined,
    ...options,
    database,
  });
  const url = await server.listen(0);
  let closing: Promise<void> | undefined;
  return Object.assign(new World(url), {
    server,
    /** Pass it as `{ database }` to start a second server on the same data. */
    database,
    connect: ({ token }: Pick<Person, 'token'>) => connect(url, token),
    close: () => (closing ??= server.close()),
  });
}

export type TestWorld = Awaited<ReturnType<typeof openWorld>>;

/** The same, closed when the running test ends. */
export async function startWorld(options?: Partial<ServerOptions>) {
  const world = await openWorld(options);
  onTestFinished(world.close);
  return world;
}

/** An admin other than `world.admin()`. */
export async function anotherAdmin(world: TestWorld) {
  const phone = newPhone();
  await addAdmin(world.server, `+84${phone.slice(1)}`, 'Second admin');
  return world.signIn(phone);
}

/** A world with a 54,000 VND ride that its driver has taken as far as `until`. */
export async function startRide(
  until: OrderState,
  { payMethod = 'wallet', ...options }: Partial<ServerOptions> & { payMethod?: PayMethod } = {},
) {
  const world = await startWorld(options);
  const [customer, driver] = await Promise.all([world.customer(), world.onlineProvider('driver')]);
  await world.topUp(customer, 100_000);
  const { id: orderId } = await world.bookRide(customer, { payMethod });
  if (until !== 'searching') await world.drive(driver, orderId, until);
  return { world, customer, driver, orderId };
}

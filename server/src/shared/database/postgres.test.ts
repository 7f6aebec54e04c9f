import { once } from 'node:events';
import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { rowsOf, startRide, startWorld, testOnPostgres } from '../../testing';

testOnPostgres(
  'a server that missed events has its apps reconnect, and then hears again',
  async () => {
    const { world, customer, driver, orderId } = await startRide('accepted', {
      logLevel: 'silent',
    });
    const { socket } = await world.connect(customer);
    const closed = once(socket as any, 'disconnect');
    await rowsOf(
      world,
      `select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen %'`,
    );
    expect((await closed)[0]).toBe('transport close');

    const [phone, other] = [
      await world.connect(customer),
      await startWorld({ database: world.database }),
    ];
    await other.drive(other.host(driver), orderId, 'arriving');
    expect(await phone.hears('order:state')).toMatchObject({ state: 'arriving' });
  },
);

testOnPostgres(
  'PostgreSQL ends a transaction that falls silent, and the server goes on',
  async () => {
    const world = await startWorld({ logLevel: 'silent' });
    const customer = await world.customer();
    const SETTING = 'idle_in_transaction_session_timeout';
    expect(await rowsOf(world, `show ${SETTING}`)).toEqual([{ [SETTING]: '30s' }]);
    const frozen = world.server.transact(async ({ db }) => {
      await db.execute(sql.raw(`select from users for no key update; set local ${SETTING} = 100`));
      // This waits for the lock that the silent transaction holds.
      await world.bookRide(customer);
    });
    await expect(frozen).rejects.toThrow();
    expect(await rowsOf(world, 'select state from orders')).toEqual([{ state: 'searching' }]);
  },
);

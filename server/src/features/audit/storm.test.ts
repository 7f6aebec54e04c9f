import { randomUUID } from 'node:crypto';
import { nextStep, routes } from '@multiservice/domain';
import { expect } from 'vitest';
import {
  addItem,
  BANK_ACCOUNT,
  basketOf,
  expectCleanAudit,
  MARKET,
  outcomeOf,
  startWorld,
  testOnPostgres,
  times,
} from '../../testing';
import { seededRandom } from '../../testing/random';

const CALLS_EACH = 60;

testOnPostgres(
  'with everyone acting at once on two servers, no call fails and every audit is clean',
  async () => {
    const world = await startWorld();
    const servers = [world, await startWorld({ database: world.database })];
    const random = seededRandom(1);
    const [admin, merchant] = [await world.admin(), await world.onlineProvider('merchant')];
    const customers = await Promise.all(times(3, () => world.customer()));
    const drivers = await Promise.all(times(3, () => world.onlineProvider('driver')));
    for (const customer of customers) await world.topUp(customer, 50_000_000);
    const food = { ...basketOf(await addItem(merchant, { stock: 9999 })), totalVnd: 76_000 };

    const reason = 'Why';
    const onOrder = (route) => async (who) => {
      const order = random.pick((await who.call(routes.orders, { only: 'active' })).items);
      return (
        order &&
        who.call(route, { orderId: order.id, id: randomUUID(), reason, state: nextStep(order).to })
      );
    };
    const onOffer = (route) => async (who) => {
      const orderId = await world.offerTo(who);
      return orderId && who.call(route, { orderId });
    };
    const onItem = (route) => async (who) => {
      const waiting = random.pick((await who.call(routes.reviewQueue)).items);
      return waiting && who.call(route, { itemId: waiting.id, reason });
    };
    const onDriver = (route) => (who) =>
      who.call(route, { userId: random.pick(drivers).user.id, reason });
    const book = (basket) => (who) => world.bookRide(who, { payMethod: 'wallet', ...basket });
    const setOnline = (online) => (who) => who.call(routes.setOnline, { online, ...MARKET });
    const withdraw = (who) =>
      who.call(routes.withdraw, { id: randomUUID(), amountVnd: 20_000, ...BANK_ACCOUNT });
    const often = (count, move) => times(count, () => move);
    const waysOut = [routes.cancelOrder, routes.reportOrder].map(onOrder);
    const steps = often(8, onOrder(routes.stepOrder));
    const MOVES = {
      customer: [
        ...often(3, book({})),
        book(food),
        onOrder(routes.abandonOrder),
        ...waysOut,
        withdraw,
      ],
      driver: [
        ...[
          ...steps,
          ...waysOut,
          ...often(5, onOffer(routes.acceptOrder)),
          onOffer(routes.declineOrder),
        ],
        ...[...often(3, setOnline(true)), setOnline(false), withdraw],
      ],
      merchant: [...steps, ...waysOut, withdraw],
      admin: [
        ...[routes.approve, routes.reject].flatMap((route) => often(4, onItem(route))),
        ...[onDriver(routes.suspendUser), ...often(6, onDriver(routes.restoreUser))],
      ],
    };

    const outcomes = new Set();
    // Each person has two phones, one on each server.
    const phones = servers.flatMap((server) =>
      [...customers, ...drivers, merchant, admin].map(server.host),
    );
    const acting = Promise.all(
      phones.map(async (who) => {
        for (let count = 0; count < CALLS_EACH; count++)
          outcomes.add(await outcomeOf(random.pick(MOVES[who.user.role])(who)));
      }),
    );
    let isOver = false;
    const auditing = async () => {
      while (!isOver) await expectCleanAudit(world);
    };
    await Promise.all([acting.finally(() => (isOver = true)), auditing()]);
    expect(outcomes).toContain('ok');
    expect(outcomes).not.toContain('server_error');
    await expectCleanAudit(world);
  },
);

// Things that people do. Each predicts the server's answer from the books, then enters it in them.
import { randomUUID } from 'node:crypto';
import { nextStep, routes } from '@multiservice/domain';
import { expect } from 'vitest';
import {
  BANK_ACCOUNT,
  FIVE_KM_NORTH,
  MARKET,
  outcomeOf,
  type Person,
  type TestWorld,
} from '../../../testing';
import type { Random } from '../../../testing/random';
import type { Account, Books } from './books';

interface Scene {
  world: TestWorld;
  admin: Person;
  books: Books;
  random: Random;
}

/** Gives a word for what happened, or nothing if there was nothing to do. */
type Move = (scene: Scene) => Promise<string | undefined>;

const ITEM_VND = 45_001;
const PASS_VND = 20_000;
/** For 5.2 km: by car4, or for a shop order by bike. */
const FARES: Record<string, number> = {
  ride: 54_000,
  private_driver: 138_000,
  goods: 72_000,
  food: 31_000,
  grocery: 31_000,
};
const PARCEL = {
  packageSize: 'small',
  weightKg: 1,
  recipientName: 'Test',
  recipientPhone: '0987654321',
};
const JUMPS_MS = [1000, 19_999, 20_000, 20_000, 100_000, 300_000, 13 * 3_600_000];

/** Expects the first refusal whose condition holds, or else success. */
async function attempt(call: Promise<unknown>, refusals: Record<string, unknown> = {}) {
  const expected = Object.keys(refusals).find((code) => refusals[code]) ?? 'ok';
  expect(await outcomeOf(call)).toBe(expected);
  return expected;
}

export async function join({ world, books }: Scene, role: 'customer' | 'driver' | 'merchant') {
  const person = await (role === 'customer' ? world.customer() : world.provider(role));
  const account: Account = { ...person, balance: role === 'customer' ? 400_000 : 45_000 };
  await world.topUp(person, account.balance);
  books.totals.topUpsVnd += account.balance;
  if (role === 'merchant') {
    account.itemId = randomUUID();
    await person.call(routes.createCatalogItem, {
      id: account.itemId,
      name: 'Phở',
      priceVnd: ITEM_VND,
    });
  }
  books.accounts.push(account);
}

const topUp: Move = async ({ books, random }) => {
  const owner = random.pick(books.people());
  const request = {
    id: randomUUID(),
    amountVnd: 1 + random.below(500_000),
    reference: randomUUID(),
  };
  const pending = [...books.waiting.values()].filter(
    (item) => item.owner === owner && item.kind === 'topup',
  );
  const outcome = await attempt(owner.call(routes.requestTopUp, request), {
    too_many_topups: pending.length >= 3,
  });
  if (outcome === 'ok') books.waiting.set(request.id, { kind: 'topup', owner, ...request });
  return outcome;
};

const withdraw: Move = async ({ books, random }) => {
  const owner = random.pick(books.people());
  const amountVnd = random.pick([1 + random.below(40_000), owner.balance || 1, owner.balance + 1]);
  const id = randomUUID();
  const outcome = await attempt(owner.call(routes.withdraw, { id, amountVnd, ...BANK_ACCOUNT }), {
    balance_too_low: amountVnd > owner.balance,
  });
  if (outcome !== 'ok') return outcome;
  owner.balance -= amountVnd;
  books.totals.payoutsVnd += amountVnd;
  books.waiting.set(id, { kind: 'payout', owner, amountVnd });
  return outcome;
};

const decide: Move = async ({ admin, books, random }) => {
  const item = random.pick((await admin.call(routes.reviewQueue)).items);
  if (!item) return undefined;
  const approves = random.chance(item.kind === 'topup' ? 0.8 : 0.5);
  const decision = { itemId: item.id, reason: 'No' };
  await admin.call(approves ? routes.approve : routes.reject, decision);
  const deal = books.deals.find(({ id }) => id === item.report?.order.id);
  if (deal && approves) books.uphold(deal);
  else if (deal && !deal.endedAt) books.end(deal, 'completed');
  const money = books.waiting.get(item.id);
  books.waiting.delete(item.id);
  if (money && approves === (money.kind === 'topup')) {
    money.owner.balance += money.amountVnd;
    if (approves) books.totals.topUpsVnd += money.amountVnd;
    else books.totals.payoutsVnd -= money.amountVnd;
  }
  return `${item.kind} ${approves ? 'approved' : 'rejected'}`;
};

const startWork: Move = async ({ books, random }) => {
  const { today } = books;
  const providers = books.people('driver', 'merchant');
  const provider =
    random.pick(providers.filter(({ onlineOn }) => onlineOn !== today)) ?? random.pick(providers);
  const outcome = await attempt(
    provider.call(routes.buyDayPass, { id: randomUUID(), date: today, feeVnd: PASS_VND }),
    {
      pass_already_bought: provider.passOn === today,
      top_up_needed: provider.balance < PASS_VND,
    },
  );
  if (outcome === 'ok') {
    provider.passOn = today;
    provider.balance -= PASS_VND;
    books.totals.passFeesVnd += PASS_VND;
  }
  await attempt(provider.call(routes.setOnline, { online: true, ...MARKET }), {
    top_up_needed: provider.passOn !== today,
  });
  provider.onlineOn = provider.passOn;
  return outcome;
};

const stopWork: Move = async ({ books, random }) => {
  const provider = random.pick(books.people('driver', 'merchant'));
  provider.onlineOn = undefined;
  return attempt(provider.call(routes.setOnline, { online: false }));
};

const book: Move = async ({ world, books, random }) => {
  const customer = random.pick(books.people('customer'));
  const type = random.pick(['ride', ...Object.keys(FARES)]);
  const merchant = ['food', 'grocery'].includes(type)
    ? random.pick(books.people('merchant'))
    : undefined;
  const qty = 1 + random.below(2);
  const itemsTotal = merchant ? qty * ITEM_VND : 0;
  const [id, total, byWallet] = [randomUUID(), FARES[type]! + itemsTotal, random.chance(0.8)];
  const request = {
    ...{
      id,
      type,
      totalVnd: total,
      payMethod: byWallet ? 'wallet' : 'cash',
      dropoff: FIVE_KM_NORTH,
    },
    ...(merchant
      ? { merchantId: merchant.user.id, items: [{ catalogItemId: merchant.itemId, qty }] }
      : PARCEL),
  };
  const held = books.open.filter(
    (deal) => deal.customer === customer && !deal.reportedBy.has(customer),
  );
  const isRide = (kind: string) => kind === 'ride' || kind === 'private_driver';
  const outcome = await attempt(world.bookRide(customer, request), {
    ride_in_progress: isRide(type) && held.some((deal) => isRide(deal.type)),
    too_many_orders: held.length >= 5,
    shop_closed: merchant && merchant.onlineOn !== books.today,
    balance_too_low: byWallet && customer.balance < total,
  });
  if (outcome !== 'ok') return outcome;
  if (random.chance(0.2)) await world.bookRide(customer, request);
  if (byWallet) customer.balance -= total;
  const state = merchant ? 'placed' : 'searching';
  books.deals.push({
    id,
    type,
    state,
    byWallet,
    total,
    itemsTotal,
    customer,
    merchant,
    bookedAt: books.now,
    reportedBy: new Set(),
  });
  return outcome;
};

const answerOffer: Move = async ({ world, books, random }) => {
  const drivers = books.people('driver');
  const offers = await Promise.all(drivers.map(world.offerTo));
  const driver = random.pick(drivers.filter((_, index) => offers[index]));
  if (!driver) return undefined;
  const orderId = offers[drivers.indexOf(driver)]!;
  expect(driver.onlineOn).toBe(books.today);
  expect(
    books.open.filter((deal) => deal.carrier === driver && !deal.reportedBy.has(driver)),
  ).toEqual([]);
  if (random.chance(0.15))
    return driver.call(routes.declineOrder, { orderId }).then(() => 'declined');
  await driver.call(routes.acceptOrder, { orderId });
  const deal = books.open.find(({ id }) => id === orderId)!;
  expect(deal.carrier).toBeUndefined();
  deal.carrier = driver;
  if (!deal.merchant) deal.state = 'accepted';
  return 'accepted';
};

const step: Move = async ({ books, random }) => {
  const deal = random.pick(books.open.filter(({ state }) => state !== 'searching'));
  if (!deal) return undefined;
  const { to: state, by } = nextStep(deal as any)!;
  if (state === 'picked_up') deal.carrier ??= deal.merchant;
  const { call } = (by === 'merchant' ? deal.merchant : deal.carrier)!;
  for (let sent = random.below(2); sent < 2; sent++)
    await call(routes.stepOrder, { orderId: deal.id, state });
  if (state !== 'completed') return (deal.state = state);
  books.end(deal, state);
  if (!deal.merchant) return 'trip completed';
  return deal.carrier === deal.merchant ? 'delivered by the merchant' : 'delivered by a courier';
};

const cancel: Move = async ({ books, random }) => {
  const deal = random.pick(books.open);
  if (!deal) return undefined;
  const party = random.pick(books.partiesOf(deal));
  const outcome = await attempt(
    party.call(routes.cancelOrder, { orderId: deal.id, reason: 'Why' }),
    {
      too_late_to_cancel: books.isUnderWay(deal),
    },
  );
  if (outcome !== 'ok') return outcome;
  if (deal.merchant && party === deal.carrier) deal.carrier = undefined;
  else books.end(deal, 'cancelled');
  return outcome;
};

const abandon: Move = async ({ books, random }) => {
  const deal = random.pick(books.open);
  if (!deal) return undefined;
  const { order } = await deal.customer.call(routes.abandonOrder, { orderId: deal.id });
  expect(order === null).toBe(books.isUnaccepted(deal));
  if (order) return 'already accepted';
  books.end(deal, 'cancelled');
  books.deals = books.deals.filter((other) => other !== deal);
  return 'ok';
};

const report: Move = async ({ books, random }) => {
  const deal = random.pick(
    books.deals.filter((one) => books.isUnderWay(one) || one.state === 'completed').slice(-4),
  );
  const party = deal && random.pick(books.partiesOf(deal));
  if (!party) return undefined;
  const outcome = await attempt(
    party.call(routes.reportOrder, { orderId: deal.id, id: randomUUID(), reason: 'Why' }),
    {
      already_reported: deal.reportedBy.has(party),
      cannot_report: books.now > (deal.endedAt ?? Infinity) + 7 * 86_400_000,
    },
  );
  if (outcome === 'ok') deal.reportedBy.add(party);
  return outcome;
};

const wait: Move = async ({ world, books, random }) => {
  const [ms, before] = [random.pick(JUMPS_MS), books.today];
  await world.advanceClock(ms);
  books.passTime(ms);
  for (const driver of books.people('driver')) await driver.call(routes.sendPosition, MARKET);
  return books.today === before ? 'the same day' : 'past midnight';
};

/** Someone with no unfinished order asks to be erased, and a newcomer takes their place. */
const leave: Move = async (scene) => {
  const { world, books, random } = scene;
  const leaver = random.pick(
    books.people().filter((one) => !books.open.some((deal) => books.partiesOf(deal).includes(one))),
  );
  if (!leaver) return undefined;
  await leaver.call(routes.requestDeletion);
  leaver.onlineOn = undefined;
  if ((await outcomeOf(world.decide(leaver, 'deletion'))) !== 'ok')
    return leaver.call(routes.keepAccount).then(() => 'held up');
  leaver.erased = true;
  await join(scene, leaver.user.role as any);
  return 'erased';
};

/** Each move with how often it is chosen. */
export const MOVES = Object.entries({
  topUp: [topUp, 4],
  withdraw: [withdraw, 2],
  decide: [decide, 8],
  startWork: [startWork, 6],
  stopWork: [stopWork, 1],
  book: [book, 10],
  answerOffer: [answerOffer, 10],
  step: [step, 20],
  cancel: [cancel, 2],
  abandon: [abandon, 1],
  report: [report, 3],
  wait: [wait, 2],
  leave: [leave, 1],
} satisfies Record<string, [Move, number]>).flatMap(([name, [move, weight]]) =>
  Array.from({ length: weight }, () => ({ name, move })),
);

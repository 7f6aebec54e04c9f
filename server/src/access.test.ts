// Who may call what. The table is written by hand, apart from each route's own `access`.
import { randomUUID } from 'node:crypto';
import { clientEvents, ROLES, routes } from '@multiservice/domain';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  addItem,
  addOffering,
  BANK_ACCOUNT,
  basketOf,
  FIVE_KM_NORTH,
  MARKET,
  newPhone,
  northOfMarket,
  openWorld,
  outcomeOf,
  placeBasket,
  requestFor,
  rowsOf,
} from './testing';

const STRANGERS = ['customer', 'driver', 'merchant', 'business'].map((role) => `other ${role}`);
/** `nobody` has no token, and `newcomer` no profile. The plain roles own the things in `ids`. */
const CALLERS = ['nobody', 'newcomer', ...STRANGERS, ...ROLES];

const all = (callers, outcome) => Object.fromEntries(callers.map((caller) => [caller, outcome]));
const SHUT = {
  ...all(CALLERS, 'not_for_role'),
  nobody: 'signed_out',
  newcomer: 'profile_required',
};

/** Everyone in these roles gets `outcome`. */
const roles = (names, outcome = 'ok') => ({
  ...SHUT,
  ...all(
    CALLERS.filter((caller) => names.includes(caller.replace('other ', ''))),
    outcome,
  ),
});
/** Only the owners get it. To others in the `open` roles, the thing does not exist. */
const owners = (names, outcome = 'ok', open = names) => ({
  ...roles(open, 'not_found'),
  ...all(names, outcome),
});

const ANYONE = all(CALLERS, 'ok');
const SIGNED_IN = { ...ANYONE, nobody: 'signed_out' };
const MEMBERS = roles(ROLES);
const PROVIDERS = ['driver', 'merchant', 'business'];
const PARTIES = ['customer', 'driver', 'merchant'];

const ids: Record<string, string> = {};
const people = {};
let world;

const fresh =
  (fields = {}) =>
  () => ({ id: randomUUID(), ...fields });
const order =
  (fields = {}) =>
  () => ({ orderId: ids.order, ...fields });
const TRIP = { type: 'ride', pickup: MARKET, dropoff: FIVE_KM_NORTH };
const { lat, lng } = MARKET;
const BOOKERS = ['customer', 'business'];
const TOUR = { type: 'travel', title: 'Tour', priceVnd: 1000, unit: 'trip' };
const SLOT = { start: '2027-04-01T01:00:00Z', end: '2027-04-01T02:00:00Z', capacity: 1 };
const reason = 'Why';

/** The outcome for each caller, and their arguments. Rows run in this order, on one scene. */
const ROUTES = {
  health: [ANYONE],
  requestCode: [ANYONE, () => ({ phone: newPhone() })],
  verifyCode: [all(CALLERS, 'code_expired'), () => ({ phone: newPhone(), code: '123456' })],
  me: [MEMBERS],
  saveProfile: [
    { ...roles(ROLES), newcomer: 'not_for_role' },
    ({ user }) => ({ name: 'Test', language: 'en', role: user?.role ?? 'admin' }),
  ],
  uploadPhoto: [{ ...all(CALLERS, 'photo_unreadable'), nobody: 'signed_out' }],
  photo: [
    { ...owners(['driver', 'admin'], 'ok', ROLES), newcomer: 'not_found' },
    () => ({ photoId: ids.document }),
  ],

  savedPlaces: [MEMBERS],
  savePlace: [MEMBERS, fresh(MARKET)],
  editPlace: [owners(['customer'], 'ok', ROLES), () => ({ ...MARKET, placeId: ids.place })],
  removePlace: [MEMBERS, () => ({ placeId: ids.place })],
  searchAddresses: [SIGNED_IN, () => ({ q: 'ben thanh' })],
  reverseAddress: [SIGNED_IN, () => ({ lat, lng })],
  directions: [SIGNED_IN, () => ({ fromLat: lat, fromLng: lng, toLat: 10.8, toLng: lng })],
  mapTile: [SIGNED_IN, () => ({ z: 12, x: 3261, y: 1924 })],

  wallet: [MEMBERS],
  walletEntries: [MEMBERS],
  transferDetails: [MEMBERS],
  requestTopUp: [MEMBERS, () => ({ id: randomUUID(), amountVnd: 1000, reference: randomUUID() })],
  withdraw: [roles(ROLES, 'balance_too_low'), fresh({ amountVnd: 99_000_000, ...BANK_ACCOUNT })],
  dayPass: [roles(PROVIDERS)],
  buyDayPass: [
    roles(PROVIDERS, 'pass_already_bought'),
    fresh({ date: '2027-03-01', feeVnd: 20_000 }),
  ],
  setOnline: [roles(PROVIDERS), () => ({ online: true, lat, lng })],
  sendPosition: [roles(['driver']), () => ({ lat, lng })],
  currentOffer: [roles(['driver'])],

  merchants: [MEMBERS],
  menu: [MEMBERS, () => ({ merchantId: people.merchant.user.id })],
  catalogItems: [roles(['merchant'])],
  createCatalogItem: [roles(['merchant']), fresh({ name: 'Bún', priceVnd: 1000 })],
  editCatalogItem: [owners(['merchant']), () => ({ itemId: ids.item, priceVnd: 2000 })],
  deleteCatalogItem: [roles(['merchant']), () => ({ itemId: ids.item })],

  offerings: [MEMBERS],
  offering: [MEMBERS, () => ({ offeringId: ids.offering })],
  ownOfferings: [roles(['business'])],
  createOffering: [roles(['business']), fresh(TOUR)],
  editOffering: [owners(['business']), () => ({ ...TOUR, offeringId: ids.offering })],
  deleteOffering: [
    { ...roles(['business']), business: 'has_bookings' },
    () => ({ offeringId: ids.offering }),
  ],
  addSlots: [owners(['business']), () => ({ offeringId: ids.offering, slots: [fresh(SLOT)()] })],
  resizeSlot: [owners(['business']), () => ({ slotId: ids.slot, capacity: 1 })],
  deleteSlot: [{ ...roles(['business']), business: 'has_bookings' }, () => ({ slotId: ids.slot })],
  createBooking: [
    roles(['customer'], 'not_found'),
    fresh({ offeringId: randomUUID(), startDate: '2027-03-02', qty: 1, totalVnd: 1 }),
  ],
  bookings: [roles(BOOKERS)],
  booking: [owners(BOOKERS), () => ({ bookingId: ids.booking })],
  stepBooking: [owners(['business']), () => ({ bookingId: ids.booking, state: 'declined' })],
  cancelBooking: [owners(BOOKERS, 'booking_ended'), () => ({ bookingId: ids.booking })],
  earnings: [roles(PROVIDERS)],

  quote: [MEMBERS, () => TRIP],
  createOrder: [
    roles(['customer'], 'price_changed'),
    fresh({ ...TRIP, vehicleClass: 'car4', payMethod: 'cash', totalVnd: 1 }),
  ],
  orders: [MEMBERS],
  recentDestinations: [roles(['customer'])],
  order: [owners(PARTIES, 'ok', ROLES), order()],
  orderPosition: [owners(PARTIES, 'ok', ROLES), order()],
  chatMessages: [owners(PARTIES), order()],
  callNumber: [{ ...owners(PARTIES), customer: 'calling_unavailable' }, order({ to: 'customer' })],
  lookUpCall: [
    all(CALLERS, 'signed_out'),
    () => ({ caller: people.driver.user.phone, dialled: '02871000001' }),
  ],
  acceptOrder: [
    {
      ...owners(['driver', 'merchant']),
      merchant: 'step_not_next',
      'other driver': 'offer_unknown',
    },
    order(),
  ],
  declineOrder: [
    {
      ...owners(['driver', 'merchant'], 'offer_closed'),
      merchant: 'step_not_next',
      'other driver': 'offer_unknown',
    },
    order(),
  ],
  abandonOrder: [owners(['customer']), order()],
  cancelOrder: [owners(PARTIES, 'too_late_to_cancel'), order({ reason })],
  stepOrder: [
    { ...owners(PARTIES, 'step_not_next'), customer: 'step_not_yours' },
    order({ state: 'ready' }),
  ],
  rateOrder: [
    { ...owners(PARTIES, 'not_for_role'), customer: 'not_completed' },
    order({ rating: 5 }),
  ],
  reportOrder: [owners(PARTIES), () => ({ orderId: ids.order, id: randomUUID(), reason })],

  reviewQueue: [roles(['admin'])],
  approve: [roles(['admin']), () => ({ itemId: ids.toApprove })],
  reject: [roles(['admin']), () => ({ itemId: ids.toReject, reason })],
  findUsers: [roles(['admin']), () => ({ phone: people.customer.user.phone })],
  suspendUser: [roles(['admin']), () => ({ userId: people.customer.user.id, reason })],
  restoreUser: [roles(['admin']), () => ({ userId: people.customer.user.id, reason })],

  deletionStanding: [MEMBERS],
  personalData: [MEMBERS],
  deletionReceipt: [all(CALLERS, 'receipt_unknown'), () => ({ receiptCode: 'A'.repeat(16) })],
  requestDeletion: [{ ...MEMBERS, ...all(PARTIES, 'deletion_blocked'), admin: 'last_admin' }],
  keepAccount: [MEMBERS],
  signOut: [SIGNED_IN],
};

const PARTIES_ONLY = { ...all(CALLERS, 'not_found'), ...all(PARTIES, 'ok'), nobody: 'signed_out' };

// A position from anyone but a driver on duty, and another's notice, are acknowledged and ignored.
const EVENTS = {
  'order:join': [PARTIES_ONLY, order()],
  'chat:send': [PARTIES_ONLY, () => ({ id: randomUUID(), orderId: ids.order, text: 'Hello' })],
  'position:send': [SIGNED_IN, () => northOfMarket(100)],
  'notice:ack': [SIGNED_IN, () => ({ id: ids.notice })],
};

/** Calls that succeed for anyone, but must touch nothing unless they come from these. */
const ONLY_AFFECTS = {
  deleteCatalogItem: ['merchant'],
  removePlace: ['customer'],
  'position:send': ['driver', 'other driver'],
  'notice:ack': ['customer'],
};

// The scene: a wallet food order that its courier has picked up, among onlookers in every role.
beforeAll(async () => {
  world = await openWorld({
    calls: { pool: ['+842871000001', '+842871000002'], switchSecret: 'switch' },
  });
  Object.assign(people, {
    nobody: { token: '' },
    newcomer: await world.signIn(newPhone()),
    admin: await world.admin(),
  });
  await Promise.all(
    CALLERS.filter((caller) => !people[caller]).map(async (caller) => {
      const role = caller.replace('other ', '');
      const at = northOfMarket(caller === role ? 0 : 500);
      people[caller] = await (role === 'customer'
        ? world.customer()
        : world.onlineProvider(role, { at }));
    }),
  );
  const { customer, driver, merchant } = people;
  for (const name of ['place', 'item', 'order', 'toApprove', 'toReject']) ids[name] = randomUUID();
  ids.document = driver.user.provider.docPhotoUrl.split('/').at(-1);
  await world.topUp(customer, 100_000);
  for (const id of [ids.toApprove, ids.toReject])
    await customer.call(routes.requestTopUp, { id, amountVnd: 1000, reference: id });
  await customer.call(routes.savePlace, { ...MARKET, id: ids.place });
  const basket = basketOf(await addItem(merchant, { id: ids.item }));
  const offering = await addOffering(people.business);
  ids.offering = offering.id;
  ids.slot = offering.slots[0].id;
  ids.booking = (await people.customer.call(routes.createBooking, requestFor(offering))).id;
  await placeBasket(customer, basket, { id: ids.order, payMethod: 'wallet' });
  await world.drive(merchant, ids.order, 'ready');
  await world.drive(driver, ids.order, 'picked_up');
  ids.notice = (
    await rowsOf(world, `select id from notices where user_id = '${customer.user.id}'`)
  )[0].id;
});
afterAll(() => world.close());

/** A digest of everything stored, but for the request counts. */
async function stored() {
  const tables = await rowsOf(
    world,
    `select tablename from pg_tables where schemaname = 'public' and tablename <> 'rate_counts'`,
  );
  const digests = tables.map(
    ({ tablename }) =>
      `(select md5(string_agg(t::text, '' order by t::text)) from ${tablename} t) as ${tablename}`,
  );
  return rowsOf(world, `select ${digests.join()}`);
}

/** Those who may change nothing go first, and the database must be as it was after them. */
async function tryAsEveryone(name, expected, call) {
  const outcomes = {};
  const mayAct = ONLY_AFFECTS[name] ?? CALLERS.filter((caller) => expected[caller] === 'ok');
  const tryAs = async (callers) => {
    for (const caller of callers) outcomes[caller] = await outcomeOf(call(people[caller], caller));
  };
  const before = await stored();
  await tryAs(CALLERS.filter((caller) => !mayAct.includes(caller)));
  expect.soft(await stored(), `what ${name} changed for those it should not serve`).toEqual(before);
  await tryAs(mayAct);
  expect.soft(outcomes, name).toEqual(expected);
}

function expectNothingOfTheOwners(name, received) {
  const { customer, driver } = people;
  const secrets = [
    ids.order,
    ids.place,
    ids.document,
    ids.toApprove,
    ids.booking,
    customer.user.phone,
    driver.user.phone,
  ];
  expect
    .soft(
      secrets.filter((secret) => JSON.stringify(received).includes(secret)),
      `what ${name} shows a stranger`,
    )
    .toEqual([]);
}

test('every route and socket event has a row', () => {
  expect(Object.keys(ROUTES).sort()).toEqual(Object.keys(routes).sort());
  expect(Object.keys(EVENTS).sort()).toEqual(Object.keys(clientEvents).sort());
});

test('each serves only those whom its row names, and shows strangers nothing', async () => {
  const phones = new Map();
  for (const caller of CALLERS.slice(1)) phones.set(caller, await world.connect(people[caller]));
  for (const [event, [expected, payload]] of Object.entries(EVENTS))
    await tryAsEveryone(
      event,
      expected,
      (person, caller) =>
        phones.get(caller)?.ask(event, payload()) ??
        world.connect(person).catch(({ data }) => ({ error: data })),
    );

  for (const [name, [expected, args]] of Object.entries(ROUTES))
    await tryAsEveryone(name, expected, async (person, caller) => {
      const route = routes[name];
      const reply = await world.call(route, args?.(person), person.token);
      expect.soft(route.reply?.safeParse(reply).error, `the reply of ${name}`).toBeUndefined();
      if (!ROLES.includes(caller)) expectNothingOfTheOwners(name, reply);
    });

  for (const caller of ['newcomer', ...STRANGERS]) {
    await phones.get(caller).hears('session:ended');
    expectNothingOfTheOwners('a socket', phones.get(caller).log);
  }
});

import { randomUUID } from 'node:crypto';
import { routes } from '@multiservice/domain';
import { expect, test } from 'vitest';
import {
  addItem,
  anotherAdmin,
  basketOf,
  expectCleanAudit,
  MARKET,
  newPhone,
  outcomeOf,
  placeBasket,
  rowsOf,
  startRide,
  startWorld,
} from '../../testing';

const reapply = ({ call, user }, changes = {}) =>
  call(routes.saveProfile, { ...user, provider: { ...user.provider, ...changes } });
const queueOf = async (world) => (await (await world.admin()).call(routes.reviewQueue)).items;

test('no request makes an admin, sets a status or a rating, or changes a role', async () => {
  const world = await startWorld();
  const newcomer = await world.signIn(newPhone());
  const profile = { name: 'Test', language: 'en' } as const;
  expect(await outcomeOf(newcomer.call(routes.saveProfile, { ...profile, role: 'admin' }))).toBe(
    'not_for_role',
  );
  const driver = await world.applicant('driver');
  driver.user.status = 'active';
  expect(await reapply(driver, { ratingAvg: 5, online: true })).toMatchObject({
    status: 'pending',
    provider: { ratingAvg: 0, online: false },
  });
  for (const role of ['customer', 'admin'] as const)
    expect(await outcomeOf(driver.call(routes.saveProfile, { ...profile, role }))).toBe(
      'role_fixed',
    );
});

test('an application names the field that is wrong', async () => {
  const world = await startWorld();
  const { docPhotoUrl } = (await world.applicant('driver')).user.provider;
  const cases = [
    ['driver', { plate: undefined }, 'plate'],
    ['driver', { serviceTypes: [] }, 'serviceTypes'],
    ['driver', { serviceTypes: ['hotel'] }, 'serviceTypes'],
    ['driver', { docPhotoUrl }, 'docPhotoUrl'],
    ['merchant', { premises: undefined }, 'premises'],
    ['business', { premises: { ...MARKET, lat: 48.85, lng: 2.35 } }, 'premises'],
  ] as const;
  for (const [role, provider, field] of cases) {
    const { fields } = await world.applicant(role, { provider }).catch((error) => error);
    expect(Object.keys(fields)).toEqual([`provider.${field}`]);
  }
});

test('a pending provider cannot work, and after a rejection stays pending and may resubmit', async () => {
  const world = await startWorld();
  const driver = await world.applicant('driver');
  const id = randomUUID();
  const attempts = [
    driver.call(routes.setOnline, { online: true, ...MARKET }),
    driver.call(routes.requestTopUp, { id, amountVnd: 1000, reference: 'A1' }),
    driver.call(routes.buyDayPass, { id, date: '2027-03-01', feeVnd: 20_000 }),
  ];
  expect(new Set(await Promise.all(attempts.map(outcomeOf)))).toEqual(new Set(['account_pending']));

  await world.decide(driver, 'provider', 'Blurred photo');
  expect(await driver.call(routes.me)).toMatchObject({
    status: 'pending',
    statusReason: 'Blurred photo',
  });
  expect(await queueOf(world)).toEqual([]);
  await reapply(driver);
  await world.decide(driver, 'provider');
  expect(await driver.call(routes.me)).toMatchObject({ status: 'active', statusReason: null });
});

test('an admin approves only the details that they saw', async () => {
  const world = await startWorld();
  const driver = await world.applicant('driver');
  const [seen] = await queueOf(world);
  await reapply(driver, { plate: '51a-999.99' });
  expect(await outcomeOf((await world.admin()).call(routes.approve, { itemId: seen.id }))).toBe(
    'already_decided',
  );
  expect(await queueOf(world)).toMatchObject([{ user: { provider: { plate: '51A-999.99' } } }]);
});

test('approved details change only offline and without a job, and need approval again', async () => {
  const { world, driver, orderId } = await startRide('in_progress');
  expect(await reapply(driver)).toMatchObject({ status: 'active' });
  await driver.call(routes.setOnline, { online: false });
  expect(await outcomeOf(reapply(driver, { plate: 'NEW' }))).toBe('application_in_use');
  await world.drive(driver, orderId);
  await driver.call(routes.setOnline, { online: true, ...MARKET });
  expect(await outcomeOf(reapply(driver, { plate: 'NEW' }))).toBe('application_in_use');
  await driver.call(routes.setOnline, { online: false });

  const docPhotoUrl = await world.uploadPhoto(driver);
  for (const change of [
    { plate: 'NEW' },
    { vehicleClass: 'car7' },
    { serviceTypes: ['ride'] },
    { docPhotoUrl },
  ]) {
    driver.user = await reapply(driver, change);
    expect(driver.user.status).toBe('pending');
    await world.decide(driver, 'provider');
  }
  expect(await rowsOf(world, 'select id from photos')).toHaveLength(1);
});

test('suspension forces offline and blocks new work, while the job finishes and is paid', async () => {
  const { world, customer, driver, orderId } = await startRide('arriving');
  const admin = await world.admin();
  const about = ({ user }) => ({ userId: user.id, reason: 'Complaints' });
  for (const person of [driver, customer]) await admin.call(routes.suspendUser, about(person));
  expect((await admin.call(routes.findUsers)).items).toMatchObject([
    { status: 'suspended' },
    { status: 'suspended' },
  ]);
  expect(await driver.call(routes.me)).toMatchObject({
    statusReason: 'Complaints',
    provider: { online: false },
  });
  await world.drive(driver, orderId);
  expect(await world.balanceOf(driver)).toBe(54_000);

  const goOnline = () => driver.call(routes.setOnline, { online: true, ...MARKET });
  for (const attempt of [
    goOnline,
    () => world.bookRide(customer),
    () => reapply(driver, { plate: 'NEW' }),
  ])
    expect(await outcomeOf(attempt())).toBe('account_suspended');
  await admin.call(routes.restoreUser, about(driver));
  expect(await outcomeOf(goOnline())).toBe('ok');
  await expectCleanAudit(world);
});

test('restoring approves nobody, no admin decides on themselves, and each decision is recorded', async () => {
  const world = await startWorld();
  const [admin, second, applicant] = [
    await world.admin(),
    await anotherAdmin(world),
    await world.applicant('driver'),
  ];
  const decide = (who, route, { user }) =>
    outcomeOf(who.call(route, { userId: user.id, reason: 'Why' }));
  expect(await decide(admin, routes.suspendUser, applicant)).toBe('cannot_suspend');
  expect(await decide(admin, routes.restoreUser, applicant)).toBe('cannot_restore');
  expect(await decide(admin, routes.suspendUser, admin)).toBe('own_request');
  await expect(world.topUp(admin, 1000)).rejects.toMatchObject({ code: 'own_request' });

  const mutual = await Promise.all([
    decide(admin, routes.suspendUser, second),
    decide(second, routes.suspendUser, admin),
  ]);
  expect(mutual.toSorted()).toEqual(['account_suspended', 'ok']);
  const [winner, loser] = mutual[0] === 'ok' ? [admin, second] : [second, admin];
  expect(await outcomeOf(loser.call(routes.reviewQueue))).toBe('account_suspended');
  expect(await rowsOf(world, `select decided_by from reviews where kind = 'suspension'`)).toEqual([
    { decided_by: winner.user.id },
  ]);
});

test('a suspended merchant finishes an accepted order, and accepts no other', async () => {
  const world = await startWorld();
  const [customer, merchant] = [await world.customer(), await world.onlineProvider('merchant')];
  const basket = basketOf(await addItem(merchant));
  const [accepted, placed] = [
    await placeBasket(customer, basket),
    await placeBasket(customer, basket),
  ];
  await world.drive(merchant, accepted.id, 'accepted');
  await (await world.admin()).call(routes.suspendUser, { userId: merchant.user.id, reason: 'Why' });
  expect(await outcomeOf(world.drive(merchant, placed.id))).toBe('account_suspended');
  expect(await world.drive(merchant, accepted.id)).toMatchObject({ state: 'completed' });
});

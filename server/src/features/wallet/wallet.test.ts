import { randomUUID } from 'node:crypto';
import { routes } from '@multiservice/domain';
import { expect, test } from 'vitest';
import {
  BANK_ACCOUNT,
  expectCleanAudit,
  outcomeOf,
  rowsOf,
  startWorld,
  times,
} from '../../testing';

const topUp = (person, reference, changes = {}) =>
  person.call(routes.requestTopUp, {
    id: randomUUID(),
    amountVnd: '50.000',
    reference,
    ...changes,
  });

test('a top-up counts once it is confirmed, and a repeat gives the first one back', async () => {
  const world = await startWorld();
  const [owner, stranger] = await Promise.all(times(2, () => world.customer()));
  const { id } = await topUp(owner, 'NAP1');
  expect(await topUp(owner, 'NAP1', { id })).toMatchObject({
    id,
    status: 'pending',
    amountVnd: 50_000,
  });
  expect(await outcomeOf(topUp(owner, 'NAP1', { id, amountVnd: 60_000 }))).toBe('id_reused');
  expect(await outcomeOf(topUp(stranger, 'NAP1', { id }))).toBe('id_reused');
  expect(await owner.call(routes.wallet)).toEqual({ balanceVnd: 0, pendingVnd: 50_000 });
  await world.decide(owner, 'topup');
  expect(await topUp(owner, 'NAP1', { id })).toMatchObject({ status: 'confirmed' });
  expect(await owner.call(routes.wallet)).toEqual({ balanceVnd: 50_000, pendingVnd: 0 });
});

test('a reference counts once however it is typed, until its top-up is rejected', async () => {
  const world = await startWorld();
  const [first, second] = await Promise.all(times(2, () => world.customer()));
  await topUp(first, 'NAP12A');
  await expect(topUp(second, 'nạp 12-a')).rejects.toMatchObject({
    code: 'reference_used',
    fields: { reference: expect.any(String) },
  });
  await world.decide(first, 'topup', 'No such transfer');
  await topUp(second, 'nạp 12-a');
  await world.decide(second, 'topup');
  expect(await outcomeOf(topUp(first, 'NAP12A'))).toBe('reference_used');
  expect(await Promise.all([first, second].map(world.balanceOf))).toEqual([0, 50_000]);
});

test('the VietQR code is the known string, and is left out for a note that would corrupt it', async () => {
  const world = await startWorld({ bank: { ...BANK_ACCOUNT, bin: '970436' } });
  const { call } = await world.customer();
  expect(
    await call(routes.transferDetails, { amountVnd: '50,000', reference: 'NAP7K3M9Q2X' }),
  ).toEqual({
    ...BANK_ACCOUNT,
    reference: 'NAP7K3M9Q2X',
    vietQr:
      '00020101021238540010A00000072701240006970436011001234567890208QRIBFTTA53037045405500005802VN62150811NAP7K3M9Q2X630457FC',
  });
  expect((await call(routes.transferDetails)).reference).toMatch(/^[A-Z0-9]{1,25}$/);
  expect((await call(routes.transferDetails, { reference: 'A'.repeat(26) })).vietQr).toBeNull();
  expect(await outcomeOf(call(routes.transferDetails, { amountVnd: -5 }))).toBe('invalid_input');
});

test('a withdrawal leaves at once, even when suspended, and comes back if it is rejected', async () => {
  const world = await startWorld();
  const [owner, admin] = [await world.customer(), await world.admin()];
  await world.topUp(owner, 50_000);
  await admin.call(routes.suspendUser, { userId: owner.user.id, reason: 'Complaints' });
  const request = { id: randomUUID(), amountVnd: 50_000, ...BANK_ACCOUNT };
  expect(await outcomeOf(owner.call(routes.withdraw, { ...request, amountVnd: 50_001 }))).toBe(
    'balance_too_low',
  );
  expect(await owner.call(routes.withdraw, request)).toEqual(
    await owner.call(routes.withdraw, request),
  );
  expect(await world.balanceOf(owner)).toBe(0);
  expect((await admin.call(routes.reviewQueue)).items).toMatchObject([
    { payout: { ...BANK_ACCOUNT, amountVnd: 50_000 } },
  ]);

  await world.decide(owner, 'payout', 'No such account');
  const page = await owner.call(routes.walletEntries, { limit: 2 });
  expect(page.items).toMatchObject([
    { kind: 'refund', amountVnd: 50_000 },
    { kind: 'payout', amountVnd: -50_000, status: 'confirmed' },
  ]);
  expect(await owner.call(routes.walletEntries, { cursor: page.nextCursor })).toMatchObject({
    items: [{ kind: 'topup' }],
    nextCursor: null,
  });
  await expectCleanAudit(world);
});

test('a balance outgrows 32 bits, and the database itself refuses an overdraft', async () => {
  const world = await startWorld();
  const owner = await world.customer();
  for (let count = 0; count < 22; count++) await world.topUp(owner, 100_000_000);
  expect(await world.balanceOf(owner)).toBe(2_200_000_000);
  await expect(rowsOf(world, 'update wallets set balance_vnd = -1')).rejects.toMatchObject({
    cause: { constraint: 'wallets_never_negative' },
  });
});

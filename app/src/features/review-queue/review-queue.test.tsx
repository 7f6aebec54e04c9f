import { HOUR_MS, routes, type ReviewItem } from '@multiservice/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { AdminUsers, ReviewQueue } from '.';
import { aCustomer, anOrder, aProvider, pageOf, press, renderScreen, server } from '../../testing';

const admin = aCustomer({ role: 'admin' });
const driver = aProvider();
const anItem = (changes: Partial<ReviewItem>): ReviewItem => ({
  id: randomUUID(),
  kind: 'provider',
  userId: driver.id,
  user: driver,
  createdAt: driver.createdAt,
  ageMs: 3 * HOUR_MS,
  ...changes,
});
const TOP_UP = anItem({ kind: 'topup', topup: { amountVnd: 50_000, reference: 'NAP1' } });

function openQueue(items: ReviewItem[]) {
  server.reply(routes.reviewQueue, ({ kind }) =>
    pageOf(items.filter((item) => !kind || item.kind === kind)),
  );
  for (const decision of [routes.approve, routes.reject])
    server.reply(decision, () => void items.shift());
  return renderScreen(ReviewQueue, { user: admin });
}

test('an application shows its age and document, and leaves the queue once approved', async () => {
  await openQueue([anItem({})]);
  await screen.findByText('3 hours ago');
  await press('Enlarge the document photo');
  expect(screen.UNSAFE_getByProps({ contentFit: 'contain' }).props.source.uri).toContain(
    driver.provider!.docPhotoUrl,
  );
  await press('Close');
  await press('Approve');
  expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
});

const reported = (changes: object) =>
  anItem({ kind: 'report', report: { by: 'customer', reason: 'Lost', order: anOrder(changes) } });
const payout = { amountVnd: 30_000, bankName: 'Bank', accountNumber: '0123', accountName: 'NAME' };

test.each([
  ['a top-up', TOP_UP, 'Add 50,000 VND to the wallet of Test Driver?', 'Add the money'],
  ['a withdrawal', anItem({ kind: 'payout', payout }), /NAME, Bank, 0123/, 'It is transferred'],
  ['a report on a ride under way', reported({ state: 'in_progress' }), /is cancelled/, 'Uphold'],
  ['a paid ride', reported({ state: 'completed', payMethod: 'wallet' }), /Up to 54,000/, 'Uphold'],
])('approving %s first says what happens to the money', async (_, item, effect, confirm) => {
  await openQueue([item]);
  await press('Approve');
  expect(screen.getByText(effect)).toBeOnTheScreen();
  expect(server.calls(routes.approve)).toEqual([]);
  await press(confirm);
  await waitFor(() => expect(server.calls(routes.approve)).toEqual([{ itemId: item.id }]));
});

test('the queue is filtered by kind, and a rejection carries its reason', async () => {
  await openQueue([TOP_UP, anItem({})]);
  await screen.findByText('51A-123.45');
  fireEvent.press(screen.getByRole('radio', { name: 'Top-up' }));
  await waitFor(() => expect(screen.queryByText('51A-123.45')).toBeNull());
  await press('Reject');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Not on the statement');
  fireEvent.press(screen.getAllByRole('button', { name: 'Reject' }).at(-1)!);

  await screen.findByText('Nothing is waiting');
  expect(server.calls(routes.reject)).toEqual([
    { itemId: TOP_UP.id, reason: 'Not on the statement' },
  ]);
});

test('an account is found by its number as typed, and suspended with a reason', async () => {
  let found = driver;
  server.reply(routes.findUsers, ({ phone }) => pageOf(phone === driver.phone ? [found] : []));
  server.reply(
    routes.suspendUser,
    ({ reason }) => (found = { ...driver, status: 'suspended', statusReason: reason }),
  );
  await renderScreen(AdminUsers, { user: admin });
  await screen.findByText('Nobody is suspended');
  fireEvent.changeText(screen.getByLabelText('Find by phone number'), '0987.654.321');
  await press('Suspend');
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Unsafe driving');
  fireEvent.press(screen.getAllByRole('button', { name: 'Suspend' }).at(-1)!);

  await screen.findByRole('button', { name: 'Restore' });
  expect(screen.getByText('Unsafe driving')).toBeOnTheScreen();
});

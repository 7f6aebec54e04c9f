import { routes } from '@multiservice/domain';
import type { Page } from '@playwright/test';
import { button, expect, test } from './support';
import {
  acceptOffer,
  balanceOf,
  bookButton,
  commuter,
  heading,
  ordersOf,
  planCommute,
} from './support/trips';

const BOOKING = 'POST /orders';
const ABANDON = 'POST /orders/:id/abandon';

async function bookByWallet(page: Page) {
  await planCommute(page);
  await page.getByRole('radio', { name: /^Wallet/ }).click();
  await bookButton(page).click();
}

for (const [mode, message] of [
  ['fail', 'The service is unavailable'],
  ['stall', 'The server took too long to answer'],
  ['drop-reply', 'No connection'],
] as const)
  test(`a booking that meets the ${mode} fault creates nothing and keeps the form`, async ({
    world,
    open,
  }) => {
    const customer = await commuter(world, 100_000);
    const page = await open(customer);
    await world.fault(BOOKING, mode);
    await bookByWallet(page);
    await expect(page.getByText('Nothing was booked, and you were not charged')).toBeVisible();
    await expect(page.getByRole('alert').getByText(message).last()).toBeVisible();
    await expect(button(page, 'Drop-off: Office')).toBeVisible();
    await expect(page.getByRole('radio', { name: 'Wallet, 100,000 VND' })).toBeChecked();
    expect(await ordersOf(customer)).toEqual([]);

    await world.fault(BOOKING, 'off');
    await bookButton(page).click();
    await expect(heading(page, 'Finding a driver')).toBeVisible();
    expect(await ordersOf(customer)).toHaveLength(1);
    expect(await balanceOf(customer)).toBe(46_000);
  });

test('a repeated call makes one ride: the reply is lost, the app restarts, the customer books again', async ({
  world,
  open,
}) => {
  const customer = await commuter(world, 100_000);
  const page = await open(customer);
  await world.fault(BOOKING, 'drop-reply');
  await world.fault(ABANDON, 'fail');
  await bookByWallet(page);
  await expect(page.getByText('Checking whether the booking went through')).toBeVisible();
  const [lost] = await ordersOf(customer);
  expect(await balanceOf(customer)).toBe(46_000);

  await page.goto('about:blank');
  await world.fault(BOOKING, 'off');
  await world.fault(ABANDON, 'off');
  await page.goto('/');
  await expect(page.getByText('No orders yet')).toBeVisible();
  await bookByWallet(page);
  await expect(heading(page, 'Finding a driver')).toBeVisible();

  const orders = await ordersOf(customer);
  expect(orders).toMatchObject([{ state: 'searching' }]);
  expect(orders[0].id).not.toBe(lost.id);
  expect(await balanceOf(customer)).toBe(46_000);
});

test('a booking whose reply was lost opens Tracking if a driver has accepted it', async ({
  world,
  open,
}) => {
  const customer = await commuter(world, 100_000);
  const driver = await world.onlineProvider('driver');
  const page = await open(customer);
  await world.fault(BOOKING, 'drop-reply');
  await world.fault(ABANDON, 'fail');
  await bookByWallet(page);
  const { id } = await acceptOffer(driver);

  await world.fault(ABANDON, 'off');
  await expect(page.getByText('Your order did go through')).toBeVisible();
  await expect(page.getByText('51A-123.45')).toBeVisible();
  expect(await customer.call(routes.order, { orderId: id })).toMatchObject({ state: 'accepted' });
});

import type { Page } from '@playwright/test';
import { button, expect, openTab, test } from './support';

async function confirmWithReason(page: Page, reason: string, confirm: string) {
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Reason').fill(reason);
  await dialog.getByRole('button', { name: confirm }).click();
}

test('a report from a receipt is upheld, and the fare returns to the customer', async ({
  world,
  open,
}) => {
  const driver = await world.onlineProvider('driver');
  const customer = await world.customer();
  await world.topUp(customer, 54_000);
  const { id } = await world.bookRide(customer, { payMethod: 'wallet' });
  await world.drive(driver, id);
  const page = await open(customer);
  await openTab(page, 'Wallet');
  await button(page, /Order payment/).click();
  await expect(page.getByText('The driver received all of it')).toBeVisible();
  await button(page, 'Report a problem').click();
  await confirmWithReason(page, 'Dropped off halfway', 'Send the report');
  await expect(page.getByText('An admin is looking into it')).toBeVisible();

  const admin = await open(await world.admin());
  await expect(admin.getByText('Dropped off halfway')).toBeVisible();
  await button(admin, 'Approve').click();
  await button(admin, 'Uphold').click();

  await expect(page.getByText('The report was upheld.')).toBeVisible();
  await expect(page.getByText('54,000 VND was refunded')).toBeVisible();
  expect([await world.balanceOf(customer), await world.balanceOf(driver)]).toEqual([54_000, 0]);
});

test('an admin suspends an account that is found by phone, and restores it', async ({
  world,
  open,
}) => {
  const customer = await world.customer();
  const admin = await open(await world.admin());
  await openTab(admin, 'Users');
  await admin.getByRole('searchbox').fill(customer.user.phone);
  await button(admin, 'Suspend').click();
  await confirmWithReason(admin, 'False bookings', 'Suspend');
  await expect(button(admin, 'Restore')).toBeVisible();
  await expect(world.bookRide(customer)).rejects.toThrow(/suspended/);

  await button(admin, 'Clear').click();
  await expect(admin.getByText('False bookings')).toBeVisible();
  await button(admin, 'Restore').click();
  await confirmWithReason(admin, 'A misunderstanding', 'Restore');
  await expect(admin.getByText('Nobody is suspended')).toBeVisible();
  expect((await world.bookRide(customer)).state).toBe('searching');
});

import { readFile } from 'node:fs/promises';
import { DAY_MS, routes } from '@multiservice/domain';
import type { Page } from '@playwright/test';
import { button, CODE, expect, newPhone, openTab, test } from './support';

const PENDING = 'Your account is waiting to be deleted';

async function enterPhone(page: Page, phone: string) {
  await page.getByLabel('Phone number').fill(phone);
  await button(page, 'Send code').click();
  await page.getByLabel('Code', { exact: true }).fill(CODE);
  await button(page, 'Sign in').click();
}

/** Confirms a request, and gives its receipt code. */
async function requestDeletion(page: Page) {
  await button(page, 'Request deletion').click();
  await page.getByRole('checkbox', { name: /cannot be undone/ }).click();
  await button(page, 'Yes, delete my account').click();
  await expect(page.getByText(PENDING)).toBeVisible();
  return page.getByText(/^(\w{4}-){3}\w{4}$/).innerText();
}

const storageOf = (page: Page) => page.evaluate(() => JSON.stringify(localStorage));

test('check 12: a request is pending, and after approval the phone starts a new account', async ({
  world,
  open,
}) => {
  const customer = await world.customer({ name: 'Leaving Customer' });
  await world.topUp(customer, 30_000);
  const { id: orderId } = await world.bookRide(customer);
  const page = await open(customer);
  await openTab(page, 'Account');
  await button(page, /Delete my account/).click();
  await expect(button(page, 'Request deletion')).toBeDisabled();

  await customer.call(routes.cancelOrder, { orderId });
  await expect(page.getByText('by 24/03/2030')).toBeVisible();
  const downloading = page.waitForEvent('download');
  await button(page, 'Download my data').click();
  const { tables } = JSON.parse(await readFile(await (await downloading).path(), 'utf8'));
  expect(tables.users.rows).toMatchObject([{ name: 'Leaving Customer' }]);
  expect(tables.orders.rows).toMatchObject([{ id: orderId, totalVnd: 54_000 }]);

  const receiptCode = await requestDeletion(page);
  expect((await customer.call(routes.me)).status).toBe('deletion_pending');
  const secondDevice = await open(await world.signIn(customer.user.phone));
  await expect(secondDevice.getByText(PENDING)).toBeVisible();

  await world.advanceClock(21 * DAY_MS);
  const admin = await open(await world.admin());
  await expect(admin.getByText('Overdue')).toBeVisible();
  await expect(admin.getByText(/Erases personal data in 1 order/)).toBeVisible();
  await button(admin, 'Approve').click();
  await button(admin, 'Erase the account').click();
  await expect(admin.getByText('Nothing is waiting')).toBeVisible();

  for (const device of [page, secondDevice]) {
    await expect(device.getByText('Goodbye')).toBeVisible();
    await expect.poll(() => storageOf(device)).not.toMatch(/Leaving|Bến Thành|\+849|\.token/);
  }
  await expect(page.getByText(/30,000 VND was left/)).toBeVisible();
  await expect(page.getByText(receiptCode)).toBeVisible();
  await button(page, 'Done').click();

  await enterPhone(page, customer.user.phone);
  await page.getByLabel('Your name').fill('New Customer');
  await page.getByRole('radio', { name: 'Customer' }).click();
  await button(page, 'Continue').click();
  await expect(page.getByText('No orders yet')).toBeVisible();
  expect(await storageOf(page)).not.toContain(receiptCode);
});

test('without the app, a driver takes a request back, is rejected, and is erased', async ({
  world,
  open,
}) => {
  const driver = await world.provider('driver');
  const page = await open();
  await page.goto('/delete-account');
  await expect(page.getByText('What is kept, without your name')).toBeVisible();

  const stranger = newPhone();
  await enterPhone(page, stranger);
  await expect(page.getByText(/This number has no account/)).toBeVisible();
  expect(await storageOf(page)).not.toMatch(new RegExp(`${stranger.slice(1)}|\\.token`));

  await enterPhone(page, driver.user.phone);
  await expect(page.getByText(/Your plate, document photo/).last()).toBeVisible();
  await requestDeletion(page);
  await button(page, 'Keep my account').click();
  await expect(button(page, 'Request deletion')).toBeVisible();
  expect((await driver.call(routes.me)).status).toBe('active');

  await requestDeletion(page);
  await world.decide(driver, 'deletion', 'An inquiry is open');
  await expect(page.getByText(/rejected on 04\/03\/2030: An inquiry is open/)).toBeVisible();
  const receiptCode = await requestDeletion(page);

  const visitor = await open(null, { language: 'vi' });
  await visitor.goto('/delete-account');
  const check = async (typed: string) => {
    await visitor.getByLabel('Mã biên nhận').fill(typed);
    await button(visitor, 'Tra cứu').click();
  };
  await check('AAAA-BBBB-CCCC-DDDD');
  await expect(visitor.getByText(/Không có yêu cầu nào mang mã này/)).toBeVisible();
  await check(receiptCode.toLowerCase());
  await expect(visitor.getByText(/chậm nhất ngày 24\/03\/2030/)).toBeVisible();
  await world.decide(driver, 'deletion');
  await check(receiptCode);
  await expect(visitor.getByText('Tài khoản này đã được xóa ngày 04/03/2030')).toBeVisible();
  await expect(page.getByText('Goodbye')).toBeVisible();
});

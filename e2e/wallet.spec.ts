import { routes } from '@multiservice/domain';
import type { Page } from '@playwright/test';
import { button, expect, openTab, test } from './support';

const expectBalance = (page: Page, amount: string) =>
  expect(page.getByTestId('balance').getByText(amount, { exact: true })).toBeVisible();

test('check 4: a confirmed top-up buys one day pass, and the driver goes online', async ({
  world,
  open,
}) => {
  const driver = await world.provider('driver');
  const page = await open(driver);
  await openTab(page, 'Wallet');
  await button(page, 'Top up').last().click();
  await page.getByLabel('Amount', { exact: true }).fill('50.000');
  await expect(page.getByRole('img', { name: 'VietQR code' }).locator('svg')).toBeVisible();
  const reference = await page.getByLabel('Transfer reference').inputValue();
  await button(page, 'I have made the transfer').click();
  await expect(page.getByText('50,000 VND waiting for confirmation')).toBeVisible();
  await expectBalance(page, '0 VND');

  const admin = await open(await world.admin());
  await expect(admin.getByText(reference)).toBeVisible();
  await button(admin, 'Approve').click();
  await button(admin, 'Add the money').click();
  await expectBalance(page, '50,000 VND');

  // A second phone, which learns of the purchase only by trying its own.
  const buy = "Buy today's pass · 20,000 VND";
  const second = await open(driver);
  await expect(button(second, buy)).toBeEnabled();
  const json = await driver.call(routes.dayPass);
  await second.route('**/day-pass', (route) =>
    route.request().method() === 'GET' ? route.fulfill({ json }) : route.continue(),
  );

  await button(page, buy).last().click();
  await expectBalance(page, '30,000 VND');
  await expect(page.getByText('-20,000 VND')).toBeVisible();
  await expect(button(page, "You already bought today's pass")).toBeDisabled();
  await button(second, buy).click();
  await expect(second.getByRole('alert').getByText("already bought today's pass")).toBeVisible();

  await openTab(page, 'Home');
  await page.getByRole('switch', { name: 'Online' }).click();
  await expect(page.getByText('You are online')).toBeVisible();
  expect(await world.balanceOf(driver)).toBe(30_000);
});

test('a withdrawal whose reply is lost is made once, and comes back when rejected', async ({
  world,
  open,
}) => {
  const customer = await world.customer();
  await world.topUp(customer, 100_000);
  const page = await open(customer);
  await openTab(page, 'Wallet');
  await button(page, 'Withdraw').click();
  await page.getByLabel('Amount').fill('40,000');
  await page.getByLabel('Bank').fill('Vietcombank');
  await page.getByLabel('Account number').fill('0123 456 789');
  await page.getByLabel('Account holder').fill('TEST CUSTOMER');
  await world.fault('POST /wallet/withdrawals', 'drop-reply');
  const lost = page.waitForEvent('requestfailed', (request) => request.method() === 'POST');
  await button(page, 'Request the withdrawal').click();
  await lost;
  await world.fault('POST /wallet/withdrawals', 'off');
  await button(page, 'Request the withdrawal').click();
  await expectBalance(page, '60,000 VND');

  const admin = await open(await world.admin());
  await expect(admin.getByText('0123456789')).toBeVisible();
  await button(admin, 'Reject').click();
  await admin.getByLabel('Reason').fill('No such account');
  await admin.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();
  await expect(admin.getByText('Nothing is waiting')).toBeVisible();

  await expectBalance(page, '100,000 VND');
  await expect(page.getByText('+40,000 VND')).toBeVisible();
});

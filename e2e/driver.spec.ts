import { OFFER_MS, routes } from '@multiservice/domain';
import type { Page } from '@playwright/test';
import { button, expect, FIVE_KM_NORTH, MARKET, openTab, test } from './support';

const toggle = (page: Page) => page.getByRole('switch', { name: 'Online' });
const offerOn = (page: Page) => page.getByRole('dialog', { name: 'New job' });

test('check 3: with no money and no pass, the toggle is blocked with "Top up to go online"', async ({
  world,
  open,
}) => {
  const driver = await world.provider('driver');
  const page = await open(driver, { at: null });
  await expect(button(page, 'Top up')).toBeVisible();

  await toggle(page).click();
  await expect(page.getByRole('alert').getByText('Top up to go online')).toBeVisible();
  await expect(toggle(page)).not.toBeChecked();
  expect((await driver.call(routes.me)).provider?.online).toBe(false);
});

test('check 5: a driver buys a pass, drives a 54,000 wallet ride and is paid all of it', async ({
  world,
  open,
}) => {
  const [driver, customer] = [await world.provider('driver'), await world.customer()];
  await world.topUp(driver, 20_000);
  await world.topUp(customer, 54_000);
  const page = await open(driver);

  await button(page, "Buy today's pass · 20,000 VND").click();
  await expect(page.getByText('Active until 23:59')).toBeVisible();
  await toggle(page).click();
  await button(page, 'Agree and continue').click();
  await expect(toggle(page)).toBeChecked();

  const { id: orderId } = await world.bookRide(customer, { payMethod: 'wallet', note: 'Gate 3' });
  await expect(offerOn(page).getByText('Paid, collect nothing')).toBeVisible();
  await button(page, 'Accept').click();
  await button(page, 'Head to the pickup').click();
  await expect(page.getByText('Gate 3')).toBeVisible();
  await button(page, 'Start the trip').click();
  await expect(button(page, 'Complete the trip')).toBeVisible();

  // A restart lands on the job, and the customer still sees the car move.
  await page.reload();
  const { lat, lng } = FIVE_KM_NORTH;
  await page.context().setGeolocation({ latitude: lat, longitude: lng });
  await expect
    .poll(async () => (await customer.call(routes.orderPosition, { orderId })).position)
    .toMatchObject({ lat, lng });
  await button(page, 'Complete the trip').click();
  await expect(page.getByText('+54,000 VND')).toBeVisible();
  await button(page, 'Done').click();

  await expect(page.getByText('Waiting for a job')).toBeVisible();
  await openTab(page, 'Wallet');
  await expect(page.getByText('+54,000 VND')).toBeVisible();
  await expect(page.getByTestId('balance')).toContainText('54,000 VND');
  const { items } = await driver.call(routes.walletEntries);
  expect(items.map((entry) => entry.amountVnd).sort()).toEqual([-20_000, 20_000, 54_000]);
});

test('check 7: an offer that the first driver ignores for 20 s moves to the second', async ({
  world,
  open,
}) => {
  const further = { lat: MARKET.lat + 0.01, lng: MARKET.lng };
  const near = await open(await world.onlineProvider('driver'));
  const far = await open(await world.onlineProvider('driver', { at: further }), { at: further });
  for (const page of [near, far]) {
    await button(page, 'Share my location').click();
    await button(page, 'Agree and continue').click();
    await expect(page.getByTestId('map-driver')).toBeVisible();
  }

  await world.bookRide(await world.customer());
  await expect(offerOn(near).getByRole('timer')).toBeVisible();
  await expect(offerOn(far)).toBeHidden();

  await world.advanceClock(OFFER_MS);
  await expect(offerOn(far).getByText('Collect 54,000 VND')).toBeVisible();
  await expect(offerOn(near)).toBeHidden();
  await button(far, 'Accept').click();
  await expect(button(far, 'Head to the pickup')).toBeVisible();
});

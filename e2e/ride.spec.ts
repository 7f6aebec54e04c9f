import { routes, SEARCH_MS } from '@multiservice/domain';
import { button, expect, pickAddress, test } from './support';
import {
  acceptOffer,
  balanceOf,
  bookButton,
  commuter,
  heading,
  ordersOf,
  planCommute,
  takeSteps,
} from './support/trips';

test('check 2: points 5.2 km apart cost 54,000 VND, and the ride runs to its rating', async ({
  world,
  open,
}) => {
  const customer = await commuter(world, 100_000);
  const driver = await world.onlineProvider('driver');
  const page = await open(customer);
  await planCommute(page);
  await expect(page.getByRole('radio', { name: 'Car, 4 seats, 54,000 VND' })).toBeChecked();
  await expect(page.getByText('Fixed fare for 5.2 km in a straight line')).toBeVisible();
  for (const size of [
    { width: 360, height: 640 },
    { width: 390, height: 844 },
  ]) {
    await page.setViewportSize(size);
    await expect(button(page, 'Book · 54,000 VND')).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole('radiogroup', { name: 'Vehicle' })).toBeInViewport({ ratio: 1 });
  }

  await page.getByRole('radio', { name: 'Wallet, 100,000 VND' }).click();
  await button(page, 'Note for the driver').click();
  await page.getByLabel('Note', { exact: true }).fill('Cổng phía bắc');
  await button(page, 'Done').click();
  await bookButton(page).click();
  await expect(heading(page, 'Finding a driver')).toBeVisible();

  const { id, note } = await acceptOffer(driver);
  expect(note).toBe('Cổng phía bắc');
  await expect(page.getByText('51A-123.45')).toBeVisible();
  await expect(page.getByTestId('map-driver')).toBeVisible();
  await expect(page.getByText('to pickup')).toBeVisible();

  await takeSteps(driver, id, 'arriving', 'in_progress', 'completed');
  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByLabel('Review (optional)').fill('Xe sạch');
  await button(page, 'Send rating').click();
  await expect(page.getByText('Your rating', { exact: true })).toBeVisible();
  expect(await ordersOf(customer)).toMatchObject([{ rating: 5, review: 'Xe sạch' }]);
  expect([await balanceOf(customer), await balanceOf(driver)]).toEqual([46_000, 54_000]);
});

test('check 8: with no driver online the search ends after 5 minutes, and one tap books again', async ({
  world,
  open,
}) => {
  const customer = await world.customer();
  const page = await open(customer, { at: { lat: 48.8566, lng: 2.3522 } });
  await button(page, 'Ride').click();
  await expect(page.getByText('You are outside Vietnam')).toBeVisible();
  await button(page, /^Pickup/).click();
  await pickAddress(page, 'Chợ Bến Thành');
  await button(page, 'Choose a drop-off').click();
  await pickAddress(page, 'Tân Sơn Nhất');
  await bookButton(page).click();
  await expect(heading(page, 'Finding a driver')).toBeVisible();

  await world.advanceClock(SEARCH_MS);
  await expect(page.getByRole('alert').getByText('Nobody could take your order')).toBeVisible();
  await expect(heading(page, 'No provider found')).toBeVisible();

  await button(page, /^Book again/).click();
  await expect(heading(page, 'Finding a driver')).toBeVisible();
  const [again, first] = await ordersOf(customer);
  expect(first.state).toBe('no_provider');
  expect(again).toMatchObject({ state: 'searching', pickup: first.pickup, dropoff: first.dropoff });

  await button(page, 'Cancel').click();
  await button(page, 'Cancel the order').click();
  await expect(page.getByText('You cancelled this order')).toBeVisible();
});

test('check 10: Cancel goes once a private driver is under way, and the trip completes', async ({
  world,
  open,
}) => {
  const customer = await commuter(world);
  const driver = await world.onlineProvider('driver');
  const page = await open(customer);
  await planCommute(page, 'Private driver');
  await bookButton(page).click();

  const { id, type } = await acceptOffer(driver);
  expect(type).toBe('private_driver');
  await takeSteps(driver, id, 'arriving');
  await expect(heading(page, 'Driver on the way')).toBeVisible();
  await expect(button(page, 'Cancel')).toBeVisible();

  await takeSteps(driver, id, 'in_progress');
  await expect(heading(page, 'In progress')).toBeVisible();
  await expect(button(page, 'Cancel')).toHaveCount(0);
  await expect(button(page, 'Report a problem')).toBeVisible();
  await expect(customer.call(routes.cancelOrder, { orderId: id, reason: 'Late' })).rejects.toThrow(
    'too_late_to_cancel',
  );

  await takeSteps(driver, id, 'completed');
  await expect(heading(page, 'Completed')).toBeVisible();
});

test('a large parcel goes by car to its recipient', async ({ world, open }) => {
  const customer = await commuter(world);
  const driver = await world.onlineProvider('driver');
  const page = await open(customer);
  await planCommute(page, 'Goods delivery');
  await button(page, 'Add parcel and recipient').click();
  await page.getByRole('radio', { name: 'Large' }).click();
  await page.getByLabel('Weight').fill('12,5');
  await page.getByLabel('Recipient’s name').fill('Người Nhận');
  await page.getByLabel('Recipient’s phone').fill('+84 987 654 321');
  await button(page, 'Done').click();
  await expect(page.getByRole('radio', { name: /^Motorbike/ })).toBeDisabled();
  await bookButton(page).click();

  await takeSteps(driver, (await acceptOffer(driver)).id, 'arriving', 'in_progress', 'completed');
  await expect(heading(page, 'Completed')).toBeVisible();
  expect(await ordersOf(customer)).toMatchObject([
    { type: 'goods', vehicleClass: 'car4', weightKg: 12.5, recipientPhone: '+84987654321' },
  ]);
});

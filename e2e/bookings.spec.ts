import { routes } from '@multiservice/domain';
import type { Page } from '@playwright/test';
import { addOffering, requestFor } from '../server/src/testing/bookings';
import { button, expect, openTab, pickAddress, test } from './support';

const day = (page: Page, date: string) => page.getByRole('checkbox', { name: `${date}/03/2030` });

const TILES = [
  { tile: 'Housekeeping', type: 'housekeeping', unit: 'hour', total: '240,000 VND' },
  { tile: 'Medical care', type: 'medical', unit: 'visit', total: '80,000 VND' },
  { tile: 'Travel', type: 'travel', unit: 'trip', total: '80,000 VND' },
  { tile: 'Hotels', type: 'hotel', unit: 'night', total: '160,000 VND', until: '07' },
  { tile: 'Car rental', type: 'car_rental', unit: 'day', total: '240,000 VND', until: '08' },
] as const;

for (const { tile, type, unit, total, ...range } of TILES)
  test(`${tile} goes from its tile to the business's earnings`, async ({ world, open }) => {
    const business = await world.onlineProvider('business');
    await addOffering(business, { type, unit, title: 'Gói cơ bản' });
    const [guest, desk] = await Promise.all([world.customer().then(open), open(business)]);

    await guest.getByRole('button', { name: tile }).click();
    await button(guest, /Gói cơ bản/).click();
    await day(guest, '05').click();
    if ('until' in range) await day(guest, range.until).click();
    else await guest.getByRole('radio', { name: '08:00 – 11:00' }).click();
    if (type === 'housekeeping') {
      await button(guest, /^Address/).click();
      await pickAddress(guest, 'Chợ Bến Thành');
    }
    await expect(guest.getByText(total, { exact: true })).toBeVisible();
    await button(guest, 'Request booking').click();
    await expect(guest.getByText('Requested', { exact: true })).toBeVisible();

    await button(desk, 'Accept').click();
    await expect(guest.getByText('Confirmed', { exact: true })).toBeVisible();
    await button(desk, 'Complete').click();
    await expect(guest.getByText('Completed', { exact: true })).toBeVisible();
    await openTab(desk, 'Earnings');
    await expect(desk.getByRole('radio', { name: `Today: ${total}` })).toBeChecked();
    await guest.goto('/');
    await openTab(guest, 'History');
    await expect(button(guest, /Gói cơ bản.*Completed/)).toBeVisible();
  });

test('check 9: a slot that a business opened for one is disabled once it is booked', async ({
  world,
  open,
}) => {
  const desk = await open(await world.onlineProvider('business'));
  await openTab(desk, 'Offerings');
  await button(desk, 'Add offering').click();
  await desk.getByRole('radio', { name: 'Housekeeping' }).click();
  await desk.getByLabel('Title').fill('Dọn nhà');
  await desk.getByLabel('Price', { exact: true }).fill('80.000');
  await button(desk, 'Save').click();
  await button(desk, 'Slots').click();
  await button(desk, 'Next 7 days').click();
  await button(desk, 'Open slots').click();
  await desk.getByLabel('Ends at').fill('10h30');
  await button(desk, 'Save').click();
  await expect(desk.getByText('0 of 1 booked')).toHaveCount(7);

  const first = await world.customer();
  const { items } = await first.call(routes.offerings);
  await first.call(
    routes.createBooking,
    requestFor(await first.call(routes.offering, { offeringId: items[0].id })),
  );

  const guest = await open(await world.customer());
  await guest.getByRole('button', { name: 'Housekeeping' }).click();
  await button(guest, /Dọn nhà/).click();
  await day(guest, '05').click();
  await expect(guest.getByRole('radio', { name: '08:00 – 10:30 · Full' })).toBeDisabled();
  await day(guest, '06').click();
  await expect(guest.getByRole('radio', { name: '08:00 – 10:30' })).toBeEnabled();
});

import type { Page } from '@playwright/test';
import { button, expect, test } from './support';

async function expectReadOnly(page: Page) {
  await expect(page.getByRole('alert').getByText('No connection')).toBeVisible();
  await expect(page.getByText('Finding a driver')).toBeVisible();
  await button(page, 'Ride').click();
  await expect(button(page, 'No connection')).toBeDisabled();
}

test('check 11: offline, cached orders are visible and booking shows "No connection"', async ({
  world,
  open,
}) => {
  const customer = await world.customer();
  await world.bookRide(customer);
  const page = await open(customer);
  await expect(page.getByText('Finding a driver')).toBeVisible();

  await page.context().setOffline(true);
  await expectReadOnly(page);

  await page.context().setOffline(false);
  await expect(page.getByText('No connection')).toHaveCount(0);
});

test('check 11: the same after a restart with the API and the socket blocked', async ({
  world,
  open,
}) => {
  const customer = await world.customer();
  await world.bookRide(customer);
  const page = await open(customer);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('activeOrders');

  // The page's own files stand for the installed app; everything else is the network.
  await page.route(
    ({ pathname }) => !/^\/($|_expo\/|assets\/)/.test(pathname),
    (route) => route.abort(),
  );
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await expectReadOnly(page);
});

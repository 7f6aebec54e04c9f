import { routes, SEARCH_MS } from '@multiservice/domain';
import type { Page } from '@playwright/test';
import { addItem } from '../server/src/testing/shops';
import { aPicture, button, expect, MARKET, openTab, test } from './support';

/** 1.1 km from the shops, which are at the market. */
const AT_HOME = { at: { lat: MARKET.lat + 0.01, lng: MARKET.lng } };

const shown = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

test('check 6: a customer orders 2 at 45,000, and the merchant receives 90,000', async ({
  world,
  open,
}) => {
  const merchant = await world.onlineProvider('merchant', { name: 'Phở Bến Thành' });
  const customer = await world.customer();
  await world.topUp(customer, 200_000);

  const shop = await open(merchant);
  await button(shop, 'Add item').click();
  await shop.getByRole('textbox', { name: 'Name' }).fill('Phở bò');
  await shop.getByRole('textbox', { name: 'Price' }).fill('45.000');
  await shop.getByRole('textbox', { name: 'Stock' }).fill('2');
  const choosing = shop.waitForEvent('filechooser');
  await button(shop, /Choose.*photo/).click();
  await (
    await choosing
  ).setFiles({ name: 'pho.jpg', mimeType: 'image/jpeg', buffer: await aPicture() });
  await expect(button(shop, 'Remove photo')).toBeVisible();
  await button(shop, 'Save').click();
  await shown(shop, 'No orders waiting');

  const page = await open(customer, AT_HOME);
  await button(page, 'Food').click();
  await button(page, /Phở Bến Thành.*1\.1 km/).click();
  await button(page, 'Add Phở bò').click();
  await button(page, 'More: Phở bò').click();
  await expect(button(page, 'More: Phở bò')).toBeDisabled();
  await button(page, /View cart/).click();
  await button(page, 'Go to checkout').click();
  await page.getByRole('radio', { name: /Wallet/ }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('No onions');
  await shown(page, 'Delivery fee (1.1 km)');
  await button(page, 'Place order').click();

  await shown(shop, '2 × Phở bò');
  await shown(shop, 'No onions');
  await button(shop, 'Accept').click();
  await button(shop, 'Ready').click();
  await expect(button(shop, 'Deliver it myself')).toBeVisible();

  const [{ id: orderId, deliveryFeeVnd }] = (await customer.call(routes.orders, {})).items;
  const courier = await world.onlineProvider('driver');
  await courier.call(routes.acceptOrder, { orderId });
  await shown(shop, 'Courier · 51A-123.45');
  await shown(page, '51A-123.45');
  for (const state of ['picked_up', 'completed'] as const)
    await courier.call(routes.stepOrder, { orderId, state });

  await openTab(shop, 'Catalogue');
  await shown(shop, 'Sold out');
  await openTab(shop, 'Wallet');
  await shown(shop, '+90,000 VND');
  expect(await world.balanceOf(merchant)).toBe(90_000);
  expect(await world.balanceOf(courier)).toBe(deliveryFeeVnd);
});

test('a grocery cart outlasts a lost connection and a refusal, and the merchant delivers it', async ({
  world,
  open,
}) => {
  const merchant = await world.onlineProvider('merchant', {
    name: 'Tạp hóa Cô Ba',
    provider: { serviceTypes: ['grocery'] },
  });
  const rice = await addItem(merchant, { name: 'Gạo ST25', priceVnd: 180_000, stock: 5 });
  const customer = await world.customer();
  const page = await open(customer, AT_HOME);
  const openMenu = async () => {
    await button(page, 'Grocery').click();
    await button(page, /^Tạp hóa Cô Ba/).click();
  };
  await openMenu();
  await button(page, 'Add Gạo ST25').click();
  await button(page, 'More: Gạo ST25').click();
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('persist:multiservice')))
    .toMatch(/^(?=.*menu\()(?=.*qty\\":2)/);

  await page.route('**/merchants**', (route) => route.abort());
  await page.reload();
  await page.context().setOffline(true);
  await openMenu();
  await shown(page, '5 left');
  await expect(button(page, 'More: Gạo ST25')).toBeDisabled();
  await page.unrouteAll();
  await page.context().setOffline(false);

  await button(page, /View cart/).click();
  await button(page, 'Go to checkout').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Third floor');
  await expect(button(page, 'Place order')).toBeEnabled();
  await merchant.call(routes.editCatalogItem, { itemId: rice.id, stock: 1 });
  await button(page, 'Place order').click();
  await shown(page, 'Only 1 left of Gạo ST25');
  await button(page, 'Edit cart').click();
  await button(page, 'Fewer: Gạo ST25').click();
  await button(page, 'Go to checkout').click();
  await button(page, 'Place order').click();

  const shop = await open(merchant);
  await shown(shop, 'Third floor');
  await button(shop, 'Accept').click();
  await button(shop, 'Ready').click();
  await expect(button(shop, 'Deliver it myself')).toBeVisible();
  await world.advanceClock(SEARCH_MS);
  await shown(shop, 'No courier yet');
  await button(shop, 'Deliver it myself').click();
  await button(shop, 'Confirm').click();
  await expect(button(shop, 'Complete delivery')).toBeVisible();
  await button(shop, 'Complete delivery').click();
  await shown(shop, 'No orders waiting');
  await shop.getByRole('radio', { name: 'Past' }).click();

  const [order] = (await customer.call(routes.orders, {})).items;
  expect(order).toMatchObject({ type: 'grocery', state: 'completed', itemsTotalVnd: 180_000 });
  await shown(shop, `${order.totalVnd.toLocaleString('en-US')} VND`);
});

import type { Page } from '@playwright/test';
import { aPicture, button, CODE, expect, newPhone, openTab, pickAddress, test } from './support';

async function signIn(page: Page, phone: string) {
  await page.getByLabel('Phone number').fill(phone);
  await button(page, 'Send code').click();
  await page.getByLabel('Code', { exact: true }).fill(CODE);
  await button(page, 'Sign in').click();
}

test('check 1: a first sign-in ends on Home with 10 tiles and "No orders yet"', async ({
  open,
}) => {
  const page = await open();
  await signIn(page, '+84 912 345 678');
  await page.getByLabel('Your name').fill('Khách Mới');
  await page.getByRole('radio', { name: 'Customer' }).click();
  await button(page, 'Continue').click();

  const tiles = page.getByRole('list', { name: 'Services' }).getByRole('button');
  await expect(tiles).toHaveCount(10);
  for (const shown of [...(await tiles.all()), page.getByText('No orders yet')])
    await expect(shown).toBeInViewport({ ratio: 1 });

  await page.reload();
  await expect(page.getByText('No orders yet')).toBeVisible();
});

test('a merchant applies, is rejected, applies again and is let in', async ({ world, open }) => {
  const phone = newPhone();
  const page = await open();
  await signIn(page, phone);
  await page.getByLabel('Your name').fill('Chủ Quán');
  await page.getByRole('radio', { name: 'Merchant' }).click();
  await page.getByRole('checkbox', { name: 'Food' }).click();
  await page.getByLabel('Business name').fill('Quán Thử');
  await button(page, /^Business address/).click();
  await pickAddress(page, 'Chợ Bến Thành');
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo').click();
  await (
    await choosing
  ).setFiles({ name: 'a.jpg', mimeType: 'image/jpeg', buffer: await aPicture() });
  await expect(button(page, 'Change the photo')).toBeVisible();
  await button(page, 'Send application').click();
  await expect(page.getByText('Waiting for approval')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Document photo' })).toHaveJSProperty(
    'naturalWidth',
    320,
  );

  const merchant = await world.signIn(phone);
  await world.decide(merchant, 'provider', 'The photo is blurred');
  await expect(page.getByText('The photo is blurred', { exact: true })).toBeVisible();
  await button(page, 'Edit and send again').click();
  await button(page, 'Send application').click();
  await expect(page.getByText('Waiting for approval')).toBeVisible();

  await world.decide(merchant, 'provider');
  await expect(page.getByRole('tab', { name: 'Application' })).toBeHidden();
});

test('a customer saves a place, finds it on Home, and leaves nothing at sign-out', async ({
  world,
  open,
}) => {
  const page = await open(await world.customer());
  await openTab(page, 'Account');
  await button(page, 'Saved places').click();
  await button(page, 'Add a place').click();
  await button(page, /^Address/).click();
  await pickAddress(page, 'Chợ Bến Thành');
  await button(page, 'Work').click();
  await button(page, 'Save').click();
  await expect(button(page, 'Edit Work')).toBeVisible();
  await button(page, 'Back').click();

  await openTab(page, 'Home');
  await page.getByRole('searchbox').click();
  await expect(button(page, /^Work/)).toBeVisible();

  await openTab(page, 'Account');
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('Phone number')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Bến Thành|Test Customer|multiservice\.token/);
});

// Each test gets a stand-in of its own (`world`) and opens as many phones on it as it needs:
//
//   test('a customer sees their ride', async ({ world, open }) => {
//     const customer = await world.customer();
//     await world.bookRide(customer);
//     const page = await open(customer);
//     await expect(page.getByText('Finding a driver')).toBeVisible();
//   });
//
// Build the web app first: `npm run export -w app -- -p web`.
import type { Language, LatLng } from '@multiservice/domain';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import { MARKET } from '../../server/src/testing/places';
import { startStandIn } from './stand-in';
import { World, type Person } from '../../server/src/testing/world';

export { expect };
export * from '../../server/src/testing/places';
export * from '../../server/src/testing/world';

/** Ten in the morning on a Monday in Vietnam. The stand-in's clock starts here and runs on. */
export const MORNING = '2030-03-04T10:00:00+07:00';

interface Phone {
  /** By default the person's, or English. */
  language?: Language;
  /** Where the phone is, by default at the market. Null denies the location permission. */
  at?: LatLng | null;
}

/** What the app stores at sign-in. */
function storageOf({ token, user }: Person, chosen?: Language) {
  const stored = {
    session: JSON.stringify({ signedIn: true, user }),
    language: JSON.stringify({ chosen: chosen ?? null }),
    _persist: JSON.stringify({ version: 1, rehydrated: true }),
  };
  return [
    { name: 'multiservice.token', value: token },
    { name: 'persist:multiservice', value: JSON.stringify(stored) },
  ];
}

interface Fixtures {
  world: World;
  /** Opens the app in a browser context of its own: signed in as `person`, or freshly installed. */
  open: (person?: Person | null, phone?: Phone) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async world({}, use) {
    const { url, stop } = await startStandIn();
    try {
      const world = new World(url);
      await world.setClock(MORNING);
      await use(world);
    } finally {
      await stop();
    }
  },

  async open({ browser, world }, use) {
    const contexts: BrowserContext[] = [];
    const crashes: Error[] = [];
    await use(async (person, { language, at = MARKET } = {}) => {
      const localStorage = person ? storageOf(person, language) : [];
      const context = await browser.newContext({
        baseURL: world.url,
        locale: language === 'vi' ? 'vi-VN' : 'en-US',
        geolocation: at ? { latitude: at.lat, longitude: at.lng } : undefined,
        storageState: { cookies: [], origins: [{ origin: world.url, localStorage }] },
      });
      contexts.push(context);
      await context.grantPermissions(at ? ['geolocation'] : []);
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error));
      await page.goto('/');
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes, 'uncaught errors in the app').toEqual([]);
  },
});

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name, exact: true }).click();

/** Chooses the first place found for `search` in the open address picker. */
export async function pickAddress(page: Page, search: string) {
  const picker = page.getByRole('dialog').last();
  await picker.getByRole('searchbox').fill(search);
  await picker.getByRole('button', { name: search }).first().click();
}

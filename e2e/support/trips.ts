// The two ends of a trip: the customer's booking screen, and a driver acting through the API.
import { routes, type OrderState } from '@multiservice/domain';
import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { button, FIVE_KM_NORTH, MARKET, type Person, type World } from './index';

/** A customer whose saved place "Office" is 5.2 km from the market. */
export async function commuter(world: World, walletVnd = 0) {
  const customer = await world.customer();
  await customer.call(routes.savePlace, { ...FIVE_KM_NORTH, id: randomUUID(), label: 'Office' });
  if (walletVnd) await world.topUp(customer, walletVnd);
  return customer;
}

/** From Home to the fares for the trip to the office. */
export async function planCommute(page: Page, service = 'Ride') {
  await button(page, service).click();
  await button(page, /^Office/).click();
  await expect(page.getByText(/^Fixed fare/)).toBeVisible();
}

export const bookButton = (page: Page) => button(page, /^Book · /);

export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });

export const balanceOf = async (person: Person) => (await person.call(routes.wallet)).balanceVnd;

export const ordersOf = async (person: Person) => (await person.call(routes.orders, {})).items;

/** Reports from the market, as a driver's phone would, until an offer comes, and accepts it. */
export async function acceptOffer(driver: Person) {
  const offer = async () => {
    await driver.call(routes.sendPosition, MARKET);
    return (await driver.call(routes.currentOffer)).offer;
  };
  await expect.poll(offer).not.toBeNull();
  return driver.call(routes.acceptOrder, { orderId: (await offer())!.orderId });
}

export async function takeSteps(driver: Person, orderId: string, ...states: OrderState[]) {
  for (const state of states) await driver.call(routes.stepOrder, { orderId, state });
}

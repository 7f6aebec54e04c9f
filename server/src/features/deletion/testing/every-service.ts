import { randomUUID } from 'node:crypto';
import { BOOKED_TYPES, routes, SHOP_TYPES, TRIP_TYPES, unitsOf } from '@multiservice/domain';
import { expect } from 'vitest';
import { addOffering, requestFor, type TestWorld } from '../../../testing';
import { MarkedTown, type Marked } from './marked-town';

type People = Record<'customer' | 'driver' | 'merchant' | 'business' | 'neighbour', Marked>;

async function accept(world: TestWorld, driver: Marked, orderId: string) {
  await expect.poll(() => world.offerTo(driver), { timeout: 30_000 }).toBe(orderId);
  await driver.call(routes.acceptOrder, { orderId });
}

async function takeTrips(world: TestWorld, town: MarkedTown, people: People) {
  const { customer, driver, neighbour } = people;
  const start = async (type: string, sender: Marked, ...recipients: Marked[]) => {
    const trip = {
      type,
      pickup: town.point(0, sender),
      dropoff: town.point(3, sender, ...recipients),
    };
    const parcel = recipients.map((recipient) => ({
      packageSize: 'small',
      weightKg: 1,
      recipientName: town.words(sender, recipient),
      recipientPhone: recipient.user.phone,
    }));
    const orderId = await town.order(sender, { ...trip, ...parcel[0] }, ...recipients);
    await accept(world, driver, orderId);
    await town.chat(orderId, [sender, driver], ...recipients);
    return orderId;
  };
  const finish = async (type: string, sender: Marked, ...recipients: Marked[]) => {
    const orderId = await start(type, sender, ...recipients);
    await world.drive(driver, orderId);
    await town.lookBack(orderId, [sender, driver], ...recipients);
  };
  for (const type of TRIP_TYPES)
    await finish(type, customer, ...(type === 'goods' ? [neighbour] : []));
  for (const recipient of [customer, people.merchant, people.business])
    await finish('goods', neighbour, recipient);
  for (const canceller of [customer, driver]) {
    const orderId = await start('ride', customer);
    const reason = town.words(canceller, customer, driver);
    await canceller.call(routes.cancelOrder, { orderId, reason });
  }
}

async function shop(world: TestWorld, town: MarkedTown, { customer, driver, merchant }: People) {
  const { id: catalogItemId } = await merchant.call(routes.createCatalogItem, {
    id: randomUUID(),
    name: town.words(merchant),
    priceVnd: 45_000,
    photoUrl: await town.photo(merchant),
  });
  for (const type of SHOP_TYPES) {
    const orderId = await town.order(customer, {
      type,
      merchantId: merchant.user.id,
      items: [{ catalogItemId, qty: 2 }],
      dropoff: town.point(2, customer),
    });
    await merchant.call(routes.acceptOrder, { orderId });
    await accept(world, driver, orderId);
    await town.chat(orderId, [customer, driver, merchant]);
    // The merchant carries the groceries after all, so the driver is left only in the chat.
    const parties = type === 'food' ? [customer, merchant, driver] : [customer, merchant];
    if (type === 'grocery') await driver.call(routes.cancelOrder, { orderId, reason: 'Flat tyre' });
    await merchant.call(routes.stepOrder, { orderId, state: 'ready' });
    for (const state of ['picked_up', 'completed'] as const)
      await parties.at(-1)!.call(routes.stepOrder, { orderId, state });
    await town.lookBack(orderId, parties);
  }
}

async function book(town: MarkedTown, { customer, business }: People) {
  for (const type of BOOKED_TYPES) {
    const offering = await addOffering(business, {
      id: town.note('offeringId'),
      type,
      unit: unitsOf(type)[0],
      title: town.words(business),
      description: town.words(business),
    });
    for (const [slot, canceller] of [null, customer, business].entries()) {
      const { id: bookingId } = await customer.call(routes.createBooking, {
        ...requestFor(offering, slot),
        id: town.note('bookingId'),
        address: town.point(2, customer),
        note: town.words(customer),
      });
      await business.call(routes.stepBooking, { bookingId, state: 'confirmed' });
      const reason = canceller && town.words(canceller, customer, business);
      if (canceller) await canceller.call(routes.cancelBooking, { bookingId, reason });
      else await business.call(routes.stepBooking, { bookingId, state: 'completed' });
    }
  }
}

/** Leaves nothing unfinished, so that any of these people can ask to be deleted. */
export async function liveThroughEveryService(world: TestWorld) {
  const town = new MarkedTown(world);
  const people: People = {
    customer: await town.join('customer'),
    driver: await town.join('driver'),
    merchant: await town.join('merchant'),
    business: await town.join('business'),
    neighbour: await town.join('customer'),
  };
  await takeTrips(world, town, people);
  await shop(world, town, people);
  await book(town, people);
  const [lat, lng] = ['10.77259873', '106.69809873'].map((digits) =>
    Number(town.mark(digits, people.driver)),
  );
  await people.driver.call(routes.sendPosition, { lat, lng });
  return { people, ids: town.ids };
}

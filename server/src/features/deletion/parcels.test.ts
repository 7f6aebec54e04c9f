import { randomUUID } from 'node:crypto';
import { DAY_MS, routes } from '@multiservice/domain';
import { expect, test } from 'vitest';
import { FIVE_KM_NORTH, MARKET, startWorld } from '../../testing';

const RECIPIENT = { recipientName: 'Recipient', recipientPhone: '+84987654321' };

async function startParcels() {
  const world = await startWorld();
  const [sender, driver] = [await world.customer(), await world.onlineProvider('driver')];
  const device = await world.connect(sender);
  const trip = { type: 'goods', pickup: MARKET, dropoff: FIVE_KM_NORTH } as const;
  const { options } = await sender.call(routes.quote, trip);
  const { totalVnd } = options.find((option) => option.vehicleClass === 'car4')!;
  return {
    world,
    sender,
    /** A parcel that is on its way, with one message in its chat. */
    async send(recipient = RECIPIENT) {
      const parcel = { ...trip, ...recipient, totalVnd, packageSize: 'small', weightKg: 1 };
      const { id: orderId } = await world.bookRide(sender, { ...parcel, note: 'Blue door' });
      await world.drive(driver, orderId, 'in_progress');
      await device.ask('chat:send', { id: randomUUID(), orderId, text: 'Ring twice' });
      return orderId;
    },
    deliver: (orderId: string) => driver.call(routes.stepOrder, { orderId, state: 'completed' }),
    read: async (orderId: string) => ({
      ...(await sender.call(routes.order, { orderId })),
      messages: (await sender.call(routes.chatMessages, { orderId })).items.length,
    }),
  };
}

test('a parcel on its way to an erased user still arrives, and then forgets them', async () => {
  const { world, send, deliver, read } = await startParcels();
  const leaver = await world.customer();
  const recipient = { ...RECIPIENT, recipientPhone: leaver.user.phone };
  const orderId = await send(recipient);
  await leaver.call(routes.requestDeletion);
  await world.decide(leaver, 'deletion');
  expect(await read(orderId)).toMatchObject({ ...recipient, dropoff: FIVE_KM_NORTH, messages: 1 });

  const { version } = await deliver(orderId);
  expect(await read(orderId)).toMatchObject({
    recipientName: null,
    recipientPhone: null,
    dropoff: null,
    note: '',
    messages: 0,
    pickup: MARKET,
    version: version + 1,
  });

  const later = await send(recipient);
  await deliver(later);
  expect(await read(later)).toMatchObject(recipient);
});

test('chats and recipients go 30 days after the order ends, unless a report is open', async () => {
  const { world, sender, send, deliver, read } = await startParcels();
  const quiet = (await deliver(await send())).id;
  const reported = (await deliver(await send())).id;
  await sender.call(routes.reportOrder, { orderId: reported, id: randomUUID(), reason: 'Broken' });
  const kept = { ...RECIPIENT, messages: 1 };
  const purged = { recipientName: null, recipientPhone: null, messages: 0, dropoff: FIVE_KM_NORTH };

  await world.advanceClock(30 * DAY_MS - 1);
  expect(await read(quiet)).toMatchObject(kept);
  await world.advanceClock(1);
  expect(await read(quiet)).toMatchObject(purged);
  expect(await read(reported)).toMatchObject(kept);

  await world.decide(sender, 'report');
  await world.advanceClock(0);
  expect(await read(reported)).toMatchObject(purged);
});

import { routes } from '@multiservice/domain';
import { expect, test } from 'vitest';
import { MARKET, startWorld } from './testing';

test.each([
  ['the test database', {}],
  ['PGlite', { database: {} }],
])('a wallet ride is offered, tracked and paid in full on %s', async (_, options) => {
  const world = await startWorld(options);
  const [customer, driver] = [await world.customer(), await world.onlineProvider('driver')];
  const [riding, driving] = [await world.connect(customer), await world.connect(driver)];
  await world.topUp(customer, 100_000);

  const { id } = await world.bookRide(customer, { payMethod: 'wallet' });
  expect(await driving.hears('offer:new')).toMatchObject({
    orderId: id,
    expiresInMs: 20_000,
    payVnd: 54_000,
  });
  await world.drive(driver, id, 'in_progress');
  driving.socket.emit('position:send', { lat: MARKET.lat, lng: MARKET.lng });
  // 5.2 km in a straight line at 24 km/h.
  expect(await riding.hears('provider:position')).toMatchObject({ orderId: id, eta: 780 });
  await driver.call(routes.stepOrder, { orderId: id, state: 'completed' });

  await riding.hears('order:state', (order) => order.state === 'completed');
  expect([await world.balanceOf(customer), await world.balanceOf(driver)]).toEqual([
    46_000, 54_000,
  ]);
});

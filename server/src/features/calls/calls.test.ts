import { routes } from '@multiservice/domain';
import { expect, test } from 'vitest';
import { outcomeOf, rowsOf, startRide } from '../../testing';

const calls = { pool: ['+842871000001', '+842871000002'], switchSecret: 'switch' };

test('a pool number connects the two sides, for the switch alone, while the order is active', async () => {
  const { world, customer, driver, orderId } = await startRide('accepted', { calls });
  const ask = () => customer.call(routes.callNumber, { orderId, to: 'provider' });
  expect([await ask(), await ask()]).toEqual([
    { number: calls.pool[0] },
    { number: calls.pool[0] },
  ]);
  const lookUp = ({ user }, token = calls.switchSecret) =>
    world.call(routes.lookUpCall, { caller: user.phone, dialled: '028 7100 0001' }, token);
  expect(await lookUp(customer)).toEqual({ connectTo: driver.user.phone });
  expect(await lookUp(driver)).toEqual({ connectTo: customer.user.phone });
  expect(await outcomeOf(lookUp(await world.customer()))).toBe('not_found');
  expect(await outcomeOf(lookUp(customer, customer.token))).toBe('signed_out');

  await world.drive(driver, orderId);
  expect([await outcomeOf(lookUp(customer)), await outcomeOf(ask())]).toEqual([
    'not_found',
    'calling_unavailable',
  ]);
  expect(await rowsOf(world, 'select * from call_mappings')).toEqual([]);
});

test('with no pool, the answer is to use chat', async () => {
  const { world, customer, orderId } = await startRide('accepted');
  await expect(customer.call(routes.callNumber, { orderId, to: 'provider' })).rejects.toMatchObject(
    {
      said: 'Calling unavailable, use chat',
    },
  );
  const lookUp = world.call(routes.lookUpCall, {
    caller: customer.user.phone,
    dialled: calls.pool[0],
  });
  expect(await outcomeOf(lookUp)).toBe('signed_out');
});

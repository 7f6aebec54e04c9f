import { routes } from '@multiservice/domain';
import { expect, test } from 'vitest';
import { startRide } from '../../testing';

test('work counts on the Vietnam day and in the week in which it was completed', async () => {
  const { world, customer, driver } = await startRide('completed');
  const { id: orderId } = await world.bookRide(customer);
  await world.drive(driver, orderId, 'in_progress');
  // It is still Sunday in UTC.
  await world.setClock('2027-03-08T00:00:00+07:00');
  await driver.call(routes.stepOrder, { orderId, state: 'completed' });

  const { days, weeks } = await driver.call(routes.earnings);
  const monday = {
    date: '2027-03-08',
    jobs: 1,
    cashVnd: 54_000,
    walletVnd: 0,
    totalVnd: 54_000,
    passFeesVnd: 0,
  };
  expect(days[0]).toEqual(monday);
  expect(weeks.slice(0, 2)).toEqual([
    monday,
    { ...monday, date: '2027-03-01', cashVnd: 0, walletVnd: 54_000, passFeesVnd: 20_000 },
  ]);
});

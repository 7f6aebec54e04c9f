import { DAY_MS, noticeText } from '@multiservice/domain';
import { expect, test } from 'vitest';
import { rowsOf, startWorld } from '../../testing';

test('a notice comes on every connection until its owner acknowledges it, or for 30 days', async () => {
  const world = await startWorld();
  const [owner, stranger] = [await world.customer(), await world.customer()];
  await world.topUp(owner, 50_000);
  const missed = await (await world.connect(owner)).hears('notice');
  expect(noticeText(missed, 'vi')).toContain('50.000 ₫');

  await (await world.connect(stranger)).ask('notice:ack', missed);
  const phone = await world.connect(owner);
  expect(await phone.hears('notice')).toEqual(missed);
  await phone.ask('notice:ack', missed);
  await world.topUp(owner, 1000);
  const { id } = await phone.hears('notice', (notice) => notice.amountVnd === 1000);
  expect(await rowsOf(world, 'select id from notices')).toEqual([{ id }]);

  await world.advanceClock(30 * DAY_MS);
  expect(await rowsOf(world, 'select id from notices')).toEqual([]);
});

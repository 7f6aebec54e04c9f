import { progressAlong, traceRoute } from '@multiservice/domain';
import { expect, onTestFinished } from 'vitest';
import { openAddressBook } from '../features/addresses';
import { openRoadMap } from '../features/directions';
import { build, test } from './testing/builds';
import { at, town } from './testing/extract';

test('the server finds a street, a place and a house number in a built pack', async () => {
  const book = await openAddressBook((await build(town())).dir);
  onTestFinished(() => book.close());
  const first = async (query: string) => (await book.search(query))[0];

  expect(await first('ly tu trong')).toMatchObject({ label: 'Lý Tự Trọng', ...at(2, 4) });
  expect(await first('cho hoa mai')).toMatchObject({
    label: 'Chợ Hoa Mai',
    area: 'Phường Bến Thành, TP. Hồ Chí Minh',
  });
  const house = await first('12/3 le loi');
  expect(house).toMatchObject(at(7, 0.1));
  expect(house.needsPin).toBeFalsy();
  expect(await book.areaOf(at(15, 0))).toContain('Xuân Hòa');
});

test('the server routes along a one-way street of a built pack, and round the block against it', async () => {
  const roads = await openRoadMap((await build(town())).dir);
  onTestFinished(() => roads.close());
  const along = await roads.directions(at(1, 0), at(3, 0), 'car4');
  const against = await roads.directions(at(3, 0), at(1, 0), 'car4');

  expect(along.byRoad).toBe(true);
  expect(along.distanceM).toBeCloseTo(219, -1);
  expect(against.distanceM).toBeCloseTo(1545, -1);
  expect(progressAlong(traceRoute(against), at(2, 4)).offRoute).toBe(false);
});

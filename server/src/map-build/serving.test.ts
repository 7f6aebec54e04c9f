import { expect, onTestFinished } from 'vitest';
import { openAddressBook } from '../features/addresses';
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

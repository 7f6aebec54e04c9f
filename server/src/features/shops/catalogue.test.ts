import { fold, MAX_CATALOG_ITEMS, routes } from '@multiservice/domain';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { folded } from '../../shared/database/folded';
import { addItem, basketOf, MARKET, placeBasket, startWorld } from '../../testing';
import { catalogItems } from './tables';

const openShop = async (world, name, kmNorth, serviceTypes = ['food'], dish = 'Cơm tấm') => {
  const premises = { ...MARKET, lat: MARKET.lat + kmNorth / 111.195 };
  const merchant = await world.onlineProvider('merchant', {
    name,
    provider: { premises, serviceTypes },
  });
  if (dish) await addItem(merchant, { name: dish });
  return merchant;
};

test('an item is taken as typed, and a bad one is refused beside its field', async () => {
  const world = await startWorld();
  const merchant = await world.provider('merchant');
  expect(
    await addItem(merchant, { name: ' Bún chả '.normalize('NFD'), priceVnd: '45.000', stock: '0' }),
  ).toEqual({
    id: expect.any(String),
    merchantId: merchant.user.id,
    name: 'Bún chả',
    priceVnd: 45_000,
    stock: 0,
    hidden: false,
    photoUrl: null,
  });
  for (const bad of [
    { name: ' ' },
    { priceVnd: 0 },
    { priceVnd: 1.5 },
    { priceVnd: 100_000_001 },
    { stock: -1 },
    { photoUrl: '' },
    { photoUrl: merchant.user.provider!.docPhotoUrl },
  ])
    await expect(addItem(merchant, bad)).rejects.toMatchObject({
      status: 400,
      fields: { [Object.keys(bad)[0]]: expect.any(String) },
    });
});

test('only its own active merchant changes an item, and an id makes one item', async () => {
  const world = await startWorld();
  const [merchant, other] = [await world.provider('merchant'), await world.provider('merchant')];
  const item = await addItem(merchant);
  const { id } = item;
  expect(await addItem(merchant, { id })).toEqual(item);
  await expect(addItem(merchant, { id, priceVnd: 1 })).rejects.toMatchObject({ code: 'id_reused' });
  await expect(addItem(other, { id })).rejects.toMatchObject({ code: 'id_reused' });
  await expect(
    other.call(routes.editCatalogItem, { itemId: id, priceVnd: 1 }),
  ).rejects.toMatchObject({ code: 'not_found' });
  await other.call(routes.deleteCatalogItem, { itemId: id });
  await expect(addItem(await world.applicant('merchant'))).rejects.toMatchObject({
    code: 'account_pending',
  });
  await expect(addItem(await world.customer())).rejects.toMatchObject({ code: 'not_for_role' });
  expect((await merchant.call(routes.catalogItems)).items).toEqual([item]);
});

test('a full catalogue refuses one more item', async () => {
  const world = await startWorld();
  const merchant = await world.provider('merchant');
  const row = { merchantId: merchant.user.id, name: 'Trà', priceVnd: 1, requestHash: '' };
  await world.server.db
    .insert(catalogItems)
    .values(Array.from({ length: MAX_CATALOG_ITEMS }, () => ({ ...row, id: randomUUID() })));
  await expect(addItem(merchant)).rejects.toMatchObject({ code: 'catalog_full' });
});

test('editing, hiding and deleting change the menu, but no sold stock and no receipt', async () => {
  const world = await startWorld();
  const [merchant, customer] = [await world.onlineProvider('merchant'), await world.customer()];
  const item = await addItem(merchant, { stock: 5 });
  const order = await placeBasket(customer, basketOf(item, 2));
  const edit = (changes) => merchant.call(routes.editCatalogItem, { itemId: item.id, ...changes });
  const menu = async () => (await customer.call(routes.menu, item)).items;

  await edit({ name: 'Phở gà', priceVnd: 50_000 });
  expect(await menu()).toMatchObject([{ name: 'Phở gà', priceVnd: 50_000, stock: 3 }]);
  expect(await edit({ hidden: true, stock: null })).toMatchObject({ hidden: true, stock: null });
  expect(await menu()).toEqual([]);
  await merchant.call(routes.deleteCatalogItem, { itemId: item.id });
  expect((await merchant.call(routes.catalogItems)).items).toEqual([]);
  expect((await customer.call(routes.order, { orderId: order.id })).items).toMatchObject([
    { name: 'Phở bò', unitPriceVnd: 45_000, qty: 2 },
  ]);
});

test('customers see a photo for as long as some item shows it', async () => {
  const world = await startWorld();
  const [merchant, customer] = [await world.provider('merchant'), await world.customer()];
  const photoUrl = await world.uploadPhoto(merchant);
  const headers = { authorization: `Bearer ${customer.token}` };
  const status = async () => (await fetch(world.url + photoUrl, { headers })).status;
  expect(await status()).toBe(404);
  const [one, two] = [await addItem(merchant, { photoUrl }), await addItem(merchant, { photoUrl })];
  await merchant.call(routes.deleteCatalogItem, { itemId: one.id });
  expect(await status()).toBe(200);
  await merchant.call(routes.editCatalogItem, { itemId: two.id, photoUrl: null });
  expect(await status()).toBe(404);
});

test('open merchants with something to sell are listed nearest first, page by page', async () => {
  const world = await startWorld();
  const customer = await world.customer();
  await openShop(world, 'An', 10);
  await openShop(world, 'Cường', 1);
  await openShop(world, 'Bình', 3);
  await openShop(world, 'Far', 10.1);
  await openShop(world, 'Grocer', 0, ['grocery']);
  await openShop(world, 'Empty', 0, ['food'], '');
  await (await openShop(world, 'Closed', 0)).call(routes.setOnline, { online: false });

  const near = { type: 'food', lat: MARKET.lat, lng: MARKET.lng, limit: 2 } as const;
  const first = await customer.call(routes.merchants, near);
  const second = await customer.call(routes.merchants, { ...near, cursor: first.nextCursor! });
  expect([...first.items, ...second.items].map((shop) => [shop.name, shop.distanceKm])).toEqual([
    ['Cường', 1],
    ['Bình', 3],
    ['An', 10],
  ]);
  expect(second.nextCursor).toBeNull();

  const anywhere = await customer.call(routes.merchants, { type: 'food' });
  expect(anywhere.items.map((shop) => shop.name)).toEqual(['An', 'Bình', 'Cường', 'Far']);
  expect(anywhere.items[0].distanceKm).toBeNull();
  await world.setClock('2027-03-01T17:00:00Z');
  expect((await customer.call(routes.merchants, near)).items).toEqual([]);
});

test('search finds shops and dishes with or without accents', async () => {
  const world = await startWorld();
  const customer = await world.customer();
  await openShop(world, 'Quán ĐỒNG KHỞI', 1, ['food'], 'Phở bò');
  const other = await openShop(world, 'Bếp Nhà', 2);
  await addItem(other, { name: 'Phở gà', hidden: true });
  const found = async (q) =>
    (await customer.call(routes.merchants, { q })).items.map((shop) => shop.name);

  for (const q of ['dong khoi', 'Đồng Khởi'.normalize('NFD'), 'PHO', 'khoi (ph', 'bò, phở'])
    expect(await found(q), q).toEqual(['Quán ĐỒNG KHỞI']);
  for (const q of ['pho ga', 'hoi', '寿司']) expect(await found(q), q).toEqual([]);
});

test('the database folds Vietnamese exactly as the domain does', async () => {
  const { server } = await startWorld();
  const letters = 'aàảãáạăằẳẵắặâầẩẫấậđeèẻẽéẹêềểễếệiìỉĩíịoòỏõóọôồổỗốộơờởỡớợuùủũúụưừửữứựyỳỷỹýỵ 1';
  const text = fc.string({ unit: fc.constantFrom(...letters, ...letters.toUpperCase()) });
  await fc.assert(
    fc.asyncProperty(text, async (typed) => {
      const [row] = await server.db
        .select({ text: folded(sql`${typed}::text`) })
        .from(sql`(select) one`);
      expect(row.text).toBe(fold(typed));
    }),
    { seed: 5 },
  );
});

import { DAY_MS, MAX_PHOTO_BYTES, routes } from '@multiservice/domain';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { anotherAdmin, aPicture, outcomeOf, startWorld } from '../../testing';

const view = (world, { token }, url) =>
  fetch(world.url + url, { headers: { authorization: `Bearer ${token}` } });

function upload(world, { token }, bytes) {
  const form = new FormData();
  form.set('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return world.send('POST', '/photos', form, token);
}

test('a document is seen by its owner and by admins in good standing, and nobody else', async () => {
  const world = await startWorld();
  const [owner, admin, former] = [
    await world.applicant('driver'),
    await world.admin(),
    await anotherAdmin(world),
  ];
  await admin.call(routes.suspendUser, { userId: former.user.id, reason: 'Left the company' });
  const viewers = [owner, admin, former, await world.customer(), { token: 'none' }];
  const seen = await Promise.all(
    viewers.map((who) => view(world, who, owner.user.provider.docPhotoUrl)),
  );
  expect(seen.map(({ status }) => status)).toEqual([200, 200, 404, 404, 401]);
  expect(seen[0].headers.get('cache-control')).toBe('no-store');
});

test('a stored photo is upright, small and without metadata, and goes if it is never used', async () => {
  const world = await startWorld();
  const owner = await world.customer();
  const original = await sharp(await aPicture())
    .resize(3200, 2000)
    .withExif({
      IFD0: { Artist: 'MARKER' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '10/1 46/1 21/1' },
    })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  expect(original.includes('MARKER')).toBe(true);
  const { url } = await upload(world, owner, original);
  const stored = Buffer.from(await (await view(world, owner, url)).arrayBuffer());
  const { width, height, exif, xmp, icc } = await sharp(stored).metadata();
  expect({ width, height, exif, xmp, icc }).toEqual({ width: 1000, height: 1600 });

  await world.advanceClock(DAY_MS);
  expect((await view(world, owner, url)).status).toBe(404);
});

test('what is no photo, or too large, is refused with its cause', async () => {
  const world = await startWorld();
  const owner = await world.customer();
  const files = [
    ['', 'photo_unreadable'],
    ['<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 'photo_unreadable'],
    [(await aPicture()).subarray(0, 300), 'photo_unreadable'],
    [Buffer.alloc(MAX_PHOTO_BYTES + 1), 'photo_too_large'],
  ];
  for (const [bytes, code] of files)
    expect(await outcomeOf(upload(world, owner, bytes))).toBe(code);
  expect(await outcomeOf(owner.call(routes.uploadPhoto))).toBe('photo_unreadable');
});

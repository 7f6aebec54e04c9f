import { routes } from '@multiservice/domain';
import { expect } from 'vitest';
import {
  expectCleanAudit,
  newPhone,
  rowsOf,
  startWorld,
  testOnPostgres,
  type Person,
} from '../../testing';
import { liveThroughEveryService } from './testing/every-service';
import type { Marked } from './testing/marked-town';
import { dumpOf, filesIn, foundIn, newDataDir, recordLog, repliesTo } from './testing/traces';

const ROLES = ['customer', 'driver', 'merchant', 'business'] as const;
const markersOf = ({ wrote, mentions }: Marked) => [...new Set([...wrote, ...mentions])];

/** A person's money, rating and receipts, without the words and places that others put in them. */
async function recordsOf(person: Person) {
  const all = { limit: 100 };
  const orders = (await person.call(routes.orders, all)).items;
  const books = ['customer', 'business'].includes(person.user.role);
  const bookings = books ? (await person.call(routes.bookings, all)).items : [];
  return {
    me: await person.call(routes.me),
    wallet: await person.call(routes.wallet),
    ledger: await person.call(routes.walletEntries, all),
    earnings: person.user.provider && (await person.call(routes.earnings)),
    bookings: bookings.map(({ id, state, totalVnd, startDate }) => [
      id,
      state,
      totalVnd,
      startDate,
    ]),
    receipts: orders.map(({ id, state, totalVnd, distanceKm, rating, endedAt, items }) => [
      ...[id, state, totalVnd, distanceKm, rating, endedAt],
      ...items.map(({ unitPriceVnd, qty }) => [unitPriceVnd, qty]),
    ]),
  };
}

/** Photos come as base64, and their markers are hex. */
async function downloadOf(person: Person) {
  const { tables } = await person.call(routes.personalData);
  for (const row of tables.photos.rows)
    row.jpeg = Buffer.from(row.jpeg as string, 'base64').toString('hex');
  return tables;
}

testOnPostgres.each(ROLES)(
  'nothing of an erased %s is left, and nothing else is lost',
  async (role) => {
    const dataDir = newDataDir();
    const world = await startWorld({ dataDir });
    const log = recordLog(world);
    const { people, ids } = await liveThroughEveryService(world);
    const leaver = people[role];
    const others = Object.values(people).filter((person) => person !== leaver);
    const markers = markersOf(leaver);
    const othersMarkers = [...new Set(others.flatMap(markersOf))].filter(
      (marker) => !markers.includes(marker),
    );
    const readers = [...others, await world.admin()];
    const everyReply = () => Promise.all(readers.map((reader) => repliesTo(world, reader, ids)));

    expect(foundIn(await dumpOf(world), markers)).toEqual(markers);
    expect(foundIn(await everyReply(), markers)).not.toEqual([]);
    expect(foundIn(await downloadOf(leaver), leaver.wrote)).toEqual([...leaver.wrote]);
    const records = await Promise.all(others.map(recordsOf));
    const totals = await expectCleanAudit(world);

    await leaver.call(routes.requestDeletion);
    await world.decide(leaver, 'deletion');

    const dump = await dumpOf(world);
    expect(foundIn(dump, markers)).toEqual([]);
    expect(foundIn([filesIn(dataDir), log], markers)).toEqual([]);
    expect(foundIn(await everyReply(), markers)).toEqual([]);
    const devices = await Promise.all(others.map(world.connect));
    await Promise.all(devices.map((device) => device.hears('notice')));
    expect(
      foundIn(
        devices.map((device) => device.log),
        markers,
      ),
    ).toEqual([]);

    expect(foundIn(dump, othersMarkers)).toEqual(othersMarkers);
    expect(await Promise.all(others.map(recordsOf))).toEqual(records);
    expect(await expectCleanAudit(world)).toEqual(totals);

    // No row may lead from the erased account to an order or a booking.
    const work = [...ids.orderId, ...ids.bookingId];
    const ownRows = dump.split('\n').filter((line) => line.includes(leaver.user.id));
    const reportIds = (await rowsOf(world, 'select id from reports')).map(({ id }) => id);
    expect(foundIn(ownRows, [...work, ...reportIds])).toEqual([]);
  },
);

testOnPostgres("a download holds none of other people's own data", async () => {
  const world = await startWorld();
  const { people } = await liveThroughEveryService(world);
  const secrets = await rowsOf(
    world,
    `select token_hash as secret from sessions union all select code_hash from sign_in_codes
     union all select receipt_hash from deletion_requests`,
  );
  for (const person of Object.values(people)) {
    const download = await downloadOf(person);
    const others = Object.values(people).filter((other) => other !== person);
    const chats = await rowsOf(
      world,
      `select text from chat_messages where sender_id <> '${person.user.id}'`,
    );
    const foreign = others.flatMap((other) => [other.user.id, ...other.wrote]);
    // What providers publish is on their customers' receipts, and a sender named the recipient.
    const known = foundIn(
      [
        await person.call(routes.menu, { merchantId: people.merchant.user.id }),
        (await person.call(routes.offerings)).items.map(({ title }) => title),
        download.orders?.rows.map((row) => row.recipientPhone),
      ],
      foreign,
    );
    const forbidden = [
      ...foreign.filter((marker) => !person.mentions.has(marker) && !known.includes(marker)),
      ...chats.map(({ text }) => text),
      ...secrets.map(({ secret }) => secret),
    ];
    expect(foundIn(download, forbidden)).toEqual([]);
  }
});

testOnPostgres('a phone with no account that signs in and out leaves nothing behind', async () => {
  const world = await startWorld();
  const phone = newPhone();
  const stranger = await world.signIn(phone);
  expect(await dumpOf(world)).toContain(phone.slice(1));
  await stranger.call(routes.signOut);
  expect(await dumpOf(world)).not.toContain(phone.slice(1));
});

import { routes } from '@multiservice/domain';
import { sql } from 'drizzle-orm';
import { findVisitor, installAccounts } from './features/accounts';
import { installAddresses, openAddressBook } from './features/addresses';
import { installBookings } from './features/bookings';
import { installCalls } from './features/calls';
import { installChat } from './features/chat';
import { installDayPasses } from './features/day-passes';
import { installDeletion, replayErasures } from './features/deletion';
import { installDirections, openRoadMap } from './features/directions';
import { installDispatch } from './features/dispatch';
import { installEarnings } from './features/earnings';
import { seedFees } from './features/fares';
import { installNotices } from './features/notices';
import { installOrders } from './features/orders';
import { installPhotos } from './features/photos';
import { installPlaces } from './features/places';
import { installProfiles } from './features/profiles';
import { installReports } from './features/reports';
import { installReviewQueue } from './features/review-queue';
import { installShops, shopfront } from './features/shops';
import { installWallet } from './features/wallet';
import { serveOpenApi } from './shared/http/openapi';
import type { ServerOptions } from './shared/options';
import { Refusal } from './shared/refusal';
import { Server } from './shared/server';

/** The whole server, ready to `listen`. Sweeps run in the order in which features are installed. */
export async function assemble(options: ServerOptions): Promise<Server & { mapData: string }> {
  const [server, addresses, roads] = await openAll(
    Server.open(options, findVisitor),
    openAddressBook(options.mapDataDir),
    openRoadMap(options.mapDataDir),
  );
  server.onClose(() => Promise.all([addresses.close(), roads.close()]));
  await seedFees(server);

  server.http.handle(routes.health, async () => {
    await server.db.execute(sql`select`).catch(() => Promise.reject(new Refusal('unavailable')));
    return { ok: true as const, demo: options.demo };
  });
  serveOpenApi(server.http.fastify);
  installAccounts(server);
  installAddresses(server, addresses);
  installDirections(server, roads);
  installNotices(server);
  installPhotos(server);
  installPlaces(server);
  installReviewQueue(server);
  installProfiles(server);
  installWallet(server);
  installDayPasses(server);
  installOrders(server, shopfront);
  installDispatch(server, addresses, roads);
  installShops(server);
  installBookings(server);
  installEarnings(server);
  installChat(server);
  installCalls(server);
  installReports(server);
  installDeletion(server);
  await replayErasures(server);
  return Object.assign(server, { mapData: addresses.description });
}

/** Opens things side by side. If one fails, the others are closed again. */
async function openAll<Parts extends { close(): unknown }[]>(
  ...opening: { [Index in keyof Parts]: Promise<Parts[Index]> }
): Promise<Parts> {
  try {
    return (await Promise.all(opening)) as Parts;
  } catch (error) {
    await Promise.allSettled(opening.map(async (part) => (await part).close()));
    throw error;
  }
}

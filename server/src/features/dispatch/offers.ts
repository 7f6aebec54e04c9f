import { after, kmBetween, OFFER_MS, SEARCH_MS, type Offer } from '@multiservice/domain';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { arg, prepared, statement } from '../../shared/database/prepared';
import { Refusal } from '../../shared/refusal';
import type { Reader, Server, Tx } from '../../shared/server';
import type { AddressBook } from '../addresses';
import {
  assignDriver,
  findOrder,
  hasEnded,
  lockOrder,
  lockOrderAlone,
  type FullOrder,
} from '../orders';
import { lockNearestDriver, oldestWaitingFor, type Search } from './nearby';
import { dispatches, positions, type Dispatch } from './tables';

const byOrder = prepared((db) =>
  db
    .select()
    .from(dispatches)
    .where(eq(dispatches.orderId, arg('orderId'))),
);

const openOfferOf = prepared((db) =>
  db
    .select({
      orderId: dispatches.orderId,
      expiresAt: dispatches.offerExpiresAt,
      lat: positions.lat,
      lng: positions.lng,
    })
    .from(dispatches)
    .leftJoin(positions, eq(positions.driverId, dispatches.driverId))
    .where(and(eq(dispatches.driverId, arg('driverId')), isNotNull(dispatches.offerExpiresAt))),
);

// The driver's lock is held by now, so "not exists" sees any claim that the search just missed.
const store = statement(sql`
  insert into dispatches (order_id, type, vehicle_class, lat, lng, driver_id, offer_expires_at, asked, prompt_at)
  select ${arg('orderId')}, ${arg('type')}, ${arg('vehicleClass')}, ${arg('lat')}, ${arg('lng')},
    ${arg('driverId')}, ${arg('offerExpiresAt')}, ${arg('asked')}, ${arg('promptAt')}
  where not exists (select from dispatches where driver_id = ${arg('driverId')})
  on conflict (order_id) do update set driver_id = excluded.driver_id,
    offer_expires_at = excluded.offer_expires_at, asked = excluded.asked, prompt_at = excluded.prompt_at
  returning order_id`);

const turnIntoJob = prepared((db) =>
  db
    .update(dispatches)
    .set({ offerExpiresAt: null, promptAt: null })
    .where(eq(dispatches.orderId, arg('orderId'))),
);

const remove = prepared((db) =>
  db
    .delete(dispatches)
    .where(eq(dispatches.orderId, arg('orderId')))
    .returning(),
);

const findDispatch = async ({ db }: Reader, orderId: string): Promise<Dispatch | undefined> =>
  (await byOrder(db, { orderId }))[0];

/** Offers orders to drivers, one at a time. Its commands run under the order's lock. */
export class Offers {
  constructor(
    private readonly server: Server,
    private readonly addresses: AddressBook,
  ) {}

  /** Starts the search, or takes it up again after a courier has given the order back. */
  async search(tx: Tx, order: FullOrder, again: boolean): Promise<void> {
    const asked = (again && (await findDispatch(tx, order.id))?.asked) || [];
    const promptAt = order.merchantId ? after(tx.now, SEARCH_MS) : null;
    await this.offerToNearest(tx, order, { asked, promptAt });
  }

  /** Ends the search or the job, and gives the id of the driver whose job it was. */
  async stop(tx: Tx, orderId: string): Promise<string | null> {
    const [ended] = await remove(tx.db, { orderId });
    if (!ended?.offerExpiresAt) return ended?.driverId ?? null;
    this.close(tx, ended);
    return null;
  }

  async accept(tx: Tx, driverId: string, orderId: string): Promise<FullOrder> {
    const order = await lockOrder(tx, orderId, driverId);
    if (order?.providerId === driverId && order.state !== 'cancelled') return order;
    const dispatch = await this.askedOf(tx, driverId, orderId);
    if (
      dispatch.driverId !== driverId ||
      !dispatch.offerExpiresAt ||
      dispatch.offerExpiresAt <= tx.now
    )
      throw new Refusal('offer_closed');
    await turnIntoJob(tx.db, { orderId });
    // The driver's other devices are showing the card too.
    tx.emit([driverId], 'offer:closed', { orderId, expiresInMs: 0 });
    return assignDriver(tx, order!, driverId);
  }

  async decline(tx: Tx, driverId: string, orderId: string): Promise<void> {
    const order = await lockOrderAlone(tx, orderId);
    const dispatch = await this.askedOf(tx, driverId, orderId);
    if (dispatch.driverId !== driverId) return;
    if (!dispatch.offerExpiresAt) throw new Refusal('offer_closed');
    await this.passOn(tx, order!, dispatch);
  }

  /** Passes on the open offer of a driver who is going offline. */
  async withdrawFrom(tx: Tx, driverId: string): Promise<void> {
    const [open] = await openOfferOf(tx.db, { driverId });
    if (open) await this.advance(tx, open.orderId, driverId);
  }

  /** Finds a driver for an order that is waiting, or whose offer has run out or is `takenFrom` one. */
  async advance(tx: Tx, orderId: string, takenFrom?: string): Promise<void> {
    const order = await lockOrderAlone(tx, orderId);
    const dispatch = await findDispatch(tx, orderId);
    if (!order || !dispatch) return;
    const { driverId, offerExpiresAt } = dispatch;
    if (!driverId) await this.offerToNearest(tx, order, dispatch);
    else if (offerExpiresAt && (offerExpiresAt <= tx.now || driverId === takenFrom))
      await this.passOn(tx, order, dispatch);
  }

  /** Once this commits, a driver who has become free is offered the oldest waiting order. */
  wake(tx: Tx, driverId: string): void {
    tx.afterCommit(async () => {
      const orderId = await oldestWaitingFor(this.server, driverId);
      if (orderId) await this.server.transact((next) => this.advance(next, orderId));
    });
  }

  async current(driverId: string): Promise<Offer | null> {
    const [open] = await openOfferOf(this.server.db, { driverId });
    const order =
      open && open.expiresAt! > this.server.now && (await findOrder(this.server, open.orderId));
    if (!order) return null;
    const from = open.lat === null ? order.pickup! : { lat: open.lat, lng: open.lng! };
    return this.describe(order, open.expiresAt!, kmBetween(from, order.pickup!));
  }

  private async askedOf(tx: Tx, driverId: string, orderId: string): Promise<Dispatch> {
    const dispatch = await findDispatch(tx, orderId);
    if (!dispatch?.asked.includes(driverId)) throw new Refusal('offer_unknown');
    return dispatch;
  }

  private async passOn(tx: Tx, order: FullOrder, dispatch: Dispatch): Promise<void> {
    this.close(tx, dispatch);
    await this.offerToNearest(tx, order, dispatch);
  }

  private close(tx: Tx, { driverId, orderId }: Dispatch): void {
    tx.emit([driverId], 'offer:closed', { orderId, expiresInMs: 0 });
    this.wake(tx, driverId!);
  }

  private async offerToNearest(
    tx: Tx,
    order: FullOrder,
    { asked, promptAt }: Pick<Dispatch, 'asked' | 'promptAt'>,
  ): Promise<void> {
    const { id: orderId, type, vehicleClass, pickup, acceptBy } = order;
    const search: Search = { type, vehicleClass, lat: pickup!.lat, lng: pickup!.lng, asked };
    const waiting = { ...search, orderId, promptAt, driverId: null, offerExpiresAt: null };
    const driver = hasEnded(order, tx.now) ? undefined : await lockNearestDriver(tx, search);
    if (!driver) return void (await store(tx.db, waiting));

    const { driverId, metres, onlineUntilMs } = driver;
    const offerExpiresAt = new Date(
      Math.min(tx.now.getTime() + OFFER_MS, onlineUntilMs, acceptBy?.getTime() ?? Infinity),
    );
    const stored = await store(tx.db, {
      ...waiting,
      driverId,
      offerExpiresAt,
      asked: [...asked, driverId],
    });
    if (!stored.length) return this.offerToNearest(tx, order, { asked, promptAt });
    tx.afterCommit(async () => {
      const offer = await this.describe(order, offerExpiresAt, Math.round(metres / 100) / 10);
      this.server.realtime.emit([driverId], 'offer:new', offer);
    });
  }

  private async describe(order: FullOrder, expiresAt: Date, pickupKm: number): Promise<Offer> {
    const { address, lat, lng } = order.pickup!;
    const dropoffArea = await this.addresses.areaOf(order.dropoff!);
    return {
      orderId: order.id,
      expiresInMs: Math.max(0, expiresAt.getTime() - this.server.now.getTime()),
      type: order.type,
      vehicleClass: order.vehicleClass,
      // A customer's own label for a place may name them.
      pickup: { address, lat, lng },
      dropoffArea,
      distanceKm: order.distanceKm,
      pickupKm,
      payVnd: order.fareVnd + order.deliveryFeeVnd,
      totalVnd: order.totalVnd,
      payMethod: order.payMethod,
      packageSize: order.packageSize,
      weightKg: order.weightKg,
    };
  }
}

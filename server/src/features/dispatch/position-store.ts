import {
  after,
  POSITION_STALE_MS,
  type LatLng,
  type OrderState,
  type PositionReport,
  type VehicleClass,
} from '@multiservice/domain';
import { sql } from 'drizzle-orm';
import { arg, statement } from '../../shared/database/prepared';
import type { Reader } from '../../shared/server';
import { cellOf } from './nearby';

export interface Heard extends PositionReport {
  driverId: string;
  sessionId: string;
}

/** A driver's position together with the job that it belongs to. */
export interface Sighting extends LatLng {
  orderId: string;
  state: OrderState;
  customerId: string;
  merchantId: string | null;
  driverId: string;
  vehicleClass: VehicleClass | null;
  targetLat: number;
  targetLng: number;
  heardAt: number;
}

const JOB = sql.raw(
  `dispatches d join orders o on o.id = d.order_id and d.offer_expires_at is null`,
);

const TARGET = `(case when o.state in ('in_progress', 'picked_up') then o.dropoff else o.pickup end)`;

const SIGHTING = sql.raw(`
  pos.driver_id as "driverId", pos.lat, pos.lng, (extract(epoch from pos.heard_at) * 1000)::float8 as "heardAt",
  o.id as "orderId", o.state, o.customer_id as "customerId", o.merchant_id as "merchantId",
  o.vehicle_class as "vehicleClass",
  (${TARGET} -> 'lat')::float8 as "targetLat", (${TARGET} -> 'lng')::float8 as "targetLng"`);

const HEARD = sql`
  json_to_recordset(${arg('heard')}::text::json)
    as heard("driverId" uuid, lat float8, lng float8, cell int, "takenAt" float8, "sessionId" text)`;

// Only a driver on duty has a row, so updating is also the check that they are.
const update = statement<Sighting | { driverId: string; orderId: null }>(sql`
  with pos as (
    update positions kept set lat = heard.lat, lng = heard.lng, cell = heard.cell,
      heard_at = ${arg('now')}, taken_at = heard."takenAt", session_id = heard."sessionId"
    from ${HEARD}
    where kept.driver_id = heard."driverId"
      and (heard."sessionId" = kept.session_id and heard."takenAt" < kept.taken_at
        and kept.heard_at > ${arg('recently')}) is not true
    returning kept.*
  )
  select ${SIGHTING} from pos left join (${JOB}) on d.driver_id = pos.driver_id`);

const IS_ON_DUTY = sql`
  p.vehicle_class is not null
  and (p.online_until > ${arg('now')} or exists (select from dispatches where driver_id = p.user_id))`;

// The table is unlogged, so a database crash empties it under drivers who are still on duty. The
// lock keeps a row from appearing for one who is going offline at this moment.
const restore = statement<{ driverId: string }>(sql`
  with on_duty as (
    select heard.* from ${HEARD} join providers p on p.user_id = heard."driverId"
    where ${IS_ON_DUTY}
  ), restored as (
    insert into positions (driver_id, lat, lng, cell, heard_at, taken_at, session_id)
    select "driverId", lat, lng, cell, ${arg('now')}, "takenAt", "sessionId"
    from on_duty join providers p on p.user_id = "driverId"
    where ${IS_ON_DUTY} for share of p skip locked
    on conflict do nothing
  )
  select "driverId" from on_duty`);

const isOlder = (a: Heard, b: Heard): boolean =>
  a.sessionId === b.sessionId && a.takenAt! < b.takenAt!;

/** Stores a batch of positions, and gives who among their senders is on duty, and on which job. */
export async function storePositions(
  { db, now }: Reader,
  batch: Heard[],
): Promise<{ onDuty: Set<string>; sightings: Sighting[] }> {
  const latest = new Map<string, Heard & { cell: number }>();
  for (const heard of batch) {
    const earlier = latest.get(heard.driverId);
    if (!earlier || !isOlder(heard, earlier))
      latest.set(heard.driverId, { ...heard, cell: cellOf(heard) });
  }
  const recently = after(now, -POSITION_STALE_MS);
  const stored = await update(db, { heard: JSON.stringify([...latest.values()]), now, recently });
  const onDuty = new Set(stored.map((row) => row.driverId));
  const missed = [...latest.values()].filter((heard) => !onDuty.has(heard.driverId));
  if (missed.length)
    for (const { driverId } of await restore(db, { heard: JSON.stringify(missed), now }))
      onDuty.add(driverId);
  return { onDuty, sightings: stored.filter((row): row is Sighting => row.orderId !== null) };
}

const ofOrder = statement<Sighting>(sql`
  select ${SIGHTING} from ${JOB} join positions pos on pos.driver_id = d.driver_id where d.order_id = ${arg('orderId')}`);

export const sightingOf = async ({ db }: Reader, orderId: string): Promise<Sighting | undefined> =>
  (await ofOrder(db, { orderId }))[0];

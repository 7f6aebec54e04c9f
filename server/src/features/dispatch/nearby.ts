// Who may be offered which order. Every query here shares one definition of that.
import {
  after,
  METRES_PER_DEGREE,
  OFFER_RADIUS_M,
  POSITION_SILENT_MS,
  type LatLng,
} from '@multiservice/domain';
import { sql } from 'drizzle-orm';
import { arg, statement } from '../../shared/database/prepared';
import type { Reader, Tx } from '../../shared/server';
import { SWEEP_BATCH } from '../../shared/sweeps';
import type { Dispatch } from './tables';

const CELLS_PER_DEGREE = 100;
const CELLS_PER_ROW = 360 * CELLS_PER_DEGREE;
/** A cell is at least this wide anywhere in Vietnam. */
const CELL_M = 1000;
/** Where drivers are many, a search ends within the first radius and reads only a few of them. */
const RADII_M = [400, 1500, OFFER_RADIUS_M];

export const cellOf = ({ lat, lng }: LatLng): number =>
  Math.floor(lat * CELLS_PER_DEGREE) * CELLS_PER_ROW + Math.floor(lng * CELLS_PER_DEGREE);

/** The cells that a circle touches. */
function cellsAround({ lat, lng }: LatLng, radiusM: number): number[] {
  const reach = radiusM / CELL_M / CELLS_PER_DEGREE;
  const first = cellOf({ lat: lat - reach, lng: lng - reach });
  const last = cellOf({ lat: lat + reach, lng: lng + reach });
  const width = (last - first) % CELLS_PER_ROW;
  const cells = [];
  for (let rowStart = first; rowStart <= last; rowStart += CELLS_PER_ROW)
    for (let cell = rowStart; cell <= rowStart + width; cell++) cells.push(cell);
  return cells;
}

// `d` is the order's dispatch, `pos` a driver's position and `p` their profile. Over 5 km the flat
// distance is within a metre of the great circle.
const METRES = sql.raw(
  `${METRES_PER_DEGREE} * sqrt((pos.lat - d.lat) ^ 2 + ((pos.lng - d.lng) * cos(radians(d.lat))) ^ 2)`,
);

// Being online implies an active account and today's pass: losing either ends `online_until`.
// The last test is no `not exists`, which the planner may turn into a pass over all dispatches.
const MAY_BE_OFFERED = sql`
  p.user_id = pos.driver_id
  and ${METRES} <= ${arg('radiusM')}
  and pos.heard_at > ${arg('heardSince')}
  and p.online_until > ${arg('now')}
  and d.type = any(p.service_types)
  and coalesce(d.vehicle_class = p.vehicle_class, true)
  and pos.driver_id <> all(d.asked)
  and (select true from dispatches busy where busy.driver_id = pos.driver_id) is null`;

const within = (radiusM: number, now: Date): object => ({
  radiusM,
  now,
  heardSince: after(now, -POSITION_SILENT_MS),
});

export interface Candidate {
  driverId: string;
  metres: number;
  onlineUntilMs: number;
}

// A driver whom another booking is claiming is skipped and never waited for, so this lock may be
// taken while holding an order's.
const nearest = statement<Candidate>(sql`
  select pos.driver_id as "driverId", ${METRES} as metres,
    (extract(epoch from p.online_until) * 1000)::float8 as "onlineUntilMs"
  from (
    select ${arg('lat')}::float8 as lat, ${arg('lng')}::float8 as lng, ${arg('type')}::text as type,
      ${arg('vehicleClass')}::text as vehicle_class, ${arg('asked')}::uuid[] as asked
  ) d, positions pos, providers p
  where pos.cell = any(${arg('cells')}::int[]) and ${MAY_BE_OFFERED}
  order by metres, p.idle_since limit 1
  for no key update of p skip locked`);

export type Search = Pick<Dispatch, 'lat' | 'lng' | 'type' | 'vehicleClass' | 'asked'>;

/** Locks the nearest driver who may be offered an order. Ties go to the longest idle. */
export async function lockNearestDriver(tx: Tx, search: Search): Promise<Candidate | undefined> {
  for (const radiusM of RADII_M) {
    const cells = `{${cellsAround(search, radiusM).join()}}`;
    const [driver] = await nearest(tx.db, { ...search, ...within(radiusM, tx.now), cells });
    if (driver) return driver;
  }
  return undefined;
}

const oldestFor = statement<{ orderId: string }>(sql`
  select d.order_id as "orderId" from dispatches d, positions pos, providers p
  where d.driver_id is null and pos.driver_id = ${arg('driverId')} and ${MAY_BE_OFFERED}
  order by d.seq limit 1`);

/** The order that has waited longest among those that one driver may be offered. */
export const oldestWaitingFor = async (
  { db, now }: Reader,
  driverId: string,
): Promise<string | undefined> =>
  (await oldestFor(db, { driverId, ...within(OFFER_RADIUS_M, now) }))[0]?.orderId;

const matchable = statement<{ orderId: string }>(sql`
  select d.order_id as "orderId" from dispatches d
  cross join lateral (
    select from positions pos, providers p
    where pos.cell = any(array(
        select floor(d.lat * ${sql.raw(String(CELLS_PER_DEGREE))})::int * ${sql.raw(String(CELLS_PER_ROW))}
          + floor(d.lng * ${sql.raw(String(CELLS_PER_DEGREE))})::int + step
        from unnest(${arg('steps')}::int[]) step))
      and ${MAY_BE_OFFERED}
    limit 1
  ) driver
  where d.driver_id is null order by d.seq limit ${sql.raw(String(SWEEP_BATCH - 1))}`);

/** What to add to any cell's number to get the cells within an offer's reach of it. */
const MIDDLE_OF_A_CELL = { lat: 1.005, lng: 1.005 };
const STEPS = cellsAround(MIDDLE_OF_A_CELL, OFFER_RADIUS_M).map(
  (cell) => cell - cellOf(MIDDLE_OF_A_CELL),
);

/** Waiting orders that some driver could now be offered, oldest first. */
export const matchableOrders = ({ db, now }: Reader): Promise<{ orderId: string }[]> =>
  matchable(db, { steps: STEPS, ...within(OFFER_RADIUS_M, now) });

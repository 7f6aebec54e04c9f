import {
  encodeLine,
  lineAhead,
  metresBetween,
  straightLine,
  traceLine,
  type Directions,
  type LatLng,
  type VehicleClass,
} from '@multiservice/domain';
import simplify from 'simplify-js';
import { pointsOf } from '../path';
import { secondsOn, WayFinder, type Leg } from './fastest-way';
import type { RoadNetwork } from './road-network';
import { snapTrip } from './snap';
import { travelTimesOn } from './travel-times';

/** The speed on the yard or unmapped lane between a point and its road. */
const OFF_ROAD_MPS = 15 / 3.6;
/** Roads that lie this much farther off than the trip is long are no part of it. */
const WORTHWHILE_GAP_M = 200;
/** About a metre: it drops the junctions along a straight street, and no bend. */
const TOLERANCE_DEGREES = 1e-5;

export type Router = (from: LatLng, to: LatLng, vehicleClass: VehicleClass) => Directions;

function pointsOn(roads: RoadNetwork, { edge, start, end }: Leg): LatLng[] {
  const trace = traceLine(pointsOf(roads.pathOf(edge)), 0);
  const remainingAt = (share: number): number => trace.lengthM * (1 - share);
  return start <= end
    ? lineAhead(trace, remainingAt(start), remainingAt(end))
    : lineAhead(trace, remainingAt(end), remainingAt(start)).reverse();
}

const simplified = (points: LatLng[]): LatLng[] =>
  simplify(
    points.map(({ lat, lng }) => ({ x: lng, y: lat })),
    TOLERANCE_DEGREES,
  ).map(({ x, y }) => ({ lat: y, lng: x }));

export function createRouter(roads: RoadNetwork): Router {
  const travelTimes = travelTimesOn(roads);
  const finder = new WayFinder(roads);

  return (from, to, vehicleClass) => {
    const snaps = snapTrip(roads, from, to);
    if (!snaps) return straightLine(from, to);
    const gapsM = snaps[0].gapM + snaps[1].gapM;
    if (gapsM > metresBetween(from, to) + WORTHWHILE_GAP_M) return straightLine(from, to);

    const times = travelTimes[vehicleClass === 'bike' ? 'bike' : 'car'];
    const legs = finder.fastestWay(...snaps, times);
    if (!legs) return straightLine(from, to);

    const total = (measure: (leg: Leg) => number): number =>
      legs.reduce((sum, leg) => sum + measure(leg), 0);
    const roadM = total(({ edge, start, end }) => roads.lengthM[edge]! * Math.abs(end - start));
    return {
      polyline: encodeLine(simplified([from, ...legs.flatMap((leg) => pointsOn(roads, leg)), to])),
      distanceM: Math.round(roadM + gapsM),
      durationS: Math.round(total((leg) => secondsOn(leg, times)) + gapsM / OFF_ROAD_MPS),
      byRoad: true,
    };
  };
}

import polyline from '@mapbox/polyline';
import type { Directions } from './directions';
import { CITY_SPEED_KMH } from './fare';
import type { LatLng } from './fields';
import { METRES_PER_DEGREE, metresBetween } from './geometry';

/** Beyond a phone's usual error among tall buildings, and less than a city block. */
const OFF_ROUTE_M = 60;

export const encodeLine = (points: LatLng[]): string =>
  polyline.encode(points.map(({ lat, lng }) => [lat, lng]));

/** An encoded polyline's pairs as the whole numbers that it stores. */
export const decodePairs = (encoded: string): [number, number][] => polyline.decode(encoded, 0);
export const encodePairs = (pairs: [number, number][]): string => polyline.encode(pairs, 0);

/** What stands in for a route where no roads are known. */
export function straightLine(from: LatLng, to: LatLng): Directions {
  const metres = metresBetween(from, to);
  return {
    polyline: encodeLine([from, to]),
    distanceM: Math.round(metres),
    durationS: Math.round((metres * 3.6) / CITY_SPEED_KMH),
    byRoad: false,
  };
}

/** A route decoded once, for following a driver along it. */
export interface RouteTrace {
  points: LatLng[];
  /** The metres from the start to each point. */
  reachedM: number[];
  lengthM: number;
  durationS: number;
}

export function traceLine(points: LatLng[], durationS: number): RouteTrace {
  let lengthM = 0;
  const reachedM = points.map(
    (point, index) => (lengthM += metresBetween(points[index - 1] ?? point, point)),
  );
  return { points, reachedM, lengthM, durationS };
}

export const traceRoute = (directions: Directions): RouteTrace =>
  traceLine(
    polyline.decode(directions.polyline).map(([lat, lng]) => ({ lat, lng })),
    directions.durationS,
  );

/** How far along a segment from (x, y), by (dx, dy), it comes closest to the origin: 0 to 1. */
export function closestShare(x: number, y: number, dx: number, dy: number): number {
  const squared = dx * dx + dy * dy;
  return squared && Math.max(0, Math.min(1, -(x * dx + y * dy) / squared));
}

export interface RouteProgress {
  /** The driver has left the route, so it is time to ask for a new one. */
  offRoute: boolean;
  remainingM: number;
  remainingS: number;
}

/** What is left of the route from its point nearest to `position`. */
export function progressAlong(trace: RouteTrace, position: LatLng): RouteProgress {
  const { points, reachedM, lengthM, durationS } = trace;
  const narrowing = Math.cos((position.lat * Math.PI) / 180);
  let nearestSquared = Infinity;
  let passedM = 0;
  for (let index = 1; index < points.length; index++) {
    const start = points[index - 1]!;
    const end = points[index]!;
    const x = (start.lng - position.lng) * narrowing;
    const y = start.lat - position.lat;
    const dx = (end.lng - start.lng) * narrowing;
    const dy = end.lat - start.lat;
    const share = closestShare(x, y, dx, dy);
    const squared = (x + share * dx) ** 2 + (y + share * dy) ** 2;
    if (squared >= nearestSquared) continue;
    nearestSquared = squared;
    passedM = (1 - share) * reachedM[index - 1]! + share * reachedM[index]!;
  }
  const remainingM = Math.max(0, lengthM - passedM);
  return {
    offRoute: Math.sqrt(nearestSquared) * METRES_PER_DEGREE > OFF_ROUTE_M,
    remainingM,
    remainingS: lengthM && Math.round((durationS * remainingM) / lengthM),
  };
}

export const pointBetween = (a: LatLng, b: LatLng, share: number): LatLng => ({
  lat: a.lat + (b.lat - a.lat) * share,
  lng: a.lng + (b.lng - a.lng) * share,
});

/** The point `metres` from the route's start. Past either end it is that end. */
export function pointAlong({ points, reachedM }: RouteTrace, metres: number): LatLng {
  const next = reachedM.findIndex((reached) => reached > metres);
  if (next <= 0) return points.at(next)!;
  const share = (metres - reachedM[next - 1]!) / (reachedM[next]! - reachedM[next - 1]!);
  return pointBetween(points[next - 1]!, points[next]!, share);
}

/** The route from where `remainingM` are left of it, to its end or to where `untilM` are left. */
export function lineAhead(trace: RouteTrace, remainingM: number, untilM = 0): LatLng[] {
  const { points, reachedM, lengthM } = trace;
  const [startM, endM] = [lengthM - remainingM, lengthM - untilM];
  return [
    pointAlong(trace, startM),
    ...points.filter((_, index) => reachedM[index]! > startM && reachedM[index]! < endM),
    pointAlong(trace, endM),
  ];
}

import type { LatLng } from './fields';

const EARTH_RADIUS_M = 6_371_000;
const RADIANS = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS;

/** The great-circle distance. */
export function metresBetween(a: LatLng, b: LatLng): number {
  const haversine =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) *
      Math.cos(b.lat * RADIANS) *
      Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The great-circle distance to the nearest 0.1 km, as fares use it. */
export const kmBetween = (a: LatLng, b: LatLng): number =>
  Math.round(metresBetween(a, b) / 100) / 10;

/** Whether a polygon holds the point. Each ring, outer or hole, is lng, lat, lng, lat… */
export function isInRings({ lat, lng }: LatLng, rings: readonly ArrayLike<number>[]): boolean {
  let inside = false;
  for (const ring of rings)
    for (let a = 0, b = ring.length - 2; a < ring.length; b = a, a += 2) {
      const share = (lat - ring[a + 1]!) / (ring[b + 1]! - ring[a + 1]!);
      const crosses = ring[a + 1]! > lat !== ring[b + 1]! > lat;
      if (crosses && lng < ring[a]! + share * (ring[b]! - ring[a]!)) inside = !inside;
    }
  return inside;
}

export interface FareRates {
  baseVnd: number;
  perKmVnd: number;
  perMinVnd: number;
}

export const MIN_TRIP_KM = 0.1;
export const MAX_TRIP_KM = 200;
export const CITY_SPEED_KMH = 24;
const ROUNDING_VND = 1000;

// Distances count in whole tenths of a kilometre, because 12,500 × 8.8 is not 110,000 in floats.
const tenthsOf = (distanceKm: number): number => Math.round(distanceKm * 10);

export const estimatedMinutes = (distanceKm: number): number =>
  Math.ceil((tenthsOf(distanceKm) * 6) / CITY_SPEED_KMH);

/** Base, distance and time, rounded up once to 1,000 dong. All of it goes to the provider. */
export function fareFor(rates: FareRates, distanceKm: number): number {
  const tenthsOfDong =
    10 * (rates.baseVnd + rates.perMinVnd * estimatedMinutes(distanceKm)) +
    rates.perKmVnd * tenthsOf(distanceKm);
  return Math.ceil(tenthsOfDong / (10 * ROUNDING_VND)) * ROUNDING_VND;
}

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { estimatedMinutes, fareFor, formatVnd, kmBetween, metresBetween } from '.';

const seeded = { seed: 1, numRuns: 1000 };
const rate = fc.integer({ min: 0, max: 100_000_000 });
const rates = fc.record({ baseVnd: rate, perKmVnd: rate, perMinVnd: rate });
const tenths = fc.integer({ min: 1, max: 2000 });

test.each([
  [12_000, 8000, 0, 5.2, 54_000],
  // Floating point makes this one 123,000.
  [12_000, 12_500, 0, 8.8, 122_000],
  [12_000, 8000, 0, 1, 20_000],
  [12_001, 8000, 0, 1, 21_000],
  [80_000, 10_000, 400, 5.2, 138_000],
])(
  'base %i, %i a km and %i a minute over %f km is %i',
  (baseVnd, perKmVnd, perMinVnd, km, fare) => {
    expect(fareFor({ baseVnd, perKmVnd, perMinVnd }, km)).toBe(fare);
  },
);

test('minutes are the distance at 24 km/h, rounded up', () => {
  expect([0.1, 0.4, 0.5, 5.2, 24, 200].map(estimatedMinutes)).toEqual([1, 1, 2, 13, 60, 500]);
});

test('a fare is the exact sum, rounded up to the next thousand', () => {
  fc.assert(
    fc.property(rates, tenths, (fees, tenthsOfKm) => {
      const [base, perKm, perMin, distance] = [
        fees.baseVnd,
        fees.perKmVnd,
        fees.perMinVnd,
        tenthsOfKm,
      ].map(BigInt);
      const minutes = (distance * 60n + 239n) / 240n;
      const exactTenths = 10n * (base + perMin * minutes) + perKm * distance;
      expect(BigInt(fareFor(fees, tenthsOfKm / 10))).toBe(
        ((exactTenths + 9999n) / 10_000n) * 1000n,
      );
    }),
    seeded,
  );
});

test('distance is the great circle, the same both ways, to the nearest 0.1 km', () => {
  expect(metresBetween({ lat: 0, lng: 0 }, { lat: 90, lng: 0 })).toBeCloseTo(10_007_543, 0);
  const degrees = (min, max) => fc.double({ min, max, noNaN: true });
  const place = fc.record({ lat: degrees(8, 24), lng: degrees(102, 110) });
  const toVector = ({ lat, lng }) => {
    const [north, east] = [lat, lng].map((angle) => (angle * Math.PI) / 180);
    return [Math.cos(north) * Math.cos(east), Math.cos(north) * Math.sin(east), Math.sin(north)];
  };
  fc.assert(
    fc.property(place, place, (a, b) => {
      const chord = Math.hypot(...toVector(a).map((part, axis) => part - toVector(b)[axis]));
      expect(Math.abs(kmBetween(a, b) - 2 * 6371 * Math.asin(chord / 2))).toBeLessThan(0.050001);
      expect(kmBetween(b, a)).toBe(kmBetween(a, b));
    }),
    seeded,
  );
});

test.each([
  [54_000, '54,000 VND', '54.000 ₫'],
  [-120_000, '-120,000 VND', '-120.000 ₫'],
  [0, '0 VND', '0 ₫'],
  [9_900_000_000, '9,900,000,000 VND', '9.900.000.000 ₫'],
])('%i dong reads %s and %s', (amountVnd, en, vi) => {
  expect([formatVnd(amountVnd, 'en'), formatVnd(amountVnd, 'vi')]).toEqual([en, vi]);
});

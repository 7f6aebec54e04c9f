import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  lineAhead,
  pointAlong,
  progressAlong,
  straightLine,
  traceLine,
  traceRoute,
} from './route-line';

const [START, CORNER, END] = [
  { lat: 10.77, lng: 106.69 },
  { lat: 10.78, lng: 106.69 },
  { lat: 10.78, lng: 106.7 },
];
const trace = traceLine([START, CORNER, END], 400);

test('the straight line is driven at 24 km/h', () => {
  const line = straightLine(START, CORNER);
  expect(line).toMatchObject({ distanceM: 1112, durationS: 167, byRoad: false });
  expect(traceRoute(line).points).toEqual([START, CORNER]);
});

test('distance and time count down along the route', () => {
  fc.assert(
    fc.property(fc.nat(Math.floor(trace.lengthM)), (metres) => {
      const { offRoute, remainingM, remainingS } = progressAlong(trace, pointAlong(trace, metres));
      expect(offRoute).toBe(false);
      expect(remainingM).toBeCloseTo(trace.lengthM - metres, 1);
      expect(Math.abs(remainingS - 400 * (1 - metres / trace.lengthM))).toBeLessThan(0.51);
    }),
    { seed: 7 },
  );
});

test('a driver 40 m to the side is on the route, and one 90 m away has left it', () => {
  expect(progressAlong(trace, { lat: 10.775, lng: 106.69037 }).offRoute).toBe(false);
  expect(progressAlong(trace, { lat: 10.775, lng: 106.69083 }).offRoute).toBe(true);
});

test('past either end, the point along a route is that end', () => {
  expect([pointAlong(trace, -5), pointAlong(trace, 1e6)]).toEqual([START, END]);
});

test('the line ahead keeps the corners still to come', () => {
  expect(lineAhead(trace, 1500).slice(1)).toEqual([CORNER, END]);
  expect(lineAhead(trace, 500).slice(1)).toEqual([END]);
});

test('a route of no length is already over', () => {
  const nowhere = traceRoute(straightLine(START, START));
  expect(progressAlong(nowhere, START)).toEqual({ offRoute: false, remainingM: 0, remainingS: 0 });
  expect(pointAlong(nowhere, 10)).toEqual(START);
});

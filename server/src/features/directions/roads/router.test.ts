import {
  pointBetween,
  progressAlong,
  straightLine,
  traceRoute,
  type Directions,
} from '@multiservice/domain';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nodeAt, writeTinyPack, type TinyRoad } from '../testing/tiny-pack';
import { readRoadNetwork } from './road-network';
import { createRouter } from './router';
import { travelTimesOn } from './travel-times';

const routerOn = (roads: TinyRoad[]) => createRouter(readRoadNetwork(writeTinyPack(roads)));
const along = (from: number, to: number, share = 0.5) =>
  pointBetween(nodeAt(from), nodeAt(to), share);
const passes = (route: Directions, node: number) =>
  !progressAlong(traceRoute(route), nodeAt(node)).offRoute;
const street = (nodes: number[], road: Partial<TinyRoad> = {}): TinyRoad[] =>
  nodes.slice(1).map((to, index) => ({ from: nodes[index], to, ...road }));

test('a route goes round the block rather than against a one-way street', () => {
  const route = routerOn([{ from: 0, to: 1, oneway: true }, ...street([1, 11, 10, 0])]);
  const [early, late] = [along(0, 1, 0.25), along(0, 1, 0.75)];
  expect(route(early, late, 'car4').distanceM).toBe(273);
  const back = route(late, early, 'car4');
  expect([1, 11, 10, 0].map((node) => passes(back, node))).toEqual([true, true, true, true]);
  expect(back.distanceM).toBe(1931);
});

test('a car takes the motorway and a bike keeps off it', () => {
  const route = routerOn([
    ...street([0, 1, 11, 15, 5, 6]),
    ...street([1, 3, 5], { class: 'motorway', oneway: true }),
  ]);
  expect(passes(route(along(0, 1), along(5, 6), 'car7'), 3)).toBe(true);
  const byBike = route(along(0, 1), along(5, 6), 'bike');
  expect([byBike.byRoad, passes(byBike, 3), passes(byBike, 13)]).toEqual([true, false, true]);
});

test.each<Partial<TinyRoad>>([
  { class: 'motorway', oneway: true },
  { class: 'ferry' },
  { level: 'bridge' },
  { class: 'path', net: '' },
  { net: 7 },
])('a trip does not start on the nearest edge when that is %o', (road) => {
  const route = routerOn([...street([0, 5, 9]), { from: 10, to: 11, ...road }]);
  const trip = route(along(10, 11), nodeAt(8), 'car4');
  expect([trip.byRoad, passes(trip, 1), passes(trip, 11)]).toEqual([true, true, false]);
});

test('the line runs from the very pickup to the very drop-off', () => {
  const [from, to] = [
    { lat: 10.7705, lng: 106.691 },
    { lat: 10.7696, lng: 106.699 },
  ];
  const { points } = traceRoute(routerOn(street([0, 1, 2]))(from, to, 'bike'));
  expect([points[0], points.at(-1)]).toEqual([from, to]);
});

test('where no road serves, the answer is the straight line', () => {
  const trips = [
    [street([0, 1]), nodeAt(0), { lat: 11.5, lng: 106.69 }],
    [street([0, 1]), nodeAt(50), nodeAt(51)],
    [street([0, 1], { oneway: true }), along(0, 1, 0.9), along(0, 1, 0.1)],
    [[], nodeAt(0), nodeAt(1)],
  ] as const;
  for (const [roads, from, to] of trips) {
    expect(routerOn([...roads])(from, to, 'car4')).toEqual(straightLine(from, to));
  }
});

function dijkstra(arcs: [number, number, number][], start: number, end: number) {
  const reached = new Map([[start, 0]]);
  const settled = new Set<number>();
  for (;;) {
    const [next] = [...reached].filter(([node]) => !settled.has(node)).sort((a, b) => a[1] - b[1]);
    if (!next) return reached.get(end) ?? Infinity;
    settled.add(next[0]);
    for (const [tail, head, seconds] of arcs) {
      if (tail !== next[0]) continue;
      reached.set(head, Math.min(reached.get(head) ?? Infinity, next[1] + seconds));
    }
  }
}

test('on any grid of streets a route takes as long as the one plain Dijkstra finds', () => {
  const nodes = [0, 1, 2, 3, 4].flatMap((row) =>
    [0, 1, 2, 3, 4].map((column) => row * 10 + column),
  );
  const blocks = nodes.flatMap((node) =>
    [node + 1, node + 10].filter((next) => nodes.includes(next)).map((next) => [node, next]),
  );
  const anyRoad = fc.record({
    class: fc.constantFrom('motorway', 'trunk', 'secondary', 'minor', 'service'),
    oneway: fc.boolean(),
    reversed: fc.boolean(),
  });
  const grids = fc.array(anyRoad, { minLength: blocks.length, maxLength: blocks.length });
  const block = fc.nat(blocks.length - 1);
  const vehicles = fc.constantFrom('bike' as const, 'car4' as const);

  fc.assert(
    fc.property(grids, block, block, vehicles, (grid, first, last, vehicle) => {
      fc.pre(first !== last && grid[first].class !== 'motorway' && grid[last].class !== 'motorway');
      const roads = grid.map((road, edge) => {
        const [from, to] = road.reversed ? [...blocks[edge]].reverse() : blocks[edge];
        return { ...road, from, to };
      });
      const network = readRoadNetwork(writeTinyPack(roads));
      const { seconds } = travelTimesOn(network)[vehicle === 'bike' ? 'bike' : 'car'];
      // Every edge gets a node a third of the way along it, numbered from 100.
      const arcs = roads.flatMap(({ from, to, oneway }, edge) => {
        const forward: [number, number, number][] = [
          [from, 100 + edge, seconds[edge] / 3],
          [100 + edge, to, (seconds[edge] * 2) / 3],
        ];
        return oneway
          ? forward
          : forward.flatMap(([a, b, s]): typeof forward => [
              [a, b, s],
              [b, a, s],
            ]);
      });
      const [from, to] = [first, last].map((edge) =>
        along(roads[edge].from, roads[edge].to, 1 / 3),
      );

      const best = dijkstra(arcs, 100 + first, 100 + last);
      const route = createRouter(network)(from, to, vehicle);
      expect(route.byRoad).toBe(best < Infinity);
      if (route.byRoad) expect(Math.abs(route.durationS - best)).toBeLessThan(0.6);
    }),
    { seed: 20_250_701, numRuns: 200 },
  );
});

import { UNITS_PER_DEGREE } from '../path';
import { NONE, type RoadClass, type RoadNetwork } from './road-network';

export type Vehicle = 'bike' | 'car';
type Speeds = Partial<Record<RoadClass, [openKmh: number, crowdedKmh: number]>>;

/** Averages with lights and traffic. A vehicle may not use a class that it has no speed for. */
const SPEEDS: Record<Vehicle, Speeds> = {
  car: {
    motorway: [80, 60],
    trunk: [58, 30],
    primary: [52, 24],
    secondary: [40, 22],
    tertiary: [32, 19],
    minor: [22, 13],
    service: [12, 7],
    ferry: [15, 15],
  },
  bike: {
    trunk: [42, 29],
    primary: [40, 26],
    secondary: [37, 24],
    tertiary: [32, 22],
    minor: [24, 16],
    service: [15, 10],
    ferry: [15, 15],
  },
};
/** Also keeps routes off river buses, which the pack cannot tell from car ferries. */
const FERRY_WAIT_S = 20 * 60;

/** Traffic is judged by how many streets start in a cell of about two kilometres square. */
const CELL_UNITS = 0.02 * UNITS_PER_DEGREE;
const CROWDED_CELL_EDGES = 800;

export interface TravelTimes {
  /** By edge; Infinity where the vehicle may not go. */
  seconds: Float32Array;
  topSpeedMps: number;
}

/** By edge: 0 in open country, up to 1 in a city's centre. */
function crowdingOf(roads: RoadNetwork): Float32Array {
  const cells = new Int32Array(roads.edgeCount).map((_, edge) => {
    const path = roads.pathOf(edge);
    return ((path[0]! / CELL_UNITS) << 16) + Math.floor(path[1]! / CELL_UNITS);
  });
  const edgesIn = new Map<number, number>();
  cells.forEach((cell) => edgesIn.set(cell, (edgesIn.get(cell) ?? 0) + 1));
  return new Float32Array(roads.edgeCount).map((_, edge) =>
    Math.min(1, edgesIn.get(cells[edge]!)! / CROWDED_CELL_EDGES),
  );
}

export function travelTimesOn(roads: RoadNetwork): Record<Vehicle, TravelTimes> {
  const crowding = crowdingOf(roads);
  const timesAt = (speeds: Speeds): TravelTimes => ({
    topSpeedMps: Math.max(...Object.values(speeds).flat()) / 3.6,
    seconds: crowding.map((crowded, edge) => {
      const roadClass = roads.classOf(edge);
      const range = speeds[roadClass];
      if (!range || roads.net[edge] === NONE) return Infinity;
      const kmh = range[0] + (range[1] - range[0]) * crowded;
      return (roads.lengthM[edge]! * 3.6) / kmh + (roadClass === 'ferry' ? FERRY_WAIT_S : 0);
    }),
  });
  return { bike: timesAt(SPEEDS.bike), car: timesAt(SPEEDS.car) };
}

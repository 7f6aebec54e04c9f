import {
  METRES_PER_DEGREE,
  metresBetween,
  pointAlong,
  progressAlong,
  traceLine,
  type LatLng,
} from '@multiservice/domain';
import { pointsOf, UNITS_PER_DEGREE } from '../path';
import { NONE, type RoadNetwork } from './road-network';

const MAINLAND = 0;
/** The search widens by these steps. Beyond the last, a point has no road. */
const REACHES_M = [80, 400, 1500, 5000];

/** Where a trip meets the road. */
export interface Snap {
  edge: number;
  /** From 0 at the edge's `from` node to 1 at its `to` node. */
  share: number;
  /** From the point itself to the road. */
  gapM: number;
}

function snapTo(roads: RoadNetwork, edge: number, point: LatLng): Snap {
  const trace = traceLine(pointsOf(roads.pathOf(edge)), 0);
  const passedM = trace.lengthM - progressAlong(trace, point).remainingM;
  return {
    edge,
    share: trace.lengthM && passedM / trace.lengthM,
    gapM: metresBetween(point, pointAlong(trace, passedM)),
  };
}

function allowsStopping(roads: RoadNetwork, edge: number): boolean {
  const roadClass = roads.classOf(edge);
  if (roadClass === 'motorway' || roadClass === 'ferry') return false;
  return roads.net[edge] !== NONE && !roads.offGround[edge];
}

function nearestRoad(roads: RoadNetwork, point: LatLng, net?: number): Snap | undefined {
  const [x, y] = [point.lng * UNITS_PER_DEGREE, point.lat * UNITS_PER_DEGREE];
  const suits = (edge: number): boolean =>
    allowsStopping(roads, edge) && (net === undefined || roads.net[edge] === net);
  for (const reachM of REACHES_M) {
    const dy = (reachM / METRES_PER_DEGREE) * UNITS_PER_DEGREE;
    const dx = dy / Math.max(0.1, Math.cos((point.lat * Math.PI) / 180));
    const [nearest] = roads.index
      .search(x - dx, y - dy, x + dx, y + dy, suits)
      .map((edge) => snapTo(roads, edge, point))
      .sort((a, b) => a.gapM - b.gapM);
    if (nearest && nearest.gapM <= reachM) return nearest;
  }
  return undefined;
}

/** The nearest pair of edges that are on one net, so that one can be reached from the other. */
export function snapTrip(roads: RoadNetwork, from: LatLng, to: LatLng): [Snap, Snap] | undefined {
  const [start, end] = [nearestRoad(roads, from), nearestRoad(roads, to)];
  if (!start || !end) return undefined;
  const nets = new Set([roads.net[start.edge], roads.net[end.edge]]);
  if (nets.size === 1) return [start, end];
  return [...nets.add(MAINLAND)]
    .map((net) => [nearestRoad(roads, from, net), nearestRoad(roads, to, net)])
    .filter((pair): pair is [Snap, Snap] => pair.every(Boolean))
    .sort((a, b) => a[0].gapM + a[1].gapM - b[0].gapM - b[1].gapM)[0];
}

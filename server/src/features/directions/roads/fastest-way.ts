import { METRES_PER_DEGREE } from '@multiservice/domain';
import FlatQueue from 'flatqueue';
import { UNITS_PER_DEGREE } from '../path';
import type { RoadNetwork } from './road-network';
import type { Snap } from './snap';
import type { TravelTimes } from './travel-times';

/** A stretch of one edge, between two shares of it. Against the edge, `end` is the lower. */
export interface Leg {
  edge: number;
  start: number;
  end: number;
}

/** The ways out of each node: arcs `firstArc[node]` up to `firstArc[node + 1]`. */
interface Junctions {
  firstArc: Int32Array;
  arcEdge: Int32Array;
  arcHead: Int32Array;
  /** Longitude and latitude of each node. */
  positions: Int32Array;
}

function junctionsOf(roads: RoadNetwork): Junctions {
  const { edgeCount, from, to, oneway } = roads;
  const forEachArc = (visit: (edge: number, tail: number, head: number) => void): void => {
    for (let edge = 0; edge < edgeCount; edge++) {
      visit(edge, from[edge]!, to[edge]!);
      if (!oneway[edge]) visit(edge, to[edge]!, from[edge]!);
    }
  };
  const nodeCount = 1 + from.reduce((last, node, edge) => Math.max(last, node, to[edge]!), 0);
  const firstArc = new Int32Array(nodeCount + 1);
  forEachArc((_, tail) => firstArc[tail]!++);
  for (let node = 1; node <= nodeCount; node++) firstArc[node]! += firstArc[node - 1]!;

  const arcEdge = new Int32Array(firstArc[nodeCount]!);
  const arcHead = new Int32Array(arcEdge.length);
  forEachArc((edge, tail, head) => {
    const arc = --firstArc[tail]!;
    arcEdge[arc] = edge;
    arcHead[arc] = head;
  });

  const positions = new Int32Array(2 * nodeCount);
  for (let edge = 0; edge < edgeCount; edge++) {
    const path = roads.pathOf(edge);
    for (let axis = 0; axis < 2; axis++) {
      positions[2 * from[edge]! + axis] = path[axis]!;
      positions[2 * to[edge]! + axis] = path[path.length - 2 + axis]!;
    }
  }
  return { firstArc, arcEdge, arcHead, positions };
}

export const secondsOn = ({ edge, start, end }: Leg, times: TravelTimes): number =>
  times.seconds[edge]! * Math.abs(end - start);

/** Marks a node that was reached straight from the trip's start. */
const FROM_START = -1;
/** Keeps the estimate below the truth despite the flat projection and lengths in whole metres. */
const UNDERESTIMATE = 0.95;

/** A* search. It keeps its working arrays between searches, so a search allocates next to nothing. */
export class WayFinder {
  private readonly junctions: Junctions;
  private readonly reachedS: Float64Array;
  private readonly cameBy: Int32Array;
  private readonly queue = new FlatQueue<number>();

  constructor(private readonly roads: RoadNetwork) {
    this.junctions = junctionsOf(roads);
    this.reachedS = new Float64Array(this.junctions.firstArc.length);
    this.cameBy = new Int32Array(this.junctions.firstArc.length);
  }

  fastestWay(start: Snap, end: Snap, times: TravelTimes): Leg[] | undefined {
    const direct = { edge: start.edge, start: start.share, end: end.share };
    if (start.edge === end.edge && this.isAllowed(direct)) return [direct];

    const ends = [0, 1];
    const firstLegs = ends.map((share) => ({ edge: start.edge, start: start.share, end: share }));
    const lastLegs = ends.map((share) => ({ edge: end.edge, start: share, end: end.share }));
    const entries = firstLegs.filter((leg) => this.isAllowed(leg));
    const exits = lastLegs.filter((leg) => this.isAllowed(leg));
    const exit = this.search(entries, exits, times);
    return exit && this.walkBack(entries, exit, times);
  }

  private isAllowed({ edge, start, end }: Leg): boolean {
    return end >= start || !this.roads.oneway[edge];
  }

  private nodeAt(edge: number, share: number): number {
    return (share ? this.roads.to : this.roads.from)[edge]!;
  }

  /** The least seconds from a node to the trip's end. */
  private estimator(exits: Leg[], times: TravelTimes): (node: number) => number {
    const { positions } = this.junctions;
    const [a, b] = exits.map(({ edge, start }) => 2 * this.nodeAt(edge, start));
    const [x, y] = [positions[a!]!, positions[a! + 1]!];
    const narrowing = Math.cos(((y / UNITS_PER_DEGREE) * Math.PI) / 180);
    const secondsPerUnit =
      (UNDERESTIMATE * METRES_PER_DEGREE) / UNITS_PER_DEGREE / times.topSpeedMps;
    const toFirstExit = (at: number): number => {
      const dx = (positions[at]! - x) * narrowing;
      const dy = positions[at + 1]! - y;
      return Math.sqrt(dx * dx + dy * dy) * secondsPerUnit;
    };
    const betweenExits = toFirstExit(b ?? a!);
    return (node) => toFirstExit(2 * node) - betweenExits;
  }

  /** Returns the last leg of the fastest way, whose other legs are left in `cameBy`. */
  private search(entries: Leg[], exits: Leg[], times: TravelTimes): Leg | undefined {
    const { reachedS, cameBy, queue } = this;
    const { firstArc, arcEdge, arcHead } = this.junctions;
    const estimate = this.estimator(exits, times);
    const reach = (node: number, seconds: number, edge: number): void => {
      if (!(seconds < reachedS[node]!)) return;
      reachedS[node] = seconds;
      cameBy[node] = edge;
      queue.push(node, seconds + estimate(node));
    };
    reachedS.fill(Infinity);
    queue.clear();
    for (const leg of entries) {
      reach(this.nodeAt(leg.edge, leg.end), secondsOn(leg, times), FROM_START);
    }

    const exitNodes = exits.map(({ edge, start }) => this.nodeAt(edge, start));
    let best: Leg | undefined;
    let bestS = Infinity;
    while (queue.length && queue.peekValue()! < bestS) {
      const node = queue.pop()!;
      const seconds = reachedS[node]!;
      for (let exit = 0; exit < exits.length; exit++) {
        if (exitNodes[exit] !== node) continue;
        const totalS = seconds + secondsOn(exits[exit]!, times);
        if (totalS < bestS) [best, bestS] = [exits[exit], totalS];
      }
      for (let arc = firstArc[node]!; arc < firstArc[node + 1]!; arc++) {
        reach(arcHead[arc]!, seconds + times.seconds[arcEdge[arc]!]!, arcEdge[arc]!);
      }
    }
    return best;
  }

  private walkBack(entries: Leg[], exit: Leg, times: TravelTimes): Leg[] {
    const legs = [exit];
    let node = this.nodeAt(exit.edge, exit.start);
    while (this.cameBy[node] !== FROM_START) {
      const edge = this.cameBy[node]!;
      const start = this.roads.to[edge] === node ? 0 : 1;
      legs.push({ edge, start, end: 1 - start });
      node = this.nodeAt(edge, start);
    }
    // Both ends of a loop are the same node.
    const [entry] = entries
      .filter((leg) => this.nodeAt(leg.edge, leg.end) === node)
      .sort((a, b) => secondsOn(a, times) - secondsOn(b, times));
    return [entry!, ...legs.reverse()];
  }
}

import type { Position } from 'geojson';
import type { OsmNode } from '../opl';
import { objectsIn, select, type Job } from '../osmium';
import { ROAD_FILTERS, roadOf, type Road } from './road-tags';

/** A road from one junction to the next, in the direction of its traffic. */
export interface Edge {
  road: Road;
  from: number;
  to: number;
  line: Position[];
}

interface Way {
  road: Road;
  nodes: Required<OsmNode>[];
}

/** The side of the squares, about 5 km, in which lanes are kept or left out together. */
const SQUARE_DEGREES = 0.05;

function squareOf({ nodes }: Way): number {
  const [lng, lat] = nodes[0]!.position;
  return Math.floor(lng! / SQUARE_DEGREES) * 10_000 + Math.floor(lat! / SQUARE_DEGREES);
}

/** A way that leaves the extract and comes back gives one piece for each stay. */
async function* waysIn(job: Job, file: string): AsyncGenerator<Way> {
  for await (const object of objectsIn(job, file)) {
    const road = roadOf(object.tags);
    if (!road) continue;
    const pieces: Way['nodes'][] = [[]];
    for (const { id, position } of road.reversed ? object.nodes().reverse() : object.nodes()) {
      const piece = pieces.at(-1)!;
      if (!position) pieces.push([]);
      else if (piece.at(-1)?.id !== id) piece.push({ id, position });
    }
    for (const nodes of pieces) if (nodes.length > 1) yield { road, nodes };
  }
}

/**
 * The whole country has more lanes than a server should hold. They are kept where named streets are
 * densest, which is where rides are, up to `maxLanes`.
 */
async function survey(
  job: Job,
  file: string,
  maxLanes: number,
): Promise<{ keeps(way: Way): boolean; lastNode: number }> {
  const squares = new Map<number, { named: number; lanes: number; kept?: boolean }>();
  let lastNode = 0;
  for await (const way of waysIn(job, file)) {
    const square = squares.get(squareOf(way)) ?? { named: 0, lanes: 0 };
    squares.set(squareOf(way), square);
    if (way.road.lane) square.lanes++;
    if (way.road.name) square.named++;
    for (const { id } of way.nodes) lastNode = Math.max(lastNode, id);
  }
  let lanes = 0;
  for (const square of [...squares.values()].sort((a, b) => b.named - a.named)) {
    square.kept = (lanes += square.lanes) <= maxLanes;
  }
  if (lanes > maxLanes) job.report(`  Of ${lanes} unnamed lanes, at most ${maxLanes} are kept`);
  return { lastNode, keeps: (way) => !way.road.lane || squares.get(squareOf(way))!.kept! };
}

/** Reads the roads three times, since holding them would take gigabytes. */
export async function* readEdges(job: Job, maxLanes: number): AsyncGenerator<Edge> {
  const file = await select(job, 'roads', ROAD_FILTERS);
  const { keeps, lastNode } = await survey(job, file, maxLanes);

  job.report('  Finding the junctions');
  const visits = new Uint8ClampedArray(lastNode + 1);
  for await (const way of waysIn(job, file)) {
    if (keeps(way)) for (const { id } of way.nodes) visits[id]!++;
  }

  job.report('  Splitting the roads');
  const numbers = new Map<number, number>();
  const numberOf = ({ id }: OsmNode): number =>
    numbers.get(id) ?? numbers.set(id, numbers.size).size - 1;
  for await (const way of waysIn(job, file)) {
    if (!keeps(way)) continue;
    const { road, nodes } = way;
    for (let start = 0, end = 1; end < nodes.length; end++) {
      if (visits[nodes[end]!.id] === 1 && end < nodes.length - 1) continue;
      const line = nodes.slice(start, end + 1).map(({ position }) => position);
      yield { road, from: numberOf(nodes[start]!), to: numberOf(nodes[end]!), line };
      start = end;
    }
  }
}

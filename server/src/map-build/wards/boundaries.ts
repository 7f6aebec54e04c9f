import type { Position } from 'geojson';
import { tidy } from '../names';
import type { Tags } from '../opl';
import { featuresIn, objectsIn, select, type Job } from '../osmium';
import { least, metresApart, type Outline } from '../shapes';

/** An administrative relation, as much of it as the extract holds. */
export interface Boundary {
  id: string;
  tags: Tags;
  names: string[];
  /** Its ways, in no order. */
  lines: Position[][];
  /** Absent when the extract cuts it. */
  outline?: Outline;
}

/** Since districts were abolished in July 2025, wards have their level. Before, they were at 8. */
const LEVELS = { province: '4', ward: '6' };

export async function readBoundaries(job: Job): Promise<Record<keyof typeof LEVELS, Boundary[]>> {
  const file = await select(job, 'boundaries', [`r/admin_level=${Object.values(LEVELS).join()}`]);
  const ways = new Map<string, Position[]>();
  const boundaries = new Map<string, Boundary>();
  for await (const { id, tags, nodes, members } of objectsIn(job, file)) {
    if (id.startsWith('w')) {
      const line = nodes().flatMap(({ position }) => (position ? [position] : []));
      if (line.length > 1) ways.set(id, line);
    } else if (tags.boundary === 'administrative') {
      const names = [tags.name, tags.official_name, tags['name:vi']].map(tidy);
      const lines = members().map((member) => ways.get(member.id));
      boundaries.set(id, { id, tags, names, lines: lines.filter((line) => line !== undefined) });
    }
  }
  for await (const { geometry, properties } of featuresIn(job, file, 'polygon')) {
    const boundary = properties['@type'] === 'relation' && boundaries.get(`r${properties['@id']}`);
    if (boundary && geometry.type === 'MultiPolygon') boundary.outline = geometry.coordinates;
  }
  const at = (level: string): Boundary[] =>
    [...boundaries.values()].filter(({ tags }) => tags.admin_level === level);
  return { province: at(LEVELS.province), ward: at(LEVELS.ward) };
}

/** Joins what is left of a cut boundary into one ring, with straight lines across its gaps. */
export function closedOutline(lines: Position[][]): Outline {
  const [first, ...others] = lines;
  if (!first) return [];
  const unused = new Set(others);
  let ring = first;
  while (unused.size) {
    const gapTo = (line: Position[], end: number): number =>
      metresApart(ring.at(-1)!, line.at(end)!);
    const next = least(unused, (line) => Math.min(gapTo(line, 0), gapTo(line, -1)))!;
    unused.delete(next);
    ring = ring.concat(gapTo(next, 0) <= gapTo(next, -1) ? next : next.toReversed());
  }
  return [[[...ring, first[0]!]]];
}

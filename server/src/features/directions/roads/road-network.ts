import { decodePairs, ROAD_KINDS } from '@multiservice/domain';
import type Flatbush from 'flatbush';
import { IntList } from '../../../shared/int-list';
import { readPackCsv } from '../../../shared/map-pack';
import { indexOfPaths, UNITS_PER_DEGREE, type Path } from '../path';

const ROAD_CLASSES = [...ROAD_KINDS, 'ferry', 'track', 'path', 'pedestrian'] as const;
export type RoadClass = (typeof ROAD_CLASSES)[number];

const FILES = ['hcmc', 'hanoi', 'danang', 'other'].map((part) => `roads-${part}.csv.gz`);
// prettier-ignore
const COLUMNS = [
  'from', 'to', 'class', 'oneway', 'level', 'street_id', 'net', 'length_m', 'polyline',
] as const;
/** The `net` or `street` of an edge that has none. */
export const NONE = -1;

/** The pack's road edges, as columns by edge number: objects would take ten times the memory. */
export interface RoadNetwork {
  edgeCount: number;
  from: Int32Array;
  to: Int32Array;
  oneway: Int32Array;
  /** 1 for a bridge or tunnel. */
  offGround: Int32Array;
  street: Int32Array;
  net: Int32Array;
  lengthM: Int32Array;
  classOf(edge: number): RoadClass;
  pathOf(edge: number): Path;
  index: Flatbush;
}

function count(cell: string): number {
  const value = Number(cell);
  if (cell === '' || !(value >= 0 && value < 2 ** 31)) throw new Error(`"${cell}" is not a number`);
  return value;
}

const countOrNone = (cell: string): number => (cell === '' ? NONE : count(cell));

function classNumber(cell: string): number {
  const number = ROAD_CLASSES.indexOf(cell as RoadClass);
  if (number < 0) throw new Error(`"${cell}" is not a class of road`);
  return number;
}

function appendLine(coordinates: IntList, encoded: string): void {
  const points = decodePairs(encoded);
  if (points.length < 2) throw new Error(`"${encoded}" is not a line`);
  for (const point of points) {
    if (!(Math.abs(point[0]) <= 90 * UNITS_PER_DEGREE)) throw new Error('a road is off the globe');
    coordinates.push(point[1]);
    coordinates.push(point[0]);
  }
}

export function readRoadNetwork(dir: string): RoadNetwork {
  const columns = COLUMNS.map(() => new IntList());
  const coordinates = new IntList();
  for (const file of FILES) {
    readPackCsv(dir, file, COLUMNS, (row) => {
      appendLine(coordinates, row[8]);
      [
        count(row[0]),
        count(row[1]),
        classNumber(row[2]),
        count(row[3]),
        Number(row[4] !== ''),
        countOrNone(row[5]),
        countOrNone(row[6]),
        count(row[7]),
        coordinates.length,
      ].forEach((value, column) => columns[column]!.push(value));
    });
  }

  const column = (name: (typeof COLUMNS)[number]): Int32Array =>
    columns[COLUMNS.indexOf(name)]!.filled();
  const [classes, pathEnds, allPaths] = [column('class'), column('polyline'), coordinates.filled()];
  const pathOf = (edge: number): Path =>
    allPaths.subarray(edge && pathEnds[edge - 1], pathEnds[edge]);
  return {
    edgeCount: classes.length,
    from: column('from'),
    to: column('to'),
    oneway: column('oneway'),
    offGround: column('level'),
    street: column('street_id'),
    net: column('net'),
    lengthM: column('length_m'),
    classOf: (edge) => ROAD_CLASSES[classes[edge]!]!,
    pathOf,
    index: indexOfPaths(classes.length, pathOf),
  };
}

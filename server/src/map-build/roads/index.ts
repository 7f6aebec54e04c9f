import { encodeLine } from '@multiservice/domain';
import type { Job } from '../osmium';
import { csvWriter, writeCsv, type CsvFile } from '../pack-writer';
import { latLng, lengthOf, simplifiedLine } from '../shapes';
import type { WardAt } from '../wards/ward-map';
import { readEdges, type Edge } from './edges';
import { findNets } from './nets';
import { groupStreets, middleOf, streetRow, type Street, type StreetPiece } from './streets';

const TOLERANCE_M = 2;
const FILE_OF_PROVINCE: Record<string, CsvFile> = {
  '79': 'roads-hcmc.csv.gz',
  '01': 'roads-hanoi.csv.gz',
  '48': 'roads-danang.csv.gz',
};
const OTHER_FILE = 'roads-other.csv.gz';

/** An edge waiting for its street and net, which are known only when all have been read. */
interface PackedEdge extends Omit<Edge, 'line'> {
  file: CsvFile;
  lengthM: number;
  polyline: string;
}

function netsOf(edges: PackedEdge[]): Int32Array {
  const [tails, heads]: [number[], number[]] = [[], []];
  let nodeCount = 0;
  for (const { road, from, to } of edges) {
    nodeCount = Math.max(nodeCount, from + 1, to + 1);
    if (!road.drivable) continue;
    tails.push(from);
    heads.push(to);
    if (road.oneway) continue;
    tails.push(to);
    heads.push(from);
  }
  return findNets(nodeCount, tails, heads);
}

function writeEdges({ pack }: Job, edges: PackedEdge[], streets: Street[]): void {
  const nets = netsOf(edges);
  const streetIds = new Int32Array(edges.length);
  for (const { id, pieces } of streets) for (const { edge } of pieces) streetIds[edge] = id;

  for (const roadFile of [...Object.values(FILE_OF_PROVINCE), OTHER_FILE] as const) {
    const writer = csvWriter(pack, roadFile);
    edges.forEach(({ file, road, from, to, lengthM, polyline }, edge) => {
      if (file !== roadFile) return;
      const { roadClass, drivable, oneway, level } = road;
      const net = drivable && nets[from]! >= 0 && nets[from] === nets[to] ? nets[from] : '';
      writer.add([
        from,
        to,
        roadClass,
        oneway,
        level,
        streetIds[edge] || '',
        net,
        lengthM,
        polyline,
      ]);
    });
    writer.finish();
  }
}

/** Writes the road graph and the streets. */
export async function writeRoads(job: Job, wardAt: WardAt, maxLanes: number): Promise<Street[]> {
  const edges: PackedEdge[] = [];
  const pieces: StreetPiece[] = [];
  for await (const { road, from, to, line: exact } of readEdges(job, maxLanes)) {
    const { name, roadClass } = road;
    const line = simplifiedLine(exact, TOLERANCE_M);
    const lengthM = Math.max(1, Math.round(lengthOf(exact)));
    const ward = wardAt(middleOf(line));
    if (name && ward) {
      pieces.push({ edge: edges.length, name, wardCode: ward.code, roadClass, lengthM, line });
    }
    const file = FILE_OF_PROVINCE[ward?.province.code ?? ''] ?? OTHER_FILE;
    // Built a letter at a time, the text would be held as a chain of pieces, many times its size.
    const polyline = Buffer.from(encodeLine(line.map(latLng))).toString();
    edges.push({ road, from, to, file, lengthM, polyline });
  }
  if (!edges.some(({ road }) => road.drivable)) {
    throw new Error('The extract has no roads for cars. Use one that has not been filtered.');
  }

  const streets = groupStreets(pieces);
  writeCsv(job.pack, 'streets.csv.gz', streets.map(streetRow));
  writeEdges(job, edges, streets);
  job.report(`  ${edges.length} edges, ${streets.length} streets`);
  return streets;
}

import { pointBetween } from '@multiservice/domain';
import type { Position } from 'geojson';
import { streetKey } from '../names';
import { positionCells, type Row } from '../pack-writer';
import { boxOf, latLng, least, metresApart, overlap, widened, type Box } from '../shapes';
import { CLASSES_BY_RANK } from './road-tags';

/** A named edge. */
export interface StreetPiece {
  edge: number;
  name: string;
  wardCode: string;
  roadClass: string;
  lengthM: number;
  line: Position[];
}

/** One stretch of one name in one ward. */
export interface Street {
  id: number;
  key: string;
  pieces: StreetPiece[];
}

/** Namesakes farther apart are different streets: a ward can have several "Đường số 1". */
const LONGEST_GAP_M = 300;

/** A point on the line, halfway by its corners. */
export function middleOf(line: Position[]): Position {
  const half = line.length >> 1;
  const { lat, lng } = pointBetween(latLng(line[half - 1]!), latLng(line[half]!), 0.5);
  return [lng, lat];
}

const boxOfPiece = ({ line }: StreetPiece): Box => boxOf({ type: 'LineString', coordinates: line });

function stretchesOf(namesakes: StreetPiece[]): StreetPiece[][] {
  const left = new Map(namesakes.map((piece) => [piece, boxOfPiece(piece)]));
  const stretches: StreetPiece[][] = [];
  for (const first of left.keys()) {
    const stretch = [first];
    left.delete(first);
    for (const piece of stretch) {
      const reach = widened(boxOfPiece(piece), LONGEST_GAP_M);
      for (const [other, box] of left) {
        if (overlap(reach, box) && left.delete(other)) stretch.push(other);
      }
    }
    stretches.push(stretch);
  }
  return stretches;
}

export function groupStreets(pieces: StreetPiece[]): Street[] {
  const namesakes = new Map<string, StreetPiece[]>();
  for (const piece of pieces) {
    const key = `${piece.wardCode} ${piece.name.toLowerCase()}`;
    if (!namesakes.has(key)) namesakes.set(key, []);
    namesakes.get(key)!.push(piece);
  }
  return [...namesakes.values()]
    .flatMap(stretchesOf)
    .map((stretch, at) => ({ id: at + 1, key: streetKey(stretch[0]!.name), pieces: stretch }));
}

export function streetRow({ id, pieces }: Street): Row {
  const middles = pieces.map(({ line }) => middleOf(line));
  const [west, south, east, north] = boxOf({ type: 'MultiPoint', coordinates: middles });
  const centre = [(west + east) / 2, (south + north) / 2];
  const position = least(middles, (middle) => metresApart(middle, centre))!;
  const main = least(pieces, ({ roadClass }) => CLASSES_BY_RANK.indexOf(roadClass))!;
  const lengthM = pieces.reduce((sum, piece) => sum + piece.lengthM, 0);
  return [id, main.name, main.wardCode, ...positionCells(position), main.roadClass, lengthM];
}

import { isInRings, type LatLng } from '@multiservice/domain';
import type { Geometry, Position } from 'geojson';
import { readPackGeoJson } from '../../../shared/map-pack';
import type { Ward } from '../gazetteer';

interface Outline {
  ward: Ward;
  west: number;
  south: number;
  east: number;
  north: number;
  /** The outer ring, then any holes, each as lng, lat, lng, lat… */
  rings: Float32Array[];
}

function polygonsOf(geometry: Geometry): Position[][][] {
  if (geometry.type === 'Polygon') return [geometry.coordinates];
  if (geometry.type === 'MultiPolygon') return geometry.coordinates;
  throw new Error(`a ward's outline is a ${geometry.type}`);
}

function outlineOf(ward: Ward, polygon: Position[][]): Outline {
  const lngs = polygon[0]!.map((point) => point[0]!);
  const lats = polygon[0]!.map((point) => point[1]!);
  const rings = polygon.map((points) => {
    const ring = new Float32Array(points.length * 2);
    for (let at = 0; at < ring.length; at++) ring[at] = points[at >> 1]![at & 1]!;
    return ring;
  });
  const [west, east] = rangeOf(lngs);
  const [south, north] = rangeOf(lats);
  return { ward, west, south, east, north, rings };
}

const rangeOf = (values: number[]): [number, number] => [
  values.reduce((a, b) => Math.min(a, b)),
  values.reduce((a, b) => Math.max(a, b)),
];

export class WardOutlines {
  private readonly outlines: Outline[];

  constructor(dir: string, wardsByCode: ReadonlyMap<string, Ward>) {
    this.outlines = readPackGeoJson(dir, 'ward-boundaries.geojson.gz', ({ features }) =>
      features.flatMap(({ geometry, properties }) => {
        const ward = wardsByCode.get(String(properties?.code));
        return ward ? polygonsOf(geometry).map((polygon) => outlineOf(ward, polygon)) : [];
      }),
    );
  }

  holding(point: LatLng): Ward | undefined {
    return this.around(point, 0).find(({ rings }) => isInRings(point, rings))?.ward;
  }

  /** For a point in a gap between simplified outlines, or just off the coast. */
  bordering(point: LatLng): Ward | undefined {
    let nearest: Ward | undefined;
    let least = Infinity;
    for (const { ward, rings } of this.around(point, 0.02)) {
      const ring = rings[0] ?? [];
      for (let at = 0; at < ring.length; at += 2) {
        const squared = (ring[at]! - point.lng) ** 2 + (ring[at + 1]! - point.lat) ** 2;
        if (squared < least) [nearest, least] = [ward, squared];
      }
    }
    return nearest;
  }

  private around({ lat, lng }: LatLng, degrees: number): Outline[] {
    return this.outlines.filter(
      ({ west, south, east, north }) =>
        lat + degrees >= south &&
        lat - degrees <= north &&
        lng + degrees >= west &&
        lng - degrees <= east,
    );
  }
}

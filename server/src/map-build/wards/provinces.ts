import type { Position } from 'geojson';
import { bundledPlaces } from '../../shared/bundled-places';
import { PROVINCES } from '../../shared/bundled-places/provinces';
import { spellingKey } from '../names';
import { metresApart } from '../shapes';
import type { Boundary } from './boundaries';

export interface Province {
  code: string;
  name: string;
  /** The main one first. Each is known to lie inside the province. */
  cities: { name: string; position: Position }[];
  /** Absent when the extract does not mention the province. */
  boundary?: Boundary;
}

const provinceKey = (name: string): string =>
  spellingKey(name).replace(/^(tinh|thanh pho|tp) /, '');

/** OpenStreetMap does not hold the national codes, so boundaries are matched to them by name. */
export function listProvinces(boundaries: Boundary[]): Province[] {
  return Object.entries(PROVINCES).map(([code, [name, ...cityNames]]) => ({
    code,
    name: name.replace(/^TP\. /, ''),
    cities: cityNames.flatMap((cityName) =>
      bundledPlaces()
        .filter((city) => city.kind === 'city' && city.province === name && city.name === cityName)
        .map(({ lat, lng }) => ({ name: cityName.replace(/^TP\. /, ''), position: [lng, lat] })),
    ),
    boundary: boundaries.find(({ names }) => names.map(provinceKey).includes(provinceKey(name))),
  }));
}

const isLeftOf = (a: Position, b: Position, point: Position): boolean =>
  (b[0]! - a[0]!) * (point[1]! - a[1]!) > (b[1]! - a[1]!) * (point[0]! - a[0]!);

function onSameSide(lines: Position[][], a: Position, b: Position): boolean {
  let same = true;
  for (const line of lines) {
    for (let at = 1; at < line.length; at++) {
      const [c, d] = [line[at - 1]!, line[at]!];
      if (isLeftOf(a, b, c) === isLeftOf(a, b, d)) continue;
      if (isLeftOf(c, d, a) !== isLeftOf(c, d, b)) same = !same;
    }
  }
  return same;
}

/**
 * A point is in a province when it is on the same side of its boundary as one of its cities. Unlike
 * a test against an outline, this also works on the piece of a boundary that a city extract holds.
 * Whole provinces are tried first, then cut ones, then those that the extract does not mention.
 */
export function provinceAt(provinces: Province[], position: Position): Province | undefined {
  const doubt = ({ boundary }: Province): number => Number(!boundary) + Number(!boundary?.outline);
  return provinces
    .flatMap((province) =>
      province.cities.map((city) => ({
        province,
        city,
        metres: metresApart(position, city.position),
      })),
    )
    .sort((a, b) => doubt(a.province) - doubt(b.province) || a.metres - b.metres)
    .find(({ province, city }) =>
      onSameSide(province.boundary?.lines ?? [], position, city.position),
    )?.province;
}

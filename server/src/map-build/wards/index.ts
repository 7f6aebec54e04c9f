import { tidy } from '../names';
import type { Job } from '../osmium';
import { geoJsonWriter, positionCells, writeCsv } from '../pack-writer';
import {
  contains,
  geometryOf,
  least,
  pointInside,
  simplifiedOutline,
  squareMetres,
} from '../shapes';
import { closedOutline, readBoundaries, type Boundary } from './boundaries';
import { listProvinces, provinceAt, type Province } from './provinces';
import type { Ward } from './ward-map';

/** It tells wards from the districts that Laos, Cambodia and China have at the same level. */
const WARD_TITLE = /^(phường|xã|đặc khu) /i;
const SMALLEST_WARD_M2 = 10_000;
const PROVINCE_TOLERANCE_M = 250;

function toWard(boundary: Boundary, provinces: Province[]): Ward[] {
  const fullName = boundary.names.find((name) => WARD_TITLE.test(name));
  if (!fullName) return [];
  const exact = boundary.outline ?? closedOutline(boundary.lines);
  const size = squareMetres(exact);
  if (size < SMALLEST_WARD_M2) return [];
  // 4 m for a ward of 1 km², 40 m for a commune of 100 km².
  const outline = simplifiedOutline(exact, Math.min(Math.sqrt(size) / 250, 50));
  if (!outline.length) return [];
  const position = pointInside(outline);
  const province = provinceAt(provinces, position);
  if (!province) return [];
  const name = fullName.replace(WARD_TITLE, '');
  const englishName = tidy(boundary.tags['name:en']);
  return [{ code: boundary.id, name, fullName, englishName, province, outline, position }];
}

/** No boundary runs between the wards whose province was guessed, so the commonest guess is for all. */
function settleGuessedProvince(job: Job, wards: Ward[]): void {
  const guessed = wards.filter(({ province }) => !province.boundary);
  const guesses = guessed.map(({ province }) => province);
  const province = least(
    new Set(guesses),
    (one) => -guesses.filter((guess) => guess === one).length,
  );
  if (!province) return;
  for (const ward of guessed) ward.province = province;
  job.report(`  No boundary for ${province.name}: it was chosen by its nearest city`);
}

/** The extract's wards, whole ones first, each with its relation's id for a code. */
export async function readWards(job: Job): Promise<Ward[]> {
  const boundaries = await readBoundaries(job);
  const provinces = listProvinces(boundaries.province);
  const wardsThatAre = (whole: boolean): Ward[] =>
    boundaries.ward
      .filter(({ outline }) => Boolean(outline) === whole)
      .flatMap((boundary) => toWard(boundary, provinces));
  const whole = wardsThatAre(true);
  // A ward that only touches the extract closes around a part of its neighbour.
  const cut = wardsThatAre(false).filter(
    ({ position }) => !whole.some(({ outline }) => contains(outline, position)),
  );
  const wards = [...whole, ...cut];
  if (!wards.length) {
    throw new Error(
      'The extract has no wards (admin_level=6 boundaries named Phường, Xã or Đặc khu). ' +
        'Use an extract of Vietnam made after July 2025 that covers at least one ward.',
    );
  }

  job.report(`  ${wards.length} wards, ${cut.length} of them cut by the edge of the extract`);
  settleGuessedProvince(job, wards);
  return wards;
}

export function writeWards({ pack }: Job, wards: Ward[]): void {
  const outlines = geoJsonWriter(pack, 'ward-boundaries.geojson.gz');
  const rows = wards.map(({ code, name, fullName, englishName, province, outline, position }) => {
    outlines.add(geometryOf(outline), { code, name: fullName, province_code: province.code });
    const km2 = (squareMetres(outline) / 1e6).toFixed(1);
    return [code, name, fullName, englishName, province.code, ...positionCells(position), km2];
  });
  outlines.finish();
  writeCsv(pack, 'wards.csv', rows);
}

export function writeProvinces({ pack }: Job, wards: Ward[]): void {
  const outlines = geoJsonWriter(pack, 'province-boundaries.geojson.gz');
  const rows = [...new Set(wards.map(({ province }) => province))].map((province) => {
    const { code, name, boundary, cities } = province;
    const own = wards.filter((ward) => ward.province === province);
    const fullName = boundary?.names.find(Boolean) ?? name;
    const outline = boundary?.outline
      ? simplifiedOutline(boundary.outline, PROVINCE_TOLERANCE_M)
      : own.flatMap((ward) => ward.outline);
    outlines.add(geometryOf(outline), { code, name: fullName });
    const main = cities[0]!;
    const englishName = tidy(boundary?.tags['name:en']);
    return [
      code,
      name,
      fullName,
      englishName,
      main.name,
      ...positionCells(main.position),
      own.length,
    ];
  });
  outlines.finish();
  writeCsv(pack, 'provinces.csv', rows);
}

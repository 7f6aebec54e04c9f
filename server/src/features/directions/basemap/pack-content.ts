import { AREA_KINDS, LINE_KINDS, type RoadKind, type ShapeKind } from '@multiservice/domain';
import { bundledLandmarks } from '../../../shared/bundled-places';
import { CITY_EXTENTS, readPackCsv, readPackGeoJson } from '../../../shared/map-pack';
import { UNITS_PER_DEGREE, type Box } from '../path';
import type { RoadClass, RoadNetwork } from '../roads/road-network';
import { readCoast } from './coast';
import {
  nameFinder,
  shapeFinder,
  shapesOf,
  type Finder,
  type MapContent,
  type Name,
  type Shape,
} from './map-content';
import { COUNTRY_NAMES, nameOf } from './place-names';

const CITIES = Object.keys(CITY_EXTENTS);
/** Up to this zoom the rough coast is exact enough, and it shows the neighbouring countries. */
const COAST_UNTIL_ZOOM = 7;
const CITY_DETAIL_FROM_ZOOM = 9;
const WELL_KNOWN_FROM_ZOOM = 12.1;

/** How each class of road is drawn, and from which zoom. */
const DRAWN: Partial<Record<RoadClass, [RoadKind, number]>> = {
  motorway: ['motorway', 5],
  trunk: ['trunk', 6],
  primary: ['primary', 8],
  secondary: ['secondary', 10],
  tertiary: ['tertiary', 11],
  minor: ['minor', 12],
  pedestrian: ['minor', 13],
  service: ['service', 14],
  track: ['service', 14],
  path: ['service', 15],
};

const ALLEY = /^(Hẻm|Ngõ|Ngách|Kiệt|\d)/;
/** "Đường Lê Lợi" reads as well without it, but "Phố Huế" and "Đường số 7" do not. */
const NEEDLESS_PREFIX = /^(Đường|Phố) (?=\p{Lu}\S* \p{Lu})/u;

/** A cell of a file is a slice that keeps the whole file's text in memory; a copy is not. */
const detached = (cell: string): string => Buffer.from(cell).toString();

function readShapes(dir: string, name: string, everyKind?: ShapeKind): Shape[] {
  const kinds = [...AREA_KINDS, ...LINE_KINDS];
  return readPackGeoJson(dir, `${name}.geojson.gz`, ({ features }) =>
    features.flatMap(({ geometry, properties }) => {
      const kind = everyKind ?? kinds.find((known) => known === properties?.kind);
      if (!kind) return [];
      return shapesOf(kind, geometry, kind === 'waterway' ? properties?.name : undefined);
    }),
  );
}

function readNames(dir: string): Name[] {
  const names = [...COUNTRY_NAMES];
  const add = (category: string, text: string, lat: string, lng: string): void => {
    const at = { lat: Number(lat), lng: Number(lng) };
    if (!Number.isFinite(at.lat + at.lng)) throw new Error(`"${text}" has no position`);
    for (const name of nameOf(category, text, at)) names.push({ ...name, text: detached(text) });
  };
  readPackCsv(dir, 'provinces.csv', ['main_city', 'lat', 'lng'], (row) => add('city', ...row));
  readPackCsv(dir, 'wards.csv', ['name', 'lat', 'lng'], (row) => add('ward', ...row));
  readPackCsv(dir, 'places.csv.gz', ['category', 'name', 'lat', 'lng'], (row) => add(...row));
  // A pack cannot tell a famous market from any other.
  return names.concat(
    bundledLandmarks().flatMap((place) =>
      nameOf(place.category, place.name, place, WELL_KNOWN_FROM_ZOOM).map((name) => ({
        ...name,
        fromZoom: name.fromZoom - 0.05,
      })),
    ),
  );
}

function roadFinder(dir: string, roads: RoadNetwork): Finder<Shape> {
  const streetNames = new Map<number, string>();
  // Alleys come a zoom later than streets: a city has so many that they would hide the rest.
  const streets = new Set<number>();
  readPackCsv(dir, 'streets.csv.gz', ['street_id', 'name'], ([id, name]) => {
    streetNames.set(Number(id), detached(name.replace(NEEDLESS_PREFIX, '')));
    if (!ALLEY.test(name)) streets.add(Number(id));
  });
  const fromZoom = (edge: number): number => {
    const roadClass = roads.classOf(edge);
    const zoom = DRAWN[roadClass]?.[1] ?? Infinity;
    return roadClass === 'minor' && !streets.has(roads.street[edge]!) ? zoom + 1 : zoom;
  };
  return (box, zoom) =>
    roads.index
      .search(...box, (edge) => fromZoom(edge) <= zoom)
      .map((edge) => ({
        kind: DRAWN[roads.classOf(edge)]![0],
        path: roads.pathOf(edge),
        name: streetNames.get(roads.street[edge]!),
      }));
}

/** The areas that the city files cover in full. The national file's coarser water would blur them. */
const CITY_BOXES = Object.values(CITY_EXTENTS).map(
  (box) => box.map((degrees) => degrees * UNITS_PER_DEGREE) as Box,
);

const isInCity = ([west, south, east, north]: Box): boolean =>
  CITY_BOXES.some(
    (city) => west >= city[0] && south >= city[1] && east <= city[2] && north <= city[3],
  );

export function readPackContent(dir: string, roads: RoadNetwork): MapContent {
  const outlines = ['province-boundaries', 'ward-boundaries'].flatMap((name) =>
    readShapes(dir, name, 'land'),
  );
  const outlinesIn = shapeFinder(outlines);
  const waterIn = shapeFinder(readShapes(dir, 'basemap-vietnam-water'));
  const detailIn = shapeFinder(CITIES.flatMap((city) => readShapes(dir, `basemap-${city}`)));
  const roadsIn = roadFinder(dir, roads);
  let coastIn: Finder<Shape> | undefined;

  const shapesIn: Finder<Shape> = (box, zoom) => {
    const isRough = zoom <= COAST_UNTIL_ZOOM || !outlines.length;
    const land = isRough ? (coastIn ??= shapeFinder(readCoast())) : outlinesIn;
    const layers = [land, roadsIn];
    if (zoom >= CITY_DETAIL_FROM_ZOOM) layers.push(detailIn);
    if (zoom < CITY_DETAIL_FROM_ZOOM || !isInCity(box)) layers.push(waterIn);
    return layers.flatMap((find) => find(box, zoom));
  };
  return { source: 'pack', shapesIn, namesIn: nameFinder(readNames(dir)) };
}

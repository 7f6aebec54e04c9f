import { AREA_KINDS } from '@multiservice/domain';
import { bundledPlaces, type BundledPlace } from '../../../shared/bundled-places';
import { SKETCH } from './city-sketches';
import { readCoast } from './coast';
import {
  nameFinder,
  shapeFinder,
  shapesOf,
  type MapContent,
  type Name,
  type Shape,
} from './map-content';
import { COUNTRY_NAMES, nameOf } from './place-names';

const SKETCH_FROM_ZOOM = 9;
const LANDMARKS_FROM_ZOOM = 11.55;

const sketchedShapes = (): Shape[] =>
  SKETCH.flatMap(([kind, name, line]) => {
    const points = line.split(' ').map((pair) => pair.split(',').map(Number).reverse());
    return AREA_KINDS.some((area) => area === kind)
      ? shapesOf(kind, { type: 'Polygon', coordinates: [points] })
      : shapesOf(kind, { type: 'LineString', coordinates: points }, name);
  });

const namesOf = (place: BundledPlace): Name[] =>
  nameOf(place.category, place.name, place, LANDMARKS_FROM_ZOOM);

/** The map of a server that has no pack. */
export function bundledContent(): MapContent {
  const coastIn = shapeFinder(readCoast());
  const sketchIn = shapeFinder(sketchedShapes());
  return {
    source: 'bundled',
    shapesIn: (box, zoom) =>
      coastIn(box, zoom).concat(zoom >= SKETCH_FROM_ZOOM ? sketchIn(box, zoom) : []),
    namesIn: nameFinder([...COUNTRY_NAMES, ...bundledPlaces().flatMap(namesOf)]),
  };
}

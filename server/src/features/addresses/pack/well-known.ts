// A map pack does not say which of its places are famous, or what visitors call them. The bundled
// list does, and it also has a few that are newer than the pack.
import type { LatLng } from '@multiservice/domain';
import { bundledLandmarks, type BundledPlace } from '../../../shared/bundled-places';
import { entryOfBundled } from '../bundled-gazetteer';
import { isStreet, type Entry, type Ward } from '../gazetteer';
import { Nearby } from '../nearby';
import { plainNameOf } from '../search/duplicates';

const SAME_PLACE_M = 400;

export function addWellKnown(
  entries: Entry[],
  wardHolding: (point: LatLng) => Ward | undefined,
): void {
  const places = new Nearby(
    entries.filter((entry) => !isStreet(entry) && entry.category !== 'bus_stop'),
  );
  for (const landmark of bundledLandmarks()) {
    const ward = wardHolding(landmark);
    if (!ward || landmark.kind === 'street') continue;
    const known = entryOfBundled(landmark, ward);
    const record = recordOf(landmark, places);
    if (!record) entries.push(known);
    else
      Object.assign(record, {
        name: known.name,
        otherNames: [...new Set([...known.otherNames, record.name, ...record.otherNames])],
        category: known.category,
        importance: known.importance,
      });
  }
}

/** The pack's own record of a landmark, whose position is the more exact. */
function recordOf(landmark: BundledPlace, places: Nearby<Entry>): Entry | undefined {
  const names = [landmark.name, ...landmark.otherNames].map(plainNameOf);
  return places
    .within(landmark, SAME_PLACE_M)
    .map(({ item }) => item)
    .find(({ name, otherNames }) =>
      [name, ...otherNames].some((one) => names.includes(plainNameOf(one))),
    );
}

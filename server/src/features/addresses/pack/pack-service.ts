// Runs on the address thread: each export becomes a method of the thread's service.
import type { FoundAddress, LatLng } from '@multiservice/domain';
import { PinNames } from '../pin-names';
import { AddressSearch } from '../search/search';
import { packGazetteer } from './pack-gazetteer';

let finder: AddressSearch;
let pins: PinNames;

/** Reads the pack and says what it holds. */
export function load(dir: string): string {
  const gazetteer = packGazetteer(dir);
  finder = new AddressSearch(gazetteer);
  pins = new PinNames(gazetteer);
  return `the map pack in ${dir} (${gazetteer.entries.length.toLocaleString('en')} streets, places and areas)`;
}

export const search = (query: string, near?: LatLng): FoundAddress[] => finder.search(query, near);
export const reverse = (point: LatLng): FoundAddress => pins.reverse(point);
export const areaOf = (point: LatLng): string => pins.areaOf(point);

import type { FoundAddress, LatLng } from '@multiservice/domain';
import { bundledGazetteer } from './bundled-gazetteer';
import { PinNames } from './pin-names';
import { AddressSearch } from './search';

export interface AddressBook {
  /** Which data is in use, for the start-up line. */
  description: string;
  /** Best first, and empty when nothing is plausible. */
  search(query: string, near?: LatLng): Promise<FoundAddress[]>;
  reverse(point: LatLng): Promise<FoundAddress>;
  /** Ward and city only, never a street or place. */
  areaOf(point: LatLng): Promise<string>;
  close(): Promise<void>;
}

let bundled: { finder: AddressSearch; pins: PinNames } | undefined;

/** The bundled list is so short that a query costs less than a thread would. */
function openBundled(): AddressBook {
  if (!bundled) {
    const gazetteer = bundledGazetteer();
    bundled = { finder: new AddressSearch(gazetteer), pins: new PinNames(gazetteer) };
  }
  const { finder, pins } = bundled;
  return {
    description: 'the bundled list of towns and landmarks',
    search: async (query, near) => finder.search(query, near),
    reverse: async (point) => pins.reverse(point),
    areaOf: async (point) => pins.areaOf(point),
    close: async () => {},
  };
}

export async function openAddressBook(_mapDataDir: string | undefined): Promise<AddressBook> {
  return openBundled();
}

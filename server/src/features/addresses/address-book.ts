import type { FoundAddress, LatLng } from '@multiservice/domain';
import { startThread } from '../../shared/thread';
import { bundledGazetteer } from './bundled-gazetteer';
import type * as PackService from './pack/pack-service';
import { PinNames } from './pin-names';
import { AddressSearch } from './search/search';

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

/** The heap is held small, so that what is left over from reading the pack is soon given back. */
const HEAP_LIMITS = { maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 512 };

async function openPack(dir: string): Promise<AddressBook> {
  const module = new URL('./pack/pack-service.ts', import.meta.url);
  const { service, close } = startThread<typeof PackService>(module, HEAP_LIMITS);
  try {
    return {
      description: await service.load(dir),
      search: (query, near) => service.search(query, near),
      reverse: (point) => service.reverse(point),
      areaOf: (point) => service.areaOf(point),
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}

/** Rejects, naming the file, when the map pack is missing or damaged. */
export const openAddressBook = async (mapDataDir: string | undefined): Promise<AddressBook> =>
  mapDataDir ? openPack(mapDataDir) : openBundled();

import { statSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { writeBasemap } from './basemap';
import { linkOldDistricts, readOldDistricts } from './old-districts';
import { takeInExtract, type Job } from './osmium';
import { replacePack } from './pack-folder';
import { writePlaces } from './places';
import { writeRoads } from './roads';
import { readWards, writeProvinces, writeWards } from './wards';
import { wardFinder } from './wards/ward-map';

export interface BuildOptions extends Pick<Job, 'report' | 'signal'> {
  extract: string;
  out: string;
  /** A folder with old-wards.csv.gz, old-districts.csv and the wards.csv that they refer to. */
  oldDistricts?: string;
  /** The most unnamed lanes to keep. */
  maxLanes: number;
}

const LICENCE = `Data (c) OpenStreetMap contributors, https://www.openstreetmap.org/copyright
Filtered, simplified and restructured. Available under the Open Database License 1.0,
https://opendatacommons.org/licenses/odbl/1-0/
The provinces' points are from GeoNames, https://www.geonames.org, CC BY 4.0.
`;
const OLD_LICENCES = '\n---- Notices that came with the old districts and the ward codes ----\n\n';

/** The old tables may come from a pack built here, whose notices already begin with ours. */
const licencesWith = (old = ''): string =>
  old.startsWith(LICENCE) ? old : LICENCE + (old && OLD_LICENCES + old);

/** Builds a map pack from an OpenStreetMap extract, and gives the folder that holds it. */
export async function buildMapPack(options: BuildOptions): Promise<string> {
  const { report, signal } = options;
  // Made absolute, a name can look to osmium like neither an option nor a URL.
  const extract = resolve(options.extract);
  if (!statSync(extract, { throwIfNoEntry: false })?.isFile()) {
    throw new Error(`There is no file ${extract}.`);
  }
  const old = options.oldDistricts ? readOldDistricts(options.oldDistricts) : undefined;

  return replacePack(options.out, async (folders) => {
    const job = { ...folders, report, signal };
    report('[1/5] Reading the extract');
    const year = await takeInExtract(job, extract);

    report('[2/5] Wards and provinces');
    const wards = await readWards(job);
    if (old) linkOldDistricts(job, wards, old);
    writeWards(job, wards);
    writeProvinces(job, wards);
    const wardAt = wardFinder(wards);

    report('[3/5] Roads and streets');
    const streets = await writeRoads(job, wardAt, options.maxLanes);

    report('[4/5] Places and house numbers');
    await writePlaces(job, wardAt, streets, year);

    report('[5/5] Base map');
    await writeBasemap(job);
    writeFileSync(join(job.pack, 'LICENSES.txt'), licencesWith(old?.licences));
  });
}

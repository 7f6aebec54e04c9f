import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { csvParse } from 'd3-dsv';
import { onTestFinished, test as anyTest } from 'vitest';
import { buildMapPack, type BuildOptions } from '..';
import { readPackGeoJson } from '../../shared/map-pack';
import type { Extract } from './extract';

/** Left out only on a machine with no osmium. A full run, which sets MAP_DATA_DIR, must have it. */
export const test = anyTest.runIf(process.env.MAP_DATA_DIR || !spawnSync('osmium').error);

export function emptyFolder() {
  const dir = mkdtempSync(join(tmpdir(), 'map-build-'));
  onTestFinished(() => rmSync(dir, { recursive: true, force: true }));
  return dir;
}

export function textOf(dir: string, file: string) {
  const bytes = readFileSync(join(dir, file));
  return (file.endsWith('.gz') ? gunzipSync(bytes) : bytes).toString();
}

export async function build(osm: Extract | string, options: Partial<BuildOptions> = {}) {
  const folder = emptyFolder();
  const extract = typeof osm === 'string' ? osm : osm.save(join(folder, 'town.osm.pbf'));
  const progress: string[] = [];
  const report = (line: string) => progress.push(line);
  const out = join(folder, 'pack');
  const dir = await buildMapPack({ extract, out, maxLanes: 100, report, ...options });
  const rows = (file: string) => [...csvParse(textOf(dir, file))];
  return {
    dir,
    progress,
    rows,
    features: (file: string) => readPackGeoJson(dir, file, ({ features }) => features),
    edgesOf(name: string) {
      const ids = rows('streets.csv.gz')
        .filter((street) => street.name === name)
        .map((street) => street.street_id);
      return rows('roads-hcmc.csv.gz').filter((edge) => ids.includes(edge.street_id));
    },
  };
}

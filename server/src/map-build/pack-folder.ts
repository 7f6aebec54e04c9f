import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  realpathSync,
  renameSync,
  rmSync,
  statSync,
} from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { CSV_COLUMNS, GEOJSON_FILES } from './pack-writer';

const DATA_FILES: string[] = [...Object.keys(CSV_COLUMNS), ...GEOJSON_FILES];
const NOTES = ['LICENSES.txt', 'README.md', '.DS_Store'];

/** A pack with files missing may be replaced. A folder that holds anything else may not. */
function assertReplaceable(dir: string): void {
  if (!existsSync(dir)) return;
  const refusal = (why: string): Error =>
    new Error(`${dir} is not a map pack (${why}), so it is left alone. Choose another --out.`);
  if (!statSync(dir).isDirectory()) throw refusal('it is a file');
  const entries = readdirSync(dir, { withFileTypes: true });
  const known = entries.some(({ name }) => DATA_FILES.includes(name))
    ? [...DATA_FILES, ...NOTES]
    : [];
  const stranger = entries.find((entry) => entry.isDirectory() || !known.includes(entry.name));
  if (stranger) throw refusal(`it holds ${stranger.name}`);
}

function swapIn(pack: string, target: string, previous: string): void {
  assertReplaceable(target);
  if (existsSync(target)) renameSync(target, previous);
  try {
    renameSync(pack, target);
  } catch (error) {
    if (existsSync(previous)) renameSync(previous, target);
    throw error;
  }
}

/** Lets `fill` write a pack beside `out`, on the same disk, and moves it there once it is whole. */
export async function replacePack(
  out: string,
  fill: (folders: { pack: string; scratch: string }) => Promise<void>,
): Promise<string> {
  const target = existsSync(out) ? realpathSync(out) : resolve(out);
  assertReplaceable(target);
  mkdirSync(dirname(target), { recursive: true });
  const scratch = mkdtempSync(`${target}.building-`);
  try {
    const pack = join(scratch, 'pack');
    mkdirSync(pack);
    await fill({ pack, scratch });
    swapIn(pack, target, join(scratch, 'previous'));
    return target;
  } finally {
    rmSync(scratch, { recursive: true, force: true });
  }
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import type { Feature, LineString, MultiPolygon, Point } from 'geojson';
import { parseOpl, type OsmObject, type Tags } from './opl';

/** What every step of a build works with. */
export interface Job {
  /** The folder in which the new pack is written. */
  pack: string;
  /** For files that are thrown away afterwards. */
  scratch: string;
  report(line: string): void;
  signal?: AbortSignal;
}

export type OsmFeature = Feature<Point | LineString | MultiPolygon, Tags>;

class OsmiumError extends Error {}

const REPORT_EVERY = 1_000_000;
const EXTRACT = 'extract.osm.pbf';

/** The lines that osmium prints. It is stopped when the caller stops reading. */
async function* linesOf(job: Job, args: string[]): AsyncGenerator<string> {
  job.signal?.throwIfAborted();
  const child = spawn('osmium', args, { stdio: ['ignore', 'pipe', 'pipe'], signal: job.signal });
  await once(child, 'spawn').catch((cause: NodeJS.ErrnoException) => {
    if (cause.code !== 'ENOENT') throw cause;
    throw new Error('osmium is not installed. On Debian or Ubuntu: apt install osmium-tool');
  });
  const ended = Promise.all([once(child, 'close'), text(child.stderr)]);
  ended.catch(() => {}); // Awaited below, unless the caller has already left.
  try {
    let count = 0;
    let unfinished = '';
    // Not readline: in newer Nodes it also splits at U+2028, which names can hold.
    for await (const chunk of child.stdout.setEncoding('utf8')) {
      const lines = (chunk as string).split('\n');
      lines[0] = unfinished + lines[0];
      unfinished = lines.pop()!;
      for (const line of lines.filter(Boolean)) {
        if (++count % REPORT_EVERY === 0) job.report(`  ${count / REPORT_EVERY} million read`);
        yield line;
      }
    }
    const [[code, killedBy], complaint] = await ended;
    if (code !== 0) throw new OsmiumError(`osmium: ${complaint.trim() || `ended by ${killedBy}`}`);
  } finally {
    child.kill();
  }
}

async function run(job: Job, args: string[]): Promise<string> {
  let output = '';
  for await (const line of linesOf(job, args)) output += line;
  return output;
}

/**
 * Reads the whole extract, so that damage shows at once, and gives the year of its data. The copy
 * numbers its nodes from 1: with OpenStreetMap's own ids, any table by node takes gigabytes.
 */
export async function takeInExtract(job: Job, file: string): Promise<number> {
  try {
    const stamp = await run(job, ['fileinfo', '-g', 'header.option.timestamp', file]);
    await run(job, ['renumber', '-t', 'node', '-o', join(job.scratch, EXTRACT), file]);
    return new Date(stamp || Date.now()).getUTCFullYear();
  } catch (cause) {
    if (!(cause instanceof OsmiumError)) throw cause;
    throw new Error(`${file} could not be read as an OpenStreetMap extract. ${cause.message}`);
  }
}

/** Copies the objects that match a filter, with their nodes and members, to a file of their own. */
export async function select(job: Job, name: string, filters: string[]): Promise<string> {
  const file = join(job.scratch, `${name}.osm.pbf`);
  await run(job, ['tags-filter', '-t', '-o', file, join(job.scratch, EXTRACT), ...filters]);
  return file;
}

/** Points, lines and areas. Those that lack a node or a member are left out. */
export async function* featuresIn(
  job: Job,
  file: string,
  geometries: string,
): AsyncGenerator<OsmFeature> {
  const format = ['-f', 'geojsonseq', '-x', 'print_record_separator=false', '-a', 'type,id'];
  const args = ['export', ...format, `--geometry-types=${geometries}`, file];
  for await (const line of linesOf(job, args)) yield JSON.parse(line) as OsmFeature;
}

/** Ways with their nodes, then relations with their members, even where the extract cuts them. */
export async function* objectsIn(job: Job, file: string): AsyncGenerator<OsmObject> {
  const format = ['-f', 'opl,add_metadata=false'];
  const args = ['add-locations-to-ways', '--ignore-missing-nodes', ...format, file];
  for await (const line of linesOf(job, args)) if (line[0] !== 'n') yield parseOpl(line);
}

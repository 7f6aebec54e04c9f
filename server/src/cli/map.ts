import { Command, InvalidArgumentError } from 'commander';

interface Options {
  out: string;
  oldDistricts?: string;
  maxLanes: number;
}

function wholeNumber(typed: string): number {
  if (!/^\d+$/.test(typed)) throw new InvalidArgumentError('Give a whole number, such as 300000.');
  return Number(typed);
}

async function build(extract: string, options: Options, command: Command): Promise<void> {
  const { buildMapPack } = await import('../map-build');
  // An interrupted build gets to remove its working files.
  const stop = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stop.abort());
  try {
    const { signal } = stop;
    const pack = await buildMapPack({ extract, ...options, signal, report: console.log });
    console.log(`The pack is ready. Start the server with MAP_DATA_DIR=${pack}`);
  } catch (error) {
    const cause = stop.signal.aborted ? 'The build was interrupted.' : (error as Error).message;
    command.error(`${cause}\nNothing was changed.`);
  }
}

export const mapCommand = new Command('map').description('make map packs');

mapCommand
  .command('build')
  .description('build a map pack from an OpenStreetMap extract (needs osmium-tool)')
  .argument('<file.osm.pbf>', 'an extract of Vietnam, or of a part of it')
  .option('--out <dir>', 'a new folder, or a pack to replace', '.data/map-pack')
  .option('--old-districts <dir>', 'a pack from which to copy the former wards and districts')
  .option('--max-lanes <count>', 'the most unnamed lanes to keep', wholeNumber, 300_000)
  .action(build);

// The program that `startProcess` runs.
import { closeOnSignal } from '../../cli/lifetime';
import { openStandIn } from '../../stand-in';

const { port, database, clockOffsetMs } = JSON.parse(process.argv[2]!);
const server = await openStandIn({
  database,
  clock: { now: () => new Date(Date.now() + clockOffsetMs) },
  mapDataDir: undefined,
  webDir: undefined,
  logLevel: 'error',
});
closeOnSignal(() => server.close());
process.on('disconnect', () => process.exit(1));
process.send!(await server.listen(port));

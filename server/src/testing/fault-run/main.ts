// npm run fault-run -- [--rides 1000] [--faults 24] [--seed 1]
import { parseArgs } from 'node:util';
import { faultRun } from '.';

const { values } = parseArgs({
  options: {
    rides: { type: 'string', default: '1000' },
    faults: { type: 'string', default: '24' },
    seed: { type: 'string', default: '1' },
  },
});
const startedAt = performance.now();
const result = await faultRun({
  rides: Number(values.rides),
  faults: Number(values.faults),
  seed: Number(values.seed),
  durable: true,
});
console.log({ ...result, seconds: Math.round((performance.now() - startedAt) / 1000) });
process.exitCode = result.problems.length ? 1 : 0;

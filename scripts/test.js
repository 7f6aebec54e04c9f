// Runs lint, the type check and every suite.
import { findChromium, findPostgres, findProgram } from './programs.js';
import { installIfMissing, run } from './set-up.js';

const NEEDS = [
  [
    'Chromium',
    findChromium(),
    'the browser tests',
    'apt-get install chromium, or set CHROMIUM_PATH',
  ],
  [
    'PostgreSQL',
    findPostgres(),
    'the race, fault and operator tests',
    'apt-get install postgresql',
  ],
  ['osmium', findProgram('osmium'), 'the map build tests', 'apt-get install osmium-tool'],
  ['Kannel', findProgram('bearerbox'), 'the SMS tests', 'apt-get install kannel kannel-extras'],
  ['Caddy', findProgram('caddy'), 'the two-server test', 'apt-get install caddy'],
  [
    'A map pack',
    process.env.MAP_DATA_DIR,
    'the tests on the full map',
    'set MAP_DATA_DIR (docs/map-pack.md)',
  ],
];

const missing = NEEDS.filter(([, found]) => !found)
  .map(
    ([name, , suites, remedy]) =>
      `${name} is missing, so ${suites} cannot run. To fix it: ${remedy}`,
  )
  .join('\n');

if (missing) console.warn(`${missing}\n`);
if (missing && process.argv.includes('--all')) process.exit(1);

function step(title, ...args) {
  console.log(`\n== ${title}`);
  run('npm', args);
}

installIfMissing();
step('Lint', 'run', 'lint');
step('Types', 'run', 'types');
await import('./build-web.js');
step('Domain and server', 'exec', '--', 'vitest', 'run');
step('App, under the iOS and Android presets', 'test', '--workspace', 'app');
if (findChromium()) step('Browser', 'exec', '--', 'playwright', 'test');
console.log(missing ? `\nEverything that could run passed.\n${missing}` : '\nEverything passed.');

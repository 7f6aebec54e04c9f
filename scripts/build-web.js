// Builds the web app into app/dist, unless it was built from the same sources.
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { gzipSync } from 'node:zlib';
import { ROOT, run } from './set-up.js';

const DIST = join(ROOT, 'app/dist');
const STAMP = join(DIST, '.built-from');
const SOURCE_FOLDERS = ['app/src', 'app/assets', 'app/public', 'app/scripts', 'domain/src'];

const filesIn = (folder, recursive = true) =>
  existsSync(folder)
    ? readdirSync(folder, { recursive, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => join(entry.parentPath, entry.name))
    : [];

function fingerprint() {
  const sources = [
    join(ROOT, 'package-lock.json'),
    ...filesIn(join(ROOT, 'app'), false),
    ...SOURCE_FOLDERS.flatMap((folder) => filesIn(join(ROOT, folder))),
  ];
  const hash = createHash('sha256');
  for (const file of sources.filter((name) => !/\.test\.|\.md$|\.tsbuildinfo$/.test(name)).sort())
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  return hash.digest('hex');
}

const sources = fingerprint();
if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== sources) {
  console.log('Building the web app, which takes a minute or two the first time…');
  run(process.execPath, ['scripts/export.js', '-p', 'web'], { cwd: join(ROOT, 'app') });
  for (const file of filesIn(DIST).filter((name) => /\.(js|css|ttf)$/.test(name)))
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  writeFileSync(STAMP, sources);
}

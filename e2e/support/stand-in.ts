import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Starts `npm run stand-in` on a free port. It serves the web build in `app/dist`. */
export async function startStandIn() {
  const child = spawn(process.execPath, ['scripts/stand-in.js', '--port', '0'], {
    cwd: ROOT,
    // The bundled places, so that a search finds the same with and without a map pack.
    env: { ...process.env, MAP_DATA_DIR: undefined },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /http:\/\/(127\.0\.0\.1|localhost):\d+/.exec(line);
      if (address) resolve(address[0]);
    });
    exited.then(() => reject(new Error('The stand-in ended before it listened')));
  });
  const stop = async () => {
    child.kill();
    await exited;
  };
  return { url, stop };
}

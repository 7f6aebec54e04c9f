import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { DatabaseSource } from '../../shared/database/open';

/** Every process of a run starts from the same morning, far from midnight, and runs in real time. */
const clockOffsetMs = Date.parse('2027-03-01T03:00:00Z') - Date.now();

/** A stand-in in a process of its own. It rejects with the output of one that fails to start. */
export async function startProcess(database: DatabaseSource, port = 0) {
  const child = fork(
    new URL('./serve.ts', import.meta.url),
    [JSON.stringify({ port, database, clockOffsetMs })],
    { execArgv: ['--import', import.meta.resolve('tsx')], silent: true },
  );
  let output = '';
  for (const stream of [child.stdout!, child.stderr!])
    stream.on('data', (text) => (output += text));
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  const [url] = await Promise.race([
    once(child, 'message'),
    exitCode.then(() => Promise.reject(new Error(output))),
  ]);
  return {
    url: url as string,
    /** Null if a signal ended it. */
    exitCode,
    output: () => output,
    stop(signal: 'SIGKILL' | 'SIGTERM' = 'SIGKILL') {
      child.kill(signal);
      return exitCode;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startProcess>>;

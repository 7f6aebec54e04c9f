// Rides through two server processes, while they are killed and their database crashes.
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort, newDatabase, startPostgres } from '../postgres';
import { startProcess, type ServerProcess } from '../processes';
import { seededRandom } from '../random';
import { World } from '../world';
import { Network } from './network';
import { People } from './people';
import { verdictOn } from './verdict';

const CUSTOMERS = 10;
const DRIVERS = 8;
const FAULTS = ['kill the first', 'crash the database', 'kill the second', 'kill both'] as const;
const VICTIMS = { 'kill the first': [0], 'kill the second': [1], 'kill both': [0, 1] };

interface Plan {
  rides: number;
  faults: number;
  seed: number;
  /** Runs PostgreSQL with fsync, as in production. */
  durable?: boolean;
}

export async function faultRun({ rides, faults, seed, durable }: Plan) {
  const postgres = await startPostgres({ durable });
  const url = await newDatabase(postgres.url);
  const ports = [await freePort(), await freePort()];
  const running: ServerProcess[] = [];
  const started: ServerProcess[] = [];
  const start = async (index: number) =>
    started.push((running[index] = await startProcess({ url }, ports[index])));
  const failed = new AbortController();
  const random = seededRandom(seed);

  let begun = 0;
  let ended = 0;
  const struck: Record<string, number> = {};
  /** Rides past this number wait for the next fault, so every fault meets rides under way. */
  let allowed = 0;
  const until = async (condition: () => boolean) => {
    for (; !condition(); await sleep(10)) failed.signal.throwIfAborted();
  };

  async function strike() {
    for (let count = 0; count < faults; count++) {
      allowed = Math.ceil(((count + 1) * rides) / (faults + 1));
      await until(() => begun >= allowed);
      await sleep(random.below(60));
      const fault = FAULTS[count % FAULTS.length]!;
      struck[fault] = (struck[fault] ?? 0) + 1;
      // Half of the next stretch runs during the outage, and half after the recovery.
      allowed += Math.floor(rides / (faults + 1) / 2);
      if (fault === 'crash the database') await postgres.crash().then(postgres.start);
      else
        await Promise.all(
          VICTIMS[fault].map((index) => running[index]!.stop().then(() => start(index))),
        );
    }
    allowed = rides;
  }

  try {
    await Promise.all([start(0), start(1)]);
    const worlds = running.map((server) => new World(server.url));
    const world = worlds[0]!;
    const network = new Network(worlds, random, failed.signal);
    const people = new People(network, random, await world.admin());
    const customers = await Promise.all(Array.from({ length: CUSTOMERS }, () => world.customer()));
    const drivers = await Promise.all(
      Array.from({ length: DRIVERS }, () => world.onlineProvider('driver')),
    );
    const tasks = [
      strike(),
      ...customers.map(async (customer) => {
        while (begun < rides) {
          await until(() => begun < allowed || begun >= rides);
          if (begun >= allowed) continue;
          begun++;
          await people.takeRide(customer);
          ended++;
        }
      }),
      ...drivers.map(async (driver) => {
        while (ended < rides) await people.work(driver);
      }),
    ];
    await Promise.all(tasks.map((task) => task.catch((error) => failed.abort(error))));
    if (failed.signal.aborted) {
      const logs = started.map((server) => server.output().slice(-3000)).join('\n');
      throw new Error(`The run stopped. The servers' logs end:\n${logs}`, {
        cause: failed.signal.reason,
      });
    }

    await Promise.all(running.map((server) => server.stop('SIGTERM')));
    const verdict = await verdictOn(url, people);
    // Null is the SIGKILL that this run sent.
    for (const code of await Promise.all(started.map((server) => server.exitCode)))
      if (code) verdict.problems.push(`a server exited with ${code}`);
    return { rides: ended, faults: struck, ...network.counts, ...verdict };
  } finally {
    await Promise.all(started.map((server) => server.stop()));
    await postgres.remove();
  }
}

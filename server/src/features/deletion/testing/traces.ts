// The places in which an erased person could still be found.
import { execFile } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { routes } from '@multiservice/domain';
import { sql } from 'drizzle-orm';
import pino from 'pino';
import { onTestFinished } from 'vitest';
import { findPostgres } from '../../../../../scripts/programs.js';
import { newTestDatabase, type Person, type TestWorld } from '../../../testing';

const run = (program: string, ...args: string[]) =>
  promisify(execFile)(join(findPostgres()!, program), args, { maxBuffer: 2 ** 28 });

export const dumpOf = async ({ database }: { database: { url?: string } }) =>
  (await run('pg_dump', database.url!)).stdout;

/** A new database with what a dump holds. */
export async function restored(dump: string) {
  const url = await newTestDatabase();
  const loading = run('psql', '--quiet', '--set=ON_ERROR_STOP=1', url);
  loading.child.stdin!.end(dump);
  await loading;
  return { url };
}

export function newDataDir() {
  const folder = mkdtempSync(join(tmpdir(), 'multiservice-erasure-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

export const filesIn = (folder: string) =>
  readdirSync(folder)
    .map((name) => readFileSync(join(folder, name), 'utf8'))
    .join();

/** Turns the log up as far as it goes, and keeps its lines. */
export function recordLog({ server }: TestWorld) {
  const lines: string[] = [];
  server.log[pino.symbols.streamSym] = { write: (line: string) => lines.push(line) };
  server.log.level = 'trace';
  return lines;
}

export const foundIn = (where: unknown, markers: Iterable<string>) => {
  const text = typeof where === 'string' ? where : JSON.stringify(where);
  return [...markers].filter((marker) => text.includes(marker));
};

/** What every GET route tells a person, asked with each of these ids in its path. */
export async function repliesTo(world: TestWorld, person: Person, ids: Record<string, string[]>) {
  const replies: string[] = [];
  for (const { method, path } of Object.values(routes)) {
    if (method !== 'GET') continue;
    const [slot] = /:\w+/.exec(path) ?? [];
    for (const id of slot ? (ids[slot.slice(1)] ?? []) : ['']) {
      const response = await fetch(world.url + path.replace(/:\w+/, id), {
        headers: { authorization: `Bearer ${person.token}` },
      });
      const isPhoto = response.headers.get('content-type') === 'image/jpeg';
      replies.push(Buffer.from(await response.arrayBuffer()).toString(isPhoto ? 'hex' : 'utf8'));
    }
  }
  return replies.join();
}

/** Asks for deletion, and gives the request's item in the Review queue. */
export async function askToLeave({ server }: TestWorld, person: Person) {
  const { receiptCode } = await person.call(routes.requestDeletion);
  const { rows } = (await server.db.execute(
    sql`select id from reviews where kind = 'deletion' and outcome is null and user_id = ${person.user.id}`,
  )) as any;
  return { itemId: rows[0].id as string, receiptCode };
}

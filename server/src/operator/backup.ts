import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { replayErasures } from '../features/deletion';
import type { StorageSettings } from './settings';
import { withServer } from './with-server';

/** The password goes through the environment, since anyone on a machine can read arguments. */
async function runOn(databaseUrl: string, program: string, ...args: string[]): Promise<void> {
  const url = new URL(databaseUrl);
  const password = decodeURIComponent(url.password);
  url.password = '';
  const env = { ...process.env, ...(password && { PGPASSWORD: password }) };
  try {
    await promisify(execFile)(program, ['--no-password', `--dbname=${url}`, ...args], { env });
  } catch (error) {
    const { code, stderr } = error as { code?: string; stderr?: string };
    throw new Error(
      code === 'ENOENT' ? `${program} is missing. Install postgresql-client.` : stderr?.trim(),
    );
  }
}

/** Writes one consistent snapshot while servers keep running. The file appears only when whole. */
export async function backUp({ DATABASE_URL }: StorageSettings, file: string): Promise<void> {
  if (existsSync(file)) throw new Error(`${file} exists already. Choose a new name.`);
  const partial = `${file}.partial`;
  await writeFile(partial, '', { mode: 0o600 });
  try {
    await runOn(DATABASE_URL, 'pg_dump', '--format=custom', `--file=${partial}`);
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

async function isEmpty(databaseUrl: string): Promise<boolean> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return !(await client.query('select from pg_stat_user_tables')).rowCount;
  } finally {
    await client.end();
  }
}

/** Fills an empty database from a backup, then erases again whoever was erased since. */
export async function restore(settings: StorageSettings, file: string): Promise<void> {
  if (!existsSync(join(settings.DATA_DIR, 'erased.jsonl')))
    throw new Error(
      'DATA_DIR holds no erased.jsonl. Copy the newest one there, or erased people would come back.',
    );
  if (!(await isEmpty(settings.DATABASE_URL)))
    throw new Error('DATABASE_URL must name an empty database. Nothing was changed.');
  const flags = ['--single-transaction', '--no-owner', '--no-privileges'];
  await runOn(settings.DATABASE_URL, 'pg_restore', ...flags, resolve(file));
  await withServer(replayErasures, settings);
}

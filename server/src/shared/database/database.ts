import { fileURLToPath } from 'node:url';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** Runs queries: either the pool, or the one connection of a transaction. */
export type Db = PgDatabase<PgQueryResultHKT>;

/** Carries text to every server process on the same database, this one included. */
export interface Channel {
  publish(parts: string[]): Promise<void>;
  /** `onGap` is called after an outage, during which parts were lost. */
  listen(onPart: (part: string) => void, onGap: () => void): Promise<void>;
}

export interface Database {
  db: Db;
  transaction<T>(work: (db: Db) => Promise<T>): Promise<T>;
  /** Absent from the embedded database, which serves one process. */
  channel?: Channel;
  close(): Promise<void>;
}

export const CASING = 'snake_case';
export const migrationsFolder = fileURLToPath(new URL('../../../migrations', import.meta.url));

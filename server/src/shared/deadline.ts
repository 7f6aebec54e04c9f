import { lte, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { arg, prepared } from './database/prepared';
import type { Server, Tx } from './server';
import { SWEEP_BATCH } from './sweeps';

/**
 * Runs a command for each row whose `deadline` column has passed. The command takes its own locks,
 * checks the deadline again, and clears or moves it.
 */
export function onDeadline(
  server: Server,
  name: string,
  everyMs: number,
  id: PgColumn,
  deadline: PgColumn,
  command: (tx: Tx, id: string) => Promise<unknown>,
): void {
  const findDue = prepared((db) =>
    db
      .select({ id: sql<string>`${id}` })
      .from(id.table)
      .where(lte(deadline, arg('now')))
      .orderBy(deadline)
      .limit(SWEEP_BATCH),
  );
  server.sweeps.forEachDue(
    { name, everyMs },
    () => findDue(server.db, { now: server.now }),
    (row) => server.transact((tx) => command(tx, row.id)),
  );
}

import { sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { audit } from '../features/audit';
import type { Server } from '../shared/server';

/** `ok`, or the code of the refusal. */
export const outcomeOf = (call: Promise<unknown>): Promise<string> =>
  call.then(
    (answer: any) => answer?.error?.code ?? 'ok',
    (error) => (error.status ? error.code : Promise.reject(error)),
  );

/** How many of these calls had each outcome. */
export async function outcomesOf(calls: Promise<unknown>[]) {
  const counts: Record<string, number> = {};
  for (const outcome of await Promise.all(calls.map(outcomeOf)))
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

export const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index));

export const rowsOf = async ({ server }: { server: Server }, text: string): Promise<any[]> =>
  ((await server.db.execute(sql.raw(text))) as any).rows;

export async function expectCleanAudit({ server }: { server: Server }) {
  const { totals, mismatches } = await audit(server);
  expect(mismatches).toEqual([]);
  return totals;
}

import { pino } from 'pino';
import { audit } from '../../features/audit';
import { openDatabase } from '../../shared/database/open';
import { queryOnce } from '../postgres';
import type { People } from './people';

/** Holds the database against what people were told. `problems` is empty if they agree. */
export async function verdictOn(url: string, told: People) {
  const byId = async (text: string) =>
    new Map((await queryOnce(url, text)).map((row) => [row.id as string, row]));
  const orders = await byId('select * from orders');
  const entries = await byId('select id from wallet_entries');
  const wallets = await byId('select user_id as id, balance_vnd::int from wallets');
  const database = await openDatabase({ url }, pino({ level: 'silent' }));
  const { totals, mismatches } = await audit({ db: database.db, now: new Date() });
  await database.close();

  const problems = mismatches.map(({ problem, id }) => `${problem}: ${id}`);
  const states: Record<string, number> = {};
  for (const [id, order] of orders) {
    states[order.state] = (states[order.state] ?? 0) + 1;
    if (!order.ended_at) problems.push(`order ${id} never ended`);
    if (!told.orders.has(id)) problems.push(`order ${id} exists, and nobody knows of it`);
    if (told.abandoned.has(id)) problems.push(`order ${id} was abandoned, yet exists`);
  }
  for (const [id, { state, rating, version }] of told.orders) {
    const kept = orders.get(id);
    if (kept?.state !== state || kept.version < version || (rating && kept.rating !== rating))
      problems.push(`order ${id} lost an acknowledged write`);
  }
  for (const id of told.entries) if (!entries.has(id)) problems.push(`entry ${id} was lost`);
  for (const id of new Set([...wallets.keys(), ...told.balances.keys()])) {
    const [has, due] = [wallets.get(id)?.balance_vnd ?? 0, told.balances.get(id) ?? 0];
    if (has !== due) problems.push(`user ${id} has ${has} and should have ${due}`);
  }
  return { problems, states, abandoned: told.abandoned.size, entries: entries.size, totals };
}

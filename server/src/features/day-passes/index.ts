import {
  endOfDate,
  routes,
  vietnamDate,
  type BodyOf,
  type DayPass,
  type PassStatus,
} from '@multiservice/domain';
import { and, eq } from 'drizzle-orm';
import { arg, prepared } from '../../shared/database/prepared';
import { asRepeat, orNotFound, Refusal } from '../../shared/refusal';
import type { Reader, Server, Tx } from '../../shared/server';
import { findProvider, lockCaller, requireActive } from '../accounts';
import { passFeeOf } from '../fares';
import { debit, walletOf } from '../wallet';
import { dayPasses } from './tables';

const passOn = prepared((db) =>
  db
    .select()
    .from(dayPasses)
    .where(and(eq(dayPasses.providerId, arg('providerId')), eq(dayPasses.date, arg('date')))),
);

async function passStatus(reader: Reader, providerId: string): Promise<PassStatus> {
  const { db, now } = reader;
  const date = vietnamDate(now);
  const [pass] = await passOn(db, { providerId, date });
  const feeVnd =
    pass?.feeVnd ?? (await passFeeOf(reader, orNotFound(await findProvider(reader, providerId))));
  return {
    date,
    feeVnd,
    active: Boolean(pass),
    endsInMs: endOfDate(date).getTime() - now.getTime(),
  };
}

/** The midnight at which today's pass ends. Without one, the refusal says what to do first. */
export async function requirePass(tx: Tx, providerId: string): Promise<Date> {
  const { active, date, feeVnd } = await passStatus(tx, providerId);
  if (active) return endOfDate(date);
  const { balanceVnd } = await walletOf(tx, providerId);
  throw new Refusal(balanceVnd < feeVnd ? 'top_up_needed' : 'pass_needed');
}

async function buyPass(
  tx: Tx,
  providerId: string,
  shown: BodyOf<typeof routes.buyDayPass>,
): Promise<typeof dayPasses.$inferSelect> {
  const provider = await lockCaller(tx, providerId);
  const [first] = await tx.db.select().from(dayPasses).where(eq(dayPasses.id, shown.id));
  if (first) return asRepeat(first, { ...shown, providerId });
  requireActive(provider);
  const { date, feeVnd, active } = await passStatus(tx, providerId);
  if (shown.date !== date) throw new Refusal('pass_date_changed', { date });
  if (active) throw new Refusal('pass_already_bought');
  if (shown.feeVnd !== feeVnd) throw new Refusal('pass_fee_changed', { feeVnd });
  await debit(
    tx,
    { userId: providerId, kind: 'day_pass', amountVnd: feeVnd, reference: date },
    'top_up_needed',
  );
  const [pass] = await tx.db
    .insert(dayPasses)
    .values({ ...shown, providerId, createdAt: tx.now })
    .returning();
  return pass!;
}

export function installDayPasses(server: Server): void {
  const { http } = server;
  http.handle(routes.dayPass, ({ user }) => passStatus(server, user.id));
  http.handle(routes.buyDayPass, async ({ user, body }): Promise<DayPass> => {
    const pass = await server.transact((tx) => buyPass(tx, user.id, body));
    return { ...pass, createdAt: pass.createdAt.toISOString() };
  });
}

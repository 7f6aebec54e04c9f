import { routes, type BodyOf, type Callee } from '@multiservice/domain';
import { and, eq, or } from 'drizzle-orm';
import { bearerOf } from '../../shared/http/http';
import { orNotFound, Refusal } from '../../shared/refusal';
import { sameSecret } from '../../shared/secrets';
import type { Reader, Server, Tx } from '../../shared/server';
import { users } from '../accounts';
import {
  asParty,
  findOrder,
  hasEnded,
  lockOrderAlone,
  orderChanged,
  sidesOf,
  type FullOrder,
  type OrderChange,
} from '../orders';
import { callMappings } from './tables';

/** Without its prefix, so that `028…`, `8428…` and `+84 28…` are one number. */
const digitsOf = (number: string): string => number.replace(/\D/g, '').replace(/^(840?|0)/, '');

/** The callee's phone, if this caller may reach them now. */
async function phoneToReach(
  reader: Reader,
  order: FullOrder,
  callerId: string,
  callee: Callee,
): Promise<string | null> {
  const sides = [...sidesOf(order, callerId), callee];
  if (sides.length < 2 || hasEnded(order, reader.now)) return null;
  if (order.providerReleased && sides.includes('provider')) return null;
  if (callee === 'recipient') return order.recipientPhone;
  const calleeId = order[`${callee}Id`];
  if (!calleeId || calleeId === callerId) return null;
  const [user] = await reader.db
    .select({ phone: users.phone })
    .from(users)
    .where(eq(users.id, calleeId));
  return user?.phone ?? null;
}

async function assignNumber(
  tx: Tx,
  callerId: string,
  orderId: string,
  callee: Callee,
): Promise<string> {
  const order = asParty(await lockOrderAlone(tx, orderId), callerId);
  const pool = tx.server.options.calls?.pool ?? [];
  if (!pool.length || !(await phoneToReach(tx, order, callerId, callee)))
    throw new Refusal('calling_unavailable');

  const taken = await tx.db
    .select()
    .from(callMappings)
    .where(eq(callMappings.callerId, callerId))
    .orderBy(callMappings.askedAt);
  const inPool = taken.filter((mapping) => pool.includes(mapping.poolNumber));
  // With more calls than numbers, as at a busy shop, the one used longest ago is given again.
  const poolNumber =
    inPool.find((mapping) => mapping.orderId === orderId && mapping.callee === callee)
      ?.poolNumber ??
    pool.find((number) => !inPool.some((mapping) => mapping.poolNumber === number)) ??
    inPool[0]!.poolNumber;
  const mapping = { orderId, callee, askedAt: tx.now };
  await tx.db
    .insert(callMappings)
    .values({ callerId, poolNumber, ...mapping })
    .onConflictDoUpdate({ target: [callMappings.callerId, callMappings.poolNumber], set: mapping });
  // The callee sees the pool number on a missed call, and can ring it back.
  if (callee !== 'recipient')
    await tx.db
      .insert(callMappings)
      .values({
        ...mapping,
        callerId: order[`${callee}Id`]!,
        poolNumber,
        callee: sidesOf(order, callerId)[0]!,
      })
      .onConflictDoNothing();
  return poolNumber;
}

async function lookUpCall(
  reader: Reader,
  { caller, dialled }: BodyOf<typeof routes.lookUpCall>,
): Promise<string> {
  const own = await reader.db
    .select({ mapping: callMappings })
    .from(callMappings)
    .innerJoin(users, eq(users.id, callMappings.callerId))
    .where(eq(users.phone, caller));
  const { mapping } = orNotFound(
    own.find((row) => digitsOf(row.mapping.poolNumber) === digitsOf(dialled)),
  );
  const order = orNotFound(await findOrder(reader, mapping.orderId));
  return orNotFound(await phoneToReach(reader, order, mapping.callerId, mapping.callee));
}

async function endCalls(tx: Tx, { before, order }: OrderChange): Promise<void> {
  if (!before || before.endedAt || !tx.server.options.calls) return;
  const ofOrder = eq(callMappings.orderId, order.id);
  if (order.endedAt) await tx.db.delete(callMappings).where(ofOrder);
  else if (before.providerId && !order.providerId)
    await tx.db
      .delete(callMappings)
      .where(
        and(
          ofOrder,
          or(eq(callMappings.callerId, before.providerId), eq(callMappings.callee, 'provider')),
        ),
      );
}

export function installCalls(server: Server): void {
  const { http, options } = server;
  orderChanged.on(server, endCalls);
  http.handle(routes.callNumber, async ({ user, params, body }) => ({
    number: await server.transact((tx) => assignNumber(tx, user.id, params.orderId, body.to)),
  }));
  http.handle(routes.lookUpCall, async ({ request, body }) => {
    if (!options.calls || !sameSecret(bearerOf(request), options.calls.switchSecret))
      throw new Refusal('signed_out');
    return { connectTo: await lookUpCall(server, body) };
  });
}

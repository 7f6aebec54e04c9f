import { routes, type ChatMessage, type ChatRequest } from '@multiservice/domain';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { pageBounds, toPage } from '../../shared/database/paging';
import { arg, args, prepared } from '../../shared/database/prepared';
import { asRepeat, Refusal } from '../../shared/refusal';
import type { Server, Tx } from '../../shared/server';
import { asParty, hasEnded, lockOrderAlone, ownOrder, partyIds } from '../orders';
import { chatMessages } from './tables';

export { chatMessages };

const byId = prepared((db) =>
  db
    .select()
    .from(chatMessages)
    .where(eq(chatMessages.id, arg('id'))),
);
const insert = prepared((db) =>
  db
    .insert(chatMessages)
    .values(args('id', 'orderId', 'senderId', 'text', 'sentAt'))
    .returning(),
);
const ofOrder = prepared((db) =>
  db
    .select()
    .from(chatMessages)
    .where(and(eq(chatMessages.orderId, arg('orderId')), lt(chatMessages.seq, arg('from'))))
    .orderBy(desc(chatMessages.seq))
    .limit(sql.placeholder('take')),
);

const toMessage = ({ seq, sentAt, ...message }: typeof chatMessages.$inferSelect): ChatMessage => ({
  ...message,
  sentAt: sentAt.toISOString(),
});

/** Only an active order has a chat, and its parties cannot be erased, so no message outlives them. */
async function sendMessage(tx: Tx, senderId: string, request: ChatRequest): Promise<void> {
  const order = asParty(await lockOrderAlone(tx, request.orderId), senderId);
  const [first] = await byId(tx.db, request);
  if (first) return void asRepeat(first, { ...request, senderId });
  if (hasEnded(order, tx.now)) throw new Refusal('chat_closed');
  const [message] = await insert(tx.db, { ...request, senderId, sentAt: tx.now });
  tx.emit(partyIds(order), 'chat:message', toMessage(message!));
}

export function installChat(server: Server): void {
  server.realtime.on('chat:send', (user, request) => {
    server.limiter.take('messagesPerUser', user.id);
    return server.transact((tx) => sendMessage(tx, user.id, request));
  });
  server.http.handle(routes.chatMessages, async ({ user, params: { orderId }, query }) => {
    await ownOrder(server, orderId, user.id);
    return toPage(await ofOrder(server.db, { orderId, ...pageBounds(query) }), query, toMessage);
  });
}

import { z } from 'zod';
import { id, instant, phone, requiredText, TEXT_LIMITS } from './fields';
import { PARTIES } from './order-states';
import { ORDER_ROLES } from './orders';
import { pageOf, pageQuery, route } from './route';

export const chatMessage = z.object({
  id,
  orderId: id,
  senderId: id,
  text: z.string(),
  sentAt: instant,
});
export type ChatMessage = z.output<typeof chatMessage>;

export const chatRequest = z.object({ id, orderId: id, text: requiredText(TEXT_LIMITS.message) });
export type ChatRequest = z.output<typeof chatRequest>;

export const CALLEES = [...PARTIES, 'recipient'] as const;
export type Callee = (typeof CALLEES)[number];

export const contactRoutes = {
  chatMessages: route({
    method: 'GET',
    path: '/orders/:orderId/messages',
    summary: "An order's chat",
    access: ORDER_ROLES,
    query: pageQuery,
    reply: pageOf(chatMessage),
  }),
  callNumber: route({
    method: 'POST',
    path: '/orders/:orderId/call',
    summary: 'The pool number that reaches another side of an active order',
    access: ORDER_ROLES,
    body: z.object({ to: z.enum(CALLEES) }),
    reply: z.object({ number: z.string() }),
  }),
  lookUpCall: route({
    method: 'POST',
    path: '/calls/lookup',
    summary: "For the operator's switch, whose bearer token is CALL_SWITCH_SECRET: whom to connect",
    access: 'anyone',
    body: z.object({ caller: phone, dialled: z.string().max(40) }),
    reply: z.object({ connectTo: z.string() }),
  }),
};

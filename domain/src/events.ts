import { z } from 'zod';
import { chatRequest, type ChatMessage } from './contact';
import { positionReport, type Offer, type ProviderPosition } from './dispatch';
import { id } from './fields';
import type { ErrorBody } from './messages';
import type { Notice } from './notices';
import type { Order } from './orders';

/** What the app emits over Socket.IO. */
export const clientEvents = {
  'order:join': z.object({ orderId: id }),
  'chat:send': chatRequest,
  'position:send': positionReport,
  'notice:ack': z.object({ id }),
};
export type ClientEvent = keyof typeof clientEvents;
export type ClientPayload<Event extends ClientEvent> = z.output<(typeof clientEvents)[Event]>;
export type Acknowledgement = { ok: true } | ErrorBody;

/** What the server emits, to every socket of the users concerned. */
export interface ServerEvents {
  'order:state': Order;
  'provider:position': ProviderPosition;
  'chat:message': ChatMessage;
  'offer:new': Offer;
  'offer:closed': Pick<Offer, 'orderId' | 'expiresInMs'>;
  notice: Notice;
  /** The token no longer works. The server closes the socket next. */
  'session:ended': { erased: boolean };
}

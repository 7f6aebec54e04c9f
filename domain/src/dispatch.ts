import { z } from 'zod';
import { id, latLng, point } from './fields';
import { order } from './orders';
import { route } from './route';
import { SECOND_MS } from './vietnam-time';
import {
  ORDER_TYPES,
  PACKAGE_SIZES,
  PAY_METHODS,
  PROVIDER_ROLES,
  ROLES,
  VEHICLE_CLASSES,
} from './vocabulary';

export const OFFER_MS = 20 * SECOND_MS;
export const OFFER_RADIUS_M = 5000;
/** A driver who is online or on a job sends a position at least this often. */
export const POSITION_HEARTBEAT_MS = 15 * SECOND_MS;
/** From this age the customer is shown how old a position is. */
export const POSITION_STALE_MS = 30 * SECOND_MS;
/** From this age a driver gets no offers. */
export const POSITION_SILENT_MS = 90 * SECOND_MS;

/** It holds no name, phone or note, and only the area of the drop-off. */
export const offer = z.object({
  orderId: id,
  expiresInMs: z.int(),
  type: z.enum(ORDER_TYPES),
  vehicleClass: z.enum(VEHICLE_CLASSES).nullable(),
  pickup: point,
  dropoffArea: z.string(),
  distanceKm: z.number(),
  /** From the driver to the pickup. */
  pickupKm: z.number(),
  payVnd: z.int(),
  /** What the customer pays: more than `payVnd` by what a courier owes the shop on a cash order. */
  totalVnd: z.int(),
  payMethod: z.enum(PAY_METHODS),
  packageSize: z.enum(PACKAGE_SIZES).nullable(),
  weightKg: z.number().nullable(),
});
export type Offer = z.output<typeof offer>;

export const positionReport = latLng.extend({ takenAt: z.number().optional() });
export type PositionReport = z.output<typeof positionReport>;

export const providerPosition = latLng.extend({
  orderId: id,
  /** Seconds to the pickup or, once under way, to the drop-off. */
  eta: z.int(),
  /** How old the position was when the server sent this. */
  ageMs: z.int(),
  /** The server's milliseconds when it arrived. A client drops a lower one. */
  heardAt: z.int(),
});
export type ProviderPosition = z.output<typeof providerPosition>;

export const dispatchRoutes = {
  setOnline: route({
    method: 'PUT',
    path: '/provider/online',
    summary: "Go online, which needs today's pass and a driver's position, or offline",
    access: PROVIDER_ROLES,
    body: latLng.partial().extend({ online: z.boolean() }),
    reply: z.object({ online: z.boolean() }),
  }),
  sendPosition: route({
    method: 'POST',
    path: '/provider/position',
    summary:
      'Report a position; `onDuty` is false, and nothing is stored, when offline with no job',
    access: ['driver'],
    body: positionReport,
    reply: z.object({ onDuty: z.boolean() }),
  }),
  currentOffer: route({
    method: 'GET',
    path: '/provider/offer',
    summary: 'The open offer, if any',
    access: ['driver'],
    reply: z.object({ offer: offer.nullable() }),
  }),
  acceptOrder: route({
    method: 'POST',
    path: '/orders/:orderId/accept',
    summary: 'Accept an offer or, as its merchant, a placed order',
    access: ['driver', 'merchant'],
    reply: order,
  }),
  declineOrder: route({
    method: 'POST',
    path: '/orders/:orderId/decline',
    summary: 'Decline an offer or, as its merchant, reject a placed order',
    access: ['driver', 'merchant'],
  }),
  orderPosition: route({
    method: 'GET',
    path: '/orders/:orderId/position',
    summary: "The driver's latest position while the order is their job",
    access: ROLES,
    reply: z.object({ position: providerPosition.nullable() }),
  }),
};

import { z } from 'zod';
import {
  freeText,
  id,
  instant,
  phone,
  point,
  quantity,
  reason,
  requiredText,
  shownTotal,
  TEXT_LIMITS,
  weightKg,
} from './fields';
import { ORDER_STATES } from './order-states';
import { pageOf, pageQuery, route } from './route';
import { DAY_MS, MINUTE_MS } from './vietnam-time';
import {
  ORDER_TYPES,
  PACKAGE_SIZES,
  PAY_METHODS,
  ROLES,
  SHOP_TYPES,
  TRIP_TYPES,
  VEHICLE_CLASSES,
} from './vocabulary';

/** An order that nobody accepts in this time becomes `no_provider`. */
export const SEARCH_MS = 5 * MINUTE_MS;
export const REPORT_WINDOW_MS = 7 * DAY_MS;
export const MAX_ACTIVE_ORDERS = 5;
export const MAX_BASKET_LINES = 100;
export const MAX_DELIVERY_KM = 10;
export const CANCELLERS = ['customer', 'provider', 'system'] as const;
export const ORDER_ROLES = ['customer', 'driver', 'merchant'] as const;

export const orderItem = z.object({
  catalogItemId: id.nullable(),
  name: z.string(),
  unitPriceVnd: z.int(),
  qty: z.int(),
});
export type OrderItem = z.output<typeof orderItem>;

/** People, places and text are null or empty once the person they belong to has been erased. */
export const order = z.object({
  id,
  /** Rises with every change. A client keeps the highest that it has seen. */
  version: z.int(),
  type: z.enum(ORDER_TYPES),
  state: z.enum(ORDER_STATES),
  customerId: id.nullable(),
  providerId: id.nullable(),
  merchantId: id.nullable(),
  customer: z.object({ name: z.string() }).nullable(),
  provider: z
    .object({
      name: z.string(),
      plate: z.string().nullable(),
      vehicleClass: z.enum(VEHICLE_CLASSES).nullable(),
      ratingAvg: z.number(),
      ratingCount: z.int(),
    })
    .nullable(),
  merchant: z.object({ name: z.string() }).nullable(),
  pickup: point.nullable(),
  dropoff: point.nullable(),
  /** Null for food and grocery, which any class may carry. */
  vehicleClass: z.enum(VEHICLE_CLASSES).nullable(),
  distanceKm: z.number(),
  fareVnd: z.int(),
  itemsTotalVnd: z.int(),
  deliveryFeeVnd: z.int(),
  totalVnd: z.int(),
  payMethod: z.enum(PAY_METHODS),
  items: z.array(orderItem),
  note: z.string(),
  packageSize: z.enum(PACKAGE_SIZES).nullable(),
  weightKg: z.number().nullable(),
  recipientName: z.string().nullable(),
  /** Only the customer who typed it gets it back. */
  recipientPhone: z.string().nullable(),
  cancelledBy: z.enum(CANCELLERS).nullable(),
  cancelReason: z.string().nullable(),
  rating: z.int().nullable(),
  review: z.string().nullable(),
  /** The latest report of a problem. */
  report: z.enum(['open', 'upheld', 'rejected']).nullable(),
  /** After a report the order no longer holds that side back from new orders or jobs. */
  customerReleased: z.boolean(),
  providerReleased: z.boolean(),
  /** No courier took it within five minutes: the merchant should deliver it or cancel. */
  courierOverdue: z.boolean(),
  /** What an upheld report gave back. */
  refundedVnd: z.int(),
  createdAt: instant,
  updatedAt: instant,
  endedAt: instant.nullable(),
});
export type Order = z.output<typeof order>;

const basketLine = z.object({ catalogItemId: id, qty: quantity });
export type BasketLine = z.output<typeof basketLine>;

const trip = z.object({ type: z.enum(TRIP_TYPES), pickup: point, dropoff: point });
const basket = z.object({
  type: z.enum(SHOP_TYPES),
  merchantId: id,
  items: z
    .array(basketLine)
    .min(1, 'cart_empty')
    .max(MAX_BASKET_LINES)
    .refine(
      (lines) => new Set(lines.map((line) => line.catalogItemId)).size === lines.length,
      'item_repeated',
    ),
  dropoff: point,
});
export type Basket = z.output<typeof basket>;

export const quoteRequest = z.discriminatedUnion('type', [trip, basket]);
export type QuoteRequest = z.output<typeof quoteRequest>;

export const quote = z.object({
  /** The straight-line distance that the price is based on. */
  distanceKm: z.number(),
  options: z.array(
    z.object({
      vehicleClass: z.enum(VEHICLE_CLASSES),
      fareVnd: z.int(),
      itemsTotalVnd: z.int(),
      deliveryFeeVnd: z.int(),
      totalVnd: z.int(),
    }),
  ),
});
export type Quote = z.output<typeof quote>;

export const parcel = z.object({
  packageSize: z.enum(PACKAGE_SIZES),
  weightKg,
  recipientName: requiredText(TEXT_LIMITS.name),
  recipientPhone: phone,
});

export const orderNote = freeText(TEXT_LIMITS.note);
const payment = {
  id,
  payMethod: z.enum(PAY_METHODS),
  totalVnd: shownTotal,
  note: orderNote.default(''),
};
const tripOrder = trip.extend({ ...payment, vehicleClass: z.enum(VEHICLE_CLASSES) });

export const orderRequest = z.discriminatedUnion('type', [
  tripOrder.extend({ type: z.enum(['ride', 'private_driver']) }),
  tripOrder
    .extend({ type: z.literal('goods'), ...parcel.shape })
    .refine((goods) => goods.packageSize !== 'large' || goods.vehicleClass !== 'bike', {
      path: ['vehicleClass'],
      error: 'parcel_needs_car',
    }),
  basket.extend(payment),
]);
export type OrderRequest = z.output<typeof orderRequest>;

export const ratingRequest = z.object({
  rating: z.int('stars_required').min(1, 'stars_required').max(5, 'stars_required'),
  review: freeText(TEXT_LIMITS.note).optional(),
});

export const orderRoutes = {
  quote: route({
    method: 'POST',
    path: '/quotes',
    summary: 'The exact price of a trip in each class, or of a basket',
    access: ROLES,
    body: quoteRequest,
    reply: quote,
  }),
  createOrder: route({
    method: 'POST',
    path: '/orders',
    summary: 'Book a trip or place a basket at the total that was shown',
    access: ['customer'],
    body: orderRequest,
    reply: order,
  }),
  orders: route({
    method: 'GET',
    path: '/orders',
    summary: "The user's orders, on whichever side",
    access: ROLES,
    query: pageQuery.extend({
      type: z.enum(ORDER_TYPES).optional(),
      only: z.enum(['active']).optional(),
    }),
    reply: pageOf(order),
  }),
  order: route({
    method: 'GET',
    path: '/orders/:orderId',
    summary: 'One order',
    access: ROLES,
    reply: order,
  }),
  recentDestinations: route({
    method: 'GET',
    path: '/me/destinations',
    summary: 'Where the latest trips went',
    access: ['customer'],
    reply: pageOf(point),
  }),
  abandonOrder: route({
    method: 'POST',
    path: '/orders/:orderId/abandon',
    summary: 'Undo a booking whose reply never came; `order` is set if it was already accepted',
    access: ['customer'],
    reply: z.object({ order: order.nullable() }),
  }),
  stepOrder: route({
    method: 'POST',
    path: '/orders/:orderId/state',
    summary: 'Move to the next state; a merchant who sets picked_up with no courier delivers it',
    access: ORDER_ROLES,
    body: z.object({ state: z.enum(ORDER_STATES) }),
    reply: order,
  }),
  cancelOrder: route({
    method: 'POST',
    path: '/orders/:orderId/cancel',
    summary: 'Cancel with a full refund; a courier is only unassigned',
    access: ORDER_ROLES,
    body: z.object({ reason: freeText(TEXT_LIMITS.note).nullish() }),
    reply: order,
  }),
  rateOrder: route({
    method: 'POST',
    path: '/orders/:orderId/rating',
    summary: 'Rate a completed order, once',
    access: ORDER_ROLES,
    body: ratingRequest,
    reply: order,
  }),
  reportOrder: route({
    method: 'POST',
    path: '/orders/:orderId/report',
    summary: 'Report a problem with an order that is under way or was completed within 7 days',
    access: ORDER_ROLES,
    body: z.object({ id, reason }),
    reply: order,
  }),
};

import type { ChatMessage, Order, Page, ProviderProfile, User } from '@multiservice/domain';
import { randomUUID } from 'node:crypto';

const MORNING = '2030-03-04T03:00:00.000Z';
const CUSTOMER_ID = '00000000-0000-4000-8000-000000000001';
const DRIVER_ID = '00000000-0000-4000-8000-000000000002';

export const MARKET = {
  label: 'Chợ Bến Thành',
  address: 'Chợ Bến Thành, TP. Hồ Chí Minh',
  lat: 10.7725,
  lng: 106.698,
};
export const AIRPORT = {
  label: 'Sân bay Tân Sơn Nhất',
  address: 'Sân bay Tân Sơn Nhất, TP. Hồ Chí Minh',
  lat: 10.8136,
  lng: 106.6636,
};

export const pageOf = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

export const aCustomer = (changes: Partial<User> = {}): User => ({
  id: CUSTOMER_ID,
  phone: '+84912345678',
  name: 'Test Customer',
  role: 'customer',
  status: 'active',
  statusReason: null,
  language: 'en',
  createdAt: MORNING,
  ...changes,
});

/** A driver, unless `changes` names another role. */
export const aProvider = (changes: Partial<User> = {}, profile: Partial<ProviderProfile> = {}) =>
  aCustomer({
    id: DRIVER_ID,
    phone: '+84987654321',
    name: 'Test Driver',
    role: 'driver',
    provider: {
      serviceTypes: ['ride'],
      vehicleClass: 'car4',
      plate: '51A-123.45',
      businessName: null,
      premises: null,
      docPhotoUrl: `/photos/${DRIVER_ID}`,
      ratingAvg: 0,
      ratingCount: 0,
      online: false,
      ...profile,
    },
    ...changes,
  });

/** The fields that make `anOrder` the job of `aProvider`. */
export const WITH_DRIVER = {
  state: 'accepted',
  providerId: DRIVER_ID,
  provider: {
    name: 'Test Driver',
    plate: '51A-123.45',
    vehicleClass: 'car4',
    ratingAvg: 4.8,
    ratingCount: 12,
  },
} satisfies Partial<Order>;

/** A ride of `aCustomer` that is still searching. */
export const anOrder = (changes: Partial<Order> = {}): Order => ({
  id: randomUUID(),
  version: 1,
  type: 'ride',
  state: 'searching',
  customerId: CUSTOMER_ID,
  providerId: null,
  merchantId: null,
  customer: { name: 'Test Customer' },
  provider: null,
  merchant: null,
  pickup: MARKET,
  dropoff: AIRPORT,
  vehicleClass: 'car4',
  distanceKm: 5.2,
  fareVnd: 54_000,
  itemsTotalVnd: 0,
  deliveryFeeVnd: 0,
  totalVnd: 54_000,
  payMethod: 'cash',
  items: [],
  note: '',
  packageSize: null,
  weightKg: null,
  recipientName: null,
  recipientPhone: null,
  cancelledBy: null,
  cancelReason: null,
  rating: null,
  review: null,
  report: null,
  customerReleased: false,
  providerReleased: false,
  courierOverdue: false,
  refundedVnd: 0,
  createdAt: MORNING,
  updatedAt: MORNING,
  endedAt: null,
  ...changes,
});

/** From the driver, unless `changes` names another sender. */
export const aMessage = ({ id }: Order, changes: Partial<ChatMessage> = {}): ChatMessage => ({
  id: randomUUID(),
  orderId: id,
  senderId: DRIVER_ID,
  text: 'On my way',
  sentAt: MORNING,
  ...changes,
});

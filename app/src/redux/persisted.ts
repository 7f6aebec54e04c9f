/** Raise it when a stored shape changes: everything but the sign-in and language is then dropped. */
export const PERSISTED_VERSION = 1;

/** The slices that survive a restart. The session is stored without its token. */
export const PERSISTED_SLICES = [
  'session',
  'language',
  'sharing',
  'deletionReceipt',
  'orderAttempt',
  'cart',
  'shopsSeen',
  'chatRead',
  'chatOutbox',
  //
];

/** The queries that can be read offline, by endpoint name, with how many answers of each to keep. */
export const PERSISTED_QUERIES: Record<string, number> = {
  activeOrders: 1,
  order: 40,
  orderHistory: 6,
  bookings: 6,
  booking: 20,
  openOfferings: 5,
  ownOfferings: 1,
  earnings: 1,
  wallet: 1,
  walletEntries: 1,
  chatMessages: 5,
  deletionStanding: 1,
  merchants: 6,
  menu: 5,
  catalogue: 1,
  savedPlaces: 1,
  recentDestinations: 1,
};

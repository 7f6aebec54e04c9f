import { isOneOf, SHOP_TYPES, type OrderType } from './vocabulary';

export const ACTIVE_STATES = [
  'searching',
  'placed',
  'accepted',
  'arriving',
  'in_progress',
  'ready',
  'picked_up',
] as const;
export const ORDER_STATES = [...ACTIVE_STATES, 'completed', 'cancelled', 'no_provider'] as const;
export type OrderState = (typeof ORDER_STATES)[number];

/** The sides of an order. `provider` is whoever carries it: the driver or the courier. */
export const PARTIES = ['customer', 'provider', 'merchant'] as const;
export type Party = (typeof PARTIES)[number];

export interface Step {
  from: OrderState;
  to: OrderState;
  by: Party;
}

const TRIP_STEPS: readonly Step[] = [
  { from: 'searching', to: 'accepted', by: 'provider' },
  { from: 'accepted', to: 'arriving', by: 'provider' },
  { from: 'arriving', to: 'in_progress', by: 'provider' },
  { from: 'in_progress', to: 'completed', by: 'provider' },
];

const SHOP_STEPS: readonly Step[] = [
  { from: 'placed', to: 'accepted', by: 'merchant' },
  { from: 'accepted', to: 'ready', by: 'merchant' },
  { from: 'ready', to: 'picked_up', by: 'provider' },
  { from: 'picked_up', to: 'completed', by: 'provider' },
];

export const stepsOf = (type: OrderType): readonly Step[] =>
  isOneOf(SHOP_TYPES, type) ? SHOP_STEPS : TRIP_STEPS;

export const nextStep = (order: { type: OrderType; state: OrderState }): Step | undefined =>
  stepsOf(order.type).find((step) => step.from === order.state);

export const isActive = (state: OrderState): boolean => isOneOf(ACTIVE_STATES, state);

export const isUnaccepted = (state: OrderState): boolean =>
  state === 'searching' || state === 'placed';

/** The passenger or the goods are on board, so the next point is the drop-off. */
export const isUnderWay = (state: OrderState): boolean =>
  state === 'in_progress' || state === 'picked_up';

export function cancellationOf(state: OrderState): 'free' | 'with_reason' | 'not_allowed' {
  if (isUnaccepted(state)) return 'free';
  return isActive(state) && !isUnderWay(state) ? 'with_reason' : 'not_allowed';
}

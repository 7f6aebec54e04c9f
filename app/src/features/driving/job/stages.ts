import {
  isUnderWay,
  nextStep,
  type Order,
  type OrderState,
  type Point,
} from '@multiservice/domain';

const TRIP_STAGES = {
  accepted: { title: 'jobAccepted', action: 'setOff' },
  arriving: { title: 'toPickup', action: 'startTrip' },
  in_progress: { title: 'onTrip', action: 'completeTrip' },
} as const;

const DELIVERING = { title: 'delivering', action: 'completeDelivery' } as const;

const PARCEL_STAGES = {
  ...TRIP_STAGES,
  arriving: { title: 'toPickup', action: 'haveParcel' },
  in_progress: DELIVERING,
} as const;

const SHOP_STAGES = {
  accepted: { title: 'toShop', action: 'shopPreparing' },
  ready: { title: 'orderReady', action: 'haveOrder' },
  picked_up: DELIVERING,
} as const;

type Values<Table> = Table[keyof Table];
type Stage = Values<typeof TRIP_STAGES> | Values<typeof PARCEL_STAGES> | Values<typeof SHOP_STAGES>;

const STAGES: Record<Order['type'], Partial<Record<OrderState, Stage>>> = {
  ride: TRIP_STAGES,
  private_driver: TRIP_STAGES,
  goods: PARCEL_STAGES,
  food: SHOP_STAGES,
  grocery: SHOP_STAGES,
};

/** The words for where an active job stands. It has no `to` while the next step is the shop's. */
export function stageOf(order: Order): Stage & { to?: OrderState } {
  const step = nextStep(order);
  const stage = STAGES[order.type][order.state] ?? TRIP_STAGES.accepted;
  return { ...stage, to: step?.by === 'provider' ? step.to : undefined };
}

export function nextStopOf(order: Order): { kind: 'pickup' | 'dropoff'; point: Point | null } {
  const kind = isUnderWay(order.state) ? 'dropoff' : 'pickup';
  return { kind, point: order[kind] };
}

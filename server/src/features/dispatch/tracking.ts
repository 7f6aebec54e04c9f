import { setTimeout as sleep } from 'node:timers/promises';
import {
  HOUR_MS,
  isUnderWay,
  progressAlong,
  straightLine,
  traceRoute,
  type ProviderPosition,
  type RouteTrace,
} from '@multiservice/domain';
import { LRUCache } from 'lru-cache';
import { Batcher } from '../../shared/batch';
import type { Server } from '../../shared/server';
import type { RoadMap } from '../directions';
import { sightingOf, storePositions, type Heard, type Sighting } from './position-store';

const BATCH_GAP_MS = 15;
/** A position waits this long for a new route, then goes out with a straight-line estimate. */
const ROUTE_WAIT_MS = 50;
const MAX_LEGS = 20_000;

/** The way to the pickup or to the drop-off. */
interface Leg {
  trace?: RouteTrace;
  planning?: Promise<void>;
}

/** Stores drivers' positions and passes each on to the customer, with the time left along the route. */
export class Tracking {
  private readonly legs = new LRUCache<string, Leg>({
    max: MAX_LEGS,
    ttl: HOUR_MS,
    updateAgeOnGet: true,
  });
  private readonly batcher = new Batcher(BATCH_GAP_MS, (batch: Heard[]) => this.flush(batch));

  constructor(
    private readonly server: Server,
    private readonly roads: RoadMap,
  ) {}

  /** Resolves, once the position is stored, with whether the driver is on duty. */
  async hear(heard: Heard): Promise<boolean> {
    return (await this.batcher.add(heard)).has(heard.driverId);
  }

  async latest(orderId: string): Promise<ProviderPosition | null> {
    const sighting = await sightingOf(this.server, orderId);
    return sighting ? this.describe(sighting) : null;
  }

  drain(): Promise<void> {
    return this.batcher.drain();
  }

  private async flush(batch: Heard[]): Promise<Set<string>> {
    const { onDuty, sightings } = await storePositions(this.server, batch);
    let patience: Promise<void> | undefined;
    const wait = (): Promise<void> => (patience ??= sleep(ROUTE_WAIT_MS));
    for (const sighting of sightings) {
      const to = [sighting.customerId, sighting.merchantId, sighting.driverId];
      void this.describe(sighting, wait).then((position) =>
        this.server.realtime.emit(to, 'provider:position', position),
      );
    }
    return onDuty;
  }

  private async describe(
    sighting: Sighting,
    wait = (): Promise<void> => sleep(ROUTE_WAIT_MS),
  ): Promise<ProviderPosition> {
    const { orderId, lat, lng, heardAt, state, vehicleClass } = sighting;
    const key = `${orderId} ${isUnderWay(state)}`;
    const leg = this.legs.get(key) ?? this.legs.set(key, {}).get(key)!;
    let eta = secondsLeft(leg, sighting);
    if (eta === undefined) {
      const target = { lat: sighting.targetLat, lng: sighting.targetLng };
      leg.planning ??= this.roads
        .directions({ lat, lng }, target, vehicleClass ?? 'bike')
        .then((directions) => void (leg.trace = traceRoute(directions)))
        .catch(() => {})
        .finally(() => (leg.planning = undefined));
      await Promise.race([leg.planning, wait()]);
      eta = secondsLeft(leg, sighting) ?? straightLine(sighting, target).durationS;
    }
    return {
      orderId,
      lat,
      lng,
      eta,
      heardAt,
      ageMs: Math.max(0, this.server.now.getTime() - heardAt),
    };
  }
}

/** Undefined when the leg has no route yet, or the driver has left it. */
function secondsLeft({ trace }: Leg, position: Sighting): number | undefined {
  const progress = trace && progressAlong(trace, position);
  return progress && !progress.offRoute ? Math.round(progress.remainingS) : undefined;
}

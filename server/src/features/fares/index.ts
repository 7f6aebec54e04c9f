import {
  isOneOf,
  SERVICE_TYPES,
  TRIP_TYPES,
  VEHICLE_CLASSES,
  type ServiceType,
  type TripType,
  type VehicleClass,
} from '@multiservice/domain';
import { eq, sql } from 'drizzle-orm';
import { arg, prepared } from '../../shared/database/prepared';
import type { Reader } from '../../shared/server';
import { feeConfigs, type FeeConfig } from './tables';

export { feeConfigs, type FeeConfig };

const DAY_PASS_VND = 20_000;

/** Base, per km and per minute. */
const RATES: Record<TripType, Record<VehicleClass, [number, number, number]>> = {
  ride: { bike: [8000, 3500, 0], car4: [12_000, 8000, 0], car7: [15_000, 10_000, 0] },
  private_driver: {
    bike: [40_000, 6000, 200],
    car4: [80_000, 10_000, 400],
    car7: [90_000, 11_000, 400],
  },
  goods: { bike: [10_000, 4000, 0], car4: [25_000, 9000, 0], car7: [35_000, 11_000, 0] },
};

const DEFAULT_FEES = SERVICE_TYPES.flatMap((serviceType) =>
  (isOneOf(TRIP_TYPES, serviceType) ? VEHICLE_CLASSES : [null]).map((vehicleClass): FeeConfig => {
    const [baseVnd, perKmVnd, perMinVnd] = vehicleClass
      ? RATES[serviceType as TripType][vehicleClass]
      : [0, 0, 0];
    return { serviceType, vehicleClass, dayPassVnd: DAY_PASS_VND, baseVnd, perKmVnd, perMinVnd };
  }),
);

/** Gives every service its default fees, leaving those that the operator has set. */
export async function seedFees({ db }: Reader): Promise<void> {
  await db.insert(feeConfigs).values(DEFAULT_FEES).onConflictDoNothing();
}

const feesByType = prepared((db) =>
  db
    .select()
    .from(feeConfigs)
    .where(eq(feeConfigs.serviceType, arg('type')))
    .orderBy(feeConfigs.vehicleClass),
);

/** A trip's fees in each class, from bike to car7. */
export const tripFees = (
  { db }: Reader,
  type: TripType,
): Promise<(FeeConfig & { vehicleClass: VehicleClass })[]> =>
  feesByType(db, { type }) as ReturnType<typeof tripFees>;

const highestPassFee = prepared((db) =>
  db
    .select({ feeVnd: sql<number>`max(${feeConfigs.dayPassVnd})` })
    .from(feeConfigs)
    .where(
      sql`${feeConfigs.serviceType} = any(${arg('serviceTypes')})
        and coalesce(${feeConfigs.vehicleClass} = ${arg('vehicleClass')}, true)`,
    ),
);

/** One pass covers all of a provider's services, at the highest of their fees. */
export const passFeeOf = async (
  { db }: Reader,
  provider: { serviceTypes: ServiceType[]; vehicleClass: VehicleClass | null },
): Promise<number> => (await highestPassFee(db, provider))[0]!.feeVnd;

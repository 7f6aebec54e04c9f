import type { ServiceType, VehicleClass } from '@multiservice/domain';
import { and, eq } from 'drizzle-orm';
import { feeConfigs, type FeeConfig } from '../features/fares';
import type { Reader } from '../shared/server';

export type FeeChanges = Partial<Omit<FeeConfig, 'serviceType' | 'vehicleClass'>>;

export const listFees = ({ db }: Reader): Promise<FeeConfig[]> =>
  db.select().from(feeConfigs).orderBy(feeConfigs.serviceType, feeConfigs.vehicleClass);

/** Changes one class of a service or, given none, all of them. */
export async function setFees(
  { db }: Reader,
  serviceType: ServiceType,
  vehicleClass: VehicleClass | undefined,
  changes: FeeChanges,
): Promise<FeeConfig[]> {
  const { dayPassVnd, ...rates } = changes;
  const changesFare = Object.values(rates).some((rate) => rate !== undefined);
  if (!changesFare && dayPassVnd === undefined) throw new Error('Name at least one fee to change.');
  return db.transaction(async (tx) => {
    const changed = await tx
      .update(feeConfigs)
      .set(changes)
      .where(
        and(
          eq(feeConfigs.serviceType, serviceType),
          vehicleClass && eq(feeConfigs.vehicleClass, vehicleClass),
        ),
      )
      .returning();
    if (!changed.length || (changesFare && !changed[0]!.vehicleClass))
      throw new Error(`${serviceType} has a day pass only, with no fare or vehicle class.`);
    if (changed.some((fee) => fee.vehicleClass && !fee.baseVnd && !fee.perKmVnd && !fee.perMinVnd))
      throw new Error('A fare needs at least one rate above zero.');
    return changed;
  });
}

import type { ServiceType, VehicleClass } from '@multiservice/domain';
import { sql } from 'drizzle-orm';
import { check, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { eraseColumns } from '../../shared/database/classification';
import { dong } from '../../shared/database/columns';

export const feeConfigs = pgTable(
  'fee_configs',
  {
    serviceType: text().$type<ServiceType>().notNull(),
    /** Null for the services that are not priced by vehicle. */
    vehicleClass: text().$type<VehicleClass>(),
    dayPassVnd: dong().notNull(),
    baseVnd: dong().notNull(),
    perKmVnd: dong().notNull(),
    perMinVnd: dong().notNull(),
  },
  (table) => [
    unique('fee_configs_key').on(table.serviceType, table.vehicleClass).nullsNotDistinct(),
    check(
      'fee_configs_never_negative',
      sql`least(${table.dayPassVnd}, ${table.baseVnd}, ${table.perKmVnd}, ${table.perMinVnd}) >= 0`,
    ),
  ],
);
export type FeeConfig = typeof feeConfigs.$inferSelect;

eraseColumns(feeConfigs, {
  holds: "The operator's fees",
  lasts: 'For good',
  ties: {},
  columns: {
    serviceType: 'keep',
    vehicleClass: 'keep',
    dayPassVnd: 'keep',
    baseVnd: 'keep',
    perKmVnd: 'keep',
    perMinVnd: 'keep',
  },
});

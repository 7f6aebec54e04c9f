import { sql, type SQL } from 'drizzle-orm';
import { bigint, timestamp } from 'drizzle-orm/pg-core';

/* eslint-disable @typescript-eslint/explicit-module-boundary-types -- Drizzle infers row types from these builders. */

/** Whole dong. 99 × 100,000,000 does not fit an `integer`. */
export const dong = () => bigint({ mode: 'number' });

export const moment = () => timestamp({ withTimezone: true, precision: 3 });

/** The order in which rows were made, which lists are sorted and paged by. */
export const sequence = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity();

/* eslint-enable @typescript-eslint/explicit-module-boundary-types */

/** Constants written into the SQL itself, as index conditions and checks need them. */
export const listOf = (values: readonly string[]): SQL =>
  sql.raw(`(${values.map((value) => `'${value}'`).join(', ')})`);

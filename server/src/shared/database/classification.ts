// Every table says here, beside its definition, what erasure does to each of its columns. Erasure,
// the download and the privacy page all read this, and nothing else.
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

export interface Person {
  id: string;
  phone: string;
  /** The ended orders of other people that name this person as the recipient. */
  parcelIds: string[];
}

/**
 * Finds the rows that are tied to a person in one way, such as "as the customer". It may go through
 * other tables: every tie sees the database as it was before the erasure.
 */
export type Tie = (person: Person) => SQL;

export const isParcelFor = (orderId: PgColumn, { parcelIds }: Person): SQL =>
  sql`${orderId} = any(${sql.param(parcelIds)}::uuid[])`;

/** A subquery for the orders that a person is a party to, or the recipient of. */
export const orderIdsAbout = ({ id, parcelIds }: Person): SQL => sql`
  select id from orders where customer_id = ${id} or provider_id = ${id} or merchant_id = ${id}
    or id = any(${sql.param(parcelIds)}::uuid[])`;

type ColumnName<Table extends PgTable> = keyof Table['_']['columns'] & string;

interface Rule<Column extends string, TieName extends string> {
  /** What the table stores, for the privacy page. */
  holds: string;
  /** How long a row lasts if nobody asks for deletion. */
  lasts: string;
  ties: Record<TieName, Tie>;
  /** The download gives each tied row's kept columns and those that its tie erases, except: */
  download?: {
    /** Ties that reach other people's records. */
    skipTies?: readonly NoInfer<TieName>[];
    /** Hashes and other secrets. */
    skipColumns?: readonly Column[];
    /** What one side wrote and every side's receipt shows. */
    alsoColumns?: readonly Column[];
  };
}

interface ColumnRule<Column extends string, TieName extends string> extends Rule<Column, TieName> {
  columns: Record<Column, 'keep' | readonly NoInfer<TieName>[]>;
  /** The ties under which the whole row goes after all. */
  deletes?: readonly NoInfer<TieName>[];
  /** Values that erasure writes into the rows that it changes, in place of defaults. */
  rewrites?: (person: Person) => Partial<Record<Column, SQL>>;
}

export interface Classification extends ColumnRule<string, string> {
  table: PgTable;
  deletes: readonly string[];
}

export const classifications: Classification[] = [];

/** Erasure deletes a person's rows of this table, and so every column. */
export function eraseRows<Table extends PgTable, TieName extends string>(
  table: Table,
  rule: Rule<ColumnName<Table>, TieName>,
): void {
  const deletes = Object.keys(rule.ties);
  const columns = Object.keys(getTableColumns(table)).map((name) => [name, deletes] as const);
  classifications.push({ table, ...rule, deletes, columns: Object.fromEntries(columns) });
}

/**
 * Erasure keeps the rows. Each column is `keep`, or lists the ties under which it goes back to its
 * default (null if it has none).
 */
export function eraseColumns<Table extends PgTable, TieName extends string>(
  table: Table,
  rule: ColumnRule<ColumnName<Table>, TieName>,
): void {
  classifications.push({ table, deletes: [], ...rule });
}

// Every table says here, beside its definition, what erasure does to each of its columns.
import type { SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

export interface Person {
  id: string;
  phone: string;
}

/** Finds the rows that are tied to a person in one way, such as "as the customer". */
export type Tie = (person: Person) => SQL;

type ColumnName<Table extends PgTable> = keyof Table['_']['columns'] & string;

interface Description {
  /** What the table stores, for the privacy page. */
  holds: string;
  /** How long a row lasts if nobody asks for deletion. */
  lasts: string;
}

export interface Classification extends Description {
  table: PgTable;
  ties: Record<string, Tie>;
  /** `rows`: every column is erased, by deleting the tied rows. */
  columns: 'rows' | Record<string, 'keep' | readonly string[]>;
}

export const classifications: Classification[] = [];

/** Erasure deletes a person's rows of this table. */
export function eraseRows(table: PgTable, rule: Description & { ties: Record<string, Tie> }): void {
  classifications.push({ table, ...rule, columns: 'rows' });
}

/**
 * Erasure keeps the rows. Each column is `keep`, or lists the ties under which it goes back to its
 * default (null if it has none).
 */
export function eraseColumns<Table extends PgTable, TieName extends string>(
  table: Table,
  rule: Description & {
    ties: Record<TieName, Tie>;
    columns: Record<ColumnName<Table>, 'keep' | readonly NoInfer<TieName>[]>;
  },
): void {
  classifications.push({ table, ...rule });
}

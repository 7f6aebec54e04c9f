// Turns the classification into SQL: the erasure, its count and the download.
import type { PersonalData } from '@multiservice/domain';
import { getTableColumns, getTableName, is, or, SQL, sql } from 'drizzle-orm';
import { getTableConfig, type PgColumn } from 'drizzle-orm/pg-core';
import {
  classifications,
  type Classification,
  type Person,
} from '../../shared/database/classification';
import type { Reader, Tx } from '../../shared/server';
import { users } from '../accounts';

const tiedBy = ({ ties }: Classification, names: readonly string[], person: Person): SQL =>
  or(...names.map((name) => sql`(${ties[name]!(person)})`)) ?? sql`false`;

/** The ties under which erasure changes a row that it does not delete. */
const strippingTies = ({ columns, deletes }: Classification): string[] =>
  [...new Set(Object.values(columns).flatMap((ties) => (ties === 'keep' ? [] : ties)))].filter(
    (name) => !deletes.includes(name),
  );

function blankOf(column: PgColumn): SQL {
  if (is(column.default, SQL)) return column.default;
  return column.default === undefined ? sql`null` : sql`${sql.param(column.default, column)}`;
}

function stripping({ db }: Reader, rule: Classification, person: Person): SQL {
  const values: Record<string, SQL> = {};
  for (const [name, column] of Object.entries(getTableColumns(rule.table))) {
    const ties = rule.columns[name]!;
    if (ties !== 'keep')
      values[name] =
        sql`case when ${tiedBy(rule, ties, person)} then ${blankOf(column)} else ${column} end`;
  }
  const isDeleted = tiedBy(rule, rule.deletes, person);
  return db
    .update(rule.table)
    .set({ ...values, ...rule.rewrites?.(person) })
    .where(sql`${tiedBy(rule, strippingTies(rule), person)} and (${isDeleted}) is not true`)
    .getSQL();
}

/** One statement has one snapshot, so no tie can miss a link that another part has just cleared. */
export async function eraseClassified(tx: Tx, person: Person): Promise<void> {
  const parts: SQL[] = [];
  for (const rule of classifications) {
    if (rule.deletes.length)
      parts.push(sql`delete from ${rule.table} where ${tiedBy(rule, rule.deletes, person)}`);
    if (strippingTies(rule).length) parts.push(stripping(tx, rule, person));
  }
  const named = parts.map((part, index) => sql`${sql.identifier(`part${index}`)} as (${part})`);
  await tx.db.execute(sql`with ${sql.join(named, sql`, `)} select`);
}

/** How many rows an erasure would remove or strip, by table. */
export async function countErasable(
  { db }: Reader,
  person: Person,
): Promise<Record<string, number>> {
  const counts: Record<string, number> = {};
  for (const rule of classifications) {
    const ties = [...rule.deletes, ...strippingTies(rule)];
    const count = ties.length && (await db.$count(rule.table, tiedBy(rule, ties, person)));
    if (count) counts[getTableName(rule.table)] = count;
  }
  return counts;
}

/** A column that names an account says nothing new about this person, or names somebody else. */
const namesAnAccount = ({ table }: Classification, column: PgColumn): boolean =>
  getTableConfig(table).foreignKeys.some((key) => {
    const { columns, foreignTable } = key.reference();
    return foreignTable === users && columns.some(({ name }) => name === column.name);
  });

async function downloadRows(
  { db }: Reader,
  rule: Classification,
  person: Person,
): Promise<Record<string, unknown>[]> {
  const { skipTies = [], skipColumns = [], alsoColumns = [] } = rule.download ?? {};
  const ownTies = Object.keys(rule.ties).filter((name) => !skipTies.includes(name));
  if (!ownTies.length) return [];
  const shown: Record<string, SQL> = {};
  for (const [name, column] of Object.entries(getTableColumns(rule.table))) {
    if (skipColumns.includes(name) || namesAnAccount(rule, column)) continue;
    const erasedBy = rule.columns[name]!;
    const isShared = erasedBy === 'keep' || alsoColumns.includes(name);
    const ties = ownTies.filter((tie) => isShared || erasedBy.includes(tie));
    shown[name] = sql`case when ${tiedBy(rule, ties, person)} then ${column} end`.mapWith(column);
  }
  const rows = await db
    .select(shown)
    .from(rule.table)
    .where(tiedBy(rule, ownTies, person));
  for (const row of rows)
    for (const [name, value] of Object.entries(row))
      if (Buffer.isBuffer(value)) row[name] = value.toString('base64');
  return rows;
}

export async function downloadClassified(reader: Reader, person: Person): Promise<PersonalData> {
  const tables: PersonalData['tables'] = {};
  for (const rule of classifications) {
    const rows = await downloadRows(reader, rule, person);
    if (rows.length) tables[getTableName(rule.table)] = { holds: rule.holds, rows };
  }
  return { madeAt: reader.now.toISOString(), tables };
}

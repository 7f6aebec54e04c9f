// Queries that run often are built once for each connection and planned once by PostgreSQL.
import { sql, type SQL } from 'drizzle-orm';
import { PgDialect, type PgPreparedQuery, type PreparedQueryConfig } from 'drizzle-orm/pg-core';
import { CASING, type Db } from './database';

type Args = Record<string, unknown>;
export type Prepared<Result> = (db: Db, args?: Args) => Promise<Result>;

interface Preparable<Result> {
  prepare(name: string): { execute(args?: Args): Promise<Result> };
}

let count = 0;

/** A Drizzle query whose changing values are `arg(name)`. */
export function prepared<Result>(build: (db: Db) => Preparable<Result>): Prepared<Result> {
  const name = `q${++count}`;
  const built = new WeakMap<Db, ReturnType<Preparable<Result>['prepare']>>();
  return (db, args) => {
    if (!built.has(db)) built.set(db, build(db).prepare(name));
    return built.get(db)!.execute(args);
  };
}

const dialect = new PgDialect({ casing: CASING });

/** The same for SQL that the query builder cannot say. Times in its rows are text. */
export function statement<Row>(query: SQL): Prepared<Row[]> {
  type Raw = PgPreparedQuery<PreparedQueryConfig & { execute: { rows: Row[] } }>;
  const run = prepared((db) => ({
    prepare: (name) =>
      db._.session.prepareQuery(dialect.sqlToQuery(query), undefined, name, false) as Raw,
  }));
  return async (db, args) => (await run(db, args)).rows;
}

/** A value of a prepared query, passed to the driver as it is. */
export const arg = (name: string): SQL<never> => sql<never>`${sql.placeholder(name)}`;

/** `{ a: arg('a'), b: arg('b') }`, for the values of an insert or update. */
export const args = <const Name extends string>(...names: Name[]): Record<Name, SQL<never>> =>
  Object.fromEntries(names.map((name) => [name, arg(name)])) as Record<Name, SQL<never>>;

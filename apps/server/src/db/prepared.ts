import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Db } from './database';

type Values = Record<string, unknown>;

interface Statement<Result> {
  execute(values: Values): Promise<Result>;
}

interface Query<Result> {
  prepare(name: string): Statement<Result>;
}

/**
 * For a statement on a busy path, where building and planning it cost more than running it.
 * It is built once for each connection, and takes its values by `sql.placeholder`.
 */
export function prepare<Result>(
  name: string,
  build: (db: Db) => Query<Result>,
): (db: Db, values: Values) => Promise<Result> {
  const built = new WeakMap<object, Statement<Result>>();
  return (db, values) => {
    let statement = built.get(db._.session);
    if (!statement) built.set(db._.session, (statement = build(db).prepare(name)));
    return statement.execute(values);
  };
}

/** `prepare` for what the query builder can't express. Gives its rows. */
export function prepareSql<Row>(
  name: string,
  statement: SQL,
): (db: Db, values: Values) => Promise<Row[]> {
  const query = new PgDialect({ casing: 'snake_case' }).sqlToQuery(statement);
  const run = prepare(name, (db) => ({
    prepare: () => db._.session.prepareQuery(query, undefined, name, false),
  }));
  return async (db, values) => ((await run(db, values)) as { rows: Row[] }).rows;
}

/** Two statements, since each needs its own plan: given `ids`, `some` limits the rows to those. */
export function prepareAllOrSome<Result>(
  name: string,
  id: SQLWrapper,
  build: (db: Db, some?: SQL) => Query<Result>,
): (db: Db, values: Values & { ids?: string[] }) => Promise<Result> {
  const all = prepare(name, build);
  const some = prepare(`some_${name}`, (db) =>
    build(db, sql`${id} = any(${sql.placeholder('ids')})`),
  );
  return (db, values) => (values.ids ? some : all)(db, values);
}

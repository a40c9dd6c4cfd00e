// Copies all tables out of and into either engine. Rows travel as JSON that SQL itself writes and
// reads, and the tables come from the catalogue, so this works on every version of the schema.
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from './database';
import { rowsOf } from './rows';

const BATCH_ROWS = 500;

export type SnapshotPart = { table: string; rows: string } | { sequence: string; value: number };

/** Slow disks and big tables are no reason to give up here. */
const NO_TIMEOUTS = sql`select set_config('statement_timeout', '0', true),
  set_config('lock_timeout', '0', true),
  set_config('idle_in_transaction_session_timeout', '0', true)`;

/** Each table's name, with the columns that can be written to. */
async function tablesOf(db: Db): Promise<Map<string, SQL>> {
  const tables = await rowsOf<{ name: string; columns: string }>(
    db,
    sql`select relname as name, string_agg(quote_ident(attname), ', ' order by attnum) as columns
        from pg_class join pg_attribute on attrelid = pg_class.oid
        where relnamespace = 'public'::regnamespace and relkind = 'r'
          and attnum > 0 and not attisdropped and attgenerated = ''
        group by relname order by relname`,
  );
  return new Map(tables.map(({ name, columns }) => [name, sql.raw(columns)]));
}

/** Run it in a repeatable-read transaction, so that all tables are from one instant. */
export async function* readSnapshot(
  tx: Db,
  leaveOut: readonly string[],
): AsyncGenerator<SnapshotPart> {
  await tx.execute(NO_TIMEOUTS);
  for (const [table, columns] of await tablesOf(tx)) {
    if (leaveOut.includes(table)) continue;
    await tx.execute(
      sql`declare batch no scroll cursor for select row_to_json(stored.*)::text as json
          from (select ${columns} from ${sql.identifier(table)}) stored`,
    );
    for (;;) {
      const rows = await rowsOf<{ json: string }>(tx, sql.raw(`fetch ${BATCH_ROWS} from batch`));
      if (rows.length === 0) break;
      yield { table, rows: `[${rows.map(({ json }) => json).join(',')}]` };
    }
    await tx.execute(sql`close batch`);
  }
  yield* await rowsOf<SnapshotPart>(
    tx,
    sql`select sequencename as sequence, last_value as value from pg_sequences
        where schemaname = 'public' and last_value is not null order by 1`,
  );
}

/** Replaces what the tables hold. Foreign keys are checked at the end, so order doesn't matter. */
export async function loadSnapshot(tx: Db, parts: AsyncIterable<SnapshotPart>): Promise<void> {
  await tx.execute(NO_TIMEOUTS);
  const tables = await tablesOf(tx);
  const guards = await rowsOf<{ lift: string; restore: string }>(
    tx,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as lift,
          format('alter table %s add constraint %I %s', conrelid::regclass, conname,
            pg_get_constraintdef(oid)) as restore
        from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace
        union all
        select format('alter table %I disable trigger user', tablename),
          format('alter table %I enable trigger user', tablename)
        from pg_tables where schemaname = 'public'`,
  );

  for (const { lift } of guards) await tx.execute(sql.raw(lift));
  for (const table of tables.keys()) await tx.execute(sql`delete from ${sql.identifier(table)}`);
  for await (const part of parts) {
    if ('sequence' in part) {
      await tx.execute(sql`select setval(quote_ident(${part.sequence}), ${part.value})`);
      continue;
    }
    const [table, columns] = [sql.identifier(part.table), tables.get(part.table)];
    if (!columns) throw new Error('The backup has a table that its schema version lacks.');
    await tx.execute(
      sql`insert into ${table} (${columns}) overriding system value select ${columns}
          from json_populate_recordset(null::public.${table}, ${part.rows}::text::json)`,
    );
  }
  for (const { restore } of guards) await tx.execute(sql.raw(restore));
}

import { getTableName } from 'drizzle-orm';
import type { Database } from './database';
import { photos } from './schema';

/** A table's new copy, and the same again in the log. */
const ROOM_PER_BYTE = 2;
/** Too large to rewrite. A deleted photo can't be decrypted once its salt is erased. */
const NOT_REWRITTEN = getTableName(photos);

/**
 * What was deleted or overwritten stays readable in the free space of tables and indexes, in the
 * planner's samples and in the log. This replaces all those files with ones made from today's rows.
 */
export async function eraseDeletedRows({
  query,
  freeDiskBytes,
}: Pick<Database, 'query' | 'freeDiskBytes'>): Promise<void> {
  const { rows } = await query(
    `select oid::regclass::text as name, pg_total_relation_size(oid) as bytes from pg_class
     where relnamespace = 'public'::regnamespace and relkind = 'r' and relname <> $1`,
    [NOT_REWRITTEN],
  );
  const tooLarge: string[] = [];
  for (const { name, bytes } of rows as { name: string; bytes: number }[]) {
    if (bytes * ROOM_PER_BYTE > freeDiskBytes()) {
      tooLarge.push(name);
      continue;
    }
    // ANALYZE would keep the old samples of a table or index that is now empty.
    await query(
      `delete from pg_statistic where starelid = $1::regclass
       or starelid in (select indexrelid from pg_index where indrelid = $1::regclass)`,
      [name],
    );
    await query(`vacuum (full, analyze) ${name}`);
  }
  await query('vacuum full pg_statistic');
  await query('select pg_switch_wal()');
  await query('checkpoint');
  if (tooLarge.length > 0) {
    throw new Error(`The disk is too full to erase the deleted rows of ${tooLarge.join(', ')}`);
  }
}

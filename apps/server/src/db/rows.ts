import type { SQL } from 'drizzle-orm';
import type { Db } from './database';

/** Both engines answer plain SQL with `rows`, which Drizzle's common type doesn't say. */
export async function rowsOf<Row>(db: Db, query: SQL): Promise<Row[]> {
  return ((await db.execute(query)) as { rows: Row[] }).rows;
}

import { defaultFirstName } from '@crew-meetup/shared';
import { sql } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { Db } from '../../db/database';
import { lacksFirstName, users, verifications } from '../../db/schema';

const ROWS_PER_UPDATE = 1000;

/**
 * Migrates the profiles that release 0.1.0 stored, which have no first name. It isn't one of the SQL
 * migrations, since the rule that tells a first name apart would then be written twice.
 */
export async function storeMissingFirstNames(db: Db): Promise<void> {
  for (const table of [users, verifications]) {
    const rows = await db
      .select({ id: table.id, displayName: sql<string>`${table.profile} ->> 'displayName'` })
      .from(table)
      .where(lacksFirstName)
      .orderBy(table.id);
    for (const batch of chunk(rows, ROWS_PER_UPDATE)) {
      const names = batch.map(({ id, displayName }) => [id, defaultFirstName(displayName)]);
      await db.execute(
        sql`update ${table} set profile = profile || jsonb_build_object('firstName', name.value)
            from json_each_text(${JSON.stringify(Object.fromEntries(names))}::text::json) name
            where id = name.key::uuid and ${lacksFirstName}`,
      );
    }
  }
}

import { sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { knownVersions, schemaVersionOf } from '../db/migrations';
import { openDatabase } from '../db/open';
import { rowsOf } from '../db/rows';
import { loadSnapshot } from '../db/snapshot';
import { migrationsDir } from './assets';
import { readBackup } from './backup-file';
import { createLog } from './log';
import { existingSecret, fingerprintOf, storedFingerprint } from './secret';
import { locationOf, readStorageSettings } from './settings';

/** Of what a backup holds, only these depend on the secret. The first is 0.1.0's. */
const KEYED_HASH_TABLES = ['barred_identifiers', 'former_accounts', 'revoked_people'];

const hasRows = async (db: Db, table: string): Promise<boolean> =>
  (await rowsOf(db, sql`select from ${sql.identifier(table)} limit 1`)).length > 0;

/** A backup from an older release lacks the later tables and columns. */
async function columnsOf(db: Db, table: string): Promise<string[]> {
  const columns = await rowsOf<{ name: string }>(
    db,
    sql`select attname as name from pg_attribute where attrelid = to_regclass(${table})`,
  );
  return columns.map(({ name }) => name);
}

/** Under another secret, the hashes of deleted accounts would match nobody. */
async function settleSecret(tx: Db, secret: string | undefined, newSecret: boolean): Promise<void> {
  if (secret && fingerprintOf(secret) === (await storedFingerprint(tx))) return;
  for (const table of KEYED_HASH_TABLES) {
    if ((await columnsOf(tx, table)).length === 0 || !(await hasRows(tx, table))) continue;
    if (!newSecret) {
      throw new Error(
        'Suspensions and blocks of deleted accounts hold only under the secret that this backup was made with. Set SECRET to it (the embedded database keeps it in DATA_DIR/secret), or pass --new-secret to let those people start afresh.',
      );
    }
  }
  await tx.execute(sql`delete from secret_check`);
}

export async function restore(
  file: string,
  { newSecret = false }: { newSecret?: boolean },
): Promise<void> {
  const settings = readStorageSettings(process.env);
  const { schemaVersion, parts } = await readBackup(file, knownVersions(migrationsDir));
  // The rows go into the schema that they came from. `serve` then migrates them like any others.
  const options = { migrationsDir, log: createLog('warn'), upTo: schemaVersion };
  const database = await openDatabase(locationOf(settings), options);
  try {
    await database.db.transaction(async (tx) => {
      await tx.execute(sql`lock table users`);
      const inUse = (await hasRows(tx, 'users')) || (await schemaVersionOf(tx)) !== schemaVersion;
      if (inUse)
        throw new Error(
          'This database is not empty. Restore into a new DATA_DIR or a new database.',
        );
      await loadSnapshot(tx, parts);
      // Anyone may have gone invisible since, and only their own tap may show them again.
      await tx.execute(sql`update users set visible = false where visible`);
      // These were sent since, or are out of date.
      if ((await columnsOf(tx, 'notices')).includes('send_at')) {
        await tx.execute(sql`update notices set send_at = null where send_at is not null`);
      }
      await settleSecret(tx, existingSecret(settings), newSecret);
    });
    await database.query('analyze');
  } finally {
    await database.close();
  }
  console.log(
    `Restored ${file}. Members start invisible, and applicants who were waiting will be asked for new photos.`,
  );
}

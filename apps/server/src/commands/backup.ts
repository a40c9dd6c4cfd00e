import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { getTableName } from 'drizzle-orm';
import { databaseFolder } from '../db/data-folder';
import { schemaVersionOf } from '../db/migrations';
import { openDatabase } from '../db/open';
import { photos, photoSalts, presence, rateLimits, signInCodes } from '../db/schema';
import { migrationsDir } from './assets';
import { writeBackup } from './backup-file';
import { createLog } from './log';
import { locationOf, readStorageSettings } from './settings';

/** A backup outlives these rows by far: badge photos, who is where, and what lasts minutes. */
const LEFT_OUT = [photos, photoSalts, presence, signInCodes, rateLimits].map((table) =>
  getTableName(table),
);

export async function backup(file: string): Promise<void> {
  const location = locationOf(readStorageSettings(process.env));
  if ('dataDir' in location && !existsSync(databaseFolder(location.dataDir))) {
    throw new Error(
      `There is no database in ${resolve(location.dataDir)}. Set DATA_DIR or DATABASE_URL.`,
    );
  }
  // Without migrating, so that the release which is still serving can go on, and can restore this.
  const database = await openDatabase(location, { migrationsDir, log: createLog('warn'), upTo: 0 });
  try {
    if ((await schemaVersionOf(database.db)) === 0) {
      throw new Error('This database has never been served, so there is nothing to back up.');
    }
    await writeBackup(database.db, file, LEFT_OUT);
  } finally {
    await database.close();
  }
  console.log(
    `Backed up to ${file}. It holds no badge photos and no secret: keep the secret separately.`,
  );
}

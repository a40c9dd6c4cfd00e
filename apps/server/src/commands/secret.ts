import { randomBytes, scryptSync } from 'node:crypto';
import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { flushToDisk } from '../db/data-folder';
import type { Db } from '../db/database';
import { rowsOf } from '../db/rows';
import type { StorageSettings } from './settings';

const secretFile = (dataDir: string): string => join(dataDir, 'secret');

/** SECRET, or else the one that was generated for the embedded database. */
export function existingSecret({
  SECRET,
  DATABASE_URL,
  DATA_DIR,
}: StorageSettings): string | undefined {
  if (SECRET || DATABASE_URL || !existsSync(secretFile(DATA_DIR))) return SECRET;
  return readFileSync(secretFile(DATA_DIR), 'utf8').trim() || undefined;
}

function generateSecret(dataDir: string): string {
  const secret = randomBytes(32).toString('base64url');
  const file = secretFile(dataDir);
  writeFileSync(`${file}.new`, `${secret}\n`, { mode: 0o600, flush: true });
  renameSync(`${file}.new`, file);
  flushToDisk(dataDir, 'folder');
  return secret;
}

/** Slow on purpose: it is in every backup, where it must be no shortcut to a weak secret. */
export const fingerprintOf = (secret: string): string =>
  scryptSync(secret, 'crew-meetup secret check', 16).toString('hex');

export async function storedFingerprint(db: Db): Promise<string | undefined> {
  const [row] = await rowsOf<{ fingerprint: string }>(
    db,
    sql`select fingerprint from secret_check`,
  );
  return row?.fingerprint;
}

/**
 * The secret that this database goes with; the first start settles which that is. Under another,
 * photos would not decrypt and suspended people could sign up again, with no error to show for it.
 */
export function secretFor(db: Db, settings: StorageSettings): Promise<string> {
  return db.transaction(async (tx) => {
    // Servers that start together take turns here.
    await tx.execute(sql`set local lock_timeout = 0`);
    await tx.execute(sql`lock table secret_check in exclusive mode`);
    const stored = await storedFingerprint(tx);
    const given = existingSecret(settings);
    if (stored === undefined) {
      const secret = given ?? generateSecret(settings.DATA_DIR);
      await tx.execute(
        sql`insert into secret_check (fingerprint) values (${fingerprintOf(secret)})`,
      );
      return secret;
    }
    if (given && fingerprintOf(given) === stored) return given;
    throw new Error(
      'This database was set up with another secret. Set SECRET to that one, or change it with `backup` and `restore --new-secret`.',
    );
  });
}

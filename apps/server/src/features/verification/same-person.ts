import { foldText, type Profile } from '@crew-meetup/shared';
import { and, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import { unionAll, type PgColumn } from 'drizzle-orm/pg-core';
import { uniq } from 'es-toolkit';
import type { Keys } from '../../adapters/keys';
import type { Db } from '../../db/database';
import { users, verifications } from '../../db/schema';

export interface KnownProfile {
  userId: string;
  profile: Profile;
}

/**
 * Equal for the same name, whatever its case, accents, punctuation and word order, with the same
 * birth date. Hashes of it outlive accounts, so changing it forgets those people.
 */
function personKey({ displayName, birthDate }: Profile): string {
  // Han names are written with or without spaces, so each character counts as a word.
  const words = foldText(displayName).match(/\p{Ideographic}|[^\p{Ideographic} ]+/gu);
  return [birthDate, ...(words ?? []).sort()].join(' ');
}

/** Accounts are known by the profile that they have now, and by each one that they submitted. */
async function findProfiles(
  db: Db,
  matches: (userId: PgColumn, profile: PgColumn) => SQL,
): Promise<KnownProfile[]> {
  const rows = await unionAll(
    db
      .select({ userId: users.id, profile: users.profile })
      .from(users)
      .where(matches(users.id, users.profile)),
    db
      .selectDistinct({ userId: verifications.userId, profile: verifications.profile })
      .from(verifications)
      .where(
        and(
          matches(verifications.userId, verifications.profile),
          ne(verifications.state, 'replaced'),
        ),
      ),
  );
  return rows.filter((row): row is KnownProfile => row.profile !== null);
}

export const profilesOf = async (db: Db, id: string): Promise<Profile[]> =>
  (await findProfiles(db, (userId) => eq(userId, id))).map(({ profile }) => profile);

/** A birth date narrows the search to a few rows, so names are compared here and never in SQL. */
export async function findSamePerson(db: Db, profiles: Profile[]): Promise<KnownProfile[]> {
  const birthDates = uniq(profiles.map(({ birthDate }) => birthDate));
  const wanted = new Set(profiles.map(personKey));
  const born = await findProfiles(db, (_, profile) =>
    inArray(sql`${profile}->>'birthDate'`, birthDates),
  );
  return born.filter(({ profile }) => wanted.has(personKey(profile)));
}

export const personHashes = (keys: Keys, profiles: Profile[]): string[] =>
  uniq(profiles.map((profile) => keys.hash('person', personKey(profile))));

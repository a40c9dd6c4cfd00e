import { reviewWarnings, type ReviewWarning, type Risks } from '@crew-meetup/shared';
import { and, arrayOverlaps, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { uniqBy } from 'es-toolkit';
import type { Keys } from '../../adapters/keys';
import type { Db } from '../../db/database';
import { formerAccounts, photos, revokedPeople, users, verifications } from '../../db/schema';
import { findSamePerson, personHashes, profilesOf, type KnownProfile } from './same-person';

const MATCHES_LISTED = 5;

const own = alias(verifications, 'own');
const copy = alias(photos, 'copy');

const findSamePhoto = (db: Db, userId: string): Promise<KnownProfile[]> =>
  db
    .selectDistinct({ userId: verifications.userId, profile: verifications.profile })
    .from(own)
    .innerJoin(photos, eq(photos.verificationId, own.id))
    .innerJoin(copy, eq(copy.fingerprint, photos.fingerprint))
    .innerJoin(verifications, eq(verifications.id, copy.verificationId))
    .where(eq(own.userId, userId));

const wasRevoked = sql<boolean>`exists (
  select from verifications where verifications.user_id = users.id and verifications.revoked)`;

const thoseThatHold = (facts: Partial<Record<ReviewWarning, unknown>>): ReviewWarning[] =>
  reviewWarnings.filter((warning) => facts[warning]);

async function warningsFromDeleted(db: Db, hashes: string[]): Promise<ReviewWarning[]> {
  if (hashes.length === 0) return [];
  return thoseThatHold({
    like_suspended: await db.$count(
      formerAccounts,
      and(
        arrayOverlaps(formerAccounts.personHashes, hashes),
        isNotNull(formerAccounts.suspendedAt),
      ),
    ),
    revoked_before: await db.$count(revokedPeople, inArray(revokedPeople.personHash, hashes)),
  });
}

/** What the service knows that a reviewer can't see in the photos, gravest first. */
export async function readRisks(db: Db, keys: Keys, memberId: string): Promise<Risks> {
  const profiles = await profilesOf(db, memberId);
  const samePerson = await findSamePerson(db, profiles);
  const samePhoto = await findSamePhoto(db, memberId);
  const idsOf = (known: KnownProfile[]): Set<string> => new Set(known.map(({ userId }) => userId));
  const [personIds, photoIds] = [idsOf(samePerson), idsOf(samePhoto)];
  const accounts = await db
    .select({ id: users.id, suspendedAt: users.suspendedAt, wasRevoked })
    .from(users)
    .where(inArray(users.id, [memberId, ...personIds, ...photoIds]));
  const accountOf = new Map(accounts.map((account) => [account.id, account]));

  const matches = uniqBy([...samePerson, ...samePhoto], ({ userId }) => userId)
    .filter(({ userId }) => userId !== memberId)
    .map(({ userId, profile }) => ({
      ...profile,
      memberId: userId,
      warnings: thoseThatHold({
        like_suspended: accountOf.get(userId)?.suspendedAt,
        revoked_before: accountOf.get(userId)?.wasRevoked,
        same_photo: photoIds.has(userId),
        same_person: personIds.has(userId),
      }),
    }))
    .sort((one, other) => other.warnings.length - one.warnings.length);
  const all = new Set([
    ...thoseThatHold({
      suspended: accountOf.get(memberId)?.suspendedAt,
      revoked_before: accountOf.get(memberId)?.wasRevoked,
    }),
    ...matches.flatMap(({ warnings }) => warnings),
    ...(await warningsFromDeleted(db, personHashes(keys, profiles))),
  ]);
  return {
    warnings: reviewWarnings.filter((warning) => all.has(warning)),
    matches: matches.slice(0, MATCHES_LISTED),
  };
}

import type { OwnSubmission } from '@crew-meetup/shared';
import { and, asc, eq, max } from 'drizzle-orm';
import type { Keys } from '../../adapters/keys';
import type { Db } from '../../db/database';
import { photos, revokedPeople, verifications } from '../../db/schema';
import type { Account } from '../accounts/rows';
import type { Work } from '../transaction';
import { NO_LEASE, toAttempt } from './records';
import { personHashes, profilesOf } from './same-person';

/** Before the account is deleted. Returns the keyed hashes by which a new account matches it. */
export async function forgetApplicant(keys: Keys, work: Work, { id }: Account): Promise<string[]> {
  const { tx } = work;
  await tx.update(verifications).set(NO_LEASE).where(eq(verifications.leasedBy, id));
  work.emit({ type: 'queue' });
  const hashes = personHashes(keys, await profilesOf(tx, id));
  const revoked = and(eq(verifications.userId, id), eq(verifications.revoked, true));
  if ((await tx.$count(verifications, revoked)) > 0) {
    const people = hashes.map((personHash) => ({ personHash }));
    await tx.insert(revokedPeople).values(people).onConflictDoNothing();
  }
  return hashes;
}

export async function exportSubmissions(db: Db, userId: string): Promise<OwnSubmission[]> {
  const rows = await db
    .select({ submission: verifications, keptUntil: max(photos.deleteAt) })
    .from(verifications)
    .leftJoin(photos, eq(photos.verificationId, verifications.id))
    .where(eq(verifications.userId, userId))
    .groupBy(verifications.id)
    .orderBy(asc(verifications.seq));
  return rows.map(({ submission, keptUntil }) => ({
    ...toAttempt(submission),
    photosKeptUntil: keptUntil?.toISOString() ?? null,
  }));
}

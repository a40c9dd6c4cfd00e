import { limits, type Profile } from '@crew-meetup/shared';
import { eq, sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../db/database';
import { photos, verifications } from '../../db/schema';
import { found } from '../../failure';
import { lockAccount, type Account } from '../accounts/rows';
import { later } from '../time';
import type { Work } from '../transaction';

export type Submission = typeof verifications.$inferSelect;

// A literal, since the planner uses the partial indexes only when it can see the value.
export const isPending = sql`${verifications.state} = 'pending'`;

export const NO_LEASE = { leasedBy: null, leaseEndsAt: null };

export const findSubmission = async (db: Db, id: string): Promise<Submission | undefined> =>
  (await db.select().from(verifications).where(eq(verifications.id, id)))[0];

/** Every change of a submission's state happens under its applicant's lock. */
export async function lockSubmission(
  work: Work,
  id: string,
): Promise<{ account: Account; submission: Submission }> {
  const account = await lockAccount(work, found(await findSubmission(work.tx, id)).userId);
  return { account, submission: found(await findSubmission(work.tx, id)) };
}

export async function updateSubmission(
  work: Work,
  id: string,
  change: Partial<Submission>,
): Promise<void> {
  await work.tx.update(verifications).set(change).where(eq(verifications.id, id));
  work.emit({ type: 'queue' });
}

export const photoDeadline = (from: Date): Date => later(from, limits.photo.keptMs);

/** Returns how many photos the submission still has. */
export async function keepPhotosFrom({ tx }: Work, id: string, from: Date): Promise<number> {
  const kept = await tx
    .update(photos)
    .set({ deleteAt: photoDeadline(from) })
    .where(eq(photos.verificationId, id))
    .returning({ kind: photos.kind });
  return kept.length;
}

/**
 * A pending applicant's profile edit. The new id keeps the photos and the place in the queue, and
 * a reviewer who is looking at the old facts can't approve the new ones.
 */
export async function replaceSnapshot(work: Work, id: string, profile: Profile): Promise<string> {
  const { tx } = work;
  const pending = found(await findSubmission(tx, id));
  const newId = randomUUID();
  await updateSubmission(work, id, { state: 'replaced', ...NO_LEASE });
  await tx.insert(verifications).values({ ...pending, ...NO_LEASE, id: newId, profile });
  await tx.update(photos).set({ verificationId: newId }).where(eq(photos.verificationId, id));
  return newId;
}

import {
  limits,
  rejectionText,
  type Attempt,
  type Explanation,
  type NoticeKind,
  type Profile,
} from '@crew-meetup/shared';
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import type { Db } from '../../db/database';
import { notices, photos, verifications } from '../../db/schema';
import { Failure, found } from '../../failure';
import { lockAccount, type Account } from '../accounts/rows';
import type { Context } from '../context';
import { notify } from '../notices/notices';
import { later } from '../time';
import { transact, type Work } from '../transaction';

export type Submission = typeof verifications.$inferSelect;

export interface LockedSubmission {
  account: Account;
  submission: Submission;
}

// A literal, since the planner uses the partial indexes only when it can see the value.
const isPending = sql`${verifications.state} = 'pending'`;

/** To its applicant, one with a held decision is still pending. To staff it is decided. */
export const isInQueue = sql`${isPending} and ${verifications.takesEffectAt} is null`;

export const submittedAirline = sql<string>`${verifications.profile}->>'airlineCode'`;
export const isOfAirline = (airlineCode: string | undefined): SQL | undefined =>
  airlineCode ? eq(submittedAirline, airlineCode) : undefined;

export const hasPhotosAt = (now: Date): SQL<boolean> => sql`exists (
  select from photos
  where photos.verification_id = verifications.id and photos.delete_at > ${now.toISOString()})`;

export const NO_LEASE = { leasedBy: null, leaseEndsAt: null };
export const NO_DECISION = {
  reviewerId: null,
  decisionSeq: null,
  takesEffectAt: null,
  reviewedAt: null,
  reasonCode: null,
  reason: null,
  note: null,
  badgeExpires: null,
  badgeCheckAt: null,
};

export const explanationOf = (
  stored: Pick<Submission, 'reasonCode' | 'reason'> | null,
): Explanation => ({
  reason: stored && rejectionText(stored),
  reasonCode: stored?.reasonCode ?? null,
  message: stored?.reason ?? null,
});

/** It has the internal note, which the schema of an answer to the applicant leaves out. */
export const toAttempt = (submission: Submission): Attempt & { profile: Profile } => ({
  ...submission,
  ...explanationOf(submission),
  submittedAt: submission.submittedAt.toISOString(),
  reviewedAt: submission.reviewedAt?.toISOString() ?? null,
});

export const findSubmission = async (db: Db, id: string): Promise<Submission | undefined> =>
  (await db.select().from(verifications).where(eq(verifications.id, id)))[0];

export async function findPendingOf(db: Db, userId: string): Promise<Submission | undefined> {
  const theirs = and(eq(verifications.userId, userId), isPending);
  return (await db.select().from(verifications).where(theirs))[0];
}

/** Every change of a submission's state happens under its applicant's lock. */
export async function lockSubmission(work: Work, id: string): Promise<LockedSubmission> {
  const account = await lockAccount(work, found(await findSubmission(work.tx, id)).userId);
  return { account, submission: found(await findSubmission(work.tx, id)) };
}

/**
 * Changes each submission that matches, in a transaction of its own. The match is checked again
 * under the lock, so that of several processes only one makes the change.
 */
export async function changeEachSubmission(
  context: Context,
  matches: SQL | undefined,
  change: (work: Work, locked: LockedSubmission) => Promise<void>,
): Promise<void> {
  const due = await context.db.select({ id: verifications.id }).from(verifications).where(matches);
  for (const { id } of due) {
    await transact(context, async (work) => {
      const locked = await lockSubmission(work, id);
      const still = await work.tx.$count(verifications, and(eq(verifications.id, id), matches));
      if (still > 0) await change(work, locked);
    }).catch((error: unknown) => {
      const wasDeleted = error instanceof Failure && error.detail.code === 'not_found';
      if (!wasDeleted) throw error;
    });
  }
}

export async function updateSubmission(
  work: Work,
  id: string,
  change: Partial<Submission>,
): Promise<void> {
  await work.tx.update(verifications).set(change).where(eq(verifications.id, id));
  work.emit({ type: 'queue' });
}

/** A held decision on it never takes effect, since it was made on what has been replaced. */
export const markReplaced = (work: Work, id: string): Promise<void> =>
  updateSubmission(work, id, { state: 'replaced', ...NO_LEASE, ...NO_DECISION });

/** It replaces the earlier notices, which a decision that is undone and made again would revive. */
export async function tellApplicant(
  work: Work,
  { id, userId }: Submission,
  kind: NoticeKind,
): Promise<void> {
  await work.tx
    .delete(notices)
    .where(and(eq(notices.userId, userId), isNotNull(notices.verificationId)));
  await notify(work, [userId], { kind, verificationId: id });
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
 * Replaces a pending submission with one that has the edited profile, so that nobody approves
 * facts that they didn't see. It keeps the photos and the place in the queue. Returns the account's
 * `verificationId`.
 */
export async function followProfileEdit(
  work: Work,
  account: Account,
  profile: Profile,
): Promise<string | null> {
  const { tx } = work;
  const pending = await findPendingOf(tx, account.id);
  if (!pending) return account.verificationId;
  const id = randomUUID();
  await markReplaced(work, pending.id);
  await tx.insert(verifications).values({ ...pending, ...NO_LEASE, ...NO_DECISION, id, profile });
  await tx
    .update(photos)
    .set({ verificationId: id, deleteAt: photoDeadline(pending.submittedAt) })
    .where(eq(photos.verificationId, pending.id));
  return id;
}

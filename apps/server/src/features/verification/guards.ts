import { changedFields, type ErrorDetail } from '@crew-meetup/shared';
import { eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { decisions, users } from '../../db/schema';
import { Failure, found } from '../../failure';
import type { Account } from '../accounts/rows';
import { photoDeadline, type Submission } from './records';

export type Outcome = Omit<typeof decisions.$inferSelect, 'seq' | 'verificationId' | 'requestId'>;

export async function nameReviewer(
  db: Db,
  reviewerId: string | null,
  viewerId: string,
): Promise<NonNullable<ErrorDetail['reviewer']>> {
  const [reviewer] = reviewerId
    ? await db.select({ name: users.identifier }).from(users).where(eq(users.id, reviewerId))
    : [];
  return { name: reviewer?.name ?? 'a former reviewer', isYou: reviewerId === viewerId };
}

/** The decision that is stored and hasn't reached the applicant, if there is one. */
export async function findHeldOutcome(
  db: Db,
  submission: Submission,
): Promise<Outcome | undefined> {
  if (!submission.takesEffectAt) return undefined;
  const { state, reasonCode, reason, note, badgeExpires } = decisions;
  const [outcome] = await db
    .select({ state, reasonCode, reason, note, badgeExpires })
    .from(decisions)
    .where(eq(decisions.seq, found(submission.decisionSeq)));
  return outcome;
}

export async function assertReviewable(
  db: Db,
  submission: Submission,
  viewerId: string,
): Promise<void> {
  if (submission.userId === viewerId) throw new Failure('own_submission');
  const { state } = (await findHeldOutcome(db, submission)) ?? submission;
  if (state === 'replaced' || state === 'expired') throw new Failure('submission_replaced');
  if (state === 'pending') return;
  const reviewer = await nameReviewer(db, submission.reviewerId, viewerId);
  throw new Failure('already_decided', {
    message: `This submission was already ${state} by ${reviewer.name}.`,
    reviewer,
  });
}

/** A rejected renewal leaves the earlier approval standing until the badge's end. */
export const statusAfter = (
  { isRenewal }: Submission,
  state: Outcome['state'],
): Account['status'] => (state === 'approved' || isRenewal ? 'verified' : 'rejected');

/** Nothing may have moved on since, or a later approval would vouch for facts that nobody saw. */
const stillStands = (submission: Submission, account: Account): boolean =>
  (submission.state === 'approved' || submission.state === 'rejected') &&
  !submission.revoked &&
  account.verificationId === submission.id &&
  account.status === statusAfter(submission, submission.state) &&
  account.profile !== null &&
  changedFields(submission.profile, account.profile).length === 0;

/** Given that its photos are still there. */
export const canUndo = (
  submission: Submission,
  account: Account,
  viewerId: string,
  now: Date,
): boolean =>
  submission.reviewerId === viewerId &&
  photoDeadline(submission.submittedAt) > now &&
  (submission.takesEffectAt !== null || stillStands(submission, account));

import { expiryMonthProblem, limits, renewalStart, type Decision } from '@crew-meetup/shared';
import { and, eq, isNotNull, lte } from 'drizzle-orm';
import { decisions, verifications } from '../../db/schema';
import { found, invalidField } from '../../failure';
import { updateAccount } from '../accounts/rows';
import type { Context } from '../context';
import { DONE, type Handler } from '../handler';
import { logStaffAction } from '../staff-log/log';
import { later } from '../time';
import { transact, type Work } from '../transaction';
import { lapseIfBadgeEnded } from './badge-expiry';
import { assertReviewable, findHeldOutcome, statusAfter, type Outcome } from './guards';
import { giveBackLeases } from './leases';
import {
  changeEachSubmission,
  keepPhotosFrom,
  lockSubmission,
  NO_LEASE,
  tellApplicant,
  updateSubmission,
  type LockedSubmission,
  type Submission,
} from './records';

/** Logs a decision and makes it the one that stands. The applicant can't tell yet. */
export async function storeDecision(
  work: Work,
  { id, userId }: Submission,
  reviewerId: string,
  decision: Decision & Partial<Outcome> & { requestId?: string },
  action: Decision['state'] | 'revoked' = decision.state,
): Promise<Outcome> {
  const { state, reasonCode = null, reason = null, note, badgeExpires = null } = decision;
  const outcome = { state, reasonCode, reason, note: note || null, badgeExpires };
  const entry = { staffId: reviewerId, action, memberId: userId, subjectId: id };
  const seq = await logStaffAction(work, entry);
  await work.tx
    .insert(decisions)
    .values({ ...outcome, seq, verificationId: id, requestId: decision.requestId });
  await updateSubmission(work, id, { ...NO_LEASE, reviewerId, decisionSeq: seq });
  return outcome;
}

async function applyDecision(
  work: Work,
  { account, submission }: LockedSubmission,
  outcome: Outcome,
): Promise<void> {
  const { state, badgeExpires } = outcome;
  await updateSubmission(work, submission.id, {
    ...outcome,
    takesEffectAt: null,
    reviewedAt: work.now,
    badgeCheckAt: badgeExpires ? renewalStart(badgeExpires) : null,
  });
  await keepPhotosFrom(work, submission.id, work.now);
  await updateAccount(work, account.id, {
    status: statusAfter(submission, state),
    approvalId: state === 'approved' ? submission.id : account.approvalId,
  });
  await tellApplicant(work, submission, `verification_${state}`);
  if (state === 'rejected') await lapseIfBadgeEnded(work, account);
}

export const decide: Handler<'decide'> = (context, { viewer, params: { id }, body, newId }) =>
  transact(context, async (work) => {
    const locked = await lockSubmission(work, id);
    // A repeat that comes after an undo must not decide again.
    const repeated = and(eq(decisions.verificationId, id), eq(decisions.requestId, newId));
    if ((await work.tx.$count(decisions, repeated)) > 0) {
      return { ...locked.submission, ...(await findHeldOutcome(work.tx, locked.submission)) };
    }
    await assertReviewable(work.tx, locked.submission, viewer.id);
    const month = body.state === 'approved' && body.badgeExpires;
    const problem = month && expiryMonthProblem(month, work.now);
    if (problem) throw invalidField('badgeExpires', problem);

    const outcome = await storeDecision(work, locked.submission, viewer.id, {
      ...body,
      requestId: newId,
    });
    const takesEffectAt = later(work.now, limits.review.holdMs);
    if (body.hold) await updateSubmission(work, id, { takesEffectAt });
    else await applyDecision(work, locked, outcome);
    return { id, state: body.state };
  });

const applyHeldDecision = async (work: Work, locked: LockedSubmission): Promise<void> =>
  applyDecision(work, locked, found(await findHeldOutcome(work.tx, locked.submission)));

export const applyDueDecisions = (context: Context): Promise<void> =>
  changeEachSubmission(
    context,
    lte(verifications.takesEffectAt, context.clock()),
    applyHeldDecision,
  );

export const releaseLeases: Handler<'releaseLeases'> = async (context, { viewer }) => {
  await transact(context, (work) => giveBackLeases(work, viewer.id));
  const theirs = and(
    isNotNull(verifications.takesEffectAt),
    eq(verifications.reviewerId, viewer.id),
  );
  await changeEachSubmission(context, theirs, applyHeldDecision);
  return DONE;
};

import { changedFields, type Decision } from '@crew-meetup/shared';
import { and, eq } from 'drizzle-orm';
import { verifications } from '../../db/schema';
import { Failure } from '../../failure';
import { updateAccount, type Account } from '../accounts/rows';
import { withdrawMember } from '../withdrawal/withdraw-member';
import type { Handler } from '../handler';
import { notify, withdrawReviewNotices } from '../notices/notices';
import { logStaffAction } from '../staff-log/log';
import { transact, type Work } from '../transaction';
import { assertReviewable } from './guards';
import { takeLease } from './leases';
import {
  keepPhotosFrom,
  lockSubmission,
  NO_LEASE,
  photoDeadline,
  updateSubmission,
  type Submission,
} from './records';

const STATUS_AFTER = { approved: 'verified', rejected: 'rejected' } as const;

async function recordDecision(
  work: Work,
  { id, userId }: Submission,
  reviewerId: string,
  decision: Decision,
  action: Decision['state'] | 'revoked' = decision.state,
): Promise<void> {
  await updateSubmission(work, id, {
    ...NO_LEASE,
    ...decision,
    reviewerId,
    reviewedAt: work.now,
    revoked: action === 'revoked',
  });
  await logStaffAction(work, { staffId: reviewerId, action, memberId: userId, subjectId: id });
  await notify(work, [userId], { kind: `verification_${decision.state}`, verificationId: id });
}

export const decide: Handler<'decide'> = (context, { viewer, params: { id }, body }) =>
  transact(context, async (work) => {
    const { account, submission } = await lockSubmission(work, id);
    await assertReviewable(work.tx, submission, viewer.id);
    await updateAccount(work, account.id, {
      status: STATUS_AFTER[body.state],
      approvalId: body.state === 'approved' ? id : account.approvalId,
    });
    await recordDecision(work, submission, viewer.id, body);
    await keepPhotosFrom(work, id, work.now);
    return { id, state: body.state };
  });

/** Nothing may have moved on since, or a later approval would vouch for facts that nobody saw. */
const stillStands = (submission: Submission, account: Account): boolean =>
  (submission.state === 'approved' || submission.state === 'rejected') &&
  !submission.revoked &&
  account.verificationId === submission.id &&
  account.status === STATUS_AFTER[submission.state] &&
  account.profile !== null &&
  changedFields(submission.profile, account.profile).length === 0;

export const undoDecision: Handler<'undoDecision'> = (context, { viewer, params: { id } }) =>
  transact(context, async (work) => {
    const { account, submission } = await lockSubmission(work, id);
    const undoable =
      submission.reviewerId === viewer.id &&
      stillStands(submission, account) &&
      photoDeadline(submission.submittedAt) > work.now &&
      (await keepPhotosFrom(work, id, submission.submittedAt)) > 0;
    if (!undoable) throw new Failure('cannot_undo');

    await withdrawMember(work, account);
    await withdrawReviewNotices(work, account.id, id);
    await updateAccount(work, account.id, {
      status: 'pending',
      approvalId:
        submission.state === 'approved' ? submission.previousApprovalId : account.approvalId,
    });
    const undecided = { reason: null, note: null, reviewerId: null, reviewedAt: null };
    await updateSubmission(work, id, { state: 'pending', ...undecided });
    const entry = { staffId: viewer.id, memberId: account.id, subjectId: id };
    await logStaffAction(work, { ...entry, action: 'undone' });
    return takeLease(work, viewer.id, id);
  });

export const revokeApproval: Handler<'revokeApproval'> = (context, { viewer, params, body }) =>
  transact(context, async (work) => {
    const { id } = params;
    const { account, submission } = await lockSubmission(work, id);
    if (account.id === viewer.id) throw new Failure('own_submission');
    if (account.approvalId !== id) throw new Failure('cannot_revoke');

    await withdrawMember(work, account);
    await withdrawReviewNotices(work, account.id, id);
    // A change that is waiting for review stays in the queue, with no approval to fall back on.
    await work.tx
      .update(verifications)
      .set({ previousApprovalId: null })
      .where(and(eq(verifications.userId, account.id), eq(verifications.previousApprovalId, id)));
    await updateAccount(work, account.id, {
      approvalId: null,
      ...(account.status !== 'pending' && { status: 'rejected', verificationId: id }),
    });
    await recordDecision(work, submission, viewer.id, { state: 'rejected', ...body }, 'revoked');
    return { id, state: 'rejected' };
  });

import { and, eq } from 'drizzle-orm';
import { verifications } from '../../db/schema';
import { Failure } from '../../failure';
import { updateAccount } from '../accounts/rows';
import type { Handler } from '../handler';
import { logStaffAction } from '../staff-log/log';
import { transact, type Work } from '../transaction';
import { withdrawMember } from '../withdrawal/withdraw-member';
import { storeDecision } from './decisions';
import { canUndo } from './guards';
import { takeLease } from './leases';
import {
  findPendingOf,
  keepPhotosFrom,
  lockSubmission,
  NO_DECISION,
  tellApplicant,
  updateSubmission,
  type LockedSubmission,
} from './records';

/** Puts the account back as it was while the submission waited. */
async function returnToWaiting(
  work: Work,
  { account, submission }: LockedSubmission,
): Promise<void> {
  const { state, isRenewal, previousApprovalId } = submission;
  const approvalId = state === 'approved' ? previousApprovalId : account.approvalId;
  if (!isRenewal) await withdrawMember(work, account);
  await updateAccount(work, account.id, { status: isRenewal ? 'verified' : 'pending', approvalId });
  // Its badge may have ended while the undone approval stood in its place.
  if (approvalId) await updateSubmission(work, approvalId, { badgeCheckAt: work.now });
}

export const undoDecision: Handler<'undoDecision'> = (context, { viewer, params: { id } }) =>
  transact(context, async (work) => {
    const locked = await lockSubmission(work, id);
    const { account, submission } = locked;
    const isUndoable =
      canUndo(submission, account, viewer.id, work.now) &&
      (await keepPhotosFrom(work, id, submission.submittedAt)) > 0;
    if (!isUndoable) throw new Failure('cannot_undo');

    if (!submission.takesEffectAt) await returnToWaiting(work, locked);
    await updateSubmission(work, id, { state: 'pending', ...NO_DECISION });
    const entry = { staffId: viewer.id, memberId: account.id, subjectId: id };
    await logStaffAction(work, { ...entry, action: 'undone' });
    return takeLease(context, work, viewer.id, id);
  });

export const revokeApproval: Handler<'revokeApproval'> = (context, { viewer, params, body }) =>
  transact(context, async (work) => {
    const { id } = params;
    const { account, submission } = await lockSubmission(work, id);
    if (account.id === viewer.id) throw new Failure('own_submission');
    if (account.approvalId !== id) throw new Failure('cannot_revoke');

    await withdrawMember(work, account);
    await work.tx
      .update(verifications)
      .set({ previousApprovalId: null })
      .where(and(eq(verifications.userId, account.id), eq(verifications.previousApprovalId, id)));
    // Photos that are waiting stay in the queue. A held decision on them was made without this news.
    const pending = await findPendingOf(work.tx, account.id);
    if (pending) await updateSubmission(work, pending.id, { ...NO_DECISION, isRenewal: false });
    await updateAccount(work, account.id, {
      approvalId: null,
      status: pending ? 'pending' : 'rejected',
      verificationId: pending?.id ?? id,
    });
    const rejection = { ...body, state: 'rejected' } as const;
    const outcome = await storeDecision(work, submission, viewer.id, rejection, 'revoked');
    await updateSubmission(work, id, { ...outcome, revoked: true, reviewedAt: work.now });
    await tellApplicant(work, submission, 'verification_revoked');
    return { id, state: 'rejected' };
  });

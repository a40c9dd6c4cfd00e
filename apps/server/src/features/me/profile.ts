import { changedFields, needsReview, withReviewedFacts } from '@crew-meetup/shared';
import { Failure, found } from '../../failure';
import type { Handler } from '../handler';
import { transact } from '../transaction';
import { findSubmission, followProfileEdit } from '../verification/records';
import { restorableApprovalId } from '../verification/standing';
import { readMe } from './me';
import { lockAccount, updateAccount } from '../accounts/rows';
import { checkProfile } from '../accounts/check-profile';

export const putProfile: Handler<'putProfile'> = async (context, { viewer, body }) => {
  await transact(context, async (work) => {
    const account = await lockAccount(work, viewer.id);
    const { status, profile: before } = account;
    const profile = checkProfile(body, work.now, before);
    if (before && changedFields(before, profile).length === 0) return;
    if (before && status === 'verified' && needsReview(before, profile)) {
      throw new Failure('needs_review');
    }
    await updateAccount(work, viewer.id, {
      profile,
      ...(!before && { rulesAcceptedAt: work.now }),
      verificationId: await followProfileEdit(work, account, profile),
    });
  });
  return readMe(context, viewer.id);
};

export const restoreProfile: Handler<'restoreProfile'> = async (context, { viewer }) => {
  await transact(context, async (work) => {
    const account = await lockAccount(work, viewer.id);
    const approvalId = restorableApprovalId(account);
    if (!approvalId) throw new Failure('nothing_to_restore');
    const approval = found(await findSubmission(work.tx, approvalId));
    await updateAccount(work, viewer.id, {
      profile: withReviewedFacts(found(account.profile), approval.profile),
      status: 'verified',
      verificationId: approvalId,
    });
  });
  return readMe(context, viewer.id);
};

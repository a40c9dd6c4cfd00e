import { badgeEnd, isRenewalOpen, renewalStart } from '@crew-meetup/shared';
import { lte } from 'drizzle-orm';
import { verifications } from '../../db/schema';
import { updateAccount, type Account } from '../accounts/rows';
import type { Context } from '../context';
import type { Work } from '../transaction';
import { withdrawMember } from '../withdrawal/withdraw-member';
import {
  changeEachSubmission,
  findPendingOf,
  findSubmission,
  tellApplicant,
  updateSubmission,
  type LockedSubmission,
} from './records';

/** Waiting photos of a new badge put this off, so whatever ends their wait calls it again. */
export async function lapseIfBadgeEnded(work: Work, account: Account): Promise<void> {
  const approval = account.approvalId ? await findSubmission(work.tx, account.approvalId) : null;
  if (!approval?.badgeExpires || badgeEnd(approval.badgeExpires) > work.now) return;
  // Someone whose change is under review, or was rejected, has only the way back to lose.
  if (account.status !== 'verified') return updateAccount(work, account.id, { approvalId: null });
  if (await findPendingOf(work.tx, account.id)) return;
  await withdrawMember(work, account);
  await updateAccount(work, account.id, { approvalId: null, status: 'unverified' });
  await tellApplicant(work, approval, 'badge_expired');
}

async function checkBadge(work: Work, locked: LockedSubmission): Promise<void> {
  const { account, submission: approval } = locked;
  const month = account.approvalId === approval.id ? approval.badgeExpires : null;
  const ahead = month ? [renewalStart(month), badgeEnd(month)].filter((at) => at > work.now) : [];
  await updateSubmission(work, approval.id, { badgeCheckAt: ahead[0] ?? null });
  const isAsked =
    isRenewalOpen(month, work.now) &&
    account.status === 'verified' &&
    account.verificationId === approval.id;
  if (isAsked) await tellApplicant(work, approval, 'badge_expiring');
  else await lapseIfBadgeEnded(work, account);
}

export const checkBadges = (context: Context): Promise<void> =>
  changeEachSubmission(context, lte(verifications.badgeCheckAt, context.clock()), checkBadge);

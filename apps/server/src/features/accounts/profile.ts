import {
  birthDateProblem,
  changedFields,
  needsReview,
  problems,
  type Profile,
} from '@crew-meetup/shared';
import { airlineByCode } from '@crew-meetup/shared/airlines';
import { Failure, found, invalidField } from '../../failure';
import type { Handler } from '../handler';
import { announceHangsOf } from '../hangs/departures';
import { announcePresence } from '../presence/presence';
import { knownAirport } from '../presence/whereabouts';
import { transact } from '../transaction';
import { findSubmission, replaceSnapshot } from '../verification/records';
import { readMe, restorableApprovalId } from './me';
import { lockAccount, updateAccount } from './rows';

/** The checks that need the date or the reference lists, which the schema lacks. */
export function checkProfile(profile: Profile, now: Date): void {
  const problem = birthDateProblem(profile.birthDate, now);
  if (problem === 'under_18') {
    throw new Failure('under_18', { fields: { birthDate: problems.under_18 } });
  }
  if (problem) throw invalidField('birthDate', problem);
  if (!airlineByCode(profile.airlineCode)) throw invalidField('airlineCode', 'airline_required');
  knownAirport(profile.homeBaseIata, 'homeBaseIata');
}

export const putProfile: Handler<'putProfile'> = async (context, { viewer, body: profile }) => {
  checkProfile(profile, context.clock());
  await transact(context, async (work) => {
    const { status, profile: before, verificationId } = await lockAccount(work, viewer.id);
    if (before && changedFields(before, profile).length === 0) return;
    if (before && status === 'verified' && needsReview(before, profile)) {
      throw new Failure('needs_review');
    }
    await updateAccount(work, viewer.id, {
      profile,
      verificationId:
        status === 'pending'
          ? await replaceSnapshot(work, found(verificationId), profile)
          : verificationId,
    });
    await announcePresence(work, viewer.id);
    await announceHangsOf(work, viewer.id);
  });
  return readMe(context, viewer.id);
};

export const restoreProfile: Handler<'restoreProfile'> = async (context, { viewer }) => {
  await transact(context, async (work) => {
    const approvalId = restorableApprovalId(await lockAccount(work, viewer.id));
    if (!approvalId) throw new Failure('nothing_to_restore');
    const { profile } = found(await findSubmission(work.tx, approvalId));
    await updateAccount(work, viewer.id, {
      profile,
      status: 'verified',
      verificationId: approvalId,
    });
  });
  return readMe(context, viewer.id);
};

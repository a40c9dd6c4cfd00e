import { wholeYearsOld, type ReviewItem } from '@crew-meetup/shared';
import { and, desc, eq, lt, ne } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../../db/database';
import { users, verifications } from '../../db/schema';
import { Failure, found } from '../../failure';
import type { Context } from '../context';
import type { Handler } from '../handler';
import { findHeldOutcome, nameReviewer } from './guards';
import { findAirlineNote, readSkipNotes } from './notes';
import { toQueueEntry } from './queue';
import { toAttempt } from './records';
import { readRisks } from './warnings';

const EARLIER_ATTEMPTS_SHOWN = 10;
const approval = alias(verifications, 'approval');

/** Everything that the desk shows besides the photos. */
export async function readReviewItem(
  { keys, clock }: Context,
  db: Db,
  reviewerId: string,
  id: string,
): Promise<ReviewItem> {
  const now = clock();
  const [row] = await db
    .select({
      submission: verifications,
      holderName: users.identifier,
      approvedProfile: approval.profile,
    })
    .from(verifications)
    .leftJoin(users, eq(users.id, verifications.leasedBy))
    .leftJoin(approval, eq(approval.id, verifications.previousApprovalId))
    .where(eq(verifications.id, id));
  const { submission, holderName, approvedProfile } = found(row);
  const { userId, profile } = submission;
  if (userId === reviewerId) throw new Failure('own_submission');
  const earlierAttempts = await db
    .select()
    .from(verifications)
    .where(
      and(
        eq(verifications.userId, userId),
        lt(verifications.seq, submission.seq),
        ne(verifications.state, 'replaced'),
      ),
    )
    .orderBy(desc(verifications.seq))
    .limit(EARLIER_ATTEMPTS_SHOWN);
  const risks = await readRisks(db, keys, userId);
  return {
    ...toAttempt({ ...submission, ...(await findHeldOutcome(db, submission)) }),
    ...toQueueEntry(submission, holderName, reviewerId, now),
    ...risks,
    memberId: userId,
    age: wholeYearsOld(profile.birthDate, now),
    approvedProfile,
    earlierAttempts: earlierAttempts.map(toAttempt),
    photoOnAnotherAccount: risks.warnings.includes('same_photo'),
    airlineNote: await findAirlineNote(db, profile.airlineCode),
    skipNotes: await readSkipNotes(db, submission),
    decidedBy: submission.reviewerId
      ? await nameReviewer(db, submission.reviewerId, reviewerId)
      : null,
    takesEffectAt: submission.takesEffectAt?.toISOString() ?? null,
  };
}

export const getSubmission: Handler<'getSubmission'> = (context, { viewer, params }) =>
  readReviewItem(context, context.db, viewer.id, params.id);

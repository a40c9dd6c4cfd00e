import { wholeYearsOld, type QueueEntry, type ReviewItem } from '@crew-meetup/shared';
import { and, asc, desc, eq, gt, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Db } from '../../db/database';
import { users, verifications } from '../../db/schema';
import { found } from '../../failure';
import type { Handler } from '../handler';
import { bySeq, PAGE_AND_ONE, toPage } from '../paging';
import { isPending, type Submission } from './records';

const EARLIER_ATTEMPTS_SHOWN = 10;

function toEntry(
  submission: Submission,
  holderName: string | null,
  reviewerId: string,
  now: Date,
): QueueEntry {
  const { leaseEndsAt, leasedBy } = submission;
  return {
    id: submission.id,
    submittedAt: submission.submittedAt.toISOString(),
    profile: submission.profile,
    isReverification: submission.previousApprovalId !== null,
    isResubmission: submission.isResubmission,
    isOwn: submission.userId === reviewerId,
    heldBy:
      holderName && leaseEndsAt && leaseEndsAt > now
        ? { name: holderName, isYou: leasedBy === reviewerId, until: leaseEndsAt.toISOString() }
        : null,
  };
}

const toAttempt = (submission: Submission): ReviewItem['earlierAttempts'][number] => ({
  ...submission,
  submittedAt: submission.submittedAt.toISOString(),
  reviewedAt: submission.reviewedAt?.toISOString() ?? null,
});

export const listQueue: Handler<'listQueue'> = async ({ db, clock }, { viewer, query }) => {
  const now = clock();
  const rows = await db
    .select({ seq: verifications.seq, submission: verifications, holderName: users.identifier })
    .from(verifications)
    .leftJoin(users, eq(users.id, verifications.leasedBy))
    .where(and(isPending, gt(verifications.seq, query.cursor ?? 0)))
    .orderBy(asc(verifications.seq))
    .limit(PAGE_AND_ONE);
  const [oldest] = await db
    .select({ submittedAt: verifications.submittedAt })
    .from(verifications)
    .where(isPending)
    .orderBy(asc(verifications.seq))
    .limit(1);
  return {
    ...toPage(rows, bySeq, (row) => toEntry(row.submission, row.holderName, viewer.id, now)),
    total: await db.$count(verifications, isPending),
    oldestSubmittedAt: oldest?.submittedAt.toISOString() ?? null,
  };
};

const approval = alias(verifications, 'approval');

const photoOnAnotherAccount = sql<boolean>`exists (
  select from photos own
  join photos twin on twin.fingerprint = own.fingerprint
  join verifications other on other.id = twin.verification_id
  where own.verification_id = ${verifications.id} and other.user_id <> ${verifications.userId})`;

/** Everything that the review screen shows besides the photos. */
export async function readReviewItem(
  db: Db,
  id: string,
  reviewerId: string,
  now: Date,
): Promise<ReviewItem> {
  const [row] = await db
    .select({
      submission: verifications,
      holderName: users.identifier,
      approvedProfile: approval.profile,
      photoOnAnotherAccount,
    })
    .from(verifications)
    .leftJoin(users, eq(users.id, verifications.leasedBy))
    .leftJoin(approval, eq(approval.id, verifications.previousApprovalId))
    .where(eq(verifications.id, id));
  const { submission, holderName, ...checks } = found(row);
  const earlierAttempts = await db
    .select()
    .from(verifications)
    .where(
      and(
        eq(verifications.userId, submission.userId),
        ne(verifications.id, id),
        ne(verifications.state, 'replaced'),
      ),
    )
    .orderBy(desc(verifications.seq))
    .limit(EARLIER_ATTEMPTS_SHOWN);
  return {
    ...toAttempt(submission),
    ...toEntry(submission, holderName, reviewerId, now),
    ...checks,
    age: wholeYearsOld(submission.profile.birthDate, now),
    earlierAttempts: earlierAttempts.map(toAttempt),
  };
}

import type { QueueEntry } from '@crew-meetup/shared';
import { and, asc, count, desc, eq, gt, min } from 'drizzle-orm';
import { minBy, sumBy } from 'es-toolkit';
import { users, verifications } from '../../db/schema';
import type { Handler } from '../handler';
import { bySeq, PAGE_AND_ONE, toPage } from '../paging';
import { isInQueue, isOfAirline, submittedAirline, type Submission } from './records';

export function toQueueEntry(
  submission: Submission,
  holderName: string | null,
  reviewerId: string,
  now: Date,
): QueueEntry {
  const { leaseEndsAt, leasedBy, isRenewal } = submission;
  return {
    id: submission.id,
    submittedAt: submission.submittedAt.toISOString(),
    profile: submission.profile,
    isReverification: submission.previousApprovalId !== null && !isRenewal,
    isRenewal,
    isResubmission: submission.isResubmission,
    isOwn: submission.userId === reviewerId,
    heldBy:
      holderName && leaseEndsAt && leaseEndsAt > now && submission.userId !== reviewerId
        ? { name: holderName, isYou: leasedBy === reviewerId, until: leaseEndsAt.toISOString() }
        : null,
  };
}

export const listQueue: Handler<'listQueue'> = async ({ db, clock }, { viewer, query }) => {
  const now = clock();
  const rows = await db
    .select({ seq: verifications.seq, submission: verifications, holderName: users.identifier })
    .from(verifications)
    .leftJoin(users, eq(users.id, verifications.leasedBy))
    .where(and(isInQueue, isOfAirline(query.airline), gt(verifications.seq, query.cursor ?? 0)))
    .orderBy(asc(verifications.seq))
    .limit(PAGE_AND_ONE);
  const airlines = await db
    .select({
      airlineCode: submittedAirline,
      count: count(),
      oldest: min(verifications.submittedAt),
    })
    .from(verifications)
    .where(isInQueue)
    .groupBy(submittedAirline)
    .orderBy(desc(count()), submittedAirline);
  const listed = airlines.filter(
    ({ airlineCode }) => airlineCode === (query.airline ?? airlineCode),
  );
  return {
    ...toPage(rows, bySeq, (row) => toQueueEntry(row.submission, row.holderName, viewer.id, now)),
    total: sumBy(listed, (airline) => airline.count),
    oldestSubmittedAt: minBy(listed, ({ oldest }) => Number(oldest))?.oldest?.toISOString() ?? null,
    airlines,
  };
};

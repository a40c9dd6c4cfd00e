import { DAY_MS, limits, type VerificationStanding } from '@crew-meetup/shared';
import { and, desc, eq, gt, inArray, not, or, sql } from 'drizzle-orm';
import { median, uniqBy } from 'es-toolkit';
import type { Db } from '../../db/database';
import { prepare } from '../../db/prepared';
import { verifications } from '../../db/schema';
import type { Account } from '../accounts/rows';
import { earlier, later } from '../time';
import { toAttempt } from './records';

const RECENT_DECISIONS = { count: 50, withinMs: 30 * DAY_MS };

export const restorableApprovalId = ({ status, approvalId }: Account): string | null =>
  status === 'rejected' || status === 'unverified' ? approvalId : null;

const selectSubmissions = prepare('submissions_for_standing', (db) =>
  db
    .select()
    .from(verifications)
    .where(
      and(
        eq(verifications.userId, sql.placeholder('id')),
        or(
          inArray(verifications.id, [
            sql.placeholder('verificationId'),
            sql.placeholder('approvalId'),
          ]),
          sql`${verifications.submittedAt} > ${sql.placeholder('dayAgo')}`,
        ),
      ),
    )
    .orderBy(desc(verifications.seq)),
);

async function usualWaitSeconds(db: Db, now: Date): Promise<number | null> {
  const { submittedAt, reviewedAt, revoked } = verifications;
  const decided = await db
    .select({ submittedAt, reviewedAt })
    .from(verifications)
    .where(and(gt(reviewedAt, earlier(now, RECENT_DECISIONS.withinMs)), not(revoked)))
    .orderBy(desc(reviewedAt))
    .limit(RECENT_DECISIONS.count);
  const waits = decided.map((row) => Number(row.reviewedAt) - Number(row.submittedAt));
  return waits.length > 0 ? Math.round(median(waits) / 1000) : null;
}

export async function readVerificationStanding(
  db: Db,
  account: Account,
  now: Date,
): Promise<VerificationStanding> {
  const { id, verificationId, approvalId } = account;
  const dayAgo = earlier(now, DAY_MS);
  const rows = await selectSubmissions(db, {
    id,
    verificationId,
    approvalId,
    dayAgo: dayAgo.toISOString(),
  });
  const latest = rows.find((row) => row.id === verificationId);
  // A profile edit's replacement shares its original's `seq`, and doesn't count.
  const today = uniqBy(rows, ({ seq }) => seq).filter(({ submittedAt }) => submittedAt > dayAgo);
  const oldestCounted = today[limits.review.submissionsPerDay - 1];
  return {
    verification: latest ? toAttempt(latest) : null,
    canRestoreProfile: restorableApprovalId(account) !== null,
    badgeExpires: rows.find((row) => row.id === approvalId)?.badgeExpires ?? null,
    usualWaitSeconds: latest?.state === 'pending' ? await usualWaitSeconds(db, now) : null,
    submissionsLeft: Math.max(0, limits.review.submissionsPerDay - today.length),
    nextSubmissionAt: oldestCounted ? later(oldestCounted.submittedAt, DAY_MS).toISOString() : null,
  };
}

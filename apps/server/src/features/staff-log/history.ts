import { and, desc, eq, lt, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isPhotoView, staffLog, users, verifications } from '../../db/schema';
import type { Handler } from '../handler';
import { bySeq, PAGE_AND_ONE, toPage } from '../paging';

const FILTERS = { views: isPhotoView, decisions: sql`not (${isPhotoView})` };
const staff = alias(users, 'staff');

export const listHistory: Handler<'listHistory'> = async ({ db }, { viewer, query }) => {
  const { id, reason, reviewedAt } = verifications;
  const rows = await db
    .select({
      seq: staffLog.seq,
      at: staffLog.at,
      action: staffLog.action,
      memberId: staffLog.memberId,
      staffName: staff.identifier,
      profile: users.profile,
      approvalId: users.approvalId,
      submission: { id, reason, reviewedAt },
    })
    .from(staffLog)
    .leftJoin(staff, eq(staff.id, staffLog.staffId))
    .leftJoin(users, eq(users.id, staffLog.memberId))
    .leftJoin(verifications, eq(verifications.id, staffLog.subjectId))
    .where(
      and(
        query.only && FILTERS[query.only],
        query.cursor === undefined ? undefined : lt(staffLog.seq, query.cursor),
      ),
    )
    .orderBy(desc(staffLog.seq))
    .limit(PAGE_AND_ONE);

  return toPage(rows, bySeq, ({ seq, at, action, submission, ...row }) => {
    // The submission holds only its latest decision; this entry may have been undone since.
    const stands = submission?.reviewedAt?.getTime() === at.getTime();
    const gaveReason = action === 'rejected' || action === 'revoked';
    return {
      id: String(seq),
      at: at.toISOString(),
      action,
      staffName: row.staffName,
      memberName: row.profile?.displayName ?? null,
      verificationId: submission?.id ?? null,
      reason: stands && gaveReason ? submission.reason : null,
      canRevoke:
        stands &&
        action === 'approved' &&
        row.approvalId === submission.id &&
        row.memberId !== viewer.id,
    };
  });
};

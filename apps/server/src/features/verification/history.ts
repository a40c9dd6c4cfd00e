import { DAY_MS, type HistoryEntry, type Profile } from '@crew-meetup/shared';
import { and, desc, eq, gte, inArray, lt, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { decisions, isPhotoView, staffLog, users, verifications } from '../../db/schema';
import type { Context } from '../context';
import type { Handler } from '../handler';
import { bySeq, PAGE_AND_ONE, toPage } from '../paging';
import { earlier } from '../time';
import { canUndo } from './guards';
import { explanationOf, hasPhotosAt } from './records';

const OWN_DECISIONS_LISTED = 10;
const KINDS = { views: isPhotoView, decisions: sql`not (${isPhotoView})` };
const staff = alias(users, 'staff');

/** A moderation entry has no submission of its own, so it takes the one that was current then. */
const profileAsReviewed = sql<Profile | null>`coalesce(
  ${verifications.profile},
  (select sent.profile from verifications sent
    where sent.user_id = ${staffLog.memberId} and sent.submitted_at <= ${staffLog.at}
    order by sent.seq desc, sent.state = 'replaced' limit 1),
  ${users.profile})`;

/**
 * The first half lets an index find a rare airline's few members. Without `coalesce`, the planner
 * takes the second to be rare too, and sorts all of a common airline's entries.
 */
const isAboutAirline = (airlineCode: string): SQL => sql`
  ${staffLog.memberId} in (
    select sent.user_id from verifications sent where sent.profile->>'airlineCode' = ${airlineCode})
  and coalesce(${profileAsReviewed}->>'airlineCode' = ${airlineCode}, false)`;

/** Newest first. Staff are members too, and never read what is logged about themselves. */
export async function readHistory(
  { db, clock }: Context,
  viewerId: string,
  where: SQL | undefined,
  limit: number,
): Promise<(HistoryEntry & { seq: number })[]> {
  const now = clock();
  const rows = await db
    .select({
      entry: staffLog,
      staffName: staff.identifier,
      member: profileAsReviewed,
      account: users,
      submission: verifications,
      decision: decisions,
      hasPhotos: hasPhotosAt(now),
    })
    .from(staffLog)
    .leftJoin(staff, eq(staff.id, staffLog.staffId))
    .leftJoin(users, eq(users.id, staffLog.memberId))
    .leftJoin(verifications, eq(verifications.id, staffLog.subjectId))
    .leftJoin(decisions, eq(decisions.seq, staffLog.seq))
    .where(and(where, sql`${staffLog.memberId} is distinct from ${viewerId}`))
    .orderBy(desc(staffLog.seq))
    .limit(limit);

  return rows.map(({ entry, staffName, member, account, submission, decision, hasPhotos }) => {
    const stands = account !== null && submission?.decisionSeq === entry.seq;
    return {
      ...entry,
      ...explanationOf(decision),
      id: String(entry.seq),
      at: entry.at.toISOString(),
      staffName,
      member,
      memberName: member?.displayName ?? null,
      verificationId: submission?.id ?? null,
      note: decision?.note ?? null,
      badgeExpires: decision?.badgeExpires ?? null,
      takesEffectAt: (stands && submission.takesEffectAt?.toISOString()) || null,
      stands,
      canUndo: stands && hasPhotos && canUndo(submission, account, viewerId, now),
      canRevoke: stands && account.approvalId === submission.id,
    };
  });
}

export const listHistory: Handler<'listHistory'> = async (context, { viewer, query }) => {
  const { only, action, airline, reviewer, since, before, cursor } = query;
  const wanted = and(
    only && KINDS[only],
    action && eq(staffLog.action, action),
    airline ? isAboutAirline(airline) : undefined,
    reviewer ? eq(staffLog.staffId, reviewer) : undefined,
    since && gte(staffLog.at, since),
    before && lt(staffLog.at, before),
    cursor === undefined ? undefined : lt(staffLog.seq, cursor),
  );
  return toPage(await readHistory(context, viewer.id, wanted, PAGE_AND_ONE), bySeq, (row) => row);
};

export const listOwnDecisions: Handler<'listOwnDecisions'> = async (context, { viewer }) => {
  const recent = and(
    KINDS.decisions,
    eq(staffLog.staffId, viewer.id),
    gte(staffLog.at, earlier(context.clock(), DAY_MS)),
    inArray(staffLog.action, ['approved', 'rejected']),
    eq(verifications.decisionSeq, staffLog.seq),
  );
  const items = await readHistory(context, viewer.id, recent, OWN_DECISIONS_LISTED);
  return { items, nextCursor: null };
};

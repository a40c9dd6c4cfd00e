import type { StaffAction } from '@crew-meetup/shared';
import { and, eq, inArray, isNull, notInArray, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { omit } from 'es-toolkit';
import {
  blocks,
  comments,
  hangMembers,
  hangMessages,
  hangs,
  notices,
  posts,
  presence,
  purchases,
  reports,
  sessions,
  shownHangs,
  shownWritings,
  staffLog,
  users,
} from '../../db/schema';
import { found } from '../../failure';
import type { Handler } from '../handler';
import { exportSubmissions } from '../verification/own-data';

/** A dismissal would tell of a report, and review decisions come with their submissions. */
const DISCLOSED_ACTIONS: StaffAction[] = ['hid', 'unhid', 'suspended', 'lifted'];

export const exportData: Handler<'exportData'> = async ({ db, clock }, { viewer }) => {
  /** Every column but those left out, which are secrets, others' data or internal counters. */
  async function own<Table extends PgTable>(
    table: Table,
    owner: PgColumn,
    leftOut: (keyof Table['$inferSelect'] & string)[] = [],
    only?: SQL,
  ): Promise<Record<string, unknown>[]> {
    const rows = await db
      .select()
      .from<PgTable>(table)
      .where(and(eq(owner, viewer.id), only));
    return rows.map((row) => omit(row, leftOut));
  }

  const seats = await own(hangMembers, hangMembers.userId);
  return {
    exportedAt: clock().toISOString(),
    account: found((await own(users, users.id))[0]),
    sessions: await own(sessions, sessions.userId, ['tokenHash']),
    presence: await own(presence, presence.userId),
    verifications: await exportSubmissions(db, viewer.id),
    purchases: await own(purchases, purchases.userId),
    hostedHangs: await own(hangs, hangs.hostId, ['lastSeq']),
    seats,
    // A row for a hang that they are still in could tell of a block.
    leftHangs: await own(
      shownHangs,
      shownHangs.userId,
      ['heading', 'messageSeqs'],
      notInArray(
        shownHangs.hangId,
        seats.map(({ hangId }) => String(hangId)),
      ),
    ),
    messages: await own(hangMessages, hangMessages.userId),
    posts: await own(posts, posts.authorId, ['seq']),
    comments: await own(comments, comments.authorId, ['seq']),
    shownWritings: await own(shownWritings, shownWritings.userId),
    notices: await own(notices, notices.userId, ['seq', 'guestId', 'hangTitle']),
    blocks: await own(
      blocks,
      blocks.blockerId,
      ['seq', 'blockedAsShown', 'copyOf'],
      isNull(blocks.copyOf),
    ),
    reports: await own(reports, reports.reporterId, ['seq', 'authorId', 'snapshot', 'state']),
    staffActions: await own(
      staffLog,
      staffLog.memberId,
      ['seq', 'staffId', 'subjectId'],
      inArray(staffLog.action, DISCLOSED_ACTIONS),
    ),
  };
};

import { limits, type Notice } from '@crew-meetup/shared';
import { and, desc, eq, inArray, isNull, lt, lte, not, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { hangs, notices, verifications } from '../../db/schema';
import type { Context } from '../context';
import { DONE, type Handler } from '../handler';
import { bySeq, PAGE_AND_ONE, toPage } from '../paging';
import { earlier } from '../time';
import { type Work } from '../transaction';

type NoticeSubject = Pick<typeof notices.$inferInsert, 'kind' | 'hangId' | 'verificationId'>;

/** Stored first, so that someone whose app is closed gets it on the next open. */
export async function notify(work: Work, userIds: string[], subject: NoticeSubject): Promise<void> {
  if (userIds.length === 0) return;
  const stored = await work.tx
    .insert(notices)
    .values(userIds.map((userId) => ({ ...subject, userId, createdAt: work.now })))
    .returning({ noticeId: notices.id, userId: notices.userId });
  for (const notice of stored) work.emit({ type: 'notice', ...notice });
}

export async function withdrawReviewNotices(
  { tx }: Work,
  userId: string,
  verificationId: string,
): Promise<void> {
  await tx
    .delete(notices)
    .where(and(eq(notices.userId, userId), eq(notices.verificationId, verificationId)));
}

async function selectNotices(db: Db, where?: SQL): Promise<(Notice & { seq: number })[]> {
  const rows = await db
    .select({ notice: notices, hangTitle: hangs.title, reason: verifications.reason })
    .from(notices)
    .leftJoin(hangs, and(eq(hangs.id, notices.hangId), not(hangs.hidden)))
    .leftJoin(verifications, eq(verifications.id, notices.verificationId))
    .where(where)
    .orderBy(desc(notices.seq))
    .limit(PAGE_AND_ONE);
  return rows.map(({ notice, ...subject }) => ({
    ...notice,
    ...subject,
    createdAt: notice.createdAt.toISOString(),
    readAt: notice.readAt?.toISOString() ?? null,
  }));
}

export const findNotice = async (db: Db, id: string): Promise<Notice | undefined> =>
  (await selectNotices(db, eq(notices.id, id)))[0];

export const listNotices: Handler<'listNotices'> = async ({ db }, { viewer, query }) => {
  const older = query.cursor === undefined ? undefined : lt(notices.seq, query.cursor);
  const rows = await selectNotices(db, and(eq(notices.userId, viewer.id), older));
  return toPage(rows, bySeq, (notice) => notice);
};

export const readNotices: Handler<'readNotices'> = async ({ db, clock }, { viewer, body }) => {
  await db
    .update(notices)
    .set({ readAt: clock() })
    .where(
      and(eq(notices.userId, viewer.id), inArray(notices.id, body.ids), isNull(notices.readAt)),
    );
  return DONE;
};

export async function sweepNotices({ db, clock }: Context): Promise<void> {
  await db.delete(notices).where(lte(notices.createdAt, earlier(clock(), limits.noticeKeptMs)));
}

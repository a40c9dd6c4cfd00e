import type { NoticeKind } from '@crew-meetup/shared';
import { and, eq, inArray, isNull, not, type SQL } from 'drizzle-orm';
import { notices } from '../../db/schema';
import { DONE, type Handler } from '../handler';
import { transact, type Work } from '../transaction';

/** The member's other devices hear of it. */
async function updateOwn(
  work: Work,
  userId: string,
  change: Partial<typeof notices.$inferInsert>,
  which?: SQL,
): Promise<void> {
  const changed = await work.tx
    .update(notices)
    .set(change)
    .where(and(eq(notices.userId, userId), which))
    .returning({ id: notices.id });
  if (changed.length > 0) work.emit({ type: 'notices', userIds: [userId] });
}

const markRead = (work: Work, userId: string, which: SQL): Promise<void> =>
  updateOwn(work, userId, { readAt: work.now, sendAt: null }, and(which, isNull(notices.readAt)));

export const readNotices: Handler<'readNotices'> = (context, { viewer, body }) =>
  transact(context, async (work) => {
    await markRead(work, viewer.id, inArray(notices.id, body.ids));
    return DONE;
  });

export const dismissNotices: Handler<'dismissNotices'> = (context, { viewer, body }) =>
  transact(context, async (work) => {
    const listed = inArray(notices.id, body.ids);
    await markRead(work, viewer.id, listed);
    await updateOwn(work, viewer.id, { dismissed: true }, and(listed, not(notices.dismissed)));
    return DONE;
  });

/** For someone who has read the thread to its end, where each of them has its line. */
export const markHangNoticesRead = (work: Work, userId: string, hangId: string): Promise<void> =>
  markRead(work, userId, eq(notices.hangId, hangId));

/** A stored notice holds back the next of its kind. After this, the next is raised and sent afresh. */
export async function forgetHangNotices(
  { tx }: Work,
  userId: string,
  hangId: string,
  kind?: NoticeKind,
): Promise<void> {
  await tx
    .delete(notices)
    .where(
      and(eq(notices.userId, userId), eq(notices.hangId, hangId), kind && eq(notices.kind, kind)),
    );
}

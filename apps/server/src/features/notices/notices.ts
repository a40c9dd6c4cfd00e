import { limits } from '@crew-meetup/shared';
import { and, eq, gt, inArray, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { difference } from 'es-toolkit';
import type { Db } from '../../db/database';
import { prepare, prepareSql } from '../../db/prepared';
import { notices, staffEmails } from '../../db/schema';
import type { Context } from '../context';
import { earlier, later } from '../time';
import type { Work } from '../transaction';
import { outgoingWording } from './outgoing-message';

type NoticeSubject = Pick<
  typeof notices.$inferInsert,
  'kind' | 'hangId' | 'verificationId' | 'guestId' | 'hangTitle' | 'movedFrom' | 'areaChanged'
>;
type NewNotice = NoticeSubject & { userId: string };

export const firstSendTime = (now: Date): Date => later(now, limits.noticeUnreadBeforeSendingMs);

/** Equal for two notices to one member about the same thing. */
const subjectKey = (notice: NewNotice): string =>
  [
    notice.userId,
    notice.kind,
    notice.hangId ?? notice.verificationId,
    notice.guestId,
    notice.areaChanged ?? false,
  ].join();

const anyOf = (name: string): SQL => sql`any(${sql.placeholder(name)})`;

const selectRelated = prepare('related_notices', (db) =>
  db
    .select()
    .from(notices)
    .where(
      and(
        eq(notices.userId, anyOf('userIds')),
        eq(notices.kind, anyOf('kinds')),
        eq(sql`coalesce(${notices.hangId}, ${notices.verificationId})`, anyOf('subjectIds')),
      ),
    ),
);

const insertNotices = prepareSql<{ noticeId: string; userId: string }>(
  'insert_notices',
  sql`
    insert into notices (user_id, kind, hang_id, verification_id, guest_id, hang_title, moved_from,
      area_changed, send_at, created_at)
    select "userId", kind, "hangId", "verificationId", "guestId", "hangTitle", "movedFrom",
      coalesce("areaChanged", false), "sendAt", ${sql.placeholder('now')}
    from json_to_recordset(${sql.placeholder('rows')}::text::json) as ("userId" uuid, kind text,
      "hangId" uuid, "verificationId" uuid, "guestId" uuid, "hangTitle" text, "movedFrom" jsonb,
      "areaChanged" boolean, "sendAt" timestamptz)
    returning id as "noticeId", user_id as "userId"`,
);

async function deleteReplaced(
  tx: Db,
  fresh: NewNotice[],
): Promise<(typeof notices.$inferSelect)[]> {
  const related = await selectRelated(tx, {
    userIds: fresh.map(({ userId }) => userId),
    kinds: fresh.map(({ kind }) => kind),
    subjectIds: fresh.flatMap(({ hangId, verificationId }) => hangId ?? verificationId ?? []),
  });
  const keys = new Set(fresh.map(subjectKey));
  const ids = related.filter((old) => keys.has(subjectKey(old))).map(({ id }) => id);
  return ids.length === 0 ? [] : tx.delete(notices).where(inArray(notices.id, ids)).returning();
}

/**
 * A notice replaces an earlier one about the same thing. If that was never seen, the new one
 * starts from the same time and shares its email, so that several changes in a row read as one.
 */
export async function notifyEach(work: Work, fresh: NewNotice[]): Promise<void> {
  if (fresh.length === 0) return;
  const { tx, now } = work;
  const replaced = await deleteReplaced(tx, fresh);
  const unseen = new Map(
    replaced.filter(({ readAt }) => !readAt).map((old) => [subjectKey(old), old]),
  );
  const rows = fresh.map((notice) => {
    const old = unseen.get(subjectKey(notice));
    const inARow = old && old.createdAt > earlier(now, limits.noticeQuietMs);
    const sendAt = inARow ? old.sendAt : firstSendTime(now);
    return {
      ...notice,
      movedFrom: old?.movedFrom ?? notice.movedFrom,
      sendAt: outgoingWording(notice) ? sendAt : null,
    };
  });
  const stored = await insertNotices(tx, { rows: JSON.stringify(rows), now });
  for (const notice of stored) work.emit({ type: 'notice', ...notice });
}

export const notify = (work: Work, userIds: string[], subject: NoticeSubject): Promise<void> =>
  notifyEach(
    work,
    userIds.map((userId) => ({ ...subject, userId })),
  );

/**
 * For what can turn true and false again and again: a recent unread notice just shows once more.
 * An older one is raised afresh, since it may have been withdrawn before they could read it.
 */
export async function notifyUnlessUnread(
  work: Work,
  userIds: string[],
  subject: NoticeSubject & { hangId: string },
): Promise<void> {
  const told = await work.tx
    .select({ userId: notices.userId })
    .from(notices)
    .where(
      and(
        inArray(notices.userId, userIds),
        eq(notices.kind, subject.kind),
        eq(notices.hangId, subject.hangId),
        gt(notices.createdAt, earlier(work.now, limits.noticeQuietMs)),
        isNull(notices.readAt),
      ),
    );
  const toldIds = told.map(({ userId }) => userId);
  await notify(work, difference(userIds, toldIds), subject);
}

export async function sweepNotices({ db, clock }: Context): Promise<void> {
  await db.delete(notices).where(lte(notices.createdAt, earlier(clock(), limits.noticeKeptMs)));
  await db.delete(staffEmails).where(lte(staffEmails.nextAt, clock()));
}

import type { ReportSnapshot, ReportTarget } from '@crew-meetup/shared';
import { airlineByCode } from '@crew-meetup/shared/airlines';
import { and, arrayContains, asc, desc, eq, gt, lt, sql, type SQL } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { Db } from '../../db/database';
import { comments, hangMessages, posts, reports, shownHangs, users } from '../../db/schema';
import { found } from '../../failure';
import type { Member } from '../viewer';
import type { Handler } from '../handler';
import { findHang, isSeated } from '../hangs/records';
import { lockAccount } from '../accounts/rows';
import { transact } from '../transaction';
import { formerAuthorOf } from './content';
import { isOpen } from './report-queue';

type Target = ReportSnapshot & { authorId: string | null };
type FindTarget = (db: Db, id: string, viewer: Member) => Promise<Target | undefined>;

/** The viewer may have changed base since they were shown it. */
const atOwnBaseOrShown = (viewer: Member, id: string): SQL => sql`(
  ${posts.baseIata} = ${viewer.profile.homeBaseIata}
  or exists (select from shown_writings where user_id = ${viewer.id} and writing_id = ${id}))`;

const MESSAGES_BEFORE = 10;
const MESSAGES_AFTER = 5;

async function conversationAround(
  db: Db,
  message: typeof hangMessages.$inferSelect,
): Promise<ReportSnapshot['conversation']> {
  const { hangId, kind, seq } = hangMessages;
  const nearest = (side: SQL, order: SQL, count: number) =>
    db
      .select()
      .from(hangMessages)
      .where(and(eq(hangId, message.hangId), eq(kind, 'text'), side))
      .orderBy(order)
      .limit(count);
  const lines = [
    ...(await nearest(lt(seq, message.seq), desc(seq), MESSAGES_BEFORE)).reverse(),
    message,
    ...(await nearest(gt(seq, message.seq), asc(seq), MESSAGES_AFTER)),
  ];
  const speakers = uniq([message, ...lines].map(({ userId }) => userId));
  return lines.map(({ id, userId, body, sentAt }) => ({
    speaker: speakers.indexOf(userId),
    body,
    sentAt: sentAt.toISOString(),
    reported: id === message.id,
  }));
}

/** Blocks and removals don't apply here, or harassers would use them to escape a report. */
const findTarget: Record<ReportTarget, FindTarget> = {
  async user(db, id) {
    const [user] = await db.select({ profile: users.profile }).from(users).where(eq(users.id, id));
    const { displayName, airlineCode, role, homeBaseIata } = found(user?.profile);
    const airline = airlineByCode(airlineCode)?.name ?? airlineCode;
    const body = `${airline} · ${role === 'pilot' ? 'Pilot' : 'Cabin crew'} · ${homeBaseIata}`;
    return { authorId: id, title: displayName, body };
  },
  async hang(db, id) {
    const { hostId, title, areaText, note } = found(await findHang(db, id));
    return { authorId: hostId, title, body: `${areaText}\n${note}`.trim() };
  },
  async message(db, id, viewer) {
    const [row] = await db.select().from(hangMessages).where(eq(hangMessages.id, id));
    const message = found(row);
    const wasShown = and(
      eq(shownHangs.userId, viewer.id),
      eq(shownHangs.hangId, message.hangId),
      arrayContains(shownHangs.messageSeqs, [message.seq]),
    );
    const mayReport =
      isSeated(found(await findHang(db, message.hangId)), viewer.id) ||
      (await db.$count(shownHangs, wasShown)) > 0;
    if (!mayReport || message.kind !== 'text') return undefined;
    const conversation = await conversationAround(db, message);
    return { authorId: message.userId, title: null, body: message.body, conversation };
  },
  async post(db, id, viewer) {
    const [post] = await db
      .select()
      .from(posts)
      .where(and(eq(posts.id, id), atOwnBaseOrShown(viewer, id)));
    return post;
  },
  async comment(db, id, viewer) {
    const [comment] = await db
      .select({ authorId: comments.authorId, body: comments.body })
      .from(comments)
      .innerJoin(posts, eq(posts.id, comments.postId))
      .where(and(eq(comments.id, id), atOwnBaseOrShown(viewer, id)));
    return comment && { ...comment, title: null };
  },
};

export const createReport: Handler<'createReport'> = (context, { viewer, body: report, newId }) =>
  transact(context, async (work) => {
    const { tx } = work;
    const { targetType, targetId, reason } = report;
    // A target's reports commit in the order of their `seq`, which resolutions go by.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${targetId}))`);
    const target = found(await findTarget[targetType](tx, targetId, viewer));
    const { title, body, conversation } = target;
    // So that a deletion under way sees this report.
    if (target.authorId) await lockAccount(work, target.authorId);
    const authorId = target.authorId ?? (await formerAuthorOf(tx, targetId, isOpen));
    const snapshot = { title, body, conversation };
    const note = report.note || null;

    const [same] = await tx
      .select({ id: reports.id })
      .from(reports)
      .where(
        and(
          isOpen,
          eq(reports.targetId, targetId),
          eq(reports.reporterId, viewer.id),
          eq(reports.reason, reason),
          eq(reports.snapshot, snapshot),
          sql`${reports.note} is not distinct from ${note}`,
        ),
      );
    if (same) return same;
    await tx
      .insert(reports)
      .values({
        ...report,
        id: newId,
        reporterId: viewer.id,
        authorId,
        snapshot,
        note,
        createdAt: work.now,
      })
      .onConflictDoNothing();
    work.emit({ type: 'queue' });
    return { id: newId };
  });

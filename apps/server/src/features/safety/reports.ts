import type { ReportSnapshot, ReportTarget } from '@crew-meetup/shared';
import { airlineByCode } from '@crew-meetup/shared/airlines';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { comments, hangMessages, posts, reports, users } from '../../db/schema';
import { found } from '../../failure';
import type { Member } from '../viewer';
import type { Handler } from '../handler';
import { findHang, isSeated } from '../hangs/records';

type Target = ReportSnapshot & { authorId: string | null };
type FindTarget = (db: Db, id: string, viewer: Member) => Promise<Target | undefined>;

const ownBase = (viewer: Member) => eq(posts.baseIata, viewer.profile.homeBaseIata);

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
    const hang = found(await findHang(db, message.hangId));
    const wasIn = isSeated(hang, viewer.id) || hang.removedIds.includes(viewer.id);
    if (!wasIn || message.kind !== 'text') return undefined;
    return { authorId: message.userId, title: null, body: message.body };
  },
  async post(db, id, viewer) {
    const [post] = await db
      .select()
      .from(posts)
      .where(and(eq(posts.id, id), ownBase(viewer)));
    return post;
  },
  async comment(db, id, viewer) {
    const [comment] = await db
      .select({ authorId: comments.authorId, body: comments.body })
      .from(comments)
      .innerJoin(posts, eq(posts.id, comments.postId))
      .where(and(eq(comments.id, id), ownBase(viewer)));
    return comment && { ...comment, title: null };
  },
};

export const createReport: Handler<'createReport'> = async (context, { viewer, body, newId }) => {
  const { db } = context;
  const target = found(await findTarget[body.targetType](db, body.targetId, viewer));
  await db
    .insert(reports)
    .values({
      ...body,
      id: newId,
      reporterId: viewer.id,
      authorId: target.authorId,
      snapshot: { title: target.title, body: target.body },
      note: body.note || null,
      createdAt: context.clock(),
    })
    .onConflictDoNothing();
  context.events.publish({ type: 'queue' });
  return { id: newId };
};

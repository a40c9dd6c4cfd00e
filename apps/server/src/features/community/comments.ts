import type { PostComment } from '@crew-meetup/shared';
import { and, asc, eq, gt, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { comments, posts, users } from '../../db/schema';
import { asAuthor, writingShownTo } from '../../db/visibility';
import { found } from '../../failure';
import type { Member } from '../viewer';
import { DONE, type Handler } from '../handler';
import { bySeq, PAGE_AND_ONE, toPage } from '../paging';
import { recordShownWritings } from '../shown/writings';
import { readPost } from './posts';

async function selectComments(
  db: Db,
  viewer: Member,
  where?: SQL,
): Promise<(PostComment & { seq: number })[]> {
  const rows = await db
    .select({ comment: comments, author: asAuthor })
    .from(comments)
    .leftJoin(users, eq(users.id, comments.authorId))
    .where(and(writingShownTo(viewer.id, comments), where))
    .orderBy(asc(comments.seq))
    .limit(PAGE_AND_ONE);
  return rows.map(({ comment, author }) => ({
    ...comment,
    author,
    createdAt: comment.createdAt.toISOString(),
  }));
}

export async function readComment(db: Db, viewer: Member, id: string): Promise<PostComment> {
  const comment = found((await selectComments(db, viewer, eq(comments.id, id)))[0]);
  await readPost(db, viewer, comment.postId);
  return comment;
}

export const listComments: Handler<'listComments'> = async (context, { viewer, params, query }) => {
  const post = await readPost(context.db, viewer, params.id);
  const where = and(eq(comments.postId, params.id), gt(comments.seq, query.cursor ?? 0));
  const page = toPage(await selectComments(context.db, viewer, where), bySeq, (comment) => comment);
  await recordShownWritings(context, viewer.id, [post, ...page.items]);
  return page;
};

export const createComment: Handler<'createComment'> = async ({ db, clock, events }, call) => {
  const { viewer, params, body, newId } = call;
  await readPost(db, viewer, params.id);
  await db.transaction(async (tx) => {
    // Its author may be deleting the post.
    const [post] = await tx
      .select({ id: posts.id })
      .from(posts)
      .where(eq(posts.id, params.id))
      .for('key share');
    await tx
      .insert(comments)
      .values({
        ...body,
        id: newId,
        postId: found(post).id,
        authorId: viewer.id,
        createdAt: clock(),
      })
      .onConflictDoNothing();
  });
  events.publish({ type: 'posts', userIds: [viewer.id] });
  return readComment(db, viewer, newId);
};

export const deleteComment: Handler<'deleteComment'> = async (
  { db, events },
  { viewer, params },
) => {
  const own = and(eq(comments.id, params.id), eq(comments.authorId, viewer.id));
  found((await db.delete(comments).where(own).returning({ id: comments.id }))[0]);
  events.publish({ type: 'posts', userIds: [viewer.id] });
  return DONE;
};

import type { Post } from '@crew-meetup/shared';
import { and, desc, eq, lt, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { comments, posts, users } from '../../db/schema';
import { asAuthor, writingShownTo } from '../../db/visibility';
import { found } from '../../failure';
import type { Member } from '../viewer';
import { DONE, type Handler } from '../handler';
import { bySeq, PAGE_AND_ONE, toPage } from '../paging';
import { recordShownWritings } from '../shown/writings';

async function selectPosts(
  db: Db,
  viewer: Member,
  where?: SQL,
): Promise<(Post & { seq: number })[]> {
  const commentCount = sql`(
    select count(*) from comments left join users on ${users.id} = ${comments.authorId}
    where ${comments.postId} = ${posts.id} and ${writingShownTo(viewer.id, comments)})`;
  const rows = await db
    .select({ post: posts, author: asAuthor, commentCount: commentCount.mapWith(Number) })
    .from(posts)
    .leftJoin(users, eq(users.id, posts.authorId))
    .where(
      and(eq(posts.baseIata, viewer.profile.homeBaseIata), writingShownTo(viewer.id, posts), where),
    )
    .orderBy(desc(posts.seq))
    .limit(PAGE_AND_ONE);
  return rows.map(({ post, ...rest }) => ({
    ...post,
    ...rest,
    createdAt: post.createdAt.toISOString(),
  }));
}

/** Not found for a post of another base, or one that the visibility filter holds back. */
export const readPost = async (db: Db, viewer: Member, id: string): Promise<Post> =>
  found((await selectPosts(db, viewer, eq(posts.id, id)))[0]);

export const listPosts: Handler<'listPosts'> = async (context, { viewer, query }) => {
  const ofType = query.type && eq(posts.type, query.type);
  const older = query.cursor === undefined ? undefined : lt(posts.seq, query.cursor);
  const rows = await selectPosts(context.db, viewer, and(ofType, older));
  const page = toPage(rows, bySeq, (post) => post);
  await recordShownWritings(context, viewer.id, page.items);
  return page;
};

export const getPost: Handler<'getPost'> = ({ db }, { viewer, params }) =>
  readPost(db, viewer, params.id);

export const createPost: Handler<'createPost'> = async ({ db, clock, events }, call) => {
  const { viewer, body, newId } = call;
  const baseIata = viewer.profile.homeBaseIata;
  await db
    .insert(posts)
    .values({ ...body, id: newId, baseIata, authorId: viewer.id, createdAt: clock() })
    .onConflictDoNothing();
  events.publish({ type: 'posts', userIds: [viewer.id] });
  return readPost(db, viewer, newId);
};

export const deletePost: Handler<'deletePost'> = async ({ db, events }, { viewer, params }) => {
  const own = and(eq(posts.id, params.id), eq(posts.authorId, viewer.id));
  found((await db.delete(posts).where(own).returning({ id: posts.id }))[0]);
  events.publish({ type: 'posts', userIds: [viewer.id] });
  return DONE;
};

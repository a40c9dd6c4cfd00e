import { and, eq, not, sql } from 'drizzle-orm';
import { comments, posts, shownWritings } from '../../db/schema';
import { found } from '../../failure';
import type { Handler } from '../handler';
import { bySortKey, keyset, PAGE_AND_ONE, toPage } from '../paging';

const writtenAt = sql`coalesce(${posts.createdAt}, ${comments.createdAt})`;
const order = keyset([writtenAt, 'desc', 'time'], [shownWritings.writingId, 'asc', 'id']);

/** It names no author, so it reads the same before and after a block. */
export const listShownWritings: Handler<'listShownWritings'> = async (
  { db },
  { viewer, query },
) => {
  const rows = await db
    .select({ post: posts, comment: comments, sortKey: order.sortKey })
    .from(shownWritings)
    .leftJoin(posts, and(eq(posts.id, shownWritings.writingId), not(posts.hidden)))
    .leftJoin(comments, and(eq(comments.id, shownWritings.writingId), not(comments.hidden)))
    .where(
      and(
        eq(shownWritings.userId, viewer.id),
        sql`${writtenAt} is not null`,
        order.after(query.cursor),
      ),
    )
    .orderBy(...order.orderBy)
    .limit(PAGE_AND_ONE);
  return toPage(rows, bySortKey, ({ post, comment }) => {
    const { id, body, createdAt } = found(post ?? comment);
    const targetType = post ? ('post' as const) : ('comment' as const);
    return { id, targetType, title: post?.title ?? null, body, createdAt: createdAt.toISOString() };
  });
};

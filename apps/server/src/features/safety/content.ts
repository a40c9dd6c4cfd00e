import { limits, type ContentType } from '@crew-meetup/shared';
import { and, arrayContains, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { rowsOf } from '../../db/rows';
import { formerAccounts, reports } from '../../db/schema';

/** Anything that staff can hide. */
interface Content {
  id: string;
  targetType: ContentType;
  authorId: string | null;
  /** Its title, or its words where it has none. */
  text: string;
  hidden: boolean;
}

const allContent = sql`(
  select id, 'post' as type, author_id, title as text, hidden, created_at from posts
  union all select id, 'comment', author_id, body, hidden, created_at from comments
  union all select id, 'hang', host_id, title, hidden, created_at from hangs
  union all select id, 'message', user_id, body, hidden, sent_at from hang_messages
    where kind = 'text') content`;

/** The latest page. `where` may use `id`, `author_id` and `hidden`. */
export const selectContent = (db: Db, where: SQL): Promise<Content[]> =>
  rowsOf<Content>(
    db,
    sql`select id, type as "targetType", author_id as "authorId", text, hidden from ${allContent}
      where ${where} order by created_at desc, id limit ${limits.page.size}`,
  );

export const contentIdsOf = (userId: string): SQL<string[]> =>
  sql`array(select content.id::text from ${allContent} where author_id = ${userId})`;

/** A deleted account's words have no author, but what is kept of it, or a report, may know whose they were. */
export async function formerAuthorOf(
  db: Db,
  targetId: string,
  amongReports?: SQL,
): Promise<string | null> {
  const [author] = await db
    .select({ id: reports.authorId })
    .from(reports)
    .where(and(eq(reports.targetId, targetId), isNotNull(reports.authorId), amongReports))
    .unionAll(
      db
        .select({ id: formerAccounts.id })
        .from(formerAccounts)
        .where(arrayContains(formerAccounts.contentIds, [targetId])),
    )
    .limit(1);
  return author?.id ?? null;
}

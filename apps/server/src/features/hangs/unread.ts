import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { unreadCount } from '../../db/hang-conditions';
import { prepare } from '../../db/prepared';
import { hangMembers } from '../../db/schema';

const selectUnread = prepare('unread_counts', (db) =>
  db
    // Nested once more, or Drizzle would drop the table names that the subquery depends on.
    .select({ userId: hangMembers.userId, unread: sql<number>`${unreadCount}` })
    .from(hangMembers)
    .where(
      and(
        eq(hangMembers.hangId, sql.placeholder('hangId')),
        eq(hangMembers.userId, sql`any(${sql.placeholder('userIds')})`),
        eq(hangMembers.standing, 'seated'),
      ),
    ),
);

/** For those of these members who have a seat. */
export const unreadCounts = (
  db: Db,
  hangId: string,
  userIds: string[],
): Promise<{ userId: string; unread: number }[]> => selectUnread(db, { hangId, userIds });

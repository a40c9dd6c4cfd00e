import { and, eq, sql } from 'drizzle-orm';
import { inBatches } from '../../db/batches';
import type { Db } from '../../db/database';
import { unreadCount } from '../../db/hang-conditions';
import { prepare } from '../../db/prepared';
import { hangMembers } from '../../db/schema';
import { oncePerServer, type Context } from '../context';

export interface SeatKey {
  hangId: string;
  userId: string;
}

const selectUnread = prepare('unread_counts', (db) =>
  db
    .select({ hangId: hangMembers.hangId, userId: hangMembers.userId, unread: unreadCount })
    .from(hangMembers)
    .innerJoin(
      sql`unnest(${sql.placeholder('hangIds')}::uuid[], ${sql.placeholder('userIds')}::uuid[]) asked (hang_id, user_id)`,
      and(eq(hangMembers.hangId, sql`asked.hang_id`), eq(hangMembers.userId, sql`asked.user_id`)),
    )
    .where(eq(hangMembers.standing, 'seated')),
);

/** For those of these members who have a seat. */
export const unreadCounts = (db: Db, seats: readonly SeatKey[]): ReturnType<typeof selectUnread> =>
  selectUnread(db, {
    hangIds: seats.map(({ hangId }) => hangId),
    userIds: seats.map(({ userId }) => userId),
  });

// Joins and followed hangs are answered in batches, so their counts are read in batches too.
const batcherOf = oncePerServer(({ db }) =>
  inBatches(
    async (seats: readonly SeatKey[]) => {
      const rows = await unreadCounts(db, seats);
      return seats.map(
        ({ hangId, userId }) =>
          rows.find((row) => row.hangId === hangId && row.userId === userId)?.unread ?? 0,
      );
    },
    { size: 100, atOnce: 2 },
  ),
);

export const unreadAtSeat = (context: Context, seat: SeatKey): Promise<number> =>
  batcherOf(context).load(seat);

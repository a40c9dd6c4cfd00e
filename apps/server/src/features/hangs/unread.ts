import DataLoader from 'dataloader';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { unreadCount } from '../../db/hang-conditions';
import { prepare } from '../../db/prepared';
import { hangMembers } from '../../db/schema';
import { oncePerServer, type Context } from '../context';

interface SeatKey {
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

const countAtSeats = (db: Db, seats: readonly SeatKey[]): ReturnType<typeof selectUnread> =>
  selectUnread(db, {
    hangIds: seats.map(({ hangId }) => hangId),
    userIds: seats.map(({ userId }) => userId),
  });

/** For those of these members who have a seat. */
export const unreadCounts = (
  db: Db,
  hangId: string,
  userIds: string[],
): Promise<{ userId: string; unread: number }[]> =>
  countAtSeats(
    db,
    userIds.map((userId) => ({ hangId, userId })),
  );

// Joins are answered in batches, so their counts are read in batches too.
const batcherOf = oncePerServer(
  ({ db }) =>
    new DataLoader(
      async (seats: readonly SeatKey[]) => {
        const rows = await countAtSeats(db, seats);
        return seats.map(
          ({ hangId, userId }) =>
            rows.find((row) => row.hangId === hangId && row.userId === userId)?.unread ?? 0,
        );
      },
      { cache: false },
    ),
);

export const unreadAtSeat = (context: Context, seat: SeatKey): Promise<number> =>
  batcherOf(context).load(seat);

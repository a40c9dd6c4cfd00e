/** `hangStateAt` for SQL, to which a property test holds it equal, and conditions on seats. */
import { limits } from '@crew-meetup/shared';
import { and, eq, gt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { hangMembers, hangMessages, hangs, users } from './schema';
import { writingShownTo } from './visibility';

export const liveAt = (now: SQLWrapper | Date): SQL =>
  sql`(not ${hangs.cancelled} and ${gt(hangs.startAt, now)})`;

export const openAt = (now: SQLWrapper | Date): SQL =>
  sql`(${liveAt(now)} and ${hangs.maxSize} > (
    select count(*) from hang_members seat
    where seat.hang_id = ${hangs.id} and seat.standing = 'seated'))`;

export const endedIfStartedBy = (now: Date): Date =>
  new Date(now.getTime() - limits.hang.durationMs);

export const notOver = (endedBy: SQLWrapper | Date): SQL => liveAt(endedBy);

/** Joins `hang_members` to `hangs`. */
export const hasSeat = (userId: SQLWrapper | string): SQL =>
  sql`${and(eq(hangMembers.hangId, hangs.id), eq(hangMembers.userId, userId))} and ${hangMembers.standing} = 'seated'`;

/** For a `hang_members` row: other people's messages that this member may see and hasn't. */
export const unreadCount = sql<number>`(
  select count(*)::int from hang_messages left join users on ${users.id} = ${hangMessages.userId}
  where ${hangMembers.standing} = 'seated'
    and ${hangMessages.hangId} = ${hangMembers.hangId}
    and ${hangMessages.seq} > ${hangMembers.readSeq}
    and ${hangMessages.kind} = 'text'
    and ${hangMessages.userId} is distinct from ${hangMembers.userId}
    and ${writingShownTo(hangMembers.userId, hangMessages)})`;

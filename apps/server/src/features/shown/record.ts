/** Keeps what participants have seen of a hang, so that parting doesn't end reporting. */
import { limits, type HangHeading } from '@crew-meetup/shared';
import { and, eq, exists, gt, inArray, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { hangMessages, hangs, shownHangs, users } from '../../db/schema';
import { asPerson, personShownTo, writingShownTo } from '../../db/visibility';
import type { Context } from '../context';
import { earlier } from '../time';
import type { Work } from '../transaction';

/** True of a `hangs` row. */
export const reportableAt = (now: Date): SQL =>
  gt(hangs.startAt, earlier(now, limits.hang.durationMs + limits.reportableMs));

export const asHeading = sql<HangHeading>`jsonb_build_object(
  'title', ${hangs.title},
  'airportIata', ${hangs.airportIata},
  'startAt', to_char(${hangs.startAt} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'),
  'utcOffsetMinutes', ${hangs.utcOffsetMinutes})`;

/** Adds what can be seen now from each chosen `seat` to what was seen from it before. */
async function recordSeats({ tx, now }: Work, chosen: SQL): Promise<void> {
  await tx.execute(sql`
    with recorded as (
      insert into shown_hangs (user_id, hang_id, heading, message_seqs)
      select seat.user_id, seat.hang_id, ${asHeading}, array(
        select ${hangMessages.seq} from hang_messages left join users on ${users.id} = ${hangMessages.userId}
        where ${hangMessages.hangId} = seat.hang_id and ${hangMessages.kind} = 'text'
          and ${writingShownTo(sql`seat.user_id`, hangMessages)})
      from hang_members seat join hangs on ${hangs.id} = seat.hang_id
      where seat.standing = 'seated' and not ${hangs.hidden} and ${reportableAt(now)} and ${chosen}
      order by seat.hang_id, seat.user_id
      on conflict (user_id, hang_id) do update set
        heading = excluded.heading,
        message_seqs = array(select distinct unnest(shown_hangs.message_seqs || excluded.message_seqs))
      returning user_id, hang_id)
    insert into shown_people (user_id, hang_id, person_id, person)
    select recorded.user_id, recorded.hang_id, ${users.id}, ${asPerson}::jsonb
    from recorded
      cross join lateral (
        select user_id from hang_members where hang_id = recorded.hang_id and standing = 'seated'
        union
        select user_id from hang_messages
        where hang_id = recorded.hang_id and kind = 'text' and not hidden) other
      join users on ${users.id} = other.user_id
    where other.user_id <> recorded.user_id and ${personShownTo(sql`recorded.user_id`)}
    on conflict (user_id, hang_id, person_id) do update set person = excluded.person`);
}

/** Call it before someone loses their seat, or the hang is hidden. */
export const recordWhatWasShown = (work: Work, hangIds: string[]): Promise<void> =>
  recordSeats(work, inArray(hangs.id, hangIds));

export const recordWhatIsShownTo = (work: Work, userId: string, hangId: string): Promise<void> =>
  recordSeats(work, sql`seat.user_id = ${userId} and seat.hang_id = ${hangId}`);

const hangsShowing = (userId: string): SQLWrapper => sql`(
  select hang_id from hang_members where user_id = ${userId} and standing = 'seated'
  union select hang_id from hang_messages where user_id = ${userId})`;

/** Call it before these people go out of sight. It covers the hangs that show them all. */
export const recordHangsShowing = (work: Work, userIds: string[]): Promise<void> =>
  recordSeats(work, sql`${hangs.id} in (${sql.join(userIds.map(hangsShowing), sql` intersect `)})`);

export async function sweepShown({ db, clock }: Context): Promise<void> {
  const isTooOld = and(eq(hangs.id, shownHangs.hangId), not(reportableAt(clock())));
  await db
    .delete(shownHangs)
    .where(exists(db.select({ id: hangs.id }).from(hangs).where(isTooOld)));
}

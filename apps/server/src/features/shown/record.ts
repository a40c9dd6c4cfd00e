/** Keeps what participants have seen of a hang, so that parting doesn't end reporting. */
import { limits, type HangHeading } from '@crew-meetup/shared';
import { and, eq, exists, gt, inArray, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { hangs, shownHangs, users } from '../../db/schema';
import { asPerson, writingShownTo } from '../../db/visibility';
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

/**
 * Adds what can be seen now from each chosen `seat` to what was seen from it before. Messages are
 * grouped by author first, so that a long thread costs no more visibility checks than a short one.
 */
async function recordSeats({ tx, now }: Work, chosen: SQL): Promise<void> {
  await tx.execute(sql`
    with seats as (
      select seat.user_id, seat.hang_id, ${asHeading} as heading
      from hang_members seat join hangs on ${hangs.id} = seat.hang_id
      where seat.standing = 'seated' and not ${hangs.hidden} and ${reportableAt(now)} and ${chosen}),
    people as materialized (
      select hang_id, user_id, array_remove(array_agg(seq), null) as seqs from (
        select hang_id, user_id, seq from hang_messages where kind = 'text' and not hidden
        union all select hang_id, user_id, null from hang_members where standing = 'seated') appearing
      where hang_id = any(array(select distinct hang_id from seats))
      group by hang_id, user_id),
    seen as (
      select seats.user_id, seats.hang_id, people.seqs, ${users.id} as person_id, ${asPerson}::jsonb as person
      from seats join people using (hang_id) left join users on ${users.id} = people.user_id
      where ${writingShownTo(sql`seats.user_id`, { hidden: sql`false` })}),
    recorded as (
      insert into shown_hangs (user_id, hang_id, heading, message_seqs)
      select user_id, hang_id, heading, array(
        select unnest(seqs) from seen where (seen.user_id, seen.hang_id) = (seats.user_id, seats.hang_id))
      from seats order by hang_id, user_id
      on conflict (user_id, hang_id) do update set
        heading = excluded.heading,
        message_seqs = array(select distinct unnest(shown_hangs.message_seqs || excluded.message_seqs))
      returning user_id, hang_id)
    insert into shown_people (user_id, hang_id, person_id, person)
    select user_id, hang_id, person_id, person from recorded join seen using (user_id, hang_id)
    where person_id <> user_id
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

import { hangStateAt, isOver, type MessageKind } from '@crew-meetup/shared';
import { and, eq, inArray, not, sql } from 'drizzle-orm';
import { prepare } from '../../db/prepared';
import { hangMembers, hangMessages, hangs, notices, users, type SeatStatus } from '../../db/schema';
import { hasBlocked } from '../../db/visibility';
import { Failure, found } from '../../failure';
import { notify } from '../notices/notices';
import type { Work } from '../transaction';
import { findHang, guestIds, type HangRecord } from './records';

/** The lock is a statement of its own, or the seats would be read as they were before the wait. */
export async function lockHangIfAny({ tx }: Work, id: string): Promise<HangRecord | undefined> {
  await tx.select({ id: hangs.id }).from(hangs).where(eq(hangs.id, id)).for('no key update');
  return findHang(tx, id);
}

export const lockHang = async (work: Work, id: string): Promise<HangRecord> =>
  found(await lockHangIfAny(work, id));

export function assertNotOver(hang: HangRecord, now: Date): void {
  const state = hangStateAt(hang, now);
  if (isOver(state)) throw new Failure(state);
}

const upsertMembers = prepare('set_standings', (db) =>
  db
    .insert(hangMembers)
    .select(
      sql`select (m ->> 0)::uuid, (m ->> 1)::uuid, m ->> 2, ${sql.placeholder('now')}::timestamptz
        from json_array_elements(${sql.placeholder('members')}::text::json) m`,
    )
    .onConflictDoUpdate({
      target: [hangMembers.hangId, hangMembers.userId],
      set: { standing: sql`excluded.standing`, joinedAt: sql`excluded.joined_at` },
    }),
);

export async function setSeatStatuses(
  { tx, now }: Work,
  members: [hangId: string, userId: string, standing: SeatStatus][],
): Promise<void> {
  if (members.length > 0) await upsertMembers(tx, { members: JSON.stringify(members), now });
}

/** A line in the thread that nobody wrote. It names no one. */
export async function addThreadLine(
  work: Work,
  hangId: string,
  kind: Exclude<MessageKind, 'text'>,
  body = '',
): Promise<void> {
  const [hang] = await work.tx
    .update(hangs)
    .set({ lastSeq: sql`${hangs.lastSeq} + 1` })
    .where(eq(hangs.id, hangId))
    .returning({ seq: hangs.lastSeq });
  await work.tx
    .insert(hangMessages)
    .values({ hangId, ...found(hang), kind, body, sentAt: work.now });
  work.emit({ type: 'thread', hangId });
}

async function tellThoseWaiting(work: Work, hang: HangRecord): Promise<void> {
  const blockedBySomeoneIn = sql`exists (
    select from hang_members seat
    where seat.hang_id = ${hang.id} and seat.standing = 'seated'
      and ${hasBlocked(sql`seat.user_id`, users.id)})`;
  const waiting = await work.tx
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, hang.waitingIds), not(blockedBySomeoneIn)));
  const ids = waiting.map(({ id }) => id);
  const subject = { kind: 'spot_open', hangId: hang.id } as const;
  // An older notice of a seat that has gone since would only be noise.
  await work.tx
    .delete(notices)
    .where(
      and(
        inArray(notices.userId, ids),
        eq(notices.hangId, hang.id),
        eq(notices.kind, subject.kind),
      ),
    );
  await notify(work, ids, subject);
}

/** Every change to a locked hang ends here. Returns the hang as it is now. */
export async function announce(
  work: Work,
  before: HangRecord,
  known?: HangRecord,
): Promise<HangRecord> {
  const after = known ?? found(await findHang(work.tx, before.id));
  const state = hangStateAt(after, work.now);
  const reopened = state === 'open' && hangStateAt(before, work.now) === 'full';
  if (reopened && after.waitingIds.length > 0) await tellThoseWaiting(work, after);
  work.emit({
    type: 'hang',
    hangId: after.id,
    airportIata: after.airportIata,
    state,
    maxSize: after.maxSize,
    spotsLeft: after.maxSize - after.headcount,
    people: [...new Set([...before.seats, ...after.seats].map(({ userId }) => userId))],
  });
  return after;
}

export async function cancel(work: Work, hang: HangRecord): Promise<HangRecord> {
  await work.tx.update(hangs).set({ cancelled: true }).where(eq(hangs.id, hang.id));
  await addThreadLine(work, hang.id, 'cancelled');
  await notify(work, guestIds(hang), { kind: 'hang_cancelled', hangId: hang.id });
  return announce(work, hang);
}

/** Frees a seat or ends a wait. A removal stays on record. */
export async function releaseSeat(
  work: Work,
  hang: HangRecord,
  userId: string,
): Promise<HangRecord> {
  await work.tx
    .delete(hangMembers)
    .where(
      and(
        eq(hangMembers.hangId, hang.id),
        eq(hangMembers.userId, userId),
        inArray(hangMembers.standing, ['seated', 'waiting']),
      ),
    );
  return announce(work, hang);
}

export async function remove(work: Work, hang: HangRecord, userId: string): Promise<HangRecord> {
  await setSeatStatuses(work, [[hang.id, userId, 'removed']]);
  await notify(work, [userId], { kind: 'hang_removed', hangId: hang.id });
  return announce(work, hang);
}

import { hangStateAt, isOver } from '@crew-meetup/shared';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { prepare } from '../../db/prepared';
import { hangMembers, hangs, type SeatStatus } from '../../db/schema';
import { Failure, found } from '../../failure';
import type { Context } from '../context';
import { forgetHangNotices } from '../notices/marking';
import { notify } from '../notices/notices';
import { recordWhatWasShown } from '../shown/record';
import { transact, type Work } from '../transaction';
import { findHang, guestIds, isSeated, type HangRecord } from './records';
import { addThreadLines } from './thread-lines';
import { tellThoseWaiting } from './waiting';
import { queueWrite } from './write-queue';

/** The lock is a statement of its own, or the seats would be read as they were before the wait. */
async function lockHangIfAny({ tx }: Work, id: string): Promise<HangRecord | undefined> {
  await tx.select({ id: hangs.id }).from(hangs).where(eq(hangs.id, id)).for('no key update');
  return findHang(tx, id);
}

export const lockHang = async (work: Work, id: string): Promise<HangRecord> =>
  found(await lockHangIfAny(work, id));

/** A transaction on one hang. Its time is read after the wait, during which the start may pass. */
export const withLockedHang = <Result>(
  context: Context,
  id: string,
  change: (work: Work, hang: HangRecord | undefined) => Promise<Result>,
): Promise<Result> =>
  queueWrite(context, id, () =>
    transact(context, async (work) => {
      const hang = await lockHangIfAny(work, id);
      return change({ ...work, now: context.clock() }, hang);
    }),
  );

export function assertNotOver(hang: HangRecord, now: Date): void {
  const state = hangStateAt(hang, now);
  if (isOver(state)) throw new Failure(state);
}

const upsertMembers = prepare('set_seat_statuses', (db) =>
  db
    .insert(hangMembers)
    .select(
      sql`select (m ->> 0)::uuid, (m ->> 1)::uuid, m ->> 2, ${sql.placeholder('now')}::timestamptz, 0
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

/** Every change to a locked hang ends here. Returns the hang as it is now. */
export async function announce(
  work: Work,
  before: HangRecord,
  known?: HangRecord,
): Promise<HangRecord> {
  const after = known ?? found(await findHang(work.tx, before.id));
  await tellThoseWaiting(work, before, after);
  work.emit({
    type: 'hang',
    hangId: after.id,
    airportIata: after.airportIata,
    state: hangStateAt(after, work.now),
    maxSize: after.maxSize,
    spotsLeft: after.maxSize - after.headcount,
    people: [...new Set([...before.seats, ...after.seats].map(({ userId }) => userId))],
  });
  return after;
}

export async function cancel(work: Work, hang: HangRecord): Promise<HangRecord> {
  await work.tx.update(hangs).set({ cancelled: true }).where(eq(hangs.id, hang.id));
  await addThreadLines(work, [{ hangId: hang.id, kind: 'cancelled' }]);
  await notify(work, guestIds(hang), { kind: 'hang_cancelled', hangId: hang.id });
  return announce(work, hang);
}

/** While they still have the seat. To the other guests, a removal looks like any other leaving. */
async function recordLeaving(work: Work, hangId: string, userId: string): Promise<void> {
  await recordWhatWasShown(work, [hangId]);
  await addThreadLines(work, [{ hangId, kind: 'left', userId }]);
}

/** Frees a seat or ends a wait. A removal stays on record. */
export async function releaseSeat(
  work: Work,
  hang: HangRecord,
  userId: string,
): Promise<HangRecord> {
  if (hang.hostId && isSeated(hang, userId)) {
    await recordLeaving(work, hang.id, userId);
    await notify(work, [hang.hostId], { kind: 'guest_left', hangId: hang.id, guestId: userId });
  }
  await forgetHangNotices(work, userId, hang.id);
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
  await recordLeaving(work, hang.id, userId);
  await setSeatStatuses(work, [[hang.id, userId, 'removed']]);
  await notify(work, [userId], { kind: 'hang_removed', hangId: hang.id, hangTitle: hang.title });
  return announce(work, hang);
}

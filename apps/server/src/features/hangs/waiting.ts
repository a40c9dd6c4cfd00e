import { hangStateAt, isLive } from '@crew-meetup/shared';
import { and, inArray, not, sql } from 'drizzle-orm';
import { chunk, xor } from 'es-toolkit';
import { users } from '../../db/schema';
import { hasBlocked } from '../../db/visibility';
import { notify, notifyUnlessUnread } from '../notices/notices';
import type { Work } from '../transaction';
import type { HangRecord } from './records';

/** An event has to fit in one PostgreSQL notification. */
const IDS_PER_EVENT = 100;

/** Leaves out anyone for whom the hang doesn't exist, since someone in it has blocked them. */
async function waitingIdsToTell({ tx }: Work, hang: HangRecord): Promise<string[]> {
  const blockedBySomeoneIn = sql`exists (
    select from hang_members seat
    where seat.hang_id = ${hang.id} and seat.standing = 'seated'
      and ${hasBlocked(sql`seat.user_id`, users.id)})`;
  const waiting = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, hang.waitingIds), not(blockedBySomeoneIn)));
  return waiting.map(({ id }) => id);
}

export async function tellThoseWaiting(
  work: Work,
  before: HangRecord,
  after: HangRecord,
): Promise<void> {
  const [was, is] = [hangStateAt(before, work.now), hangStateAt(after, work.now)];
  const beganOrEnded = xor(before.waitingIds, after.waitingIds);
  if (beganOrEnded.length > 0) work.emit({ type: 'waiting', userIds: beganOrEnded });
  // One member's wait changes nothing that the others see.
  const onlyWaitsChanged = beganOrEnded.length > 0 && before.headcount === after.headcount;
  if (onlyWaitsChanged || !isLive(was) || after.waitingIds.length === 0) return;

  const ids = await waitingIdsToTell(work, after);
  if (was === 'full' && is === 'open') {
    await notifyUnlessUnread(work, ids, { kind: 'spot_open', hangId: after.id });
  }
  if (is === 'cancelled') await notify(work, ids, { kind: 'hang_cancelled', hangId: after.id });
  for (const userIds of chunk(ids, IDS_PER_EVENT)) work.emit({ type: 'waiting', userIds });
}

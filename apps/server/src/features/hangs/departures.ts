/** What happens to hangs when a member is withdrawn, blocked or deleted. */
import { and, asc, eq, inArray, ne } from 'drizzle-orm';
import { endedIfStartedBy, notOver } from '../../db/hang-conditions';
import { hangMembers, hangMessages, hangs } from '../../db/schema';
import type { Work } from '../transaction';
import { cancel, releaseSeat, lockHang, remove } from './changes';
import { isSeated, type HangRecord } from './records';

/** The hangs that someone sits in or waits for, locked in one order. */
async function* currentHangsOf(work: Work, userId: string): AsyncGenerator<HangRecord> {
  const current = await work.tx
    .select({ id: hangs.id })
    .from(hangs)
    .innerJoin(hangMembers, eq(hangMembers.hangId, hangs.id))
    .where(
      and(
        eq(hangMembers.userId, userId),
        ne(hangMembers.standing, 'removed'),
        notOver(endedIfStartedBy(work.now)),
      ),
    )
    .orderBy(asc(hangs.id));
  for (const { id } of current) {
    const hang = await lockHang(work, id);
    if (!hang.cancelled) yield hang;
  }
}

export async function leaveAllHangs(work: Work, userId: string): Promise<void> {
  for await (const hang of currentHangsOf(work, userId)) {
    await (hang.hostId === userId ? cancel(work, hang) : releaseSeat(work, hang, userId));
  }
}

/** A host who blocks a guest removes them, and a guest who blocks the host leaves. */
export async function separate(work: Work, blockerId: string, blockedId: string): Promise<void> {
  work.emit({ type: 'notices', userIds: [blockerId] });
  for await (const hang of currentHangsOf(work, blockerId)) {
    if (hang.hostId === blockedId) await releaseSeat(work, hang, blockerId);
    else if (hang.hostId === blockerId && isSeated(hang, blockedId))
      await remove(work, hang, blockedId);
    else if (isSeated(hang, blockerId) && hang.waitingIds.includes(blockedId)) {
      await releaseSeat(work, hang, blockedId);
    }
  }
}

/** A deleted host's hangs stay for their guests, but an area or note tends to describe the host. */
export async function erasePlacesOf({ tx }: Work, hostId: string): Promise<void> {
  const hosted = eq(hangs.hostId, hostId);
  await tx.update(hangs).set({ note: '', areaText: '' }).where(hosted);
  await tx
    .update(hangMessages)
    .set({ body: '' })
    .where(
      and(
        inArray(hangMessages.hangId, tx.select({ id: hangs.id }).from(hangs).where(hosted)),
        eq(hangMessages.kind, 'area_changed'),
      ),
    );
}

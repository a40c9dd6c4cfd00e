/** What happens to hangs when a member's standing changes elsewhere. */
import { hangStateAt, isOver } from '@crew-meetup/shared';
import { and, asc, eq, ne } from 'drizzle-orm';
import { hangMembers, hangMessages, hangs } from '../../db/schema';
import type { Work } from '../transaction';
import { announce, cancel, letGo, lockHang, remove } from './changes';
import { endedIfStartedBy, isSeated, notOver, type HangRecord } from './records';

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
    await (hang.hostId === userId ? cancel(work, hang) : letGo(work, hang, userId));
  }
}

/** For when the way that others see a member has changed. */
export async function announceHangsOf(work: Work, userId: string): Promise<void> {
  for await (const hang of currentHangsOf(work, userId)) await announce(work, hang, hang);
}

/** A host who blocks a guest removes them, and a guest who blocks the host leaves. */
export async function separate(work: Work, blockerId: string, blockedId: string): Promise<void> {
  for await (const hang of currentHangsOf(work, blockerId)) {
    if (hang.hostId === blockedId) await letGo(work, hang, blockerId);
    else if (hang.hostId === blockerId && isSeated(hang, blockedId))
      await remove(work, hang, blockedId);
    else if (isSeated(hang, blockerId) && hang.waitingIds.includes(blockedId)) {
      await letGo(work, hang, blockedId);
    }
  }
}

/** Its guests are told that it is off, so that nobody turns up to it. */
export async function hideHang(work: Work, id: string): Promise<void> {
  const hang = await lockHang(work, id);
  await work.tx.update(hangs).set({ hidden: true }).where(eq(hangs.id, id));
  await (isOver(hangStateAt(hang, work.now)) ? announce(work, hang) : cancel(work, hang));
}

/** Its hang is announced, so that a thread that is open drops it too. */
export async function hideMessage(work: Work, id: string): Promise<void> {
  const [message] = await work.tx
    .update(hangMessages)
    .set({ hidden: true })
    .where(eq(hangMessages.id, id))
    .returning({ hangId: hangMessages.hangId });
  if (message) await announce(work, await lockHang(work, message.hangId));
}

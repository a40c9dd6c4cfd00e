import { hangStateAt, isOver } from '@crew-meetup/shared';
import { eq } from 'drizzle-orm';
import { hangMessages, hangs } from '../../db/schema';
import type { Work } from '../transaction';
import { announce, cancel, lockHang } from '../hangs/changes';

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

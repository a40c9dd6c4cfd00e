import { HOUR_MS, limits } from '@crew-meetup/shared';
import { and, asc, isNull } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { verifications } from '../../db/schema';
import type { Context } from '../context';
import { emailStaff } from '../notices/staff-email';
import { earlier } from '../time';
import { isInQueue, type Submission } from './records';

const { remindStaffAfterMs } = limits.review;

const findOldest = async (db: Db): Promise<Submission | undefined> =>
  (
    await db.select().from(verifications).where(isInQueue).orderBy(asc(verifications.seq)).limit(1)
  )[0];

/** One email covers everyone who is waiting by then, so working through them brings no more. */
export async function remindStaffOfLateQueue(context: Context): Promise<void> {
  const { db } = context;
  const now = context.clock();
  let oldest = await findOldest(db);
  if (!oldest || oldest.submittedAt > earlier(now, remindStaffAfterMs)) return;
  if (!oldest.staffRemindedAt) {
    const uncovered = and(isInQueue, isNull(verifications.staffRemindedAt));
    await db.update(verifications).set({ staffRemindedAt: now }).where(uncovered);
    // Another process may have been first, and its time names the email.
    oldest = await findOldest(db);
  }
  if (!oldest?.staffRemindedAt) return;
  await emailStaff(context, {
    topic: `late queue ${oldest.staffRemindedAt.toISOString()}`,
    everyMs: limits.photo.keptMs,
    subject: 'Crew Meetup: applicants are waiting for review',
    text: `The oldest submission has waited more than ${remindStaffAfterMs / HOUR_MS} hours.`,
  });
}

import { HOUR_MS } from '@crew-meetup/shared';
import { and, eq, type SQL } from 'drizzle-orm';
import { reports, users } from '../../db/schema';
import type { Context } from '../context';
import { emailStaff } from '../notices/staff-email';
import { mailboxOf } from './mailboxes';
import { isOpen, openReportsFor } from './report-queue';

/** Nobody is emailed for a report about themselves, and the email says nothing of what was reported. */
export async function remindStaffOfUnsafeReports(context: Context): Promise<void> {
  const { db } = context;
  const hasUnsafe = async (among: SQL | undefined): Promise<boolean> =>
    (await db.$count(reports, and(among, eq(reports.reason, 'unsafe')))) > 0;
  if (!(await hasUnsafe(isOpen))) return;

  const to: string[] = [];
  for (const identifier of context.staff) {
    const [account] = await db
      .select({ id: users.id })
      .from(users)
      .where(eq(mailboxOf(users.identifier), mailboxOf(identifier)));
    if (!account || (await hasUnsafe(await openReportsFor(db, account.id)))) to.push(identifier);
  }
  await emailStaff(context, {
    to,
    topic: 'unsafe_report',
    everyMs: HOUR_MS,
    subject: 'A report marked unsafe is waiting',
    text: 'A member has reported something as unsafe. Open Reports in the staff console.',
  });
}

import { and, eq, inArray, lte } from 'drizzle-orm';
import { compact } from 'es-toolkit';
import { reports, users } from '../../db/schema';
import { Failure, found } from '../../failure';
import { DONE, type Handler } from '../handler';
import { notify } from '../notices/notices';
import { logStaffAction } from '../staff-log/log';
import { transact, type Work } from '../transaction';
import { eraseResolvedEvidence } from './former-accounts';
import { setHidden } from './hiding';
import { assertNotOwn, lockMailbox } from './mailboxes';
import { isOpen } from './report-queue';
import { suspend } from './suspensions';

/** Later reports stay open, since the moderator hasn't been shown them. */
async function closeReportsUpTo(
  work: Work,
  { id, seq, targetId }: typeof reports.$inferSelect,
  state: 'actioned' | 'dismissed',
): Promise<void> {
  const closed = await work.tx
    .update(reports)
    .set({ state })
    .where(and(isOpen, eq(reports.targetId, targetId), lte(reports.seq, seq)))
    .returning({ id: reports.id, reporterId: reports.reporterId });
  if (!closed.some((report) => report.id === id)) throw new Failure('already_resolved');
  const reporters = await work.tx
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, compact(closed.map(({ reporterId }) => reporterId))))
    .for('key share');
  await notify(
    work,
    reporters.map((reporter) => reporter.id),
    { kind: 'report_reviewed' },
  );
  work.emit({ type: 'queue' });
}

export const resolveReport: Handler<'resolveReport'> = (context, { viewer, params, body }) =>
  transact(context, async (work) => {
    const { action, reason, alsoHide } = body;
    const report = found(
      (await work.tx.select().from(reports).where(eq(reports.id, params.id)))[0],
    );
    const { authorId, targetType, targetId } = report;
    const mailbox = authorId ? await lockMailbox(work, authorId) : undefined;
    assertNotOwn(mailbox?.ids ?? [], viewer.id);
    await closeReportsUpTo(work, report, action === 'dismiss' ? 'dismissed' : 'actioned');

    const entry = { staffId: viewer.id, memberId: authorId, subjectId: report.id };
    if (action === 'dismiss') await logStaffAction(work, { ...entry, action: 'dismissed' });
    if (action === 'hide' || (action === 'suspend' && alsoHide)) {
      if (targetType === 'user') throw new Failure('not_applicable');
      await setHidden[targetType](work, targetId, true);
      await logStaffAction(work, { ...entry, action: 'hid', subjectId: targetId });
    }
    if (action === 'suspend') {
      if (!mailbox?.ids.length) throw new Failure('not_applicable');
      await suspend(work, mailbox, reason);
      await logStaffAction(work, { ...entry, action: 'suspended' });
    }
    for (const { id } of mailbox?.former ?? []) await eraseResolvedEvidence(work, id);
    return DONE;
  });

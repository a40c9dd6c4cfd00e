import { limits, moderationActions, type SafetyRecord } from '@crew-meetup/shared';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import { reports, staffLog, users } from '../../db/schema';
import type { Handler } from '../handler';
import { selectContent } from './content';
import { assertNotOwn, idsSharingMailbox } from './mailboxes';
import { toStaffReport } from './report-queue';
import { selectSuspensions } from './suspensions';

export const getSafetyRecord: Handler<'getSafetyRecord'> = async ({ db }, { viewer, params }) => {
  const mailboxIds = await idsSharingMailbox(db, params.userId);
  assertNotOwn(mailboxIds, viewer.id);
  // Reports and the log keep an id after all else of its account has gone.
  const ids = [params.userId, ...mailboxIds];
  const [account] = await db.select().from(users).where(eq(users.id, params.userId));
  const [suspension = null] = await selectSuspensions(db, { ids });
  const about = await db
    .select()
    .from(reports)
    .where(inArray(reports.authorId, ids))
    .orderBy(desc(reports.seq))
    .limit(limits.page.size);
  const actions = await db
    .select({
      seq: staffLog.seq,
      at: staffLog.at,
      action: sql<SafetyRecord['actions'][number]['action']>`${staffLog.action}`,
      staffName: users.identifier,
    })
    .from(staffLog)
    .leftJoin(users, eq(users.id, staffLog.staffId))
    .where(and(inArray(staffLog.memberId, ids), inArray(staffLog.action, moderationActions)))
    .orderBy(desc(staffLog.seq))
    .limit(limits.page.size);
  const content = [
    ...(await selectContent(db, sql`hidden and author_id in ${ids}`)),
    ...(await selectContent(
      db,
      inArray(
        sql`id`,
        about.map(({ targetId }) => targetId),
      ),
    )),
  ];
  return {
    displayName: account?.profile?.displayName ?? null,
    suspension,
    canSuspend: mailboxIds.length > 0,
    reports: about.map(toStaffReport),
    content: uniqBy(content, ({ id }) => id),
    actions: actions.map(({ seq, at, ...rest }) => ({
      id: String(seq),
      at: at.toISOString(),
      ...rest,
    })),
  };
};

import type { ReportGroup } from '@crew-meetup/shared';
import { and, asc, count, countDistinct, desc, eq, inArray, lte, min, sql } from 'drizzle-orm';
import { comments, posts, reports, users } from '../../db/schema';
import { Failure, found } from '../../failure';
import { DONE, type Handler } from '../handler';
import { hideHang, hideMessage } from './hiding';
import { byOffset, PAGE_AND_ONE, toPage } from '../paging';
import { logStaffAction } from '../staff-log/log';
import { transact, type Work } from '../transaction';
import { suspend } from './suspensions';

const REPORTS_SHOWN_PER_TARGET = 20;
const isOpen = sql`${reports.state} = 'open'`;

export const listReports: Handler<'listReports'> = async ({ db }, { query }) => {
  const offset = query.cursor ?? 0;
  const groups = await db
    .select({ targetId: reports.targetId, count: count() })
    .from(reports)
    .where(isOpen)
    .groupBy(reports.targetId)
    .orderBy(desc(sql`bool_or(${reports.reason} = 'unsafe')`), asc(min(reports.seq)))
    .offset(offset)
    .limit(PAGE_AND_ONE);
  const ranked = db
    .select({
      id: reports.id,
      rank: sql`row_number() over (partition by ${reports.targetId} order by ${reports.seq})`.as(
        'rank',
      ),
    })
    .from(reports)
    .where(
      and(
        isOpen,
        inArray(
          reports.targetId,
          groups.map(({ targetId }) => targetId),
        ),
      ),
    )
    .as('ranked');
  const rows = await db
    .select({ report: reports, profile: users.profile, suspendedAt: users.suspendedAt })
    .from(ranked)
    .innerJoin(reports, eq(reports.id, ranked.id))
    .leftJoin(users, eq(users.id, reports.authorId))
    .where(lte(ranked.rank, REPORTS_SHOWN_PER_TARGET))
    .orderBy(asc(reports.seq));
  const [open] = await db
    .select({ total: countDistinct(reports.targetId) })
    .from(reports)
    .where(isOpen);

  const page = toPage(groups, byOffset(offset), ({ targetId, count }): ReportGroup[] => {
    const own = rows.filter(({ report }) => report.targetId === targetId);
    // None, if another moderator resolved it between the two queries.
    return own.slice(0, 1).map(({ report, profile, suspendedAt }) => ({
      ...report,
      count,
      author:
        report.authorId && profile
          ? { id: report.authorId, displayName: profile.displayName, suspended: !!suspendedAt }
          : null,
      reports: own.map(({ report }) => ({ ...report, createdAt: report.createdAt.toISOString() })),
    }));
  });
  return { ...page, items: page.items.flat(), total: open?.total ?? 0 };
};

type Report = typeof reports.$inferSelect;
const WRITINGS = { post: posts, comment: comments };

async function hide(work: Work, { targetType, targetId }: Report): Promise<void> {
  if (targetType === 'user') throw new Failure('not_applicable');
  if (targetType === 'hang') return hideHang(work, targetId);
  if (targetType === 'message') return hideMessage(work, targetId);
  const table = WRITINGS[targetType];
  await work.tx.update(table).set({ hidden: true }).where(eq(table.id, targetId));
}

const LOGGED_AS = { hide: 'hid', dismiss: 'dismissed', suspend: 'suspended' } as const;

export const resolveReport: Handler<'resolveReport'> = (context, { viewer, params, body }) =>
  transact(context, async (work) => {
    const { action } = body;
    const report = found(
      (await work.tx.select().from(reports).where(eq(reports.id, params.id)))[0],
    );
    const { authorId } = report;
    if (authorId === viewer.id) throw new Failure('own_account');
    const closed = await work.tx
      .update(reports)
      .set({ state: action === 'dismiss' ? 'dismissed' : 'actioned' })
      .where(and(isOpen, eq(reports.targetId, report.targetId)))
      .returning({ id: reports.id });
    if (!closed.some(({ id }) => id === report.id)) throw new Failure('already_resolved');

    if (action === 'hide') await hide(work, report);
    if (action === 'suspend') {
      if (!authorId) throw new Failure('not_applicable');
      await suspend(work, authorId);
    }
    const entry = { staffId: viewer.id, memberId: authorId, subjectId: report.id };
    await logStaffAction(work, { ...entry, action: LOGGED_AS[action] });
    work.emit({ type: 'queue' });
    return DONE;
  });

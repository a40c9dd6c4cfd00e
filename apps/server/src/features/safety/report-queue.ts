import type { ReportGroup, StaffReport } from '@crew-meetup/shared';
import {
  and,
  asc,
  count,
  countDistinct,
  eq,
  inArray,
  isNull,
  lte,
  min,
  notInArray,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Db } from '../../db/database';
import { reports, users } from '../../db/schema';
import type { Handler } from '../handler';
import { bySortKey, keyset, PAGE_AND_ONE, toPage } from '../paging';
import { selectContent } from './content';
import { idsSharingMailbox } from './mailboxes';

const REPORTS_SHOWN_PER_TARGET = 20;

/** A literal, since the planner uses the partial index only when it can see the value. */
export const isOpen = sql`${reports.state} = 'open'`;

/** The open reports that this member of staff may read: all but those about themselves. */
export async function openReportsFor(db: Db, staffId: string): Promise<SQL | undefined> {
  const own = await idsSharingMailbox(db, staffId);
  return and(isOpen, or(isNull(reports.authorId), notInArray(reports.authorId, own)));
}

type ReportRow = typeof reports.$inferSelect;

export const toStaffReport = (row: ReportRow): Omit<ReportRow, 'createdAt'> & StaffReport => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});

interface Tally extends Pick<ReportGroup, 'targetId' | 'count' | 'unsafe'> {
  reportCount: number;
}

async function describeTargets(db: Db, tallies: Tally[]): Promise<ReportGroup[]> {
  const targetIds = tallies.map(({ targetId }) => targetId);
  const rank = sql`row_number() over (partition by ${reports.targetId} order by ${reports.seq})`;
  const ranked = db
    .select({ id: reports.id, rank: rank.as('rank') })
    .from(reports)
    .where(and(isOpen, inArray(reports.targetId, targetIds)))
    .as('ranked');
  const rows = await db
    .select({ report: reports, profile: users.profile, suspendedAt: users.suspendedAt })
    .from(ranked)
    .innerJoin(reports, eq(reports.id, ranked.id))
    .leftJoin(users, eq(users.id, reports.authorId))
    .where(lte(ranked.rank, REPORTS_SHOWN_PER_TARGET))
    .orderBy(asc(reports.seq));
  const contents = await selectContent(db, inArray(sql`id`, targetIds));

  return tallies.flatMap((tally): ReportGroup[] => {
    const shown = rows.filter(({ report }) => report.targetId === tally.targetId);
    const [first, last] = [shown[0], shown.at(-1)];
    // None, if another moderator resolved them between the queries.
    if (!first || !last) return [];
    const { report, profile, suspendedAt } = first;
    const author =
      report.authorId && profile
        ? { id: report.authorId, displayName: profile.displayName, suspended: !!suspendedAt }
        : null;
    const content = contents.find(({ id }) => id === tally.targetId);
    const exists = report.targetType === 'user' ? author : content;
    const stateIfExists = content?.hidden ? 'hidden' : 'shown';
    return [
      {
        ...report,
        ...tally,
        id: last.report.id,
        targetState: exists ? stateIfExists : 'deleted',
        author,
        reports: shown.map((row) => toStaffReport(row.report)),
        laterReports: Math.max(0, tally.reportCount - shown.length),
      },
    ];
  });
}

const unsafe = sql<boolean>`bool_or(${reports.reason} = 'unsafe')`;
const order = keyset([unsafe, 'desc', 'boolean'], [min(reports.seq), 'asc', 'integer']);

export const listReports: Handler<'listReports'> = async ({ db }, { viewer, query }) => {
  const readable = await openReportsFor(db, viewer.id);
  const tallies = await db
    .select({
      targetId: reports.targetId,
      count: countDistinct(sql`coalesce(${reports.reporterId}, ${reports.id})`),
      reportCount: count(),
      unsafe,
      sortKey: order.sortKey,
    })
    .from(reports)
    .where(readable)
    .groupBy(reports.targetId)
    .having(order.after(query.cursor))
    .orderBy(...order.orderBy)
    .limit(PAGE_AND_ONE);
  const [open] = await db
    .select({ total: countDistinct(reports.targetId) })
    .from(reports)
    .where(readable);
  const { items, nextCursor } = toPage(tallies, bySortKey, (tally) => tally);
  return { items: await describeTargets(db, items), nextCursor, total: open?.total ?? 0 };
};

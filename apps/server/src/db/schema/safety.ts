import type { ReportReason, ReportSnapshot, ReportTarget } from '@crew-meetup/shared';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { author, owner } from './accounts';
import { instant, sequence } from './columns';

/** Suspended accounts that were deleted, so that deleting doesn't shed a suspension. */
export const barredIdentifiers = pgTable('barred_identifiers', {
  identifierHash: text().primaryKey(),
  suspendedAt: instant().notNull(),
});

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: sequence(),
    reporterId: author(),
    targetType: text().$type<ReportTarget>().notNull(),
    targetId: uuid().notNull(),
    /** Whose profile or words were reported. */
    authorId: author(),
    snapshot: jsonb().$type<ReportSnapshot>(),
    reason: text().$type<ReportReason>().notNull(),
    note: text(),
    state: text().$type<'open' | 'actioned' | 'dismissed'>().notNull().default('open'),
    createdAt: instant().notNull(),
  },
  (t) => [
    index('reports_open')
      .on(t.targetId)
      .where(sql`state = 'open'`),
    index().on(t.authorId),
    index().on(t.reporterId),
  ],
);

export const blocks = pgTable(
  'blocks',
  { blockerId: owner(), blockedId: owner(), seq: sequence() },
  (t) => [primaryKey({ columns: [t.blockerId, t.blockedId] }), index().on(t.blockedId)],
);

import type { StaffAction } from '@crew-meetup/shared';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, sequence } from './columns';

/** A literal, since the planner uses the partial indexes only when it can see the values. */
export const isPhotoView = sql`action in ('viewed_selfie', 'viewed_badge')`;

/** Append-only, by a trigger. It holds ids alone, and they outlive what they point at. */
export const staffLog = pgTable(
  'staff_log',
  {
    seq: sequence().primaryKey(),
    at: instant().notNull(),
    staffId: uuid().notNull(),
    action: text().$type<StaffAction>().notNull(),
    memberId: uuid(),
    /** The submission, report or content acted on. */
    subjectId: uuid(),
  },
  (t) => [
    index().on(t.memberId),
    index().on(t.action, t.seq),
    index('staff_log_views').on(t.seq).where(isPhotoView),
    index('staff_log_decisions')
      .on(t.seq)
      .where(sql`not (${isPhotoView})`),
    index('staff_log_by_staff')
      .on(t.staffId, t.seq)
      .where(sql`not (${isPhotoView})`),
  ],
);

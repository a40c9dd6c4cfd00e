import { z } from 'zod';
import { airlineCode, id, instant, pageOf, pageQuery } from './fields';
import { profileSchema } from './profile';
import type { Route } from './route';
import { explanationSchema } from './submission';

export const staffActions = [
  'approved',
  'rejected',
  'undone',
  'revoked',
  'skipped',
  'noted_airline',
  'viewed_selfie',
  'viewed_badge',
  'hid',
  'unhid',
  'dismissed',
  'suspended',
  'lifted',
  'set_founding_cap',
] as const;
export type StaffAction = (typeof staffActions)[number];

/** Enough to tell namesakes apart. */
export const badgeFactsSchema = profileSchema.pick({
  displayName: true,
  airlineCode: true,
  role: true,
  homeBaseIata: true,
});
export type BadgeFacts = z.output<typeof badgeFactsSchema>;

export const historyEntrySchema = z.object({
  id: z.string(),
  at: instant,
  action: z.enum(staffActions),
  /** Null once that account is deleted, and likewise for `memberName` and `member`. */
  staffName: z.string().nullable(),
  memberId: z.string().nullable(),
  memberName: z.string().nullable(),
  /** As reviewed, whatever the member has changed since. */
  member: badgeFactsSchema.nullable(),
  verificationId: z.string().nullable(),
  ...explanationSchema.shape,
  note: z.string().nullable(),
  badgeExpires: z.string().nullable(),
  /** Set while a held decision hasn't reached the applicant. */
  takesEffectAt: instant.nullable(),
  /** A decision that hasn't been undone, revoked or replaced since. */
  stands: z.boolean(),
  canUndo: z.boolean(),
  canRevoke: z.boolean(),
});
export type HistoryEntry = z.output<typeof historyEntrySchema>;

const dayOrInstant = z
  .union([z.iso.date(), z.iso.datetime({ offset: true })], 'Give a date, or a time with its offset')
  .transform((text) => new Date(text));

const historyFilter = z.object({
  only: z.enum(['decisions', 'views']).optional(),
  action: z.enum(staffActions).optional(),
  airline: airlineCode.optional(),
  reviewer: id.optional(),
  since: dayOrInstant.optional(),
  before: dayOrInstant.optional(),
});
export type HistoryFilter = z.input<typeof historyFilter>;

export const staffLogRoutes = {
  listHistory: {
    method: 'GET',
    path: '/staff/history',
    summary: 'The append-only log of staff actions, newest first, without those about you.',
    access: 'staff',
    query: pageQuery.extend(historyFilter.shape),
    output: pageOf(historyEntrySchema),
  },
  listOwnDecisions: {
    method: 'GET',
    path: '/staff/recent-decisions',
    summary: 'Your latest approvals and rejections of the past day that stand, newest first.',
    access: 'staff',
    output: pageOf(historyEntrySchema),
  },
  listReviewers: {
    method: 'GET',
    path: '/staff/reviewers',
    summary: 'The accounts that have decided or moderated anything, for the log’s `reviewer`.',
    access: 'staff',
    output: pageOf(z.object({ id: z.string(), name: z.string() })),
  },
} as const satisfies Record<string, Route>;

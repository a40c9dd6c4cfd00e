import { z } from 'zod';
import { done, id, idParams, instant, pageOf, pageQuery, paragraphs, problem } from './fields';
import { personSchema } from './profile';
import type { Route } from './route';

export const reportTargets = ['user', 'hang', 'message', 'post', 'comment'] as const;
export const reportReasons = ['harassment', 'fake', 'unsafe', 'spam', 'other'] as const;
export type ReportTarget = (typeof reportTargets)[number];
export type ReportReason = (typeof reportReasons)[number];

export const reportStates = ['open', 'actioned', 'dismissed'] as const;
export type ReportState = (typeof reportStates)[number];

/** Enough to recognise a hang by. Never its area or note. */
const hangHeadingSchema = z.object({
  title: z.string(),
  airportIata: z.string(),
  startAt: instant,
  utcOffsetMinutes: z.number(),
});
export type HangHeading = z.output<typeof hangHeadingSchema>;

export const reportInput = z.object({
  targetType: z.enum(reportTargets),
  targetId: id,
  reason: z.enum(reportReasons, problem('report_reason_required')),
  note: paragraphs('note').optional(),
});

const snapshotSchema = z.object({ title: z.string().nullable(), body: z.string().nullable() });
export type ReportSnapshot = z.output<typeof snapshotSchema>;

/** The open reports on one target. Reporters are never named. */
const reportGroupSchema = z.object({
  /** The oldest report's. Resolving any report resolves its group. */
  id: z.string(),
  targetType: z.enum(reportTargets),
  targetId: z.string(),
  /** The target as first reported. Null once its author deleted their account. */
  snapshot: snapshotSchema.nullable(),
  author: z.object({ id: z.string(), displayName: z.string(), suspended: z.boolean() }).nullable(),
  count: z.number(),
  /** The oldest 20. */
  reports: z.array(
    z.object({ reason: z.enum(reportReasons), note: z.string().nullable(), createdAt: instant }),
  ),
});
export type ReportGroup = z.output<typeof reportGroupSchema>;

const suspensionSchema = z.object({
  id: z.string(),
  displayName: z.string().nullable(),
  suspendedAt: instant,
});
export type Suspension = z.output<typeof suspensionSchema>;

const resolutionInput = z.object({ action: z.enum(['hide', 'dismiss', 'suspend']) });
export type ReportAction = z.output<typeof resolutionInput>['action'];

const sharedContextQuery = z.object({
  via: z.enum(['airport', 'hang', 'post', 'comment']),
  /** The hang's, post's or comment's id. */
  viaId: id.optional(),
});
export type SharedContext = z.output<typeof sharedContextQuery>;

const userParams = z.object({ userId: id });

export const safetyRoutes = {
  getPerson: {
    method: 'GET',
    path: '/people/:id',
    summary: 'A mini profile, only through a context that you share with that person now.',
    access: 'member',
    params: idParams,
    query: sharedContextQuery,
    airport: true,
    output: personSchema,
  },
  listBlocks: {
    method: 'GET',
    path: '/blocks',
    summary: 'The people you blocked, latest first.',
    access: 'active',
    query: pageQuery,
    output: pageOf(personSchema.pick({ id: true, firstName: true })),
  },
  block: {
    method: 'PUT',
    path: '/blocks/:userId',
    summary: 'Block someone. Neither of you sees the other, and they are not told.',
    access: 'member',
    params: userParams,
    rate: 'blocks',
    output: done,
    errors: ['own_account', 'block_limit'],
  },
  unblock: {
    method: 'DELETE',
    path: '/blocks/:userId',
    summary: 'Unblock someone.',
    access: 'active',
    params: userParams,
    output: done,
  },
  createReport: {
    method: 'POST',
    path: '/reports',
    summary: 'Report a person or something they wrote. A block either way doesn’t prevent it.',
    access: 'member',
    body: reportInput,
    creates: true,
    rate: 'reports',
    output: z.object({ id: z.string() }),
  },
  listReports: {
    method: 'GET',
    path: '/staff/reports',
    summary: 'Open reports by target: `unsafe` first, then oldest first.',
    access: 'staff',
    query: pageQuery,
    output: pageOf(reportGroupSchema).extend({ total: z.number() }),
  },
  resolveReport: {
    method: 'POST',
    path: '/staff/reports/:id/resolution',
    summary: 'Hide the target (not a person), dismiss its reports, or suspend its author.',
    access: 'staff',
    params: idParams,
    body: resolutionInput,
    output: done,
    errors: ['already_resolved', 'not_applicable', 'own_account'],
  },
  listSuspensions: {
    method: 'GET',
    path: '/staff/suspensions',
    summary: 'Suspended accounts, latest first.',
    access: 'staff',
    query: pageQuery,
    output: pageOf(suspensionSchema),
  },
  liftSuspension: {
    method: 'DELETE',
    path: '/staff/suspensions/:userId',
    summary: 'Lift a suspension.',
    access: 'staff',
    params: userParams,
    output: done,
  },
} as const satisfies Record<string, Route>;

import { z } from 'zod';
import { done, id, idParams, instant, pageOf, paragraphs } from './fields';
import { keysetQuery, type Route } from './route';
import { reportReasons, reportTargets, userParams } from './safety';

const reportStateSchema = z.enum(['open', 'actioned', 'dismissed']);
export type ReportState = z.output<typeof reportStateSchema>;

const contentTypeSchema = z.enum(reportTargets).exclude(['user']);
export type ContentType = z.output<typeof contentTypeSchema>;

export const moderationActions = ['hid', 'unhid', 'dismissed', 'suspended', 'lifted'] as const;

const snapshotSchema = z.object({
  title: z.string().nullable(),
  body: z.string().nullable(),
  /** For a message: itself and those around it. */
  conversation: z
    .array(
      z.object({
        /** 0 is the reported author. The others are numbered, since one of them is the reporter. */
        speaker: z.number(),
        body: z.string(),
        sentAt: instant,
        reported: z.boolean(),
      }),
    )
    .optional(),
});
export type ReportSnapshot = z.output<typeof snapshotSchema>;

/** Its reporter is never named. */
const reportSchema = z.object({
  id: z.string(),
  reason: z.enum(reportReasons),
  note: z.string().nullable(),
  /** The target when this was reported. Null once it is resolved and its author's account is deleted. */
  snapshot: snapshotSchema.nullable(),
  createdAt: instant,
});
export type StaffReport = z.output<typeof reportSchema>;

/** The open reports on one target. */
const reportGroupSchema = z.object({
  /** The id of the last of `reports`, so that resolving it closes just those. */
  id: z.string(),
  targetType: z.enum(reportTargets),
  targetId: z.string(),
  targetState: z.enum(['shown', 'hidden', 'deleted']),
  /** The target as first reported. */
  snapshot: snapshotSchema.nullable(),
  /** Null for a deleted account, which `authorId` can still suspend. */
  author: z.object({ id: z.string(), displayName: z.string(), suspended: z.boolean() }).nullable(),
  authorId: z.string().nullable(),
  /** How many people reported it. */
  count: z.number(),
  unsafe: z.boolean(),
  /** The oldest 20. */
  reports: z.array(reportSchema),
  /** How many more will be listed once those are resolved. */
  laterReports: z.number(),
});
export type ReportGroup = z.output<typeof reportGroupSchema>;

const suspensionFacts = z.object({ suspendedAt: instant, reason: z.string().nullable() });

const suspensionSchema = suspensionFacts.extend({
  id: z.string(),
  displayName: z.string().nullable(),
  deleted: z.boolean(),
});
export type Suspension = z.output<typeof suspensionSchema>;

/** Of every account with one mailbox, deleted or not. Each list has its latest 50. */
const safetyRecordSchema = z.object({
  displayName: z.string().nullable(),
  suspension: suspensionFacts.nullable(),
  /** False for a deleted account of which nothing is kept. */
  canSuspend: z.boolean(),
  reports: z.array(
    reportSchema.extend({ targetType: z.enum(reportTargets), state: reportStateSchema }),
  ),
  /** What they wrote that is hidden, or was reported and still exists. */
  content: z.array(
    z.object({
      id: z.string(),
      targetType: contentTypeSchema,
      text: z.string(),
      hidden: z.boolean(),
    }),
  ),
  actions: z.array(
    z.object({
      id: z.string(),
      action: z.enum(moderationActions),
      staffName: z.string().nullable(),
      at: instant,
    }),
  ),
});
export type SafetyRecord = z.output<typeof safetyRecordSchema>;

/** The member reads the reason. */
export const suspensionInput = z.object({ reason: paragraphs('reason') });

const resolutionInput = suspensionInput.partial().extend({
  action: z.enum(['hide', 'dismiss', 'suspend']),
  /** With `suspend`: the target stays hidden if the suspension is lifted. */
  alsoHide: z.boolean().optional(),
});
export type ReportAction = z.output<typeof resolutionInput>['action'];

const suspensionRoute = {
  path: '/staff/suspensions/:userId',
  access: 'staff',
  params: userParams,
  output: done,
} as const;

const hidingRoute = {
  path: '/staff/hidden/:targetType/:id',
  access: 'staff',
  params: z.object({ targetType: contentTypeSchema, id }),
  output: done,
  errors: ['own_account'],
} as const;

export const moderationRoutes = {
  listReports: {
    method: 'GET',
    path: '/staff/reports',
    summary: 'Open reports by target, but none about you: `unsafe` first, then oldest first.',
    access: 'staff',
    query: keysetQuery,
    output: pageOf(reportGroupSchema).extend({ total: z.number() }),
  },
  resolveReport: {
    method: 'POST',
    path: '/staff/reports/:id/resolution',
    summary:
      'Hide the target (not a person), dismiss, or suspend its author. This report and the target’s earlier ones close; later ones stay open.',
    access: 'staff',
    params: idParams,
    body: resolutionInput,
    output: done,
    errors: ['already_resolved', 'not_applicable', 'own_account'],
  },
  getSafetyRecord: {
    method: 'GET',
    path: '/staff/members/:userId/safety',
    summary: 'The reports about a member, what staff did, and what is hidden.',
    access: 'staff',
    params: userParams,
    output: safetyRecordSchema,
    errors: ['own_account'],
  },
  listSuspensions: {
    method: 'GET',
    path: '/staff/suspensions',
    summary: 'Suspended accounts, deleted ones too, latest first.',
    access: 'staff',
    query: keysetQuery,
    output: pageOf(suspensionSchema),
  },
  suspendMember: {
    ...suspensionRoute,
    method: 'PUT',
    summary: 'Suspend every account with this member’s mailbox or number. They read the reason.',
    body: suspensionInput,
    errors: ['own_account'],
  },
  liftSuspension: {
    ...suspensionRoute,
    method: 'DELETE',
    summary: 'Lift a suspension. What staff hid stays hidden.',
  },
  hideContent: {
    ...hidingRoute,
    method: 'PUT',
    summary: 'Hide a post, comment, message or hang. A hang is also cancelled.',
  },
  unhideContent: {
    ...hidingRoute,
    method: 'DELETE',
    summary: 'Show it again. A hang stays cancelled.',
  },
} as const satisfies Record<string, Route>;

import { z } from 'zod';
import { limits } from '../limits';
import { done, id, idParams, instant, pageOf, pageQuery, paragraphs } from './fields';
import { profileInput, profileSchema } from './profile';
import type { Route } from './route';

export const photoKinds = ['selfie', 'badge'] as const;
export type PhotoKind = (typeof photoKinds)[number];

/** `replaced`: a newer submission took its place. `expired`: its photos went before a decision. */
export const verificationStates = [
  'pending',
  'approved',
  'rejected',
  'replaced',
  'expired',
] as const;
export type VerificationState = (typeof verificationStates)[number];

const receiptSchema = z.object({ id: z.string(), state: z.enum(verificationStates) });

const queueEntrySchema = z.object({
  id: z.string(),
  submittedAt: instant,
  /** As submitted. */
  profile: profileSchema,
  /** A verified member is changing a reviewed fact. */
  isReverification: z.boolean(),
  /** The attempt before this one was rejected or expired. */
  isResubmission: z.boolean(),
  /** The reviewer's own, which someone else must decide. */
  isOwn: z.boolean(),
  heldBy: z.object({ name: z.string(), isYou: z.boolean(), until: instant }).nullable(),
});
export type QueueEntry = z.output<typeof queueEntrySchema>;

const attemptSchema = z.object({
  id: z.string(),
  state: z.enum(verificationStates),
  submittedAt: instant,
  reviewedAt: instant.nullable(),
  reason: z.string().nullable(),
  /** For staff only. */
  note: z.string().nullable(),
});

const reviewItemSchema = queueEntrySchema.extend({
  ...attemptSchema.shape,
  age: z.number(),
  /** The last approved profile, to compare with `changedFields`. */
  approvedProfile: profileSchema.nullable(),
  earlierAttempts: z.array(attemptSchema),
  photoOnAnotherAccount: z.boolean(),
});
export type ReviewItem = z.output<typeof reviewItemSchema>;

export const rejectionInput = z.object({
  /** The applicant reads this. */
  reason: paragraphs('reason'),
  /** Only staff read this. */
  note: paragraphs('note').optional(),
});

const decisionInput = z.discriminatedUnion('state', [
  z.object({ state: z.literal('approved'), note: rejectionInput.shape.note }),
  rejectionInput.extend({ state: z.literal('rejected') }),
]);
export type Decision = z.output<typeof decisionInput>;

export const staffActions = [
  'approved',
  'rejected',
  'undone',
  'revoked',
  'viewed_selfie',
  'viewed_badge',
  'hid',
  'dismissed',
  'suspended',
  'lifted',
  'set_founding_cap',
] as const;
export type StaffAction = (typeof staffActions)[number];

const historyEntrySchema = z.object({
  id: z.string(),
  at: instant,
  action: z.enum(staffActions),
  /** Null once that account is deleted, and likewise for the member. */
  staffName: z.string().nullable(),
  memberName: z.string().nullable(),
  verificationId: z.string().nullable(),
  reason: z.string().nullable(),
  canRevoke: z.boolean(),
});
export type HistoryEntry = z.output<typeof historyEntrySchema>;

export const verificationRoutes = {
  submitPhotos: {
    method: 'POST',
    path: '/verifications',
    summary: 'Send the two photos, with `profile` when a verified member changes a reviewed fact.',
    access: 'active',
    files: photoKinds,
    body: z.object({ profile: profileInput.optional() }),
    creates: true,
    rate: 'uploads',
    output: receiptSchema,
    errors: [
      'photo_missing',
      'photo_unreadable',
      'photo_too_large',
      'under_18',
      'profile_required',
      'already_verified',
      'submission_limit',
      'busy',
    ],
  },
  listQueue: {
    method: 'GET',
    path: '/staff/verifications',
    summary: 'Pending submissions, oldest first.',
    access: 'staff',
    query: pageQuery,
    output: pageOf(queueEntrySchema).extend({
      total: z.number(),
      oldestSubmittedAt: instant.nullable(),
    }),
  },
  leaseNext: {
    method: 'POST',
    path: '/staff/verifications/next',
    summary:
      'Lease the oldest free submission that is not in `skip`. With `keep`, those leases are renewed and your others are given back. Someone who already holds two gets the older again.',
    access: 'staff',
    body: z.object({
      keep: z
        .array(id)
        .max(limits.review.leasesPerReviewer - 1)
        .optional(),
      skip: z.array(id).max(200).optional(),
    }),
    output: z.object({ item: reviewItemSchema.nullable() }),
  },
  leaseSubmission: {
    method: 'POST',
    path: '/staff/verifications/:id/lease',
    summary: 'Lease this submission, or renew its lease. A third lease gives back the stalest.',
    access: 'staff',
    params: idParams,
    output: reviewItemSchema,
    errors: ['held_by_other', 'already_decided', 'submission_replaced', 'own_submission'],
  },
  releaseLeases: {
    method: 'DELETE',
    path: '/staff/leases',
    summary: 'Give back all your leases.',
    access: 'staff',
    output: done,
  },
  getPhoto: {
    method: 'GET',
    path: '/staff/verifications/:id/photos/:kind',
    summary: 'One photo, never cached. Each fetch is logged.',
    access: 'staff',
    params: idParams.extend({ kind: z.enum(photoKinds) }),
    output: 'jpeg',
  },
  decide: {
    method: 'POST',
    path: '/staff/verifications/:id/decision',
    summary: 'Approve or reject. The first decision wins.',
    access: 'staff',
    params: idParams,
    body: decisionInput,
    output: receiptSchema,
    errors: ['already_decided', 'submission_replaced', 'own_submission'],
  },
  undoDecision: {
    method: 'POST',
    path: '/staff/verifications/:id/undo',
    summary: 'Put your own decision back to pending, leased to you, and withdraw its notice.',
    access: 'staff',
    params: idParams,
    output: reviewItemSchema,
    errors: ['cannot_undo'],
  },
  revokeApproval: {
    method: 'POST',
    path: '/staff/verifications/:id/revocation',
    summary: 'Take back a member’s latest approval, with a reason.',
    access: 'staff',
    params: idParams,
    body: rejectionInput,
    output: receiptSchema,
    errors: ['cannot_revoke', 'own_submission'],
  },
  listHistory: {
    method: 'GET',
    path: '/staff/history',
    summary: 'The append-only log of staff actions, newest first.',
    access: 'staff',
    query: pageQuery.extend({ only: z.enum(['decisions', 'views']).optional() }),
    output: pageOf(historyEntrySchema),
  },
} as const satisfies Record<string, Route>;

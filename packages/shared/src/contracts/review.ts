import { z } from 'zod';
import { limits } from '../limits';
import {
  airlineCode,
  done,
  id,
  idParams,
  instant,
  pageOf,
  pageQuery,
  paragraphs,
  problem,
} from './fields';
import { profileSchema } from './profile';
import type { Route } from './route';
import { badgeFactsSchema, historyEntrySchema } from './staff-log';
import { photoKinds, reasonCodes, receiptSchema, submissionSchema } from './submission';

export const MOST_SKIPPED = 200;

export const reviewWarnings = [
  'suspended',
  'like_suspended',
  'revoked_before',
  'same_photo',
  'same_person',
] as const;
export type ReviewWarning = (typeof reviewWarnings)[number];

const warnings = z.array(z.enum(reviewWarnings));

const risksSchema = z.object({
  warnings,
  /** The other accounts behind the warnings. A deleted one isn't listed. */
  matches: z.array(badgeFactsSchema.extend({ memberId: z.string(), warnings })),
});
export type Risks = z.output<typeof risksSchema>;

/** `staffName` is null once that account is deleted. */
const staffNoteSchema = z.object({
  text: z.string(),
  staffName: z.string().nullable(),
  at: instant,
});
export type StaffNote = z.output<typeof staffNoteSchema>;

const queueEntrySchema = z.object({
  id: z.string(),
  submittedAt: instant,
  /** As submitted. */
  profile: profileSchema,
  /** A verified member is changing a reviewed fact. */
  isReverification: z.boolean(),
  isRenewal: z.boolean(),
  /** The attempt before this one was rejected or expired. */
  isResubmission: z.boolean(),
  /** The reviewer's own, which someone else must decide. */
  isOwn: z.boolean(),
  heldBy: z.object({ name: z.string(), isYou: z.boolean(), until: instant }).nullable(),
});
export type QueueEntry = z.output<typeof queueEntrySchema>;

const attemptSchema = submissionSchema.extend({
  reviewedAt: instant.nullable(),
  /** For staff only. */
  note: z.string().nullable(),
  badgeExpires: z.string().nullable(),
});
export type Attempt = z.output<typeof attemptSchema>;

const reviewItemSchema = queueEntrySchema.extend({
  ...attemptSchema.shape,
  ...risksSchema.shape,
  memberId: z.string(),
  age: z.number(),
  /** The last approved profile, to compare with `changedFields`. */
  approvedProfile: profileSchema.nullable(),
  earlierAttempts: z.array(attemptSchema),
  photoOnAnotherAccount: z.boolean(),
  airlineNote: staffNoteSchema.nullable(),
  skipNotes: z.array(staffNoteSchema),
  decidedBy: z.object({ name: z.string(), isYou: z.boolean() }).nullable(),
  /** Set while a held decision hasn't reached the applicant. */
  takesEffectAt: instant.nullable(),
});
export type ReviewItem = z.output<typeof reviewItemSchema>;

const memberRecordSchema = risksSchema.extend({
  id: z.string(),
  /** As it is now. */
  profile: profileSchema.nullable(),
  status: z.enum(['unverified', 'pending', 'verified', 'rejected']),
  createdAt: instant,
  /** Newest first. */
  submissions: z.array(
    attemptSchema.extend({
      profile: profileSchema,
      hasPhotos: z.boolean(),
      skipNotes: z.array(staffNoteSchema),
      decisions: z.array(historyEntrySchema),
    }),
  ),
});
export type MemberRecord = z.output<typeof memberRecordSchema>;

/** Only staff read it. */
export const staffNoteInput = z.object({ note: paragraphs('note').optional() });

const approvalInput = staffNoteInput.extend({
  badgeExpires: z
    .string(problem('month_invalid'))
    .trim()
    .regex(/^\d{4}-(0[1-9]|1[0-2])$/, problem('month_invalid'))
    .optional(),
});

/** The applicant reads the preset, the reviewer's own words, or both. */
export const rejectionInput = staffNoteInput
  .extend({
    reasonCode: z.enum(reasonCodes).optional(),
    reason: paragraphs('reason').optional(),
  })
  .refine(({ reasonCode, reason }) => reasonCode !== undefined || reason !== undefined, {
    ...problem('reason_too_short'),
    path: ['reason'],
  });

const hold = z.boolean().optional();

const decisionInput = z.discriminatedUnion('state', [
  approvalInput.extend({ state: z.literal('approved'), hold }),
  rejectionInput.safeExtend({ state: z.literal('rejected'), hold }),
]);
export type Decision = z.output<typeof decisionInput>;

const ofAirline = { airline: airlineCode.optional() };

export const reviewRoutes = {
  listQueue: {
    method: 'GET',
    path: '/staff/verifications',
    summary: 'Pending submissions, oldest first. `airlines` counts them all, whatever the filter.',
    access: 'staff',
    query: pageQuery.extend(ofAirline),
    output: pageOf(queueEntrySchema).extend({
      total: z.number(),
      oldestSubmittedAt: instant.nullable(),
      airlines: z.array(z.object({ airlineCode: z.string(), count: z.number() })),
    }),
  },
  getSubmission: {
    method: 'GET',
    path: '/staff/verifications/:id',
    summary: 'One submission in any state, with its warnings.',
    access: 'staff',
    params: idParams,
    output: reviewItemSchema,
    errors: ['own_submission'],
  },
  leaseNext: {
    method: 'POST',
    path: '/staff/verifications/next',
    summary:
      'Lease the oldest free submission that is not in `skip`. With `keep`, those leases are renewed and your others are given back. Someone who already holds two gets the older again.',
    access: 'staff',
    body: z.object({
      ...ofAirline,
      keep: z
        .array(id)
        .max(limits.review.leasesPerReviewer - 1)
        .optional(),
      skip: z.array(id).max(MOST_SKIPPED).optional(),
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
    summary: 'Leave the desk: give back all your leases, and let your held decisions take effect.',
    access: 'staff',
    output: done,
  },
  skipSubmission: {
    method: 'POST',
    path: '/staff/verifications/:id/skip',
    summary: 'Give back your lease, with a note for the next reviewer in place of your last one.',
    access: 'staff',
    params: idParams,
    body: staffNoteInput,
    output: done,
    errors: ['already_decided', 'submission_replaced', 'own_submission'],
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
    summary: `Approve or reject. The first decision wins. With \`hold\`, it reaches the applicant ${limits.review.holdMs / 1000} s later.`,
    access: 'staff',
    params: idParams,
    body: decisionInput,
    creates: true,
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
  putAirlineNote: {
    method: 'PUT',
    path: '/staff/airlines/:airlineCode/note',
    summary: 'Set the note that staff share on an airline’s badge. An empty one removes it.',
    access: 'staff',
    params: z.object({ airlineCode }),
    body: staffNoteInput.required(),
    output: done,
  },
  getMemberRecord: {
    method: 'GET',
    path: '/staff/members/:id',
    summary: 'A member’s submissions, with the decisions and notes on each.',
    access: 'staff',
    params: idParams,
    output: memberRecordSchema,
    errors: ['own_account'],
  },
} as const satisfies Record<string, Route>;

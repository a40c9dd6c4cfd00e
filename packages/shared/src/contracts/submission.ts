import { z } from 'zod';
import { instant } from './fields';
import { profileInput, profileSchema } from './profile';
import type { Route } from './route';

export const photoKinds = ['selfie', 'badge'] as const;
export type PhotoKind = (typeof photoKinds)[number];

/** `replaced`: a newer submission took its place. `expired`: its photos went before a decision. */
const verificationStates = ['pending', 'approved', 'rejected', 'replaced', 'expired'] as const;
export type VerificationState = (typeof verificationStates)[number];

/** Each preset reason, with the English that the API's `reason` starts with. */
const rejectionReasons = {
  unreadable: 'Badge unreadable',
  face_hidden: 'Face or badge missing from the selfie',
  face_mismatch: 'Face doesn’t match the badge',
  profile_mismatch: 'Profile doesn’t match the badge',
  expired: 'Badge expired',
  not_crew: 'Not a crew badge',
  not_original: 'Photo is a copy or edited',
} as const;
export type ReasonCode = keyof typeof rejectionReasons;
export const reasonCodes = Object.keys(rejectionReasons) as ReasonCode[];

/** The preset on the first line, and the reviewer's own words below it. */
export const rejectionText = (stored: {
  reasonCode: ReasonCode | null;
  reason: string | null;
}): string | null =>
  [stored.reasonCode && rejectionReasons[stored.reasonCode], stored.reason]
    .filter(Boolean)
    .join('\n') || null;

export const explanationSchema = z.object({
  /** `reasonCode` in English, then `message`. */
  reason: z.string().nullable(),
  /** One of `reasonCodes`, to which a newer server may add. */
  reasonCode: z.string().nullable(),
  /** The reviewer's own words. */
  message: z.string().nullable(),
});
export type Explanation = z.output<typeof explanationSchema>;

export const receiptSchema = z.object({ id: z.string(), state: z.enum(verificationStates) });

/** What an applicant may know of a submission: never the reviewer or an internal note. */
export const submissionSchema = receiptSchema.extend({
  ...explanationSchema.shape,
  submittedAt: instant,
  /** Rejected because staff took the approval back. */
  revoked: z.boolean(),
  /** New photos for a badge that is about to expire. The member stays verified while they wait. */
  isRenewal: z.boolean(),
});

export const ownSubmissionSchema = submissionSchema.extend({
  profile: profileSchema,
  reviewedAt: instant.nullable(),
  badgeExpires: z.string().nullable(),
  photosKeptUntil: instant.nullable(),
});
export type OwnSubmission = z.output<typeof ownSubmissionSchema>;

/** The part of `GET /me` that is about verification. */
export const verificationStandingSchema = z.object({
  /** The latest submission. */
  verification: submissionSchema.nullable(),
  /** A change was rejected, and the last approved profile can be taken back. */
  canRestoreProfile: z.boolean(),
  /** YYYY-MM. The approval lapses at the end of that month. */
  badgeExpires: z.string().nullable(),
  /** The median of recent decisions, while a submission is pending. */
  usualWaitSeconds: z.number().nullable(),
  /** Of the daily limit. With none left, `nextSubmissionAt` says when there is one again. */
  submissionsLeft: z.number(),
  nextSubmissionAt: instant.nullable(),
});
export type VerificationStanding = z.output<typeof verificationStandingSchema>;

export const submissionRoutes = {
  submitPhotos: {
    method: 'POST',
    path: '/verifications',
    summary:
      'Send the two photos: to apply, to renew a badge that is about to expire, or with `profile` when a verified member changes a reviewed fact.',
    access: 'active',
    files: photoKinds,
    body: z.object({ profile: profileInput.optional() }),
    creates: true,
    rate: 'uploads',
    output: submissionSchema,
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
} as const satisfies Record<string, Route>;

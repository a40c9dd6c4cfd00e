import type { PhotoKind, Profile, ReasonCode, VerificationState } from '@crew-meetup/shared';
import { sql } from 'drizzle-orm';
import {
  bigint,
  foreignKey,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { author, lacksFirstName, owner } from './accounts';
import { bytes, flag, instant, sequence } from './columns';

const decisionDetails = () => ({
  reasonCode: text().$type<ReasonCode>(),
  /** The reviewer's own words to the applicant. */
  reason: text(),
  /** For staff only. */
  note: text(),
  /** YYYY-MM. */
  badgeExpires: text(),
});

const submissionReference = () =>
  uuid()
    .notNull()
    .references(() => verifications.id, { onDelete: 'cascade' });

/** `state` and the decision's details change only when a decision reaches the applicant. */
export const verifications = pgTable(
  'verifications',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** A profile edit's replacement keeps this and `submittedAt`, and so its place in the queue. */
    seq: sequence(),
    userId: owner(),
    state: text().$type<VerificationState>().notNull().default('pending'),
    profile: jsonb().$type<Profile>().notNull(),
    previousApprovalId: uuid(),
    isResubmission: flag(),
    isRenewal: flag(),
    ...decisionDetails(),
    reviewerId: uuid(),
    /** The row of `decisions` that stands. */
    decisionSeq: bigint({ mode: 'number' }),
    /** Set while that decision is held. */
    takesEffectAt: instant(),
    /** When an approved badge's expiry next calls for a reminder or a lapse. */
    badgeCheckAt: instant(),
    skipNotes: jsonb()
      .$type<{ staffId: string; text: string; at: string }[]>()
      .notNull()
      .default([]),
    /** When staff were told that the queue, with this in it, was late. */
    staffRemindedAt: instant(),
    revoked: flag(),
    leasedBy: uuid(),
    leaseEndsAt: instant(),
    submittedAt: instant().notNull(),
    reviewedAt: instant(),
  },
  (t) => [
    index().on(t.userId, t.seq),
    index('verifications_queue')
      .on(t.seq)
      .where(sql`state = 'pending'`),
    uniqueIndex('verifications_one_pending')
      .on(t.userId)
      .where(sql`state = 'pending'`),
    index()
      .on(t.leasedBy)
      .where(sql`leased_by is not null`),
    index('verifications_airline_queue')
      .on(sql`(profile->>'airlineCode')`, t.seq)
      .where(sql`state = 'pending'`),
    index('verifications_airline').on(sql`(profile->>'airlineCode')`),
    index('verifications_birth_date').on(sql`(profile->>'birthDate')`),
    index('verifications_without_first_name').on(t.id).where(lacksFirstName),
    index().on(t.reviewedAt),
    index()
      .on(t.takesEffectAt)
      .where(sql`takes_effect_at is not null`),
    index()
      .on(t.badgeCheckAt)
      .where(sql`badge_check_at is not null`),
  ],
);

/** Every decision, undone ones too. The staff log outlives a member, so it can't hold these words. */
export const decisions = pgTable(
  'decisions',
  {
    /** Of its row in the staff log. */
    seq: bigint({ mode: 'number' }).primaryKey(),
    verificationId: submissionReference(),
    /** Follows from the request's Idempotency-Key. Null for what 0.1.0 decided. */
    requestId: uuid(),
    state: text().$type<'approved' | 'rejected'>().notNull(),
    ...decisionDetails(),
  },
  (t) => [index().on(t.verificationId)],
);

/** What an airline's badge looks like. */
export const airlineNotes = pgTable('airline_notes', {
  airlineCode: text().primaryKey(),
  text: text().notNull(),
  staffId: author(),
  at: instant().notNull(),
});

/** People who had an approval revoked and then deleted the account. */
export const revokedPeople = pgTable('revoked_people', { personHash: text().primaryKey() });

export const photos = pgTable(
  'photos',
  {
    verificationId: submissionReference(),
    kind: text().$type<PhotoKind>().notNull(),
    sealed: bytes().notNull(),
    /** A keyed hash, to notice one photo on two accounts. */
    fingerprint: text().notNull(),
    deleteAt: instant().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.verificationId, t.kind] }),
    index().on(t.fingerprint),
    index().on(t.deleteAt),
  ],
);

/**
 * Each photo's key needs its salt. Unlike `photos`, this table is small enough to rewrite, which
 * makes whatever a deleted photo left in the database's files unreadable.
 */
export const photoSalts = pgTable(
  'photo_salts',
  {
    verificationId: uuid().notNull(),
    kind: text().$type<PhotoKind>().notNull(),
    salt: uuid().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.verificationId, t.kind] }),
    foreignKey({
      name: 'photo_salts_photo_fk',
      columns: [t.verificationId, t.kind],
      foreignColumns: [photos.verificationId, photos.kind],
    })
      .onDelete('cascade')
      .onUpdate('cascade'),
  ],
);

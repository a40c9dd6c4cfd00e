import type { PhotoKind, Profile, VerificationState } from '@crew-meetup/shared';
import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { owner } from './accounts';
import { bytes, flag, instant, sequence } from './columns';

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
    reason: text(),
    note: text(),
    reviewerId: uuid(),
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
  ],
);

export const photos = pgTable(
  'photos',
  {
    verificationId: uuid()
      .notNull()
      .references(() => verifications.id, { onDelete: 'cascade' }),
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

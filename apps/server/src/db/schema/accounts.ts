import type { NoticeSwitches, Plan, Profile } from '@crew-meetup/shared';
import { sql, type NotNull } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import { flag, instant } from './columns';

/** The row goes with the account. */
export const owner = (): NotNull<PgUUIDBuilderInitial<''>> =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
/** The row outlives the account, as a former member's. */
export const author = (): PgUUIDBuilderInitial<''> =>
  uuid().references(() => users.id, { onDelete: 'set null' });

/** True of a profile from release 0.1.0. Indexed, since every start looks for such rows. */
export const lacksFirstName = sql`not (profile ? 'firstName')`;

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** A lower-case email or an E.164 phone number. */
    identifier: text().notNull().unique(),
    profile: jsonb().$type<Profile>(),
    /** When the first profile was saved, which accepts the house rules. */
    rulesAcceptedAt: instant(),
    /** A suspension lies over this, so that lifting it restores what was there. */
    status: text()
      .$type<'unverified' | 'pending' | 'verified' | 'rejected'>()
      .notNull()
      .default('unverified'),
    suspendedAt: instant(),
    /** Written by staff, for the member to read. */
    suspensionReason: text(),
    /** The submission that explains the status. */
    verificationId: uuid(),
    /** The latest approval that still stands. */
    approvalId: uuid(),
    visible: flag(),
    /** Null until the member's first choice. */
    visibleByDefault: boolean(),
    /** Rises with each choice, arrival and departure, so that a late request can be told. */
    presenceRevision: integer().notNull().default(0),
    noticeSwitches: jsonb().$type<Partial<NoticeSwitches>>().notNull().default({}),
    plan: text().$type<Plan>(),
    planExpiresAt: instant(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index()
      .on(t.suspendedAt)
      .where(sql`suspended_at is not null`),
    index('users_without_first_name').on(t.id).where(lacksFirstName),
    index('users_birth_date').on(sql`(profile ->> 'birthDate')`),
  ],
);

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: owner(), lastUsedAt: instant().notNull() },
  (t) => [index().on(t.userId), index().on(t.lastUsedAt)],
);

export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: uuid().primaryKey().defaultRandom(),
    identifierHash: text().notNull(),
    codeHash: text().notNull(),
    tries: integer().notNull().default(0),
    expiresAt: instant().notNull(),
  },
  (t) => [index().on(t.identifierHash)],
);

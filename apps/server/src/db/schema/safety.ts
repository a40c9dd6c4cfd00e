import type {
  HangHeading,
  Person,
  ReportReason,
  ReportSnapshot,
  ReportState,
  ReportTarget,
} from '@crew-meetup/shared';
import { sql } from 'drizzle-orm';
import {
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { author, owner } from './accounts';
import { instant, sequence } from './columns';
import { hangReference } from './hangs';

/** A deleted account, while it is suspended, reported or blocked, or its words can be reported. */
export const formerAccounts = pgTable(
  'former_accounts',
  {
    /** The id that the account had, which reports, blocks and the staff log still hold. */
    id: uuid().primaryKey(),
    mailboxHash: text().notNull(),
    /** Keyed hashes of the name and birth date, for the reviewer's warning. */
    personHashes: text().array().notNull().default([]),
    /** An account that has the same mailbox now. */
    successorId: author(),
    suspendedAt: instant(),
    suspensionReason: text(),
    /** What it wrote or hosted, which members now see without an author. Emptied at that time. */
    contentIds: uuid().array().notNull().default([]),
    reportableUntil: instant(),
  },
  (t) => [
    index().on(t.mailboxHash),
    index().on(t.successorId),
    index()
      .on(t.suspendedAt)
      .where(sql`suspended_at is not null`),
    index().using('gin', t.personHashes),
    index().using('gin', t.contentIds),
  ],
);

/** Its ids outlive their accounts, so that deleting one changes neither a report nor a count. */
export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: sequence(),
    reporterId: uuid(),
    targetType: text().$type<ReportTarget>().notNull(),
    targetId: uuid().notNull(),
    /** Whose profile or words were reported. */
    authorId: uuid(),
    snapshot: jsonb().$type<ReportSnapshot>(),
    reason: text().$type<ReportReason>().notNull(),
    note: text(),
    state: text().$type<ReportState>().notNull().default('open'),
    createdAt: instant().notNull(),
  },
  (t) => [
    index('reports_open')
      .on(t.targetId)
      .where(sql`state = 'open'`),
    index().on(t.authorId),
    index().on(t.reporterId),
  ],
);

export const blocks = pgTable(
  'blocks',
  {
    blockerId: owner(),
    /** An account, or a former one. */
    blockedId: uuid().notNull(),
    seq: sequence(),
    /** The blocked person as the blocker could last see them. Null once their account is deleted. */
    blockedAsShown: jsonb().$type<Person>(),
    /** And the other way round, for a block in return. */
    blockerAsShown: jsonb().$type<Person>(),
    /** Set on the unlisted copies that a mailbox's other accounts get: the account first blocked. */
    copyOf: uuid(),
  },
  (t) => [primaryKey({ columns: [t.blockerId, t.blockedId] }), index().on(t.blockedId)],
);

/** What a participant had been shown of a hang, so that they can report it after it is out of sight. */
export const shownHangs = pgTable(
  'shown_hangs',
  {
    userId: owner(),
    hangId: hangReference().notNull(),
    heading: jsonb().$type<HangHeading>().notNull(),
    messageSeqs: integer().array().notNull(),
  },
  (t) => [primaryKey({ columns: [t.userId, t.hangId] })],
);

export const shownPeople = pgTable(
  'shown_people',
  {
    userId: uuid().notNull(),
    hangId: uuid().notNull(),
    personId: owner(),
    person: jsonb().$type<Person>().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.userId, t.hangId, t.personId] }),
    foreignKey({
      name: 'shown_people_shown_hang_fk',
      columns: [t.userId, t.hangId],
      foreignColumns: [shownHangs.userId, shownHangs.hangId],
    }).onDelete('cascade'),
    index().on(t.personId),
  ],
);

/** A post or comment that a member was shown, so that they can report it after a block. */
export const shownWritings = pgTable(
  'shown_writings',
  { userId: owner(), writingId: uuid().notNull(), reportableUntil: instant().notNull() },
  (t) => [primaryKey({ columns: [t.userId, t.writingId] }), index().on(t.reportableUntil)],
);

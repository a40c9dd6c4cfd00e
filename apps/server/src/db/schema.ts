import type {
  HangCategory,
  MessageKind,
  NoticeKind,
  NoticeSwitches,
  PhotoKind,
  Plan,
  PostType,
  Profile,
  ReportReason,
  ReportSnapshot,
  ReportTarget,
  StaffAction,
  VerificationState,
} from '@crew-meetup/shared';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  customType,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });
const instant = () => timestamp({ withTimezone: true, precision: 3 });
const flag = () => boolean().notNull().default(false);
/** Order of insertion, which cursors follow. */
const sequence = () => bigint({ mode: 'number' }).notNull().generatedByDefaultAsIdentity();
/** The row goes with the account. */
const owner = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
/** The row outlives the account, as a former member's. */
const author = () => uuid().references(() => users.id, { onDelete: 'set null' });

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** A lower-case email or an E.164 phone number. */
    identifier: text().notNull().unique(),
    profile: jsonb().$type<Profile>(),
    /** A suspension lies over this, so that lifting it restores what was there. */
    status: text()
      .$type<'unverified' | 'pending' | 'verified' | 'rejected'>()
      .notNull()
      .default('unverified'),
    suspendedAt: instant(),
    /** The submission that explains the status. */
    verificationId: uuid(),
    /** The latest approval that still stands. */
    approvalId: uuid(),
    visible: flag(),
    /** Null until the member's first choice. */
    visibleByDefault: boolean(),
    noticeSwitches: jsonb().$type<Partial<NoticeSwitches>>().notNull().default({}),
    plan: text().$type<Plan>(),
    planExpiresAt: instant(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index()
      .on(t.suspendedAt)
      .where(sql`suspended_at is not null`),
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

/** Suspended accounts that were deleted, so that deleting doesn't shed a suspension. */
export const barredIdentifiers = pgTable('barred_identifiers', {
  identifierHash: text().primaryKey(),
  suspendedAt: instant().notNull(),
});

/** rate-limiter-flexible's layout. Unlogged: a crash may reset the counts. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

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

/** A literal, since the planner uses the partial indexes only when it can see the values. */
export const isPhotoView = sql`action in ('viewed_selfie', 'viewed_badge')`;

/** Append-only, by a trigger. It holds ids alone, and they outlive what they point at. */
export const staffLog = pgTable(
  'staff_log',
  {
    seq: sequence().primaryKey(),
    at: instant().notNull(),
    staffId: uuid().notNull(),
    action: text().$type<StaffAction>().notNull(),
    memberId: uuid(),
    /** The submission or report acted on. */
    subjectId: uuid(),
  },
  (t) => [
    index('staff_log_views').on(t.seq).where(isPhotoView),
    index('staff_log_decisions')
      .on(t.seq)
      .where(sql`not (${isPhotoView})`),
  ],
);

/** Only visible members have a row, and it never holds a coordinate. */
export const presence = pgTable(
  'presence',
  {
    userId: owner().primaryKey(),
    airportIata: text().notNull(),
    enteredAt: instant().notNull(),
    lastSeenAt: instant().notNull(),
  },
  (t) => [index().on(t.airportIata)],
);

export const hangs = pgTable(
  'hangs',
  {
    id: uuid().primaryKey().defaultRandom(),
    hostId: author(),
    airportIata: text().notNull(),
    category: text().$type<HangCategory>().notNull(),
    title: text().notNull(),
    note: text().notNull().default(''),
    areaText: text().notNull(),
    startAt: instant().notNull(),
    utcOffsetMinutes: integer().notNull(),
    maxSize: integer().notNull(),
    womenOnly: flag(),
    onlyAirlineCode: text(),
    ageMin: integer(),
    ageMax: integer(),
    cancelled: flag(),
    hidden: flag(),
    /** The thread's latest message. Raising it locks the hang, so messages commit in order. */
    lastSeq: integer().notNull().default(0),
    threadPurged: flag(),
    createdAt: instant().notNull(),
  },
  (t) => [
    index().on(t.airportIata, t.startAt),
    index().on(t.hostId, t.startAt),
    index('hangs_unpurged')
      .on(t.startAt)
      .where(sql`not thread_purged`),
  ],
);

const hangReference = () => uuid().references(() => hangs.id, { onDelete: 'cascade' });

export type Standing = 'seated' | 'waiting' | 'removed';

export const hangMembers = pgTable(
  'hang_members',
  {
    hangId: hangReference().notNull(),
    userId: owner(),
    standing: text().$type<Standing>().notNull(),
    joinedAt: instant().notNull(),
  },
  (t) => [primaryKey({ columns: [t.hangId, t.userId] }), index().on(t.userId)],
);

export const hangMessages = pgTable(
  'hang_messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    hangId: hangReference().notNull(),
    seq: integer().notNull(),
    kind: text().$type<MessageKind>().notNull(),
    userId: author(),
    body: text().notNull(),
    hidden: flag(),
    sentAt: instant().notNull(),
  },
  (t) => [uniqueIndex().on(t.hangId, t.seq), index().on(t.userId)],
);

export const notices = pgTable(
  'notices',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: sequence(),
    userId: owner(),
    kind: text().$type<NoticeKind>().notNull(),
    hangId: hangReference(),
    verificationId: uuid(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (t) => [index().on(t.userId, t.seq), index().on(t.createdAt)],
);

const writing = () => ({
  id: uuid().primaryKey().defaultRandom(),
  seq: sequence(),
  authorId: author(),
  body: text().notNull(),
  hidden: flag(),
  createdAt: instant().notNull(),
});

export const posts = pgTable(
  'posts',
  {
    ...writing(),
    baseIata: text().notNull(),
    type: text().$type<PostType>().notNull(),
    title: text().notNull(),
  },
  (t) => [
    index().on(t.baseIata, t.seq),
    index().on(t.baseIata, t.type, t.seq),
    index().on(t.authorId),
  ],
);

export const comments = pgTable(
  'comments',
  {
    ...writing(),
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: 'cascade' }),
  },
  (t) => [index().on(t.postId, t.seq), index().on(t.authorId)],
);

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    seq: sequence(),
    reporterId: author(),
    targetType: text().$type<ReportTarget>().notNull(),
    targetId: uuid().notNull(),
    /** Whose profile or words were reported. */
    authorId: author(),
    snapshot: jsonb().$type<ReportSnapshot>(),
    reason: text().$type<ReportReason>().notNull(),
    note: text(),
    state: text().$type<'open' | 'actioned' | 'dismissed'>().notNull().default('open'),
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
  { blockerId: owner(), blockedId: owner(), seq: sequence() },
  (t) => [primaryKey({ columns: [t.blockerId, t.blockedId] }), index().on(t.blockedId)],
);

export const purchases = pgTable(
  'purchases',
  {
    store: text().notNull(),
    transactionId: text().notNull(),
    userId: author(),
    plan: text().$type<Plan>().notNull(),
    /** A founder's renewal takes no second spot. */
    tookFoundingSpot: flag(),
    purchasedAt: instant().notNull(),
  },
  (t) => [
    primaryKey({ columns: [t.store, t.transactionId] }),
    index().on(t.userId),
    index('purchases_founding')
      .on(t.plan)
      .where(sql`took_founding_spot`),
  ],
);

/** One row, once staff have changed the default cap. */
export const founding = pgTable(
  'founding',
  { id: boolean().primaryKey().default(true), cap: integer().notNull() },
  () => [check('founding_single_row', sql`id`)],
);

/** One row: a keyed hash that shows whether SECRET is the one that this data was stored under. */
export const secretCheck = pgTable('secret_check', { fingerprint: text().primaryKey() });

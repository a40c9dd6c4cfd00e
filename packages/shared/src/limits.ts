export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const KB = 1024;
const MB = 1024 * KB;

/** Every size, span and rate that the product enforces. docs/limits.md lists them for operators. */
export const limits = {
  /** In characters as a person sees them. */
  length: {
    displayName: { min: 1, max: 50 },
    firstName: { min: 1, max: 30 },
    hangTitle: { min: 3, max: 60 },
    hangNote: { min: 0, max: 300 },
    hangArea: { min: 1, max: 100 },
    message: { min: 1, max: 500 },
    postTitle: { min: 1, max: 80 },
    postBody: { min: 1, max: 2000 },
    comment: { min: 1, max: 1000 },
    reason: { min: 1, max: 300 },
    note: { min: 0, max: 1000 },
  },
  /** One character can be made of any number of code units, so their total is capped too. */
  codeUnitsPerCharacter: 16,
  age: { min: 18, max: 99 },
  code: { digits: 6, lifetimeMs: 10 * MINUTE_MS, tries: 5 },
  sessionIdleMs: 90 * DAY_MS,
  presence: { lifetimeMs: 90 * MINUTE_MS, checkEveryMs: 5 * MINUTE_MS, fixAgeMs: 5 * MINUTE_MS },
  hang: {
    size: { min: 2, max: 12 },
    livePerHost: 2,
    latestStartMs: DAY_MS,
    /** From its creation, however often the host moves it. */
    latestMovedStartMs: 2 * DAY_MS,
    startGraceMs: 2 * MINUTE_MS,
    durationMs: 6 * HOUR_MS,
    threadKeptMs: 30 * DAY_MS,
  },
  photo: {
    bytes: 15 * MB,
    pixels: 50_000_000,
    keptMs: 30 * DAY_MS,
    uploadingBytes: 240 * MB,
    /** Uploads stop here, which leaves room for every other write. */
    leastFreeDiskBytes: 256 * MB,
  },
  review: {
    leaseMs: 5 * MINUTE_MS,
    leasesPerReviewer: 2,
    submissionsPerDay: 3,
    holdMs: 8_000,
    badgeYearsAhead: 20,
    renewalLeadMs: 30 * DAY_MS,
    remindStaffAfterMs: DAY_MS,
  },
  blocksPerAccount: 1000,
  noticeKeptMs: 30 * DAY_MS,
  noticeUnreadBeforeSendingMs: 20_000,
  /** An unread notice isn't raised or sent again within this. */
  noticeQuietMs: 15 * MINUTE_MS,
  noticeRetriedForMs: 3 * DAY_MS,
  /** For the whole service, unless TEXTS_PER_DAY says otherwise. */
  textsPerDay: 1000,
  reportableMs: 30 * DAY_MS,
  page: { size: 50, homeHangs: 20 },
  request: { bodyBytes: 256 * KB, jsonDepth: 8 },
  socket: {
    frameBytes: 64 * KB,
    perAccount: 8,
    threads: 20,
    followedHangs: 4,
    followedPages: 40,
    backlogBytes: 1 * MB,
  },
  rate: {
    // Whole crews share one hotel or airport address.
    codesPerAddress: { count: 300, perMs: HOUR_MS },
    /** Failed sends count only here, so an outage locks nobody out for long. */
    codeRequestsPerAddress: { count: 600, perMs: MINUTE_MS },
    signInsPerAddress: { count: 1500, perMs: HOUR_MS },
    codesPerIdentifier: { count: 6, perMs: HOUR_MS },
    codesPerIdentifierDaily: { count: 20, perMs: DAY_MS },
    codeResend: { count: 1, perMs: 30_000 },
    uploads: { count: 30, perMs: HOUR_MS },
    profileEdits: { count: 30, perMs: HOUR_MS },
    airportChanges: { count: 20, perMs: DAY_MS },
    hangs: { count: 30, perMs: DAY_MS },
    hangEdits: { count: 120, perMs: HOUR_MS },
    joins: { count: 60, perMs: HOUR_MS },
    becomingVisible: { count: 60, perMs: HOUR_MS },
    noticeTexts: { count: 10, perMs: DAY_MS },
    exports: { count: 10, perMs: DAY_MS },
    messages: { count: 60, perMs: MINUTE_MS },
    posts: { count: 20, perMs: HOUR_MS },
    comments: { count: 120, perMs: HOUR_MS },
    reports: { count: 30, perMs: HOUR_MS },
    blocks: { count: 100, perMs: HOUR_MS },
    purchases: { count: 60, perMs: HOUR_MS },
    socketFrames: { count: 600, perMs: MINUTE_MS },
  },
} as const;

export type LengthName = keyof typeof limits.length;
export type RateName = keyof typeof limits.rate;

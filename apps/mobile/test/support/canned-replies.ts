/** A well-formed id, the same for the same number. */
export const idOf = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export const pageOf = (items, nextCursor = null) => ({ items, nextCursor });

export const aProfile = (changes = {}) => ({
  displayName: 'Ana Silva',
  birthDate: '1992-03-14',
  gender: 'woman',
  airlineCode: 'BAW',
  role: 'cabin',
  homeBaseIata: 'LHR',
  ...changes,
});

/** Verified, visible and with a membership. */
export const aMember = (changes = {}) => ({
  id: idOf(1),
  identifier: 'ana@example.com',
  status: 'verified',
  isStaff: false,
  visible: true,
  visibleByDefault: true,
  visibilityChosen: true,
  profile: aProfile(),
  canRestoreProfile: false,
  verification: null,
  entitlement: { plan: 'annual', active: true, expiresAt: '2099-01-01T00:00:00.000Z' },
  notifications: { review: true, hangs: true, spots: true },
  ...changes,
});

export const anApplicant = (changes = {}) =>
  aMember({
    status: 'unverified',
    visible: false,
    visibilityChosen: false,
    entitlement: { plan: 'none', active: false, expiresAt: null },
    ...changes,
  });

export const aPerson = (changes = {}) => ({
  id: idOf(2),
  firstName: 'Ben',
  airlineCode: 'DLH',
  role: 'pilot',
  homeBaseIata: 'FRA',
  ...changes,
});

export const aHang = (changes = {}) => ({
  id: idOf(100),
  airportIata: 'LHR',
  category: 'coffee',
  title: 'Flat whites in T5',
  startAt: new Date(Date.now() + 3_600_000).toISOString(),
  utcOffsetMinutes: 0,
  maxSize: 4,
  spotsLeft: 3,
  state: 'open',
  sameAirline: false,
  womenOnly: false,
  ageMin: null,
  ageMax: null,
  areaText: 'Arrivals café',
  host: { id: idOf(2), firstName: 'Ben' },
  relation: null,
  refusal: null,
  waiting: false,
  hostId: idOf(2),
  note: null,
  createdAt: new Date().toISOString(),
  members: [{ ...aPerson(), isHost: true }],
  canWait: false,
  waitingCount: null,
  blockedGuest: false,
  ...changes,
});

export const aHome = (changes = {}) => ({
  airport: {
    iata: 'LHR',
    name: 'London Heathrow Airport',
    city: 'London',
    clock: { utcOffsetMinutes: 0, change: null },
  },
  crewCount: 0,
  crew: [],
  crewCursor: null,
  hangs: [],
  hangsCursor: null,
  hostingCount: 0,
  ...changes,
});

export const aNotice = (changes = {}) => ({
  id: idOf(200),
  kind: 'hang_cancelled',
  hangId: idOf(100),
  hangTitle: 'Flat whites in T5',
  reason: null,
  createdAt: new Date().toISOString(),
  readAt: null,
  ...changes,
});

export const aPost = (changes = {}) => ({
  id: idOf(300),
  baseIata: 'LHR',
  type: 'tip',
  title: 'Quiet room in T5',
  body: 'Past gate A7, on the left.',
  author: { id: idOf(2), firstName: 'Ben' },
  commentCount: 0,
  createdAt: new Date().toISOString(),
  ...changes,
});

const done = { ok: true };

/** What the app asks for by itself, behind any screen. */
export const cannedReplies = {
  getHealth: done,
  getService: { email: true, phone: true },
  startSignIn: { resendAfterSeconds: 30 },
  signOut: done,
  getMe: aMember(),
  listNotices: pageOf([]),
  readNotices: done,
  reportPresence: { visible: true },
  clearPresence: done,
  getHome: aHome(),
  getHang: ({ params }) => aHang({ id: params.id }),
  listMyHangs: pageOf([]),
  listMessages: pageOf([]),
  listPosts: pageOf([]),
  listComments: pageOf([]),
  listQueue: { ...pageOf([]), total: 0, oldestSubmittedAt: null },
  listReports: { ...pageOf([]), total: 0 },
  listBlocks: pageOf([]),
  getPlans: { plans: ['monthly', 'annual', 'founding'], foundingLeft: 500 },
};

import { aPerson } from './account';
import { done, idOf, pageOf } from './common';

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
  guestNames: [],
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
  unread: 0,
  clock: { utcOffsetMinutes: 0, change: null },
  threadPurged: false,
  hostDeleted: false,
  ...changes,
});

export const aMessage = (seq, changes = {}) => ({
  id: idOf(1000 + seq),
  hangId: idOf(100),
  seq,
  kind: 'text',
  body: `Message ${seq}`,
  move: null,
  userId: idOf(2),
  author: { id: idOf(2), firstName: 'Ben' },
  sentAt: new Date().toISOString(),
  ...changes,
});

export const hangsReplies = {
  getHang: ({ params }) => aHang({ id: params.id }),
  listMyHangs: pageOf([]),
  listMessages: pageOf([]),
  setReadMark: done,
};

import { done, idOf, pageOf } from './common';

export const aNotice = (changes = {}) => ({
  id: idOf(200),
  kind: 'hang_cancelled',
  hangId: idOf(100),
  hangTitle: 'Flat whites in T5',
  hangHidden: false,
  airportIata: null,
  move: null,
  areaText: null,
  guest: null,
  reason: null,
  createdAt: new Date().toISOString(),
  readAt: null,
  pinned: false,
  ...changes,
});

export const noticesReplies = {
  listNotices: { ...pageOf([]), unread: 0 },
  dismissNotices: done,
  readNotices: done,
};

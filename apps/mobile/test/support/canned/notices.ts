import { done, idOf, pageOf } from './common';

export const aNotice = (changes = {}) => ({
  id: idOf(200),
  kind: 'hang_cancelled',
  hangId: idOf(100),
  hangTitle: 'Flat whites in T5',
  hangHidden: false,
  spot: null,
  move: null,
  areaText: null,
  guest: null,
  reason: null,
  createdAt: new Date().toISOString(),
  readAt: null,
  pinned: false,
  ...changes,
});

export const noticeList = (...items) => ({
  ...pageOf(items),
  unread: items.filter(({ readAt }) => !readAt).length,
});

export const noticesReplies = {
  listNotices: noticeList(),
  dismissNotices: done,
  readNotices: done,
};

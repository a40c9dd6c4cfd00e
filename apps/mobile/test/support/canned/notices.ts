import { done, idOf, pageOf } from './common';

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

export const noticesReplies = {
  listNotices: pageOf([]),
  readNotices: done,
};

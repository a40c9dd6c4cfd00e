import { idOf, pageOf } from './common';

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

export const communityReplies = {
  listPosts: pageOf([]),
  listComments: pageOf([]),
};

import { pageOf } from './common';

export const reviewReplies = {
  listQueue: { ...pageOf([]), total: 0, oldestSubmittedAt: null },
};

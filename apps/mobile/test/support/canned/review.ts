import { idOf, pageOf } from './common';

export const aSubmission = (changes = {}) => ({
  id: idOf(50),
  state: 'pending',
  submittedAt: '2027-01-05T09:30:00.000Z',
  reason: null,
  reasonCode: null,
  message: null,
  revoked: false,
  isRenewal: false,
  ...changes,
});

export const reviewReplies = {
  listQueue: { ...pageOf([]), total: 0, oldestSubmittedAt: null, airlines: [] },
  listOwnDecisions: pageOf([]),
};

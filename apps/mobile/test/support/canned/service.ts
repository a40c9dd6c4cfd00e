import { done } from './common';

export const serviceReplies = {
  getHealth: done,
  getService: { email: true, phone: true, supportEmail: 'help@crew.test', oldestApp: null },
};

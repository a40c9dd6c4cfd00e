import { done } from './common';

export const presenceReplies = {
  reportPresence: { visible: true },
  clearPresence: done,
};

import { aMember } from './account';
import { done } from './common';

export const presenceReplies = {
  reportPresence: ({ body }) => aMember({ presentAt: body.airportIata }),
  clearPresence: () => ({ ...done, ...aMember({ presentAt: null }) }),
};

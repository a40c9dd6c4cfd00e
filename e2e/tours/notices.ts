import { type Tour } from './stops';

export const tour: Tour = {
  stops: [['notices', 'host', '/account/notifications', 'was cancelled']],
};

import { type Tour } from './stops';

export const tour: Tour = {
  wide: true,
  stops: [
    ['reports', 'staff', '/staff/reports', 'Feels unsafe'],
    ['suspensions', 'staff', '/staff/suspensions', 'Сергей'],
    ['founding', 'staff', '/staff/founding', 'spots left'],
  ],
};

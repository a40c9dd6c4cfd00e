import { type Tour } from './stops';

export const tour: Tour = {
  stops: [
    ['home', 'host', '/', 'Lufthansa'],
    ['home-first', 'loner', '/', 'No crew visible'],
    ['home-away', 'away', '/', 'You’re not at an airport'],
    ['crew', 'guest', '/crew', 'Lufthansa'],
  ],
};

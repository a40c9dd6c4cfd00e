import { type Tour } from './stops';

export const tour: Tour = {
  async prepare({ people, accounts }) {
    people.inTown = await accounts.member({ at: 'AMS' });
    await people.inTown.host();
    people.inTown.at = null;
    people.alone = await accounts.member({ at: 'FCO' });
  },
  stops: [
    ['home', 'host', '/', 'Lufthansa'],
    ['home-first', 'loner', '/', 'No crew visible'],
    ['home-empty', 'alone', '/', 'No crew visible'],
    ['home-away', 'inTown', '/', 'You’re not at an airport'],
    ['crew', 'guest', '/crew', 'Lufthansa'],
  ],
};

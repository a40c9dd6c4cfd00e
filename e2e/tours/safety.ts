import { tap, type Tour } from './stops';

export const tour: Tour = {
  stops: [
    ['suspended', 'suspended', '/suspended', 'Check again'],
    ['profile', 'guest', '/crew', 'Heathrow', tap(/^Maximiliana/)],
    ['block', 'guest', '/crew', 'they aren’t told', tap(/^Maximiliana/), tap('Block')],
    ['report', 'guest', '/hangs/:full', 'Send report', tap('Report')],
    ['blocked', 'host', '/account/blocked', 'Unblock'],
    ['delete', 'host', '/account/delete', 'Delete my account'],
  ],
};

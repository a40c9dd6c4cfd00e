import { tap, type Tour } from './stops';

export const tour: Tour = {
  async prepare({ people, ids }) {
    await people.host.api.listComments({ params: { id: ids.post } });
  },
  stops: [
    ['suspended', 'suspended', '/suspended', 'Your account is suspended'],
    ['profile', 'guest', '/crew', 'Heathrow', tap(/^Maximiliana/)],
    ['block', 'guest', '/crew', 'they aren’t told', tap(/^Maximiliana/), tap('Block')],
    ['report', 'guest', '/hangs/:full', 'Send report', tap('Report')],
    ['met', 'host', '/met', 'Ramen'],
    ['met-in-hang', 'host', '/met/:full', '今から'],
    ['seen-posts', 'host', '/seen-posts', 'Donaudampf'],
    ['blocked', 'host', '/account/blocked', 'Unblock'],
    ['delete', 'host', '/account/delete', 'Delete my account'],
  ],
};

import { MINUTE_MS } from '@crew-meetup/shared';
import { BEN, CLEO, say } from '../support/hangs';
import { tap, type, type Tour } from './stops';

export const tour: Tour = {
  async prepare({ people, ids, accounts, server }) {
    const [ana, ben, cleo] = [
      await accounts.member({ at: 'NRT' }),
      await accounts.member({ ...BEN, at: 'NRT' }),
      await accounts.member({ ...CLEO, at: 'NRT' }),
    ];
    const inMinutes = (minutes) => new Date(Date.now() + minutes * MINUTE_MS).toISOString();
    const ramen = await ana.host({
      category: 'food',
      title: 'Ramen on Omotesando',
      areaText: 'Narita station, west exit',
      maxSize: 6,
    });
    await ben.join(ramen);
    await cleo.join(ramen);
    await say(server, ben, ramen.id, ['Our bus is early', 'Menu: https://ramen.example.com/menu']);
    await ana.api.changeHang({ params: ramen, body: { startAt: inMinutes(45) } });
    await say(server, cleo, ramen.id, ['Perfect, see you there']);
    const lonely = await ben.host({
      category: 'explore',
      title: 'Temple walk',
      startAt: inMinutes(9),
    });
    Object.assign(people, { ana, ben, cleo });
    Object.assign(ids, { ramen: ramen.id, lonely: lonely.id });
  },
  stops: [
    ['create', 'host', '/hangs/new', 'Meeting area'],
    ['filters', 'host', '/hangs/new', 'Oldest age', type('Oldest age', '50')],
    ['times', 'host', '/hangs/new', /^Starts in/, tap(/^Start, in/)],
    ['hosting', 'ana', '/hangs/:ramen', 'That’s everyone'],
    ['hosting-full', 'host', '/hangs/:full', 'Add a seat'],
    ['push-back', 'ben', '/hangs/:lonely', 'Push back 30 min'],
    ['edit', 'ana', '/hangs/:ramen/edit', 'Ben and Cleo will be told'],
    ['joined', 'cleo', '/hangs/:ramen', 'Read 2 new messages'],
    ['next-hang', 'ana', '/', 'Temple walk'],
    ['waiting', 'outsider', '/hangs/:full', 'Stop waiting'],
    ['excluded', 'outsider', '/hangs/:filtered', 'Place and people are hidden'],
    ['joinable', 'host', '/hangs/:filtered', '11 spots left'],
    ['advice', 'host', '/hangs/:filtered', 'Before you go', tap(/^Join: /)],
    ['cancelled', 'guest', '/hangs/:past', 'Host again'],
    ['my-hangs', 'host', '/my-hangs', '2 new messages'],
    ['my-hangs-waiting', 'outsider', '/my-hangs', 'You’re waiting for'],
    ['my-hangs-none', 'loner', '/my-hangs', 'Nothing planned yet'],
    ['thread', 'host', '/hangs/:full/thread', 'See you by the lifts'],
    ['thread-link', 'cleo', '/hangs/:ramen/thread', 'Open ramen.example.com', tap(/^Ben: Menu/)],
  ],
};

import { HOUR_MS } from '@crew-meetup/shared';
import { type Tour } from './stops';

export const tour: Tour = {
  async prepare({ accounts, people }) {
    const atDubai = (displayName) => accounts.member({ displayName, at: 'DXB' });
    const [told, host, other] = [
      await atDubai('Noor Haddad'),
      await atDubai('Ben Ode'),
      await atDubai('Maximiliana-Konstantina Ødegård'),
    ];
    const cancelled = await other.host({ title: 'Sunset run' });
    await told.join(cancelled);
    await other.api.cancelHang({ params: cancelled });
    await other.join(await told.host({ title: 'Karak chai' }));

    const full = await host.host({ title: 'Padel', maxSize: 2 });
    await other.join(full);
    await told.api.waitForSpot({ params: full });
    await other.api.leaveHang({ params: full });

    const moved = await host.host({ title: 'Ramen 🍜 and then an unhurried walk along the creek' });
    await told.join(moved);
    const startAt = new Date(Date.now() + 3 * HOUR_MS).toISOString();
    await host.api.changeHang({ params: moved, body: { startAt } });
    people.told = told;
  },
  stops: [
    ['notices-pinned', 'told', '/', 'has a new time'],
    ['notices', 'told', '/notices', 'was cancelled'],
    ['notices-empty', 'unverified', '/notices', 'Nothing yet'],
    ['notice-switches', 'told', '/account/notifications', 'Tell me about'],
  ],
};

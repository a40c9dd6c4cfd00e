import { HOUR_MS } from '@crew-meetup/shared';
import type { Page } from '@playwright/test';
import { aTip, button } from '.';
import type { Account, accountsOn } from './accounts';
import { takePhotos } from './camera';
import { BEN, say } from './hangs';
import type { Server } from './server';

const LONG_NAME = 'Maximiliana-Konstantina Featherstonehaugh-Ødegård';
const LONG_TITLE = 'Ramen 🍜 and then an unhurried walk around 成田山 if it is dry';
const LONG_WORD = 'Donaudampfschifffahrtsgesellschaftskapitänsmützenabzeichen';

/** A service in use, by people with long names who write in several scripts. */
export async function setTheScene(accounts: ReturnType<typeof accountsOn>, server: Server) {
  const host = await accounts.member({ displayName: LONG_NAME, airlineCode: 'SWR' });
  const guest = await accounts.member({ displayName: 'さくら 山田', airlineCode: 'JAL' });
  const outsider = await accounts.member({ ...BEN, displayName: 'محمد الأحمد' });
  const suspended = await accounts.member({ displayName: 'Сергей Иванов' });
  const rejected = await accounts.applicant();
  const pending = await accounts.applicant({ displayName: LONG_NAME });
  const staff = await accounts.staff();

  const past = await guest.host();
  await host.join(past);
  await guest.api.cancelHang({ params: past });
  const full = await host.host({
    category: 'food',
    title: LONG_TITLE,
    areaText: `Terminal 5 arrivals, under the sign for ${LONG_WORD}`,
    note: 'Look for the red bag 👩🏽‍✈️',
    maxSize: 2,
  });
  await guest.join(full);
  await outsider.api.waitForSpot({ params: full });
  await say(server, guest, full.id, ['今から行きます！', LONG_WORD]);
  await say(server, host, full.id, ['See you by the lifts 🙂']);
  const filtered = await guest.host({
    category: 'workout',
    title: 'Easy 5k',
    startAt: new Date(Date.now() + 5 * HOUR_MS).toISOString(),
    ...{ maxSize: 12, womenOnly: true, ageMin: 25, ageMax: 60 },
  });

  const post = await guest.api.createPost(aTip({ title: LONG_TITLE, body: LONG_WORD }));
  await host.api.createComment({ params: post, body: { body: 'شكراً! Very useful.' } });
  const report = (targetType, targetId) =>
    host.api.createReport({ body: { targetType, targetId, reason: 'unsafe', note: LONG_WORD } });
  await report('post', post.id);
  await host.api.block({ params: { userId: suspended.id } });
  await staff.api.resolveReport({
    params: await report('user', suspended.id),
    body: { action: 'suspend' },
  });
  await staff.api.decide({
    params: { id: rejected.verificationId },
    body: { state: 'rejected', reason: 'Badge unreadable' },
  });
  for (const { api } of [host, rejected]) {
    await api.readNotices({ body: { ids: (await api.listNotices()).items.map(({ id }) => id) } });
  }

  const people: Record<string, Account | null> = {
    ...{ visitor: null, host, guest, outsider, suspended, rejected, pending, staff },
    newcomer: await accounts.newcomer(),
    unverified: await accounts.unverified(),
    loner: await accounts.member({
      at: 'GRU',
      homeBaseIata: 'GRU',
      visible: null,
      membership: false,
    }),
    away: await accounts.member({ at: null }),
  };
  return { people, ids: { full: full.id, filtered: filtered.id, past: past.id, post: post.id } };
}

type Step = (page: Page) => Promise<unknown>;
type Stop = [name: string, person: string, path: string, shows: string | RegExp, ...steps: Step[]];

const tap =
  (name: string | RegExp): Step =>
  (page) =>
    button(page, name).last().click();
const type =
  (name: string, text: string): Step =>
  (page) =>
    page.getByRole('textbox', { name }).fill(text);
const goOffline: Step = async (page) => {
  await page.getByText('1 comment').waitFor();
  await page.context().setOffline(true);
};

/** `:name` in a path is one of the scene's ids. */
export const tours: Record<string, Stop[]> = {
  'getting in': [
    ['welcome', 'visitor', '/welcome', 'Continue with email'],
    ['phone', 'visitor', '/sign-in?method=phone', 'United Kingdom'],
    [
      'code',
      'visitor',
      '/sign-in',
      'Enter your code',
      type('Email', 'maximiliana.featherstonehaugh@example.com'),
      tap('Send code'),
    ],
    ['setup', 'newcomer', '/profile-setup', 'Date of birth'],
    ['setup-errors', 'newcomer', '/profile-setup', 'Enter your name', tap('Continue')],
    ['airports', 'newcomer', '/profile-setup', 'GRU', tap(/^Home base/), type('Search', 'sao')],
    ['guide', 'unverified', '/verification', 'Take selfie'],
    ['photos', 'unverified', '/verification', 'Submit for review', takePhotos],
    ['pending', 'pending', '/verification', 'Pending review'],
    ['rejected', 'rejected', '/verification', 'Badge unreadable'],
    ['account', 'pending', '/account', 'In review'],
    ['suspended', 'suspended', '/suspended', 'Check again'],
    ['not-found', 'visitor', '/+not-found', 'Back to the start'],
  ],
  meeting: [
    ['home', 'host', '/', 'Lufthansa'],
    ['home-first', 'loner', '/', 'No crew visible'],
    ['home-away', 'away', '/', 'You’re not at an airport'],
    ['crew', 'guest', '/crew', 'Lufthansa'],
    ['profile', 'guest', '/crew', 'Heathrow', tap(/^Maximiliana/)],
    ['block', 'guest', '/crew', 'they aren’t told', tap(/^Maximiliana/), tap('Block')],
    ['create', 'host', '/hangs/new', 'Meeting area'],
    ['filters', 'host', '/hangs/new', 'Oldest age', tap(/^Who can join/), type('Oldest age', '50')],
    [
      'times',
      'host',
      '/hangs/new',
      'Start, in LHR time',
      (page) => page.getByText('Pick a time').click(),
    ],
    ['hosting', 'host', '/hangs/:full', 'Add a seat'],
    ['edit', 'host', '/hangs/:full', 'Edit area and note', tap('Edit')],
    ['waiting', 'outsider', '/hangs/:full', 'Stop waiting'],
    ['excluded', 'outsider', '/hangs/:filtered', 'Place and people are hidden'],
    ['joinable', 'host', '/hangs/:filtered', '11 spots left'],
    ['advice', 'host', '/hangs/:filtered', 'Before you go', tap(/^Join: /)],
    ['report', 'guest', '/hangs/:full', 'Send report', tap('Report')],
    ['cancelled', 'guest', '/hangs/:past', 'Host again'],
    ['thread', 'host', '/hangs/:full/thread', 'See you by the lifts'],
    ['my-hangs', 'host', '/my-hangs', '2 new messages'],
    ['my-hangs-none', 'loner', '/my-hangs', 'Nothing planned yet'],
  ],
  'base and settings': [
    ['base', 'host', '/base', '1 comment'],
    ['base-none', 'loner', '/base', 'Be the first to post'],
    ['base-offline', 'host', '/base', 'Last updated', goOffline],
    ['post', 'host', '/posts/:post', 'Very useful'],
    ['new-post', 'host', '/posts/new', 'Leave out crew hotels'],
    ['settings', 'host', '/settings', 'Verified crew'],
    ['edit-profile', 'host', '/account/profile', 'Heathrow'],
    [
      'reverify',
      'host',
      '/account/profile',
      'Take selfie',
      (page) => page.getByText('Nonbinary').click(),
      tap('Save'),
      tap('Take new photos'),
    ],
    ['membership', 'loner', '/membership', 'spots left'],
    ['notices', 'host', '/account/notifications', 'was cancelled'],
    ['blocked', 'host', '/account/blocked', 'Unblock'],
    ['safety', 'host', '/safety', 'Meeting in person'],
    ['about', 'host', '/about', 'Data and credits'],
    ['delete', 'host', '/account/delete', 'Delete my account'],
  ],
  staff: [
    ['console', 'staff', '/staff', '1 waiting'],
    ['queue', 'staff', '/staff/queue', 'Maximiliana'],
    [
      'review',
      'staff',
      '/staff/review',
      'What to check',
      (page) =>
        page
          .getByRole('img', { name: /^Badge of/ })
          .first()
          .waitFor(),
    ],
    ['reject', 'staff', '/staff/review', 'Badge expired', tap('Reject')],
    ['history', 'staff', '/staff/history', 'Revoke'],
    ['reports', 'staff', '/staff/reports', 'Feels unsafe'],
    ['suspensions', 'staff', '/staff/suspensions', 'Сергей'],
    ['founding', 'staff', '/staff/founding', 'spots left'],
  ],
};

import { HOUR_MS } from '@crew-meetup/shared';
import { aTip } from '../support';
import type { Account, accountsOn } from '../support/accounts';
import { BEN, say } from '../support/hangs';
import type { Server } from '../support/server';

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

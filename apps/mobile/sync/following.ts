import {
  applyChanges,
  checksumOf,
  limits,
  routes,
  type ClientFrame,
  type Home,
  type ServerFrame,
} from '@crew-meetup/shared';
import type { Query, QueryKey } from '@tanstack/react-query';
import type { z } from 'zod';
import { stopAll, type Unsubscribe } from '@/lib/emitter';
import { parseKnownItems } from '@/lib/known-items';
import { keys } from '@/lib/query-keys';
import type { AccountServices } from './account-services';
import { pagesIn } from './home';

/** Within the 10 s in which someone who hides must be off every screen. */
const POLL_EVERY_MS = 8_000;

/** A kind of answer that the server can keep current. `subject` is the last part of its key. */
interface Followable {
  queryKey: QueryKey;
  most: number;
  schema: z.ZodType;
  followFrame(followId: number, subject: string, held: unknown): ClientFrame;
  unfollowFrame(subject: string): ClientFrame;
}

const HOME: Followable = {
  queryKey: keys.homes,
  most: 1,
  schema: routes.getHome.output,
  followFrame: (followId, airportIata, home: Home | undefined) => ({
    type: 'follow_home',
    followId,
    airportIata,
    crewPages: pagesIn(home, 'crew'),
    hangPages: pagesIn(home, 'hangs'),
    held: home && { crew: home.crew.map(checksumOf), hangs: home.hangs.map(checksumOf) },
  }),
  unfollowFrame: () => ({ type: 'unfollow_home' }),
};

const HANG: Followable = {
  queryKey: keys.hangs,
  most: limits.socket.followedHangs,
  schema: routes.getHang.output,
  followFrame: (followId, hangId, hang) => ({
    type: 'follow_hang',
    followId,
    hangId,
    held: hang ? checksumOf(hang) : undefined,
  }),
  unfollowFrame: (hangId) => ({ type: 'unfollow_hang', hangId }),
};

interface Follow {
  followId: number;
  kind: Followable;
  /** What the server's next changes apply to, with any items that this version can't show. */
  received: object | undefined;
  /** The cache's data for it. Once anything else has written there, the follow starts again. */
  cached: unknown;
  isRefused?: true;
}

const subjectOf = ({ queryKey }: Query): string => String(queryKey.at(-1));

/** `parseKnownItems` takes items out of the lists that it is given. */
const withOwnLists = (answer: object): object =>
  Object.fromEntries(
    Object.entries(answer).map(([name, value]) => [
      name,
      Array.isArray(value) ? [...value] : value,
    ]),
  );

/** Has the server keep Home and open hangs current, for as long as a screen shows them. */
export function followShownAnswers(services: AccountServices): Unsubscribe {
  const { socket, queryClient, refresh, device } = services;
  const cache = queryClient.getQueryCache();
  const follows = new Map<Query, Follow>();
  let lastFollowId = 0;

  const shownOf = (kind: Followable): [Query, Followable][] =>
    cache
      .findAll({ queryKey: kind.queryKey, type: 'active' })
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
      .slice(0, kind.most)
      .map((query) => [query, kind]);

  const shownQueries = (): Map<Query, Followable> =>
    new Map(device.isInForeground() ? [HOME, HANG].flatMap(shownOf) : []);

  function matchScreens(): void {
    if (!socket.isOpen()) return;
    const shown = shownQueries();
    for (const [query, { kind }] of follows) {
      if (!shown.has(query) && follows.delete(query)) {
        socket.send(kind.unfollowFrame(subjectOf(query)));
      }
    }
    for (const [query, kind] of shown) {
      const { data, fetchStatus } = query.state;
      const follow = follows.get(query);
      // An answer that is on its way would be sent a second time.
      if (follow ? follow.cached === data : fetchStatus === 'fetching') continue;
      const followId = ++lastFollowId;
      follows.set(query, { followId, kind, received: data as object | undefined, cached: data });
      socket.send(kind.followFrame(followId, subjectOf(query), data));
    }
  }

  /** Once a screen has started its fetch, and presence has named the airport. */
  const matchScreensSoon = (): void => void Promise.resolve().then(matchScreens);

  function receive(frame: ServerFrame): void {
    if (!('followId' in frame)) return;
    const [query, follow] = [...follows].find(([, one]) => one.followId === frame.followId) ?? [];
    if (!query || !follow) return;
    if (frame.type === 'error') return void (follow.isRefused = true);
    // The route says why, and the screen shows that.
    if (frame.type === 'unavailable') return void refresh(query.queryKey);
    follow.received = applyChanges(follow.received, frame);
    const known = parseKnownItems(follow.kind.schema, withOwnLists(follow.received));
    if (known) follow.cached = queryClient.setQueryData(query.queryKey, known);
  }

  /** A busy server may refuse a follow, and some hotel networks let no WebSocket through. */
  function fetchUnfollowed(): void {
    for (const query of shownQueries().keys()) {
      if (follows.get(query)?.isRefused) follows.delete(query);
      if (!follows.has(query) && query.state.fetchStatus === 'idle' && device.isOnline()) {
        void refresh(query.queryKey);
      }
    }
  }

  const polling = setInterval(fetchUnfollowed, POLL_EVERY_MS);
  return stopAll(
    () => clearInterval(polling),
    cache.subscribe(matchScreensSoon),
    socket.onFrame(receive),
    socket.onOpenChange(() => {
      follows.clear();
      // Until it hears this, the server says when to fetch all of Home again.
      socket.send({ type: 'unfollow_home' });
      matchScreensSoon();
    }),
  );
}

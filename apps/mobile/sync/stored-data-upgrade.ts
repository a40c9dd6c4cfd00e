import {
  defaultFirstName,
  defaultNoticeSwitches,
  limits,
  type Hang,
  type HangCard,
  type Home,
  type Me,
  type Page,
  type RouteOutput,
  type Routes,
} from '@crew-meetup/shared';
import { partialMatchKey, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { keys } from '@/lib/query-keys';
import type { AccountStorage } from '@/services/account-storage';
import type { AccountServices } from './account-services';
import type { SavedCache } from './saved-cache';

// In these, the argument lacks the fields that are being added.
const upgradeCard = (card: HangCard): HangCard => ({ ...card, guestNames: [] });

const upgradeHang = (hang: Hang): Hang => ({
  ...hang,
  ...upgradeCard(hang),
  unread: 0,
  clock: { utcOffsetMinutes: hang.utcOffsetMinutes, change: null },
  threadPurged: false,
  hostDeleted: false,
});

const upgradeMe = ({ profile, verification, notifications, ...me }: Me): Me => ({
  ...me,
  profile: profile && { ...profile, firstName: defaultFirstName(profile.displayName) },
  verification: verification && {
    ...verification,
    reasonCode: null,
    message: verification.reason,
    revoked: false,
    isRenewal: false,
  },
  notifications: { ...defaultNoticeSwitches, ...notifications },
  presentAt: null,
  presenceRevision: 0,
  badgeExpires: null,
  usualWaitSeconds: null,
  submissionsLeft: limits.review.submissionsPerDay,
  nextSubmissionAt: null,
});

const upgradeHome = (home: Home): Home => ({ ...home, hangs: home.hangs.map(upgradeCard) });

const upgradeMyHangs = (
  list: InfiniteData<Page<HangCard>>,
): InfiniteData<RouteOutput<Routes['listMyHangs']>> => ({
  ...list,
  pages: list.pages.map(({ items }) => ({
    items: items.map((card) => ({ ...upgradeCard(card), unread: 0 })),
    nextCursor: null,
  })),
});

const upgradesFromVersion1: [prefix: QueryKey, upgrade: (data: never) => unknown][] = [
  [keys.me, upgradeMe],
  [keys.homes, upgradeHome],
  [keys.hangs, upgradeHang],
  [keys.allMyHangs, upgradeMyHangs],
];

function upgradeSavedQueries(storage: AccountStorage): void {
  const saved = storage.read<SavedCache>('queries');
  if (saved?.version !== '1') return;
  for (const { queryKey, state } of saved.queries) {
    const upgrade = upgradesFromVersion1.find(([prefix]) => partialMatchKey(queryKey, prefix))?.[1];
    if (upgrade) state.data = upgrade(state.data as never);
  }
  storage.write('queries', { ...saved, version: '2' });
}

/** Rewrites what 0.1.0 stored, before anything reads it. */
export function upgradeStoredData({
  accountId,
  storage,
  unsentHides,
}: Pick<AccountServices, 'accountId' | 'storage' | 'unsentHides'>): void {
  upgradeSavedQueries(storage);
  for (const name of storage.names()) {
    if (name === 'queuedHide') {
      unsentHides.set(accountId, true);
    } else if (name.startsWith('draft/comment/')) {
      storage.write(name.replace('comment', 'reply'), { body: storage.read(name) });
    } else if (!name.startsWith('readUpTo/')) {
      continue;
    }
    storage.write(name, undefined);
  }
}

import { limits, type Visibility } from '@crew-meetup/shared';
import type { presence } from '../../db/schema';
import type { Account } from '../accounts/rows';
import { earlier } from '../time';

export type StoredPresence = typeof presence.$inferSelect;

export const lapsedBefore = (now: Date): Date => earlier(now, limits.presence.lifetimeMs);

export const liveAirportOf = (row: StoredPresence | null, now: Date): string | null =>
  row && row.lastSeenAt > lapsedBefore(now) ? row.airportIata : null;

export const visibilityOf = (
  account: Account,
  row: StoredPresence | null,
  now: Date,
): Visibility => ({
  visible: account.visible,
  visibleByDefault: account.visibleByDefault ?? false,
  visibilityChosen: account.visibleByDefault !== null,
  presentAt: liveAirportOf(row, now),
  presenceRevision: account.presenceRevision,
});

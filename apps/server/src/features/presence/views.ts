import { limits, type Visibility } from '@crew-meetup/shared';
import type { presence } from '../../db/schema';
import type { Account } from '../accounts/rows';
import { earlier } from '../time';

export type PresenceRow = typeof presence.$inferSelect;

export const lapsedBefore = (now: Date): Date => earlier(now, limits.presence.lifetimeMs);

export const liveAirportOf = (row: PresenceRow | null, now: Date): string | null =>
  row && row.lastSeenAt > lapsedBefore(now) ? row.airportIata : null;

export const visibilityOf = (account: Account, row: PresenceRow | null, now: Date): Visibility => ({
  visible: account.visible,
  visibleByDefault: account.visibleByDefault ?? false,
  visibilityChosen: account.visibleByDefault !== null,
  presentAt: liveAirportOf(row, now),
  presenceRevision: account.presenceRevision,
});

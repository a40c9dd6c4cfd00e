import { assertStillMember, lockAccount } from '../accounts/rows';
import type { Handler } from '../handler';
import { findPresence, isOutdated, listAt, revise, unlist } from '../presence/presence';
import { liveAirportOf } from '../presence/views';
import { claimAirport } from '../presence/whereabouts';
import { transact } from '../transaction';
import { isMember } from '../viewer';
import { meOf } from './me';

export const setVisibility: Handler<'setVisibility'> = async (context, { viewer, body }) => {
  // Turning the default on is a tap on Visible.
  const shows = body.visible ?? body.visibleByDefault === true;
  if (shows) await context.rates.spend('becomingVisible', viewer.id);
  const showAt =
    shows && body.airportIata && isMember(viewer)
      ? await claimAirport(context, viewer.id, body.airportIata)
      : null;

  const stored = await transact(context, async (work) => {
    const account = await lockAccount(work, viewer.id);
    const row = await findPresence(work, account.id);
    if (shows && isOutdated(account, body.ifRevision)) return { account, presence: row };
    const presentAt = liveAirportOf(row, work.now);
    // With the default turned off, only a stay that has already begun goes on.
    const staysVisible = account.visible && (body.visibleByDefault !== false || presentAt !== null);
    const visible = body.visible ?? (shows || staysVisible);
    const visibleByDefault =
      body.visibleByDefault ?? account.visibleByDefault ?? body.visible ?? null;
    const revised = await revise(work, account, { visible, visibleByDefault });

    if (showAt) {
      assertStillMember(account);
      const presence = await listAt(work, { userId: account.id, airportIata: showAt }, row);
      return { account: revised, presence };
    }
    const presence = visible && presentAt ? row : null;
    if (row && !presence) await unlist(work, account.id);
    return { account: revised, presence };
  });
  return meOf(context, stored);
};

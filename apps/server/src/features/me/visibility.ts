import { assertStillMember, lockAccount } from '../accounts/rows';
import type { Handler } from '../handler';
import { findPresence, isOutdated, listAt, renew, revise, unlist } from '../presence/presence';
import { liveAirportOf } from '../presence/views';
import { claimAirport } from '../presence/whereabouts';
import { transact } from '../transaction';
import { isMember } from '../viewer';
import { readMe } from './me';

export const setVisibility: Handler<'setVisibility'> = async (context, { viewer, body }) => {
  // Turning the default on is a tap on Visible.
  const shows = body.visible ?? body.visibleByDefault === true;
  if (shows) await context.rates.spend('becomingVisible', viewer.id);
  const showAt =
    shows && body.airportIata && isMember(viewer)
      ? await claimAirport(context, viewer.id, body.airportIata)
      : null;

  await transact(context, async (work) => {
    const account = await lockAccount(work, viewer.id);
    if (shows && isOutdated(account, body.ifRevision)) return;
    const row = await findPresence(work, account.id);
    const presentAt = liveAirportOf(row, work.now);
    // With the default turned off, only a stay that has already begun goes on.
    const staysVisible = account.visible && (body.visibleByDefault !== false || presentAt !== null);
    const visible = body.visible ?? (shows || staysVisible);
    const visibleByDefault =
      body.visibleByDefault ?? account.visibleByDefault ?? body.visible ?? null;
    await revise(work, account, { visible, visibleByDefault });

    if (showAt) {
      assertStillMember(account);
      await (row && showAt === presentAt ? renew(work, row) : listAt(work, account.id, showAt));
    } else if (row && !(visible && presentAt)) {
      await unlist(work, account.id);
    }
  });
  return readMe(context, viewer.id);
};

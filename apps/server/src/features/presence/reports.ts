import type { Visibility } from '@crew-meetup/shared';
import { assertStillMember, lockAccount } from '../accounts/rows';
import type { Context } from '../context';
import { DONE, type Handler } from '../handler';
import { transact } from '../transaction';
import type { Viewer } from '../viewer';
import { findPresence, isOutdated, leaveAirport, listAt, revise } from './presence';
import { liveAirportOf, visibilityOf } from './views';
import { claimAirport, knownAirport } from './whereabouts';

const endStay = (context: Context, userId: string): Promise<Visibility> =>
  transact(context, async (work) =>
    visibilityOf(await leaveAirport(work, await lockAccount(work, userId)), null, work.now),
  );

/** Counts the report against the rate limits. A member who is refused has still left. */
async function countReport(context: Context, viewer: Viewer, airportIata: string): Promise<void> {
  const arrives = viewer.visible && viewer.presentAt !== airportIata;
  try {
    await claimAirport(context, viewer.id, airportIata);
    if (arrives) await context.rates.spend('becomingVisible', viewer.id);
  } catch (refusal) {
    if (arrives && viewer.presentAt) await endStay(context, viewer.id);
    throw refusal;
  }
}

export const reportPresence: Handler<'reportPresence'> = async (context, { viewer, body }) => {
  const { iata } = knownAirport(body.airportIata);
  await countReport(context, viewer, iata);
  return transact(context, async (work) => {
    const { now } = work;
    const account = await lockAccount(work, viewer.id);
    assertStillMember(account);
    const row = await findPresence(work, account.id);
    if (!account.visible || isOutdated(account, body.ifRevision)) {
      return visibilityOf(account, row, now);
    }
    const arrives = liveAirportOf(row, now) !== iata;
    if (arrives && row && !account.visibleByDefault) {
      return visibilityOf(await leaveAirport(work, account), null, now);
    }
    const listed = await listAt(work, { userId: account.id, airportIata: iata }, row);
    return visibilityOf(arrives ? await revise(work, account) : account, listed, now);
  });
};

export const clearPresence: Handler<'clearPresence'> = async (context, { viewer }) => ({
  ...DONE,
  ...(await endStay(context, viewer.id)),
});

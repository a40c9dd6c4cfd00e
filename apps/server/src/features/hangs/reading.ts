import type { Hang } from '@crew-meetup/shared';
import { and, asc, desc, eq, not } from 'drizzle-orm';
import { hangMembers, hangs } from '../../db/schema';
import { found } from '../../failure';
import type { Member } from '../viewer';
import type { Context } from '../context';
import type { Handler } from '../handler';
import { byOffset, PAGE_AND_ONE, toPage } from '../paging';
import { airportOf } from '../presence/whereabouts';
import {
  endedIfStartedBy,
  findHang,
  hangColumns,
  hasSeat,
  isSeated,
  notOver,
  toRecord,
  type HangRecord,
} from './records';
import { cardFor, detailFor, hangViewerOf } from './views';

/** Throws `not_found` for a hang that this viewer may not see. Not for use in a transaction. */
export async function hangDetailFor(
  context: Context,
  hang: HangRecord,
  viewer: Member,
  claimedAirport: string | null = null,
): Promise<Hang> {
  // A hang that you are in works from anywhere.
  const at = isSeated(hang, viewer.id) ? null : await airportOf(context, viewer, claimedAirport);
  const crew = at === hang.airportIata ? await context.listedCrew(at) : undefined;
  return found(detailFor(hang, hangViewerOf(viewer, context.clock(), at, crew)));
}

export const getHang: Handler<'getHang'> = async (context, { viewer, params, claimedAirport }) =>
  hangDetailFor(context, found(await findHang(context.db, params.id)), viewer, claimedAirport);

export const listMyHangs: Handler<'listMyHangs'> = async ({ db, clock }, { viewer, query }) => {
  const { when, cursor: offset = 0 } = query;
  const hangViewer = hangViewerOf(viewer, clock());
  const upcoming = notOver(endedIfStartedBy(hangViewer.now));
  const rows = await db
    .select(hangColumns)
    .from(hangs)
    .innerJoin(hangMembers, hasSeat(viewer.id))
    .where(and(eq(hangs.hidden, false), when && (when === 'upcoming' ? upcoming : not(upcoming))))
    .orderBy((when === 'upcoming' ? asc : desc)(hangs.startAt), asc(hangs.id))
    .offset(offset)
    .limit(PAGE_AND_ONE);
  return toPage(rows, byOffset(offset), (row) => found(cardFor(toRecord(row), hangViewer)));
};

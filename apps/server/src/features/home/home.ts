import { isLive, limits, type HangCard, type Page, type Person } from '@crew-meetup/shared';
import { everyoneBlocked } from '../../db/visibility';
import type { Member } from '../viewer';
import type { Handler } from '../handler';
import type { HangRecord } from '../hangs/records';
import { cardFor, hangViewerOf, type HangViewer } from '../hangs/views';
import { slicePage } from '../paging';
import { airportClock } from '../presence/airport-clock';
import type { AirportList } from './airport-lists';
import { homeCacheOf, type CrewEntry } from './cache';
import { knownAirport, requireAirport } from '../presence/whereabouts';

function crewPage(
  { sorted, byId }: AirportList<CrewEntry>,
  viewer: Member,
  offset = 0,
): Page<Person> & { count: number } {
  const unseen = new Set([viewer.id, ...everyoneBlocked(viewer.blocks)].map((id) => byId.get(id)));
  unseen.delete(undefined);
  const { items, nextCursor } = slicePage(sorted, offset, limits.page.size, (one) =>
    unseen.has(one) ? null : one,
  );
  return { items, nextCursor, count: byId.size - unseen.size };
}

const hangsPage = (hangs: HangRecord[], hangViewer: HangViewer, offset = 0): Page<HangCard> =>
  slicePage(hangs, offset, limits.page.homeHangs, (hang) => {
    const card = cardFor(hang, hangViewer);
    return card && isLive(card.state) ? card : null;
  });

export const getHome: Handler<'getHome'> = async (context, { viewer, claimedAirport }) => {
  const cache = homeCacheOf(context);
  const iata = await requireAirport(context, viewer, claimedAirport);
  const [everyone, live] = await Promise.all([cache.crew(iata), cache.hangs(iata)]);
  const crew = crewPage(everyone, viewer);
  const now = context.clock();
  const hangs = hangsPage(live.sorted, hangViewerOf(viewer, now, iata, everyone.byId));
  const { name, city, timeZone } = knownAirport(iata);
  return {
    airport: { iata, name, city, clock: airportClock(timeZone, now) },
    crewCount: crew.count,
    crew: crew.items,
    crewCursor: crew.nextCursor,
    hangs: hangs.items,
    hangsCursor: hangs.nextCursor,
    hostingCount: viewer.hostingCount,
  };
};

export const listCrew: Handler<'listCrew'> = async (context, { viewer, claimedAirport, query }) => {
  const iata = await requireAirport(context, viewer, claimedAirport);
  return crewPage(await homeCacheOf(context).crew(iata), viewer, query.cursor);
};

export const listAirportHangs: Handler<'listAirportHangs'> = async (context, call) => {
  const cache = homeCacheOf(context);
  const iata = await requireAirport(context, call.viewer, call.claimedAirport);
  const [everyone, live] = await Promise.all([cache.crew(iata), cache.hangs(iata)]);
  const hangViewer = hangViewerOf(call.viewer, context.clock(), iata, everyone.byId);
  return hangsPage(live.sorted, hangViewer, call.query.cursor);
};

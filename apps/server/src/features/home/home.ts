import { limits, type Home } from '@crew-meetup/shared';
import type { Context } from '../context';
import type { Handler } from '../handler';
import { airportClock } from '../presence/airport-clock';
import { knownAirport, requireAirport } from '../presence/whereabouts';
import type { Member } from '../viewer';
import { viewAirport, type AirportView } from './airport-view';
import { pageOfList } from './pages';

/** What `GET /home` answers, or the same with more than one page of a list. */
export function homeOf(
  context: Context,
  view: AirportView,
  { crewPages = 1, hangPages = 1 }: { crewPages?: number; hangPages?: number } = {},
): Home {
  const { iata, name, city, timeZone } = knownAirport(view.iata);
  const { viewer, now } = view.hangViewer;
  const crew = pageOfList(context, view.crew, crewPages * limits.page.size);
  const hangs = pageOfList(context, view.hangs, hangPages * limits.page.homeHangs);
  return {
    airport: { iata, name, city, clock: airportClock(timeZone, now) },
    crewCount: view.crewCount,
    crew: crew.items,
    crewCursor: crew.nextCursor,
    hangs: hangs.items,
    hangsCursor: hangs.nextCursor,
    hostingCount: viewer.hostingCount,
  };
}

const viewOwnAirport = async (
  context: Context,
  { viewer, claimedAirport }: { viewer: Member; claimedAirport: string | null },
): Promise<AirportView> =>
  viewAirport(context, viewer, await requireAirport(context, viewer, claimedAirport));

export const getHome: Handler<'getHome'> = async (context, call) =>
  homeOf(context, await viewOwnAirport(context, call));

export const listCrew: Handler<'listCrew'> = async (context, call) => {
  const { crew } = await viewOwnAirport(context, call);
  return pageOfList(context, crew, limits.page.size, call.query.cursor);
};

export const listAirportHangs: Handler<'listAirportHangs'> = async (context, call) => {
  const { hangs } = await viewOwnAirport(context, call);
  return pageOfList(context, hangs, limits.page.homeHangs, call.query.cursor);
};

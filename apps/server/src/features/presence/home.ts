import { isLive, limits, type HangCard, type Page, type Person } from '@crew-meetup/shared';
import { everyoneBlocked } from '../../db/visibility';
import type { Member } from '../accounts/viewer';
import type { Handler } from '../handler';
import type { HangRecord } from '../hangs/records';
import { cardFor, outlookOf, type Outlook } from '../hangs/views';
import { slicePage } from '../paging';
import { airportClock } from './airport-clock';
import type { AirportList } from './airport-lists';
import type { CrewEntry } from './snapshots';
import { knownAirport, requireAirport } from './whereabouts';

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

const hangsPage = (hangs: HangRecord[], outlook: Outlook, offset = 0): Page<HangCard> =>
  slicePage(hangs, offset, limits.page.homeHangs, (hang) => {
    const card = cardFor(hang, outlook);
    return card && isLive(card.state) ? card : null;
  });

export const getHome: Handler<'getHome'> = async (context, { viewer, claimedAirport }) => {
  const { snapshots } = context;
  const iata = await requireAirport(context, viewer, claimedAirport);
  const [everyone, live] = await Promise.all([snapshots.crew(iata), snapshots.hangs(iata)]);
  const crew = crewPage(everyone, viewer);
  const now = context.clock();
  const hangs = hangsPage(live.sorted, outlookOf(viewer, now, iata, everyone.byId));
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
  return crewPage(await context.snapshots.crew(iata), viewer, query.cursor);
};

export const listAirportHangs: Handler<'listAirportHangs'> = async (context, call) => {
  const { snapshots } = context;
  const iata = await requireAirport(context, call.viewer, call.claimedAirport);
  const [everyone, live] = await Promise.all([snapshots.crew(iata), snapshots.hangs(iata)]);
  const outlook = outlookOf(call.viewer, context.clock(), iata, everyone.byId);
  return hangsPage(live.sorted, outlook, call.query.cursor);
};

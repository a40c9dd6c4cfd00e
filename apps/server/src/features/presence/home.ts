import { isLive, limits, type HangCard, type Page, type Person } from '@crew-meetup/shared';
import { blockedEitherWay, everyoneBlocked } from '../../db/visibility';
import type { Member } from '../accounts/viewer';
import type { Handler } from '../handler';
import type { HangRecord } from '../hangs/records';
import { cardFor, outlookOf, type Outlook } from '../hangs/views';
import { slicePage } from '../paging';
import { airportClock } from './airport-clock';
import type { AirportList } from './airport-lists';
import type { CrewEntry } from './snapshots';
import { knownAirport, requireAirport } from './whereabouts';

const crewPage = ({ sorted }: AirportList<CrewEntry>, viewer: Member, offset = 0): Page<Person> =>
  slicePage(sorted, offset, limits.page.size, ({ person }) =>
    person.id === viewer.id || blockedEitherWay(viewer.blocks, person.id) ? null : person,
  );

function crewCount({ byId }: AirportList<CrewEntry>, viewer: Member): number {
  const unseen = new Set([viewer.id, ...everyoneBlocked(viewer.blocks)]);
  return byId.size - [...unseen].filter((id) => byId.has(id)).length;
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
    crewCount: crewCount(everyone, viewer),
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

import { isLive, limits, type HangCard, type Page, type Person } from '@crew-meetup/shared';
import { blockedEitherWay, everyoneBlocked } from '../../db/visibility';
import type { Member } from '../accounts/viewer';
import type { Handler } from '../handler';
import type { HangRecord } from '../hangs/records';
import { cardFor, outlookOf, type Outlook } from '../hangs/views';
import { slicePage } from '../paging';
import type { CrewSnapshot } from './snapshots';
import { knownAirport, requireAirport } from './whereabouts';

const crewPage = ({ people }: CrewSnapshot, viewer: Member, offset = 0): Page<Person> =>
  slicePage(people, offset, limits.page.size, (person) =>
    person.id === viewer.id || blockedEitherWay(viewer.blocks, person.id) ? null : person,
  );

function crewCount({ ids }: CrewSnapshot, viewer: Member): number {
  const unseen = new Set([viewer.id, ...everyoneBlocked(viewer.blocks)]);
  return ids.size - [...unseen].filter((id) => ids.has(id)).length;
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
  const hangs = hangsPage(live.hangs, outlookOf(viewer, context.clock(), iata, everyone.ids));
  const { name, city } = knownAirport(iata);
  return {
    airport: { iata, name, city, clock: live.clock },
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
  const outlook = outlookOf(call.viewer, context.clock(), iata, everyone.ids);
  return hangsPage(live.hangs, outlook, call.query.cursor);
};

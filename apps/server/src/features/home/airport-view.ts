import { isLive, type HangCard, type Person } from '@crew-meetup/shared';
import { everyoneBlocked } from '../../db/visibility';
import type { Context } from '../context';
import type { HangRecord } from '../hangs/records';
import { cardFor, hangViewerOf, type HangViewer } from '../hangs/views';
import type { Member } from '../viewer';
import type { AirportList } from './airport-lists';
import { homeCacheOf } from './cache';
import { sharedCard } from './shared-cards';

/** A cached list, with what one viewer gets of each item: null for one that they may not see. */
export interface ViewedList<Item, Shown> {
  list: AirportList<Item>;
  show(item: Item): Shown | null;
}

/** An airport as one member may see it at one moment. Every answer and frame about it starts here. */
export interface AirportView {
  iata: string;
  hangViewer: HangViewer;
  crewCount: number;
  crew: ViewedList<Person, Person>;
  hangs: ViewedList<HangRecord, HangCard>;
}

export async function viewAirport(
  context: Context,
  viewer: Member,
  iata: string,
): Promise<AirportView> {
  const cache = homeCacheOf(context);
  const [crew, hangs] = await Promise.all([cache.crew(iata), cache.hangs(iata)]);
  const hangViewer = hangViewerOf(viewer, context.clock(), iata, crew.byId);
  const unseen = new Set<Person>();
  for (const id of [viewer.id, ...everyoneBlocked(viewer.blocks)]) {
    const listed = crew.byId.get(id);
    if (listed) unseen.add(listed.item);
  }
  return {
    iata,
    hangViewer,
    crewCount: crew.byId.size - unseen.size,
    crew: { list: crew, show: (person) => (unseen.has(person) ? null : person) },
    hangs: {
      list: hangs,
      show(hang) {
        const card = cardFor(hang, hangViewer);
        return card && isLive(card.state) ? sharedCard(hang, card) : null;
      },
    },
  };
}

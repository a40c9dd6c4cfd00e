import {
  ageOn,
  filterRefusal,
  hangStateAt,
  isLive,
  joinRefusal,
  type Candidate,
  type Hang,
  type HangCard,
  type HangState,
  type Person,
  type Refusal,
} from '@crew-meetup/shared';
import { blockedEitherWay, hasBlocks } from '../../db/visibility';
import type { Member } from '../accounts/viewer';
import { isSeated, type HangRecord, type SeatRecord } from './records';

/** Who is looking at hangs, when, and from where. */
export interface Outlook {
  viewer: Member;
  candidate: Candidate;
  now: Date;
  airportIata: string | null;
  /** Those who are visible at that airport. Other guests are "Crew member" to an outsider. */
  listed: { has(userId: string): boolean };
}

export function outlookOf(
  viewer: Member,
  now: Date,
  airportIata: string | null = null,
  listed: Outlook['listed'] = new Set(),
): Outlook {
  const { gender, airlineCode, birthDate } = viewer.profile;
  const candidate = { gender, airlineCode, age: ageOn(birthDate, now) };
  return { viewer, candidate, now, airportIata, listed };
}

export function refusalFor(hang: HangRecord, outlook: Outlook, state: HangState): Refusal | null {
  return joinRefusal(hang, outlook.candidate, {
    state,
    removed: hang.removedIds.includes(outlook.viewer.id),
    atAirport: outlook.airportIata === hang.airportIata,
    hasMembership: outlook.viewer.hasMembership,
  });
}

interface Sight {
  state: HangState;
  seated: boolean;
  /** The place, the note and the people. */
  details: boolean;
}

const isNamed = (seat: SeatRecord, hang: HangRecord, outlook: Outlook, sight: Sight): boolean =>
  sight.seated ||
  (sight.details && (seat.userId === hang.hostId || outlook.listed.has(seat.userId)));

/** Null when the hang doesn't exist for this viewer. */
function sightOf(hang: HangRecord, outlook: Outlook): Sight | null {
  if (hang.hidden) return null;
  const { viewer } = outlook;
  const state = hangStateAt(hang, outlook.now);
  if (isSeated(hang, viewer.id)) return { state, seated: true, details: true };

  // Only someone who could take a seat learns where the hang is and who is going.
  const details =
    isLive(state) &&
    outlook.airportIata === hang.airportIata &&
    !filterRefusal(hang, outlook.candidate) &&
    !hang.removedIds.includes(viewer.id);
  const sight = { state, seated: false, details };
  // The viewer's own block counts only where it tells them nothing new, or toggling it would
  // locate an invisible guest.
  const { blocked, blockedBy } = viewer.blocks;
  const barred =
    hasBlocks(viewer.blocks) &&
    hang.seats.some(
      (seat) =>
        blockedBy.has(seat.userId) ||
        (blocked.has(seat.userId) && isNamed(seat, hang, outlook, sight)),
    );
  return barred ? null : sight;
}

const personIn = (
  seat: SeatRecord,
  hang: HangRecord,
  outlook: Outlook,
  sight: Sight,
): Person | null =>
  isNamed(seat, hang, outlook, sight) && !blockedEitherWay(outlook.viewer.blocks, seat.userId)
    ? seat.person
    : null;

/** The cards made of each record so far. Few differ, and one that is reused is serialised once. */
const cardsOf = new WeakMap<HangRecord, HangCard[]>();

function toCard(hang: HangRecord, outlook: Outlook, sight: Sight): HangCard {
  const { id: viewerId } = outlook.viewer;
  const { state } = sight;
  const first = hang.seats[0];
  const areaText = sight.details ? hang.areaText : null;
  const host = first?.userId === hang.hostId ? personIn(first, hang, outlook, sight) : null;
  const relation = sight.seated ? (viewerId === hang.hostId ? 'host' : 'guest') : null;
  const refusal = sight.seated ? null : refusalFor(hang, outlook, state);
  const waiting = isLive(state) && hang.waitingIds.includes(viewerId);

  const cards = cardsOf.get(hang) ?? [];
  const same = cards.find(
    (card) =>
      card.state === state &&
      card.areaText === areaText &&
      card.host === host &&
      card.relation === relation &&
      card.refusal === refusal &&
      card.waiting === waiting,
  );
  if (same) return same;
  const card: HangCard = {
    id: hang.id,
    airportIata: hang.airportIata,
    category: hang.category,
    title: hang.title,
    startAt: hang.startIso,
    utcOffsetMinutes: hang.utcOffsetMinutes,
    maxSize: hang.maxSize,
    spotsLeft: hang.maxSize - hang.headcount,
    sameAirline: hang.onlyAirlineCode !== null,
    womenOnly: hang.womenOnly,
    ageMin: hang.ageMin,
    ageMax: hang.ageMax,
    // These depend on the viewer, so each is compared above.
    state,
    areaText,
    host,
    relation,
    refusal,
    waiting,
  };
  cardsOf.set(hang, [...cards, card]);
  return card;
}

export function cardFor(hang: HangRecord, outlook: Outlook): HangCard | null {
  const sight = sightOf(hang, outlook);
  return sight && toCard(hang, outlook, sight);
}

export function detailFor(hang: HangRecord, outlook: Outlook): Hang | null {
  const sight = sightOf(hang, outlook);
  if (!sight) return null;
  const card = toCard(hang, outlook, sight);
  const { blocked } = outlook.viewer.blocks;
  // Spreads go last: fields added after one give V8 a new shape each time.
  return {
    hostId: card.host?.id ?? null,
    note: sight.details ? hang.note : null,
    createdAt: hang.createdAt.toISOString(),
    members: (sight.details ? hang.seats : []).map((seat) => ({
      isHost: seat.userId === hang.hostId,
      ...(personIn(seat, hang, outlook, sight) ?? { id: null, firstName: null }),
    })),
    canWait: card.refusal === 'full' && !refusalFor(hang, outlook, 'open'),
    waitingCount: card.relation === 'host' ? hang.waitingIds.length : null,
    blockedGuest: card.relation === 'guest' && hang.seats.some(({ userId }) => blocked.has(userId)),
    ...card,
  };
}

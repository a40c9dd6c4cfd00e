import {
  wholeYearsOld,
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
import { airportClock } from '../presence/airport-clock';
import { knownAirport } from '../presence/whereabouts';
import type { Member } from '../viewer';
import { isSeated, type HangRecord, type SeatRecord } from './records';

/** Who is looking at hangs, when, and from where. */
export interface HangViewer {
  viewer: Member;
  candidate: Candidate;
  now: Date;
  airportIata: string | null;
  /** Those who are visible at that airport. Other guests are "Crew member" to an outsider. */
  listed: { has(userId: string): boolean };
}

export function hangViewerOf(
  viewer: Member,
  now: Date,
  airportIata: string | null = null,
  listed: HangViewer['listed'] = new Set(),
): HangViewer {
  const { gender, airlineCode, birthDate } = viewer.profile;
  const candidate = { gender, airlineCode, age: wholeYearsOld(birthDate, now) };
  return { viewer, candidate, now, airportIata, listed };
}

export function refusalFor(
  hang: HangRecord,
  hangViewer: HangViewer,
  state: HangState,
): Refusal | null {
  return joinRefusal(hang, hangViewer.candidate, {
    state,
    removed: hang.removedIds.includes(hangViewer.viewer.id),
    atAirport: hangViewer.airportIata === hang.airportIata,
    hasMembership: hangViewer.viewer.hasMembership,
  });
}

interface HangAccess {
  state: HangState;
  seated: boolean;
  /** The place, the note and the people. */
  details: boolean;
}

const isNamed = (
  seat: SeatRecord,
  hang: HangRecord,
  hangViewer: HangViewer,
  access: HangAccess,
): boolean =>
  access.seated ||
  (access.details && (seat.userId === hang.hostId || hangViewer.listed.has(seat.userId)));

/** Null when the hang doesn't exist for this viewer. */
function accessTo(hang: HangRecord, hangViewer: HangViewer): HangAccess | null {
  if (hang.hidden) return null;
  const { viewer } = hangViewer;
  const state = hangStateAt(hang, hangViewer.now);
  if (isSeated(hang, viewer.id)) return { state, seated: true, details: true };

  // Only someone who could take a seat learns where the hang is and who is going.
  const details =
    isLive(state) &&
    hangViewer.airportIata === hang.airportIata &&
    !filterRefusal(hang, hangViewer.candidate) &&
    !hang.removedIds.includes(viewer.id);
  const access = { state, seated: false, details };
  // The viewer's own block counts only where it tells them nothing new, or toggling it would
  // locate an invisible guest.
  const { blocked, blockedBy } = viewer.blocks;
  const barred =
    hasBlocks(viewer.blocks) &&
    hang.seats.some(
      (seat) =>
        blockedBy.has(seat.userId) ||
        (blocked.has(seat.userId) && isNamed(seat, hang, hangViewer, access)),
    );
  return barred ? null : access;
}

const personIn = (
  seat: SeatRecord,
  hang: HangRecord,
  hangViewer: HangViewer,
  access: HangAccess,
): Person | null =>
  isNamed(seat, hang, hangViewer, access) &&
  !blockedEitherWay(hangViewer.viewer.blocks, seat.userId)
    ? seat.person
    : null;

const NO_NAMES: string[] = [];

const guestNamesIn = (hang: HangRecord, hangViewer: HangViewer, access: HangAccess): string[] =>
  hang.seats
    .filter(({ userId }) => userId !== hang.hostId)
    .flatMap((seat) => personIn(seat, hang, hangViewer, access)?.firstName ?? []);

function toCard(hang: HangRecord, hangViewer: HangViewer, access: HangAccess): HangCard {
  const { id: viewerId } = hangViewer.viewer;
  const { state, seated } = access;
  const first = hang.seats[0];
  return {
    id: hang.id,
    airportIata: hang.airportIata,
    category: hang.category,
    title: hang.title,
    startAt: hang.startIso,
    utcOffsetMinutes: hang.utcOffsetMinutes,
    maxSize: hang.maxSize,
    spotsLeft: hang.maxSize - hang.headcount,
    state,
    sameAirline: hang.onlyAirlineCode !== null,
    womenOnly: hang.womenOnly,
    ageMin: hang.ageMin,
    ageMax: hang.ageMax,
    areaText: access.details ? hang.areaText : null,
    host: first?.userId === hang.hostId ? personIn(first, hang, hangViewer, access) : null,
    guestNames: seated ? guestNamesIn(hang, hangViewer, access) : NO_NAMES,
    relation: seated ? (viewerId === hang.hostId ? 'host' : 'guest') : null,
    refusal: seated ? null : refusalFor(hang, hangViewer, state),
    waiting: isLive(state) && hang.waitingIds.includes(viewerId),
  };
}

export function cardFor(hang: HangRecord, hangViewer: HangViewer): HangCard | null {
  const access = accessTo(hang, hangViewer);
  return access && toCard(hang, hangViewer, access);
}

export function detailFor(hang: HangRecord, hangViewer: HangViewer): Omit<Hang, 'unread'> | null {
  const access = accessTo(hang, hangViewer);
  if (!access) return null;
  const card = toCard(hang, hangViewer, access);
  const { blocked } = hangViewer.viewer.blocks;
  // Spreads go last: fields added after one give V8 a new shape each time.
  return {
    hostId: card.host?.id ?? null,
    note: access.details ? hang.note : null,
    createdAt: hang.createdAt.toISOString(),
    members: (access.details ? hang.seats : []).map((seat) => ({
      isHost: seat.userId === hang.hostId,
      ...(personIn(seat, hang, hangViewer, access) ?? { id: null, firstName: null }),
    })),
    canWait: card.refusal === 'full' && !refusalFor(hang, hangViewer, 'open'),
    waitingCount: card.relation === 'host' ? hang.waitingIds.length : null,
    blockedGuest: card.relation === 'guest' && hang.seats.some(({ userId }) => blocked.has(userId)),
    clock: airportClock(knownAirport(hang.airportIata).timeZone, hangViewer.now),
    threadPurged: hang.threadPurged,
    hostDeleted: access.seated && hang.hostId === null,
    ...card,
  };
}

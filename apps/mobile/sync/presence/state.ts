import { limits, MINUTE_MS, type Visibility } from '@crew-meetup/shared';
import type { Place, Reading } from '@/lib/place';

/** How long a tap on Visible is tried for. Later, the member may no longer mean it. */
const SHOW_LIFETIME_MS = 2 * MINUTE_MS;

interface Hide {
  kind: 'hide';
}

export interface Show {
  kind: 'show';
  /** Where Home said that the member was. */
  airport: string | null;
  /** It also turns the Settings default on. */
  byDefault?: true;
  /** What the member had seen. The server ignores the tap once anything else has changed. */
  ifRevision: number;
  at: number;
}

export type PresenceRequest = Hide | Show | { kind: 'leave' } | { kind: 'report'; airport: string };

/** With what the server last confirmed, this decides both the next request and what Home says. */
export interface PresenceState {
  /** The member's last tap, until the server confirms it. */
  choice: Hide | Show | null;
  reading: Reading;
  /** The last good fix at an airport. It stands for as long as the server would believe it. */
  stay: { airport: string; at: number } | null;
  /** When a stay ended, until the server has heard of it. */
  leftAt: number | null;
  /** What the server has yet to hear of the stay. */
  unreported: 'arrival' | 'heartbeat' | null;
  /** Why the last request failed. */
  error: unknown;
}

/** `showing` and `hiding` are unconfirmed: others may or may not see the member. */
export type VisibilityStatus = 'visible' | 'showing' | 'hiding' | 'invisible';

export const CHECKING = { state: 'checking', airport: null } as const;

export function nextRequest(state: PresenceState, confirmed: Visibility): PresenceRequest | null {
  const { choice, reading, leftAt, unreported } = state;
  if (choice) return choice;
  if (!confirmed.visible) return null;
  if (leftAt !== null) return { kind: 'leave' };
  // Two devices at different airports would otherwise overwrite each other without end.
  const isDue = unreported !== null || confirmed.presentAt === null;
  return reading.airport && isDue ? { kind: 'report', airport: reading.airport } : null;
}

/** A tap on Visible that is given up may have reached the server, or may yet, so it is undone. */
const withoutShow = ({ choice }: PresenceState): PresenceState['choice'] =>
  choice?.kind === 'show' ? { kind: 'hide' } : choice;

export function afterReading(
  state: PresenceState,
  reading: Reading,
  { visible, presentAt }: Visibility,
  now: number,
): PresenceState {
  const { stay } = state;
  const stayIsOver = stay !== null && reading.possibleAirports?.includes(stay.airport) === false;
  // Only a device that knows where it is ends a stay that another one reported.
  const hasLeft =
    (stayIsOver && (presentAt === null || presentAt === stay.airport)) ||
    (reading.state === 'away' && presentAt !== null);
  const next = {
    ...state,
    reading,
    leftAt: visible && hasLeft ? now : state.leftAt,
    ...(stayIsOver && { stay: null, unreported: null, choice: withoutShow(state) }),
  };
  if (!reading.airport) return next;
  const unreported = next.stay && next.unreported !== 'arrival' ? 'heartbeat' : 'arrival';
  return { ...next, stay: { airport: reading.airport, at: now }, unreported };
}

export function afterAnswer(
  state: PresenceState,
  request: PresenceRequest,
  answer: Visibility,
): PresenceState {
  let { choice } = state;
  if (choice === request) choice = null;
  // A tap that waited behind this device's own change is not outdated by it.
  if (choice?.kind === 'show' && request.kind !== 'report') {
    const ifRevision = choice.ifRevision + 1;
    if (ifRevision === answer.presenceRevision) choice = { ...choice, ifRevision };
  }
  const agrees = answer.presentAt === (state.stay?.airport ?? null);
  return {
    ...state,
    choice,
    leftAt: answer.presentAt === null || (agrees && request.kind === 'show') ? null : state.leftAt,
    unreported: agrees ? null : state.unreported,
    error: null,
  };
}

/** Drops what has become too old to act on. */
export function afterTime(state: PresenceState, now: number): PresenceState {
  const { choice, reading, stay, leftAt } = state;
  const { lifetimeMs, fixAgeMs } = limits.presence;
  // The clock can also be set back.
  const isOlder = (at: number, ms: number): boolean => Math.abs(now - at) >= ms;
  return {
    ...state,
    ...(choice?.kind === 'show' &&
      isOlder(choice.at, SHOW_LIFETIME_MS) && { choice: withoutShow(state) }),
    ...(stay && reading.airport && isOlder(stay.at, fixAgeMs) && { reading: CHECKING }),
    ...(stay && isOlder(stay.at, lifetimeMs) && { stay: null, unreported: null }),
    ...(leftAt !== null && isOlder(leftAt, lifetimeMs) && { leftAt: null }),
  };
}

export function statusOf({ choice }: PresenceState, confirmed: Visibility): VisibilityStatus {
  if (choice) return choice.kind === 'show' ? 'showing' : 'hiding';
  return confirmed.visible ? 'visible' : 'invisible';
}

/** The server answers a visible member's Home from their presence, so it has to agree first. */
export function placeOf(state: PresenceState, confirmed: Visibility, isOnline: boolean): Place {
  const { choice, reading, stay, unreported, error } = state;
  const isLocating = ['at_airport', 'checking', 'unsure'].includes(reading.state);
  if (stay && isLocating) {
    const agrees = confirmed.presentAt === stay.airport && unreported !== 'arrival';
    // Offline, Home shows what it saved.
    if (agrees || !confirmed.visible || choice?.kind === 'show' || !isOnline) {
      return { state: 'at_airport', airport: stay.airport };
    }
  }
  if (reading.state !== 'at_airport') return { state: reading.state, airport: null };
  if (!nextRequest(state, confirmed)) return { state: 'elsewhere', airport: null };
  return error ? { state: 'unreported', airport: null } : CHECKING;
}

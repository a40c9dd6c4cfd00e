import type { AirportClock } from '../contracts/home';
import { limits, MINUTE_MS } from '../limits';

const SLOT_MS = 5 * MINUTE_MS;

export const utcOffsetAt = (clock: AirportClock, at: Date): number =>
  clock.change && at.getTime() >= Date.parse(clock.change.at)
    ? clock.change.utcOffsetMinutes
    : clock.utcOffsetMinutes;

export interface WallTime {
  /** `2027-03-10` */
  date: string;
  /** `19:00` */
  time: string;
}

/** What the airport's clocks read at an instant, whatever zone the phone is in. */
export function wallTime(at: Date, utcOffsetMinutes: number): WallTime {
  const shifted = new Date(at.getTime() + utcOffsetMinutes * MINUTE_MS).toISOString();
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

export interface StartSlot extends WallTime {
  at: Date;
  utcOffsetMinutes: number;
}

export const roundUpToSlot = (at: Date): Date =>
  new Date(Math.ceil(at.getTime() / SLOT_MS) * SLOT_MS);

/**
 * Every fifth minute at which a hang could start. They are counted in elapsed time, so an hour
 * that a clock change skips is absent, and one that it repeats is there twice.
 */
export function startSlots(
  clock: AirportClock,
  now: Date,
  latest = new Date(now.getTime() + limits.hang.latestStartMs),
): StartSlot[] {
  const first = Math.floor(now.getTime() / SLOT_MS) + 1;
  const last = Math.floor(latest.getTime() / SLOT_MS);
  return Array.from({ length: last - first + 1 }, (_, index) => {
    const at = new Date((first + index) * SLOT_MS);
    const utcOffsetMinutes = utcOffsetAt(clock, at);
    return { at, utcOffsetMinutes, ...wallTime(at, utcOffsetMinutes) };
  });
}

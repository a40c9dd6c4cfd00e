import { HOUR_MS, limits, MINUTE_MS, type AirportClock } from '@crew-meetup/shared';
import { tzOffset } from '@date-fns/tz';

/** Every zone changes its clocks on a quarter hour. */
const STEP_MS = 15 * MINUTE_MS;
// An hour more than a hang can be ahead, since the app may hold the answer for a while.
const LOOK_AHEAD_MS = limits.hang.latestStartMs + HOUR_MS;

function clockFrom(timeZone: string, from: number): AirportClock {
  const offsetAt = (ms: number): number => tzOffset(timeZone, new Date(ms));
  const utcOffsetMinutes = offsetAt(from);
  if (offsetAt(from + LOOK_AHEAD_MS) === utcOffsetMinutes)
    return { utcOffsetMinutes, change: null };
  let at = from;
  while (offsetAt(at) === utcOffsetMinutes) at += STEP_MS;
  return {
    utcOffsetMinutes,
    change: { at: new Date(at).toISOString(), utcOffsetMinutes: offsetAt(at) },
  };
}

const latest = new Map<string, { from: number; clock: AirportClock }>();

/** Worked out once a quarter hour for each zone, since Intl is slow. */
export function airportClock(timeZone: string, now: Date): AirportClock {
  const from = Math.floor(now.getTime() / STEP_MS) * STEP_MS;
  let known = latest.get(timeZone);
  if (known?.from !== from)
    latest.set(timeZone, (known = { from, clock: clockFrom(timeZone, from) }));
  return known.clock;
}

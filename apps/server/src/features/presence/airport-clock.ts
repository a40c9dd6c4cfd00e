import { HOUR_MS, limits, MINUTE_MS, type AirportClock } from '@crew-meetup/shared';
import { tzOffset } from '@date-fns/tz';

// An hour more than a hang can be ahead, since the app may hold the answer for a while.
const LOOK_AHEAD_MS = limits.hang.latestStartMs + HOUR_MS;
/** Every zone changes its clocks on a quarter hour. */
const STEP_MS = 15 * MINUTE_MS;

export function airportClock(timeZone: string, now: Date): AirportClock {
  const offsetAt = (ms: number): number => tzOffset(timeZone, new Date(ms));
  const utcOffsetMinutes = offsetAt(now.getTime());
  if (offsetAt(now.getTime() + LOOK_AHEAD_MS) === utcOffsetMinutes) {
    return { utcOffsetMinutes, change: null };
  }
  let at = Math.ceil(now.getTime() / STEP_MS) * STEP_MS;
  while (offsetAt(at) === utcOffsetMinutes) at += STEP_MS;
  return {
    utcOffsetMinutes,
    change: { at: new Date(at).toISOString(), utcOffsetMinutes: offsetAt(at) },
  };
}

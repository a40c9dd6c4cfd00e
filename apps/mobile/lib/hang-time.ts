import {
  hangStateAt,
  isLive,
  utcOffsetAt,
  wallTime,
  type AirportClock,
  type HangCard,
  type HangStart,
  type WallTime,
} from '@crew-meetup/shared';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { t } from './i18n';

/** A hang moves on with the clock, which no event announces and a saved answer can't know. */
export function hangAsOf<H extends HangCard>(hang: H, now: Date): H {
  const { maxSize, spotsLeft, relation } = hang;
  const timeline = { startAt: new Date(hang.startAt), maxSize, headcount: maxSize - spotsLeft };
  const state = hangStateAt({ ...timeline, cancelled: hang.state === 'cancelled' }, now);
  if (isLive(state) || state === hang.state || hang.state === 'ended') return hang;
  return { ...hang, state, refusal: relation ? null : state, waiting: false };
}

/** A card knows only the offset at its own start. */
export const steadyClock = (utcOffsetMinutes: number): AirportClock => ({
  utcOffsetMinutes,
  change: null,
});

const readClock = (at: Date, clock: AirportClock): WallTime => wallTime(at, utcOffsetAt(clock, at));

export const timeOnClock = (at: Date, clock: AirportClock): string => readClock(at, clock).time;

/** The airport's date as noon in the phone's own zone, which needs no time-zone data to show. */
export const calendarDayOf = (at: Date, clock: AirportClock): Date =>
  new Date(`${readClock(at, clock).date}T12:00:00`);

export const describeDate = (at: Date, clock: AirportClock): string =>
  calendarDayOf(at, clock).toLocaleDateString(undefined, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  });

/** "Today", "Tomorrow" or a date, by the airport's calendar. */
export function describeDay(at: Date, clock: AirportClock, now: Date): string {
  const daysAhead = differenceInCalendarDays(calendarDayOf(at, clock), calendarDayOf(now, clock));
  const near = (['yesterday', 'today', 'tomorrow'] as const)[daysAhead + 1];
  return near ? t(`hangs.time.${near}`) : describeDate(at, clock);
}

/** "Today 19:00", on the airport's clocks. */
export const describeMoment = (at: Date, clock: AirportClock, now: Date): string =>
  t('hangs.time.at', { day: describeDay(at, clock, now), time: timeOnClock(at, clock) });

export const describeStart = ({ startAt, utcOffsetMinutes }: HangStart, now: Date): string =>
  describeMoment(new Date(startAt), steadyClock(utcOffsetMinutes), now);

/** "Today 19:00 LHR time", for where nothing else names the airport. */
export const describeStartAtAirport = (
  hang: HangStart & { airportIata: string },
  now: Date,
): string =>
  t('hangs.time.atAirport', { when: describeStart(hang, now), airport: hang.airportIata });

export function describeSpan(totalMinutes: number): string {
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (hours === 0) return t('hangs.time.minutes', { minutes });
  if (minutes === 0) return t('hangs.time.hours', { hours });
  return t('hangs.time.hoursAndMinutes', { hours, minutes });
}

const MINUTES_MATTER_WITHIN = 180;

/** "in 45 min", or "started 10 min ago". */
export function describeCountdown(startAt: Date, now: Date): string {
  if (startAt <= now) {
    const since = differenceInMinutes(now, startAt);
    return since === 0
      ? t('hangs.time.justStarted')
      : t('hangs.time.since', { span: describeSpan(since) });
  }
  const ahead = differenceInMinutes(startAt, now, { roundingMethod: 'round' }) || 1;
  const shown = ahead > MINUTES_MATTER_WITHIN ? Math.round(ahead / 60) * 60 : ahead;
  return t('hangs.time.until', { span: describeSpan(shown) });
}

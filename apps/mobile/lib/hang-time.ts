import { hangStateAt, isLive, wallTime, type HangCard } from '@crew-meetup/shared';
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

/** "Today", "Tomorrow" or a date, by the airport's calendar. */
export function describeDay(at: Date, utcOffsetMinutes: number, now: Date): string {
  // Noon in the phone's own zone is that same date, with no time-zone data needed.
  const noonOf = (moment: Date): Date =>
    new Date(`${wallTime(moment, utcOffsetMinutes).date}T12:00:00`);
  const daysAhead = differenceInCalendarDays(noonOf(at), noonOf(now));
  const near = (['yesterday', 'today', 'tomorrow'] as const)[daysAhead + 1];
  if (near) return t(`hangs.time.${near}`);
  return noonOf(at).toLocaleDateString(undefined, {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  });
}

/** "Today 19:00", on the airport's clocks. */
export const describeMoment = (at: Date, utcOffsetMinutes: number, now: Date): string =>
  t('hangs.time.at', {
    day: describeDay(at, utcOffsetMinutes, now),
    time: wallTime(at, utcOffsetMinutes).time,
  });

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

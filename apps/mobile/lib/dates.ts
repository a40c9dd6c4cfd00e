import { DAY_MS, HOUR_MS, MINUTE_MS } from '@crew-meetup/shared';
import { t } from './i18n';

/** "6 January 2027", in the phone's own order and zone. */
export const longDate = (instant: string): string =>
  new Date(instant).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
  });

/** "5 min ago". It reads the same in whichever time zone the phone is. */
export function timeAgo(instant: string | number, now: Date): string {
  const ms = now.getTime() - new Date(instant).getTime();
  if (ms < MINUTE_MS) return t('common.ago.justNow');
  if (ms < HOUR_MS) return t('common.ago.minutes', { count: Math.floor(ms / MINUTE_MS) });
  if (ms < DAY_MS) return t('common.ago.hours', { count: Math.floor(ms / HOUR_MS) });
  return t('common.ago.days', { count: Math.floor(ms / DAY_MS) });
}

/** "6 Jan 2027, 15:04", on the phone's own clock. */
export const dateAndTime = (instant: string): string =>
  new Date(instant).toLocaleString(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
  });

/** For a date without a zone. Read as local noon, it is the same day on every phone. */
export const plainDate = (date: string): string => longDate(`${date}T12:00:00`);

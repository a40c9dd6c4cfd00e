import { longDate } from './dates';
import { t } from './i18n';

const DAYS_LISTED = 31;
const MONTHS_LISTED = 60;

export interface Period {
  title: string;
  since: string;
  before: string;
}

/** The spans that History can be narrowed to, in the phone's own time zone. */
export function historyPeriods(now: Date): Period[] {
  const [year, month, day] = [now.getFullYear(), now.getMonth(), now.getDate()];
  const daysAgo = (count: number): string => new Date(year, month, day - count).toISOString();
  const monthsAgo = (count: number): Date => new Date(year, month - count);
  const lastDays = [7, 30].map((count) => ({
    title: t('review.history.lastDays', { days: count }),
    since: daysAgo(count - 1),
    before: daysAgo(-1),
  }));
  const days = Array.from({ length: DAYS_LISTED }, (_, ago) => ({
    title: longDate(daysAgo(ago)),
    since: daysAgo(ago),
    before: daysAgo(ago - 1),
  }));
  const months = Array.from({ length: MONTHS_LISTED }, (_, ago) => ({
    title: monthsAgo(ago).toLocaleDateString(undefined, { month: 'long', year: 'numeric' }),
    since: monthsAgo(ago).toISOString(),
    before: monthsAgo(ago - 1).toISOString(),
  }));
  return [...lastDays, ...days, ...months];
}

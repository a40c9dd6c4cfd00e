import { isLive, type HangCard } from '@crew-meetup/shared';
import { describeDate, steadyClock, timeOnClock } from './hang-time';
import { t } from './i18n';

function describeAges({ ageMin: min, ageMax: max }: HangCard): string | null {
  if (min && max) return t('hangs.filters.ages', { min, max });
  if (min) return t('hangs.filters.agesFrom', { min });
  return max ? t('hangs.filters.agesUpTo', { max }) : null;
}

export function describeFilters(
  filters: HangCard,
): { label: string; icon: 'women' | 'plane' | 'users' }[] {
  const all = [
    { icon: 'women', label: filters.womenOnly && t('hangs.filters.womenOnly') },
    { icon: 'plane', label: filters.sameAirline && t('hangs.filters.sameAirline') },
    { icon: 'users', label: describeAges(filters) },
  ] as const;
  return all.flatMap(({ icon, label }) => (label ? [{ icon, label }] : []));
}

/** Why Join is disabled. A missing membership doesn't disable it, since Join leads to one. */
export function describeRefusal({ refusal, airportIata }: HangCard): string | null {
  if (!refusal || refusal === 'membership_required') return null;
  return refusal === 'not_at_airport'
    ? t('hangs.join.notAtAirport', { airport: airportIata })
    : t(`errors.codes.${refusal}`);
}

/** For the host: "4 people including you · 3 spots". */
export const describeSize = (size: number, taken: number): string =>
  size > taken
    ? t('hangs.seats.size', { size, count: size - taken })
    : t('hangs.seats.sizeFull', { size });

export const headcountOf = ({ maxSize, spotsLeft }: HangCard): number => maxSize - spotsLeft;

/** "3 spots left" or "Full" until the start, and then "2 of 4 going". */
export function describeSpots(hang: HangCard): string {
  const { state, spotsLeft, maxSize: size } = hang;
  if (isLive(state)) {
    return state === 'full' ? t('hangs.states.full') : t('hangs.seats.left', { count: spotsLeft });
  }
  const taken = headcountOf(hang);
  return t(state === 'started' ? 'hangs.seats.going' : 'hangs.seats.spoken', { taken, size });
}

/** One entry for each person in a hang, the host first. Null for those the viewer isn't shown. */
export function namesIn(hang: HangCard): (string | null)[] {
  const shown = [hang.host?.firstName, ...hang.guestNames];
  return Array.from({ length: headcountOf(hang) }, (_, index) => shown[index] ?? null);
}

/** `namesIn` without the viewer, or a namesake, which reads the same. */
export function othersIn(hang: HangCard, ownName: string | undefined): (string | null)[] {
  const names = namesIn(hang);
  const own = hang.relation === 'host' ? 0 : names.findIndex((name) => name === ownName);
  return names.filter((_, index) => index !== own);
}

/** "Ana", "Ana and Ben", or "Ana and 2 others". */
export function describePeople(names: (string | null)[]): string {
  const [first, second] = names.filter((name) => name !== null);
  if (first === undefined) return t('hangs.people.unnamed', { count: names.length });
  if (names.length === 1) return first;
  return names.length === 2 && second !== undefined
    ? t('hangs.people.two', { first, second })
    : t('hangs.people.more', { first, count: names.length - 1 });
}

/** For someone outside the app. It leaves out the title, which may hold a name. */
export function describePlan({
  startAt,
  utcOffsetMinutes,
  airportIata,
  areaText,
}: HangCard): string {
  const [at, clock] = [new Date(startAt), steadyClock(utcOffsetMinutes)];
  return t('hangs.share.plan', {
    date: describeDate(at, clock),
    time: timeOnClock(at, clock),
    airport: airportIata,
    area: areaText ?? '',
  });
}

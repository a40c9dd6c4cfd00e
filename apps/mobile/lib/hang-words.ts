import type { HangCard } from '@crew-meetup/shared';
import { t } from './i18n';

type Filters = Pick<HangCard, 'womenOnly' | 'sameAirline'> &
  Record<'ageMin' | 'ageMax', number | string | null>;

function describeAges({ ageMin: min, ageMax: max }: Filters): string | null {
  if (min && max) return t('hangs.filters.ages', { min, max });
  if (min) return t('hangs.filters.agesFrom', { min });
  return max ? t('hangs.filters.agesUpTo', { max }) : null;
}

export function describeFilters(
  filters: Filters,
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

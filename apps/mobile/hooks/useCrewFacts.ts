import type { Person } from '@crew-meetup/shared';
import { t } from '@/lib/i18n';
import { useReference } from './useReference';

/** Words for a crew member's airline, then for their role and base. */
export function useCrewFacts(): (person: Person) => [airline: string, roleAndBase: string] {
  const airlines = useReference('airlines');
  return ({ airlineCode, role, homeBaseIata }) => [
    airlines?.airlineByCode(airlineCode)?.name ?? airlineCode,
    t('home.crew.roleAndBase', { role: t(`profile.roles.${role}`), base: homeBaseIata }),
  ];
}

import type { Profile } from '@crew-meetup/shared';
import { useTranslation } from 'react-i18next';
import { plainDate } from '@/lib/dates';
import { useReference } from './useReference';

/** Puts each field of a profile into words. A code stands in until its list has loaded. */
export function useProfileWords(): (profile: Profile) => Record<keyof Profile, string> {
  const { t } = useTranslation();
  const airlines = useReference('airlines');
  const airports = useReference('airports');
  return ({ displayName, birthDate, gender, airlineCode, role, homeBaseIata }) => {
    const base = airports?.airportByCode(homeBaseIata);
    return {
      displayName,
      birthDate: plainDate(birthDate),
      gender: t(`profile.genders.${gender}`),
      airlineCode: airlines?.airlineByCode(airlineCode)?.name ?? airlineCode,
      role: t(`profile.roles.${role}`),
      homeBaseIata: base ? `${homeBaseIata} (${base.city || base.name})` : homeBaseIata,
    };
  };
}

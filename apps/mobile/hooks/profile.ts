import {
  birthDateProblem,
  profileInput,
  type Me,
  type Person,
  type Profile,
} from '@crew-meetup/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { plainDate } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { keys } from '@/lib/query-keys';
import { serverNow } from '@/services/clock';
import { useAccount } from './account';
import { useFormWrite, type FormWrite } from './form-write';
import { useReference } from './reference';

const schema = profileInput.extend({
  birthDate: profileInput.shape.birthDate.superRefine((birthDate, context) => {
    const message = birthDateProblem(birthDate, serverNow());
    if (message) context.addIssue({ code: 'custom', message });
  }),
});

export type ProfileForm = UseFormReturn<Profile>;

interface ProfileFormOptions {
  draftName: string;
  initial?: Profile;
  shouldSend?(profile: Profile): boolean;
  onSuccess?(): void;
  onDone?(): void;
}

/** The form behind `ProfileFields`. */
export function useProfileForm({
  initial,
  onSuccess,
  ...options
}: ProfileFormOptions): FormWrite<Profile> {
  const { api, setMe } = useAccount();
  return useFormWrite<Profile, Profile, Me>({
    ...options,
    resolver: zodResolver(schema),
    defaultValues: {
      displayName: '',
      birthDate: '',
      airlineCode: '',
      homeBaseIata: '',
      ...initial,
    },
    send: (body) => api.putProfile({ body }),
    refresh: [keys.me, keys.content],
    onSuccess(me) {
      onSuccess?.();
      setMe(me);
    },
  });
}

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

/** Words for a crew member's airline, then for their role and base. */
export function useCrewFacts(): (person: Person) => [airline: string, roleAndBase: string] {
  const airlines = useReference('airlines');
  return ({ airlineCode, role, homeBaseIata }) => [
    airlines?.airlineByCode(airlineCode)?.name ?? airlineCode,
    t('home.crew.roleAndBase', { role: t(`profile.roles.${role}`), base: homeBaseIata }),
  ];
}

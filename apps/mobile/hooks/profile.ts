import {
  birthDateProblem,
  firstNameProblem,
  guessFirstName,
  profileInput,
  tidyLine,
  type Me,
  type Person,
  type Problem,
  type Profile,
} from '@crew-meetup/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { plainDate } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { keys } from '@/lib/query-keys';
import { serverNow } from '@/services/clock';
import { useAccount } from './account';
import { useFormWrite, type FormWrite } from './form-write';
import { useReference } from './reference';

/** Until the member types a first name it is null, and follows the name. */
export type ProfileValues = Omit<Profile, 'firstName'> & { firstName: string | null };
export type ProfileControl = Control<ProfileValues, unknown, Profile>;

export const shownFirstName = (firstName: string | null, displayName: string): string =>
  firstName ?? guessFirstName(tidyLine(displayName)) ?? '';

function refuse(context: z.RefinementCtx, message: Problem | null): void {
  if (message) context.addIssue({ code: 'custom', message });
}

// A check on the whole object would wait until every other field is right.
const schemaFor = (displayName: string): z.ZodType<Profile, ProfileValues> =>
  profileInput.extend({
    firstName: z
      .string()
      .nullable()
      .transform((typed) => shownFirstName(typed, displayName))
      .pipe(profileInput.shape.firstName.unwrap())
      .superRefine((name, context) =>
        refuse(context, firstNameProblem(name, tidyLine(displayName))),
      ),
    birthDate: profileInput.shape.birthDate.superRefine((birthDate, context) =>
      refuse(context, birthDateProblem(birthDate, serverNow())),
    ),
  });

const valuesOf = (profile: Profile): ProfileValues => ({
  ...profile,
  firstName: profile.firstName === guessFirstName(profile.displayName) ? null : profile.firstName,
});

const BLANK = {
  displayName: '',
  firstName: null,
  birthDate: '',
  airlineCode: '',
  homeBaseIata: '',
};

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
}: ProfileFormOptions): FormWrite<ProfileValues, Profile> {
  const { api, setMe } = useAccount();
  return useFormWrite<ProfileValues, Profile, Me>({
    ...options,
    resolver: (values, ...rest) => zodResolver(schemaFor(values.displayName))(values, ...rest),
    defaultValues: initial ? valuesOf(initial) : BLANK,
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
  return ({ displayName, firstName, birthDate, gender, airlineCode, role, homeBaseIata }) => {
    const base = airports?.airportByCode(homeBaseIata);
    return {
      displayName,
      firstName,
      birthDate: plainDate(birthDate),
      gender: t(`profile.genders.${gender}`),
      airlineCode: airlines?.airlineByCode(airlineCode)?.name ?? airlineCode,
      role: t(`profile.roles.${role}`),
      homeBaseIata: base ? `${homeBaseIata} (${base.city || base.name})` : homeBaseIata,
    };
  };
}

/** Words for a crew member's airline, then for their role and base. */
export function useCrewFacts(): (
  person: Omit<Person, 'id' | 'firstName'>,
) => [airline: string, roleAndBase: string] {
  const airlines = useReference('airlines');
  return ({ airlineCode, role, homeBaseIata }) => [
    airlines?.airlineByCode(airlineCode)?.name ?? airlineCode,
    t('home.crew.roleAndBase', { role: t(`profile.roles.${role}`), base: homeBaseIata }),
  ];
}

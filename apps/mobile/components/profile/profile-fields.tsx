import { crewRoles, genders } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormPills } from '@/components/forms/form-pills';
import { FormTextField } from '@/components/forms/form-text-field';
import { Column } from '@/components/ui/flex';
import { SearchPicker } from '@/components/ui/search-picker';
import { useFormField } from '@/hooks/form-field';
import type { ProfileForm } from '@/hooks/profile';
import { useReference } from '@/hooks/reference';
import { BirthDateField } from './birth-date-field';

export function ProfileFields({ form: { control } }: { form: ProfileForm }): ReactNode {
  const { t } = useTranslation();
  const airlines = useReference('airlines');
  const airports = useReference('airports');
  const airline = useFormField({ control, name: 'airlineCode' });
  const base = useFormField({ control, name: 'homeBaseIata' });
  return (
    <Column gap="xl">
      <FormTextField
        control={control}
        name="displayName"
        label={t('profile.fields.displayName')}
        hint={t('profile.hints.displayName')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BirthDateField control={control} />
      <FormPills
        control={control}
        name="gender"
        label={t('profile.fields.gender')}
        hint={t('profile.hints.gender')}
        options={genders.map((value) => ({ value, label: t(`profile.genders.${value}`) }))}
      />
      <SearchPicker
        label={t('profile.fields.airlineCode')}
        icon="plane"
        searchPlaceholder={t('profile.airlineSearch')}
        search={(query) => airlines?.findAirlines(query) ?? []}
        describe={({ code, iata, name }) => ({
          key: code,
          title: name,
          subtitle: [iata, code].filter(Boolean).join(' · '),
        })}
        value={airlines?.airlineByCode(airline.value)}
        onChange={({ code }) => airline.onChange(code)}
        error={airline.error}
      />
      <FormPills
        control={control}
        name="role"
        label={t('profile.fields.role')}
        options={crewRoles.map((value) => ({ value, label: t(`profile.roles.${value}`) }))}
      />
      <SearchPicker
        label={t('profile.fields.homeBaseIata')}
        icon="home"
        searchPlaceholder={t('profile.airportSearch')}
        // Asking for none as the sheet opens builds the index before the first letter.
        search={(query) => airports?.findAirports(query, query.trim() ? undefined : 0) ?? []}
        describe={({ iata, name, city, country }) => ({
          key: iata,
          title: `${iata} · ${name}`,
          subtitle: [city, country].filter(Boolean).join(', '),
        })}
        value={airports?.airportByCode(base.value)}
        onChange={({ iata }) => base.onChange(iata)}
        error={base.error}
      />
    </Column>
  );
}

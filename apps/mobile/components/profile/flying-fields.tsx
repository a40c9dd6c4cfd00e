import { crewRoles } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SupportLink } from '@/components/data/support-link';
import { PillChoice } from '@/components/ui/pills';
import { SearchPicker } from '@/components/ui/search-picker';
import { useFormField } from '@/hooks/form-field';
import type { ProfileControl } from '@/hooks/profile';
import { useReference } from '@/hooks/reference';

/** Airline, role and base. */
export function FlyingFields({ control }: { control: ProfileControl }): ReactNode {
  const { t } = useTranslation();
  const airlines = useReference('airlines');
  const airports = useReference('airports');
  const airline = useFormField({ control, name: 'airlineCode' });
  const role = useFormField({ control, name: 'role' });
  const base = useFormField({ control, name: 'homeBaseIata' });
  return (
    <>
      <SearchPicker
        {...airline}
        label={t('profile.fields.airlineCode')}
        searchPlaceholder={t('profile.airlineSearch')}
        search={(query) => airlines?.findAirlines(query) ?? []}
        describe={({ code, iata, name }) => ({
          key: code,
          title: name,
          subtitle: [iata, code].filter(Boolean).join(' · '),
        })}
        value={airlines?.airlineByCode(airline.value)}
        onChange={({ code }) => airline.onChange(code)}
      >
        <SupportLink lead={t('profile.unlistedAirline')} />
      </SearchPicker>
      <PillChoice
        {...role}
        fill
        hideLabel
        label={t('profile.fields.role')}
        options={crewRoles.map((value) => ({ value, label: t(`profile.roles.${value}`) }))}
      />
      <SearchPicker
        {...base}
        label={t('profile.fields.homeBaseIata')}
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
      >
        <SupportLink lead={t('profile.unlistedAirport')} />
      </SearchPicker>
    </>
  );
}

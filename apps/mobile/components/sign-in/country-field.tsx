import type { IdentifierInput } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SearchPicker } from '@/components/ui/search-picker';
import { useFormField } from '@/hooks/form-field';
import { useReference } from '@/hooks/reference';

/** For a number typed without its calling code. */
export function CountryField({ control }: { control: Control<IdentifierInput> }): ReactNode {
  const { t } = useTranslation();
  const countries = useReference('countries');
  const { value, onChange, error, focusRef } = useFormField({ control, name: 'country' });
  return (
    <SearchPicker
      label={t('signIn.country')}
      icon="globe"
      searchPlaceholder={t('signIn.countrySearch')}
      search={(query) => countries?.findCountries(query) ?? []}
      describe={({ code, name, callingCode }) => ({
        key: code,
        title: t('signIn.countryName', { name, callingCode }),
      })}
      value={countries?.countryByCode(value ?? '')}
      onChange={({ code }) => onChange(code)}
      error={error}
      focusRef={focusRef}
    />
  );
}

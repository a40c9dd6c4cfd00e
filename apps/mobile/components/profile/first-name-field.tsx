import { guessFirstName, tidyLine } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/ui/text-field';
import { useFormField } from '@/hooks/form-field';
import { shownFirstName, type ProfileControl } from '@/hooks/profile';

export function FirstNameField({ control }: { control: ProfileControl }): ReactNode {
  const { t } = useTranslation();
  const displayName = tidyLine(useWatch({ control, name: 'displayName' }));
  const { value, onChange, ...field } = useFormField({ control, name: 'firstName' });
  const isAsked = displayName !== '' && guessFirstName(displayName) === null;
  return (
    <TextField
      {...field}
      label={t('profile.seenAs')}
      hint={t(isAsked ? 'profile.hints.firstNameAsked' : 'profile.hints.firstName')}
      placeholder={t('profile.fields.firstName')}
      value={shownFirstName(value, displayName)}
      onChangeText={onChange}
      autoComplete="given-name"
      autoCapitalize="words"
      autoCorrect={false}
    />
  );
}

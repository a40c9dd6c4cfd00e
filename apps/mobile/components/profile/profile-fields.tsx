import { genders } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormPills } from '@/components/forms/form-pills';
import { FormTextField } from '@/components/forms/form-text-field';
import { NumberedSection } from '@/components/ui/numbered-section';
import type { ProfileControl } from '@/hooks/profile';
import { BirthDateField } from './birth-date-field';
import { FirstNameField } from './first-name-field';
import { FlyingFields } from './flying-fields';
import { ProfilePreview } from './profile-preview';

export function ProfileFields({ control }: { control: ProfileControl }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <NumberedSection number={1} title={t('profile.sections.name')}>
        <FormTextField
          control={control}
          name="displayName"
          label={t('profile.fields.displayName')}
          hint={t('profile.hints.displayName')}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FirstNameField control={control} />
      </NumberedSection>
      <NumberedSection number={2} title={t('profile.sections.personal')}>
        <BirthDateField control={control} />
        <FormPills
          control={control}
          name="gender"
          fill
          label={t('profile.fields.gender')}
          hint={t('profile.hints.gender')}
          options={genders.map((value) => ({ value, label: t(`profile.genders.${value}`) }))}
        />
      </NumberedSection>
      <NumberedSection
        number={3}
        title={t('profile.sections.flying')}
        hint={t('profile.hints.flying')}
      >
        <FlyingFields control={control} />
      </NumberedSection>
      <ProfilePreview control={control} />
    </>
  );
}

import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/forms/form-text-field';
import type { FormFieldProps } from '@/hooks/form-field';

export function AreaField<Values extends FieldValues, Sent>(
  field: FormFieldProps<Values, Sent>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...field}
      icon="mapMarker"
      limit="hangArea"
      label={t('hangs.form.area')}
      placeholder={t('hangs.form.areaPlaceholder')}
      hint={t('hangs.form.areaHint')}
      returnKeyType="done"
    />
  );
}

export function NoteField<Values extends FieldValues, Sent>(
  field: FormFieldProps<Values, Sent>,
): ReactNode {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...field}
      multiline
      limit="hangNote"
      label={t('hangs.form.note')}
      placeholder={t('hangs.form.notePlaceholder')}
    />
  );
}

import type { ReactNode } from 'react';
import type { FieldValues, Path, PathValue } from 'react-hook-form';
import { PillChoice, type PillChoiceProps } from '@/components/ui/pills';
import { useFormField, type FormFieldProps } from '@/hooks/form-field';

export function FormPills<Values extends FieldValues, Sent, Name extends Path<Values>>({
  control,
  name,
  ...rest
}: FormFieldProps<Values, Sent, Name> &
  Omit<PillChoiceProps<PathValue<Values, Name>>, 'value' | 'onChange'>): ReactNode {
  const { value, onChange, error, focusRef } = useFormField({ control, name });
  return <PillChoice {...rest} {...{ value, onChange, error }} focusRef={focusRef} />;
}

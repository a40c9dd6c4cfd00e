import type { ReactNode } from 'react';
import type { FieldValues, Path, PathValue } from 'react-hook-form';
import type { FieldLabels } from '@/components/ui/field';
import { PillChoice, type Choice } from '@/components/ui/pills';
import { useFormField, type FormFieldProps } from '@/hooks/form-field';

export function FormPills<Values extends FieldValues, Sent, Name extends Path<Values>>({
  control,
  name,
  ...rest
}: FormFieldProps<Values, Sent, Name> &
  FieldLabels & { options: readonly Choice<PathValue<Values, Name>>[] }): ReactNode {
  const { value, onChange, error } = useFormField({ control, name });
  return <PillChoice {...rest} {...{ value, onChange, error }} />;
}

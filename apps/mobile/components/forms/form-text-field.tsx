import { limits, type LengthName } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { useFormField, type FormFieldProps } from '@/hooks/form-field';

type Props<Values extends FieldValues, Sent> = FormFieldProps<Values, Sent> &
  Omit<TextFieldProps, 'value' | 'error'> & {
    /** Shows a character counter near this limit. */
    limit?: LengthName;
  };

export function FormTextField<Values extends FieldValues, Sent>({
  control,
  name,
  limit,
  onChangeText,
  ...rest
}: Props<Values, Sent>): ReactNode {
  const { value, onChange, onBlur, focusRef, error } = useFormField({ control, name });
  const text = String(value ?? '');
  return (
    <TextField
      countTo={limit && limits.length[limit].max}
      onBlur={onBlur}
      {...rest}
      focusRef={focusRef}
      value={text}
      error={error}
      onChangeText={(next) => {
        onChange(next);
        onChangeText?.(next);
      }}
    />
  );
}

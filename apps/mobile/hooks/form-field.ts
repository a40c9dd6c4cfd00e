import {
  useController,
  type Control,
  type FieldValues,
  type Path,
  type PathValue,
  type RefCallBack,
} from 'react-hook-form';
import { describeProblem } from '@/lib/failure-words';

export interface FormFieldProps<Values extends FieldValues, Sent, Name = Path<Values>> {
  control: Control<Values, unknown, Sent>;
  name: Name;
}

interface FormField<Value> {
  value: Value;
  onChange(value: Value | string): void;
  onBlur(): void;
  /** Give it to the `Field`, or the control built on one, which is then shown when it is wrong. */
  focusRef: RefCallBack;
  /** Translated. */
  error: string | undefined;
}

/** Binds any control to a react-hook-form field. */
export function useFormField<Values extends FieldValues, Sent, Name extends Path<Values>>(
  props: FormFieldProps<Values, Sent, Name>,
): FormField<PathValue<Values, Name>> {
  const {
    field: { value, onChange, onBlur, ref: focusRef },
    fieldState: { error },
  } = useController(props);
  return {
    value,
    onChange,
    onBlur,
    focusRef,
    error: error?.message && describeProblem(error.message),
  };
}

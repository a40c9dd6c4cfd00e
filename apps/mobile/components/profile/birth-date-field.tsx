import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Field } from '@/components/ui/field';
import { Row } from '@/components/ui/flex';
import { TextField } from '@/components/ui/text-field';
import { useFormField } from '@/hooks/form-field';
import type { ProfileControl } from '@/hooks/profile';
import { dateOf, digitsOf, partsOf, type DateParts } from '@/lib/birth-date';

/** Three named boxes: 03/04 means different days to different crews, and a wheel is slow. */
const BOXES = [
  { part: 'day', length: 2, next: 'month' },
  { part: 'month', length: 2, next: 'year' },
  { part: 'year', length: 4, next: undefined },
] as const;

export function BirthDateField({ control }: { control: ProfileControl }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange, focusRef, error } = useFormField({ control, name: 'birthDate' });
  const [typed, setTyped] = useState(() => partsOf(value));
  // What was typed keeps its spelling, "7" for "07", unless the form was reset meanwhile.
  const parts = dateOf(typed) === value ? typed : partsOf(value);
  const inputs = useRef<Partial<Record<keyof DateParts, TextInput | null>>>({});
  const label = t('profile.fields.birthDate');

  return (
    <Field label={label} hint={t('profile.hints.birthDate')} error={error} focusRef={focusRef}>
      <Row role="group" aria-label={label}>
        {BOXES.map(({ part, length, next }) => (
          <TextField
            key={part}
            fieldStyle={{ flex: length + 4 }}
            ref={(input) => {
              inputs.current[part] = input;
            }}
            label={t(`profile.dateParts.${part}`)}
            invalid={Boolean(error)}
            placeholder={t(`profile.datePlaceholders.${part}`)}
            inputMode="numeric"
            autoComplete="off"
            maxLength={length}
            value={parts[part]}
            onChangeText={(text) => {
              const changed = { ...parts, [part]: digitsOf(text) };
              setTyped(changed);
              onChange(dateOf(changed));
              if (next && changed[part].length === length) inputs.current[next]?.focus();
            }}
          />
        ))}
      </Row>
    </Field>
  );
}

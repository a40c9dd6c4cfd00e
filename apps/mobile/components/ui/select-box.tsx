import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { space } from '@/theme';
import { Field, useFieldBoxStyles, type FieldLabels } from './field';
import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';

export interface SelectBoxProps extends FieldLabels, Omit<TappableProps, 'children'> {
  /** The current choice, in words. */
  valueText?: string;
  placeholder?: string;
  icon?: IconName;
}

/** A field that opens a picker. */
export function SelectBox({
  label,
  hideLabel,
  hint,
  error,
  valueText,
  placeholder,
  icon,
  style,
  ...rest
}: SelectBoxProps): ReactNode {
  const { t } = useTranslation();
  const box = useFieldBoxStyles();
  const noteId = useId();
  const shown = valueText || placeholder || t('common.choose');
  return (
    <Field {...{ label, hideLabel, hint, error, noteId, style }}>
      <Tappable
        aria-label={`${label}: ${shown}`}
        aria-haspopup="dialog"
        aria-describedby={error || hint ? noteId : undefined}
        {...rest}
        style={[box.box, Boolean(error) && box.invalid]}
      >
        {icon && <Icon name={icon} color="muted" />}
        <Text color={valueText ? 'ink' : 'faint'} style={{ flex: 1, paddingVertical: space.md }}>
          {shown}
        </Text>
        <Icon name="chevronDown" color="muted" />
      </Tappable>
    </Field>
  );
}

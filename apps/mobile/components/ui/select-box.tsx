import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
  focusRef,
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
    <Field hideLabel {...{ label, hint, error, noteId, style }} focusRef={focusRef}>
      <Tappable
        aria-label={`${label}: ${shown}`}
        aria-haspopup="dialog"
        aria-describedby={error || hint ? noteId : undefined}
        {...rest}
        style={[box.box, Boolean(error) && box.invalid]}
      >
        {icon && <Icon name={icon} color="muted" />}
        <View style={{ flex: 1, gap: 1, paddingVertical: space.sm }}>
          {!hideLabel && (
            <Text preset="caption" color="muted">
              {label}
            </Text>
          )}
          <Text preset="input" color={valueText ? 'ink' : 'faint'}>
            {shown}
          </Text>
        </View>
        <Icon name="chevronDown" color="muted" />
      </Tappable>
    </Field>
  );
}

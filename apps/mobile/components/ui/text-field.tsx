import { useId, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { makeStyles, size, space, textPresets, textScales, useTheme } from '@/theme';
import { enlarged } from '@/theme/text-scale';
import { Field, useFieldBoxStyles, type FieldLabels } from './field';
import { Icon, type IconName } from './icon';

export interface TextFieldProps extends TextInputProps, FieldLabels {
  ref?: Ref<TextInput>;
  counter?: ReactNode;
  icon?: IconName;
  /** Looks wrong without an error of its own, as one box of a field that shows it. */
  invalid?: boolean;
  /** For the whole field; `style` goes to the input. */
  fieldStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  invalid = Boolean(error),
  counter,
  icon,
  fieldStyle,
  style,
  onFocus,
  onBlur,
  ...rest
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const box = useFieldBoxStyles();
  const { colors } = useTheme();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  return (
    <Field {...{ label, hideLabel, hint, error, counter, noteId }} style={fieldStyle}>
      <View style={[box.box, focused && box.focused, invalid && box.invalid]}>
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={invalid}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error || hint}
          placeholderTextColor={colors.faint}
          maxFontSizeMultiplier={textScales.usual}
          {...rest}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={enlarged(
            [styles.input, rest.multiline && styles.multiline, style],
            textScales.usual,
          )}
        />
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    paddingVertical: space.md,
    paddingHorizontal: 0,
    fontFamily: textPresets.body.fontFamily,
    // Safari zooms the page in on anything smaller.
    fontSize: 16,
    color: colors.ink,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
}));

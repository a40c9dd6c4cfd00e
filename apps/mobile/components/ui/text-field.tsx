import { countCharacters } from '@crew-meetup/shared';
import { useId, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { makeStyles, size, space, textPresets, textScales, useTheme } from '@/theme';
import { enlarged } from '@/theme/text-scale';
import { Counter } from './counter';
import { Field, useFieldBoxStyles, type FieldLabels } from './field';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export interface TextFieldProps extends TextInputProps, FieldLabels {
  ref?: Ref<TextInput>;
  /** The most characters allowed. A counter shows once the text is near it. */
  countTo?: number;
  icon?: IconName;
  /** Large and spaced, for a one-time code. */
  code?: boolean;
  /** Looks wrong without an error of its own, as one box of a field that shows it. */
  invalid?: boolean;
  /** For the whole field; `style` goes to the input. */
  fieldStyle?: StyleProp<ViewStyle>;
}

const COUNTER_FROM = 0.8;
/** The input reaches up under its label, so that a tap anywhere in the box focuses it. */
const LABEL_OVERLAP = 24;

export function TextField({
  ref,
  label,
  hideLabel,
  hint,
  error,
  focusRef,
  invalid = Boolean(error),
  countTo = Infinity,
  icon,
  code,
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
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current as TextInput);
  const used = countCharacters(rest.value ?? '');
  const counter = used >= countTo * COUNTER_FROM && <Counter used={used} limit={countTo} />;
  return (
    <Field
      hideLabel
      {...{ label, hint, error, counter, noteId }}
      focusRef={focusRef}
      inputRef={inputRef}
      style={fieldStyle}
    >
      <View
        style={[
          box.box,
          hideLabel && box.unlabelled,
          focused && box.focused,
          invalid && box.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="muted" />}
        <View style={styles.words}>
          {!hideLabel && (
            <Text aria-hidden preset="caption" color="muted" style={styles.label}>
              {label}
            </Text>
          )}
          <TextInput
            ref={inputRef}
            aria-label={label}
            aria-invalid={invalid}
            aria-describedby={error || hint ? noteId : undefined}
            accessibilityHint={error || hint}
            placeholderTextColor={colors.faint}
            cursorColor={colors.ink}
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
              [
                styles.input,
                !hideLabel && styles.underLabel,
                rest.multiline && styles.multiline,
                code && styles.code,
                style,
              ],
              textScales.usual,
            )}
          />
        </View>
      </View>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  words: { flex: 1, minWidth: 0 },
  label: { paddingTop: space.sm, marginBottom: -LABEL_OVERLAP, pointerEvents: 'none' },
  input: {
    ...textPresets.input,
    width: '100%',
    minHeight: size.touch,
    paddingTop: space.md,
    paddingBottom: space.md,
    paddingHorizontal: 0,
    color: colors.ink,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  underLabel: { paddingTop: LABEL_OVERLAP + 1, paddingBottom: space.sm + 1 },
  multiline: { minHeight: 100, textAlignVertical: 'top' },
  code: { fontFamily: textPresets.code.fontFamily, fontSize: 24, letterSpacing: 8 },
}));

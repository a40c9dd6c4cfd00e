import { useImperativeHandle, useRef, type ReactNode, type Ref, type RefObject } from 'react';
import { View, type StyleProp, type TextInput, type ViewStyle } from 'react-native';
import { makeStyles, radius, size, space } from '@/theme';
import { Row } from './flex';
import { Text } from './text';
import { useFocusField } from './use-focus-field';

export interface FieldLabels {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
  /** From `useFormField`: through it, a form scrolls to its first wrong field and focuses it. */
  focusRef?: Ref<{ focus(): void }>;
}

interface FieldProps extends FieldLabels {
  counter?: ReactNode;
  /** The id of the hint or error, for the control's `aria-describedby`. */
  noteId?: string;
  /** The text input that takes the keyboard when the field is focused. */
  inputRef?: RefObject<TextInput | null>;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label above any form control, and the hint or error below it. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  focusRef,
  counter,
  noteId,
  inputRef,
  style,
  children,
}: FieldProps): ReactNode {
  const styles = useFieldBoxStyles();
  const view = useRef<View>(null);
  const focusField = useFocusField();
  useImperativeHandle(focusRef, () => ({
    focus: () => void (view.current && focusField(view.current, inputRef?.current)),
  }));
  const note = error || hint;
  return (
    <View ref={view} collapsable={false} style={[styles.field, style]}>
      {!hideLabel && (
        <Text preset="overline" color="muted">
          {label}
        </Text>
      )}
      {children}
      {Boolean(note || counter) && (
        <Row style={styles.notes}>
          {Boolean(note) && (
            <Text
              id={noteId}
              role={error ? 'alert' : undefined}
              aria-live={error ? 'assertive' : undefined}
              preset="caption"
              color={error ? 'danger' : 'muted'}
              style={{ flex: 1 }}
            >
              {note}
            </Text>
          )}
          {counter}
        </Row>
      )}
    </View>
  );
}

/** The filled box that text fields, pickers and steppers share. */
export const useFieldBoxStyles = makeStyles(({ colors }) => ({
  field: { gap: space.sm },
  notes: { alignItems: 'flex-start', justifyContent: 'flex-end', paddingHorizontal: space.xs },
  box: {
    minHeight: size.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 14,
    borderRadius: radius.input,
    borderWidth: 2,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  unlabelled: { minHeight: size.touch + space.xs, borderRadius: radius.sheet },
  focused: { borderColor: colors.ink, backgroundColor: colors.card },
  invalid: { borderColor: colors.danger },
}));

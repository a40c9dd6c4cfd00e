import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { makeStyles, radius, size, space } from '@/theme';
import { Column, Row } from './flex';
import { Text } from './text';

export interface FieldLabels {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
}

interface FieldProps extends FieldLabels {
  counter?: ReactNode;
  /** The id of the hint or error, for the control's `aria-describedby`. */
  noteId?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The label above any form control, and the hint or error below it. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  counter,
  noteId,
  style,
  children,
}: FieldProps): ReactNode {
  const note = error || hint;
  return (
    <Column gap="sm" style={style}>
      {!hideLabel && <Text preset="strong">{label}</Text>}
      {children}
      {Boolean(note || counter) && (
        <Row style={{ alignItems: 'flex-start', justifyContent: 'flex-end' }}>
          {Boolean(note) && (
            <Text
              id={noteId}
              role={error ? 'alert' : undefined}
              aria-live={error ? 'assertive' : undefined}
              preset={error ? 'detail' : 'caption'}
              color={error ? 'danger' : 'muted'}
              style={{ flex: 1 }}
            >
              {note}
            </Text>
          )}
          {counter}
        </Row>
      )}
    </Column>
  );
}

/** The box that text fields and pickers share. */
export const useFieldBoxStyles = makeStyles(({ colors }) => ({
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));

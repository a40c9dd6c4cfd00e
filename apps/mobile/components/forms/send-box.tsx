import { limits, type LengthName } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { z } from 'zod';
import { Row } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { describeProblem } from '@/lib/failure-words';
import { size, space } from '@/theme';

// A phone's field grows with its text. A browser's has to be told to.
const GROWS_IN_BROWSER = Platform.OS === 'web' ? ({ fieldSizing: 'content' } as object) : undefined;

interface SendBoxProps extends TextFieldProps {
  value: string;
  schema: z.ZodString;
  limit: LengthName;
  sendLabel: string;
  /** Greys the button. `onSend` still runs, so that it can say why. */
  unavailable: boolean;
  /** With the tidied text, and only if it passes the schema. */
  onSend(body: string): void;
}

/** A growing text field with a send button, for a screen's footer. */
export function SendBox(props: SendBoxProps): ReactNode {
  const { schema, limit, sendLabel, unavailable, onSend, ...field } = props;
  const { data: body, error } = schema.safeParse(field.value);
  const problem = field.value.trim() ? error?.issues[0]?.message : undefined;
  return (
    <Row style={styles.row}>
      <TextField
        multiline
        hideLabel
        placeholder={field.label}
        error={problem && describeProblem(problem)}
        countTo={limits.length[limit].max}
        fieldStyle={styles.field}
        style={[styles.input, GROWS_IN_BROWSER]}
        {...field}
      />
      <IconButton
        icon="send"
        variant="filled"
        label={sendLabel}
        unavailable={unavailable || !body}
        onPress={() => body && onSend(body)}
        style={styles.send}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  field: { flex: 1 },
  input: {
    minHeight: size.touch,
    maxHeight: 140,
    textAlignVertical: 'center',
  },
  send: { width: size.touch + space.xs, height: size.touch + space.xs },
});

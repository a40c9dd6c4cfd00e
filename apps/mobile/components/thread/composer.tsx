import { countCharacters, limits, messageBodyInput } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Counter } from '@/components/ui/counter';
import { Row } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { describeProblem } from '@/lib/failure';
import { showToast } from '@/stores/toasts';
import { size } from '@/theme';

const LIMIT = limits.length.message.max;
const COUNTER_FROM = LIMIT * 0.8;

// A phone's field grows with its text. A browser's has to be told to.
const GROWS_IN_BROWSER = Platform.OS === 'web' ? ({ fieldSizing: 'content' } as object) : undefined;

interface ComposerProps {
  text: string;
  isConnected: boolean;
  onChange(text: string): void;
  onSend(body: string): void;
}

export function Composer({ text, isConnected, onChange, onSend }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const { data: body, error } = messageBodyInput.safeParse(text);
  const problem = text.trim() ? error?.issues[0]?.message : undefined;
  const used = countCharacters(text);

  function send(): void {
    if (!isConnected) showToast(t('thread.notConnected'), { tone: 'warning' });
    else if (body) onSend(body);
  }

  return (
    <>
      {!isConnected && (
        <Banner
          role="status"
          aria-live="polite"
          tone="warning"
          icon="offline"
          message={t('thread.reconnecting')}
        />
      )}
      <Row style={styles.row}>
        <TextField
          multiline
          hideLabel
          label={t('thread.message')}
          placeholder={t('thread.message')}
          value={text}
          onChangeText={onChange}
          error={problem && describeProblem(problem)}
          counter={used > COUNTER_FROM && <Counter used={used} limit={LIMIT} />}
          fieldStyle={styles.field}
          style={[styles.input, GROWS_IN_BROWSER]}
        />
        <IconButton
          icon="send"
          variant="filled"
          label={t('thread.send')}
          unavailable={!isConnected || !body}
          onPress={send}
          style={styles.send}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  field: { flex: 1 },
  input: {
    minHeight: size.control - 2,
    maxHeight: 140,
    paddingVertical: 15,
    textAlignVertical: 'center',
  },
  send: { width: size.control, height: size.control },
});

import { HOUR_MS, messageBodyInput, type HangCard } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SendBox } from '@/components/forms/send-box';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useSocketOpen } from '@/hooks/socket';
import { useTypedMessage } from '@/hooks/thread';
import { showToast } from '@/stores/toasts';
import { space } from '@/theme';

const ONE_TAP_MESSAGES = ['onMyWay', 'here', 'late'] as const;
const ONE_TAP_LEAD_MS = HOUR_MS;

interface ComposerProps {
  hang: HangCard;
  now: Date;
  /** The thread's last message, if it is the member's own. A second tap doesn't repeat it. */
  justSaid: string | undefined;
  onSent(): void;
}

export function Composer({ hang, now, justSaid, onSent }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const isConnected = useSocketOpen();
  const { text, setText, sendText } = useTypedMessage(hang.id);
  const isMeetingSoon = Date.parse(hang.startAt) - now.getTime() <= ONE_TAP_LEAD_MS;

  function send(body: string): void {
    sendText(body);
    onSent();
  }

  function sendTyped(body: string): void {
    if (!isConnected) return void showToast(t('thread.notConnected'), { tone: 'warning' });
    setText('');
    send(body);
  }

  return (
    <>
      {!isConnected && (
        <Banner
          role="status"
          aria-live="polite"
          icon="offline"
          message={t('thread.reconnecting')}
        />
      )}
      {isConnected && isMeetingSoon && text === '' && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.oneTapRow}
        >
          {ONE_TAP_MESSAGES.map((name) => t(`thread.oneTap.${name}`)).map((body) => (
            <Button
              key={body}
              compact
              decides
              variant="secondary"
              label={body}
              aria-label={t('thread.oneTap.spoken', { body })}
              disabled={body === justSaid}
              onPress={() => send(body)}
              style={styles.oneTap}
            />
          ))}
        </ScrollView>
      )}
      <SendBox
        label={t('thread.message')}
        sendLabel={t('thread.send')}
        schema={messageBodyInput}
        limit="message"
        value={text}
        unavailable={!isConnected}
        onChangeText={setText}
        onSend={sendTyped}
      />
    </>
  );
}

const styles = StyleSheet.create({
  oneTapRow: { flexGrow: 1, gap: space.xs },
  oneTap: { flexGrow: 1, paddingHorizontal: space.sm },
});

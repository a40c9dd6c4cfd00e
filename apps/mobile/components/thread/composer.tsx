import { messageBodyInput } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SendBox } from '@/components/forms/send-box';
import { Banner } from '@/components/ui/banner';
import { useSocketOpen } from '@/hooks/socket';
import { useTypedMessage } from '@/hooks/thread';
import { showToast } from '@/stores/toasts';

export function Composer({ hangId, onSent }: { hangId: string; onSent(): void }): ReactNode {
  const { t } = useTranslation();
  const isConnected = useSocketOpen();
  const { text, setText, sendText } = useTypedMessage(hangId);

  function send(body: string): void {
    if (!isConnected) return void showToast(t('thread.notConnected'), { tone: 'warning' });
    sendText(body);
    onSent();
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
      <SendBox
        label={t('thread.message')}
        sendLabel={t('thread.send')}
        schema={messageBodyInput}
        limit="message"
        value={text}
        unavailable={!isConnected}
        onChangeText={setText}
        onSend={send}
      />
    </>
  );
}

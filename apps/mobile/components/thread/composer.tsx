import { messageBodyInput } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SendBox } from '@/components/forms/send-box';
import { Banner } from '@/components/ui/banner';
import { useSocketOpen } from '@/hooks/useSocket';
import { showToast } from '@/stores/toasts';

interface ComposerProps {
  text: string;
  onChange(text: string): void;
  onSend(body: string): void;
}

export function Composer({ text, onChange, onSend }: ComposerProps): ReactNode {
  const { t } = useTranslation();
  const isConnected = useSocketOpen();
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
        onChangeText={onChange}
        onSend={(body) =>
          isConnected ? onSend(body) : showToast(t('thread.notConnected'), { tone: 'warning' })
        }
      />
    </>
  );
}

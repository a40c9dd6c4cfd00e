import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useService } from '@/hooks/service';
import { showToast } from '@/stores/toasts';
import { size } from '@/theme';

/** For wherever someone is stuck. `lead` is the words before the address. Nothing without one. */
export function SupportLink({ lead }: { lead?: string }): ReactNode {
  const { t } = useTranslation();
  const address = useService()?.supportEmail;
  if (!address) return null;
  const write = (): void =>
    void openURL(`mailto:${address}`).catch(() => showToast(t('errors.noMailApp', { address })));
  return (
    <Tappable
      role="link"
      onPress={write}
      style={{ minHeight: size.touch, justifyContent: 'center' }}
    >
      <Text preset="detail" color="muted" center>
        {lead ?? t('errors.support')}{' '}
        <Text preset="detail" color="accent">
          {address}
        </Text>
      </Text>
    </Tappable>
  );
}

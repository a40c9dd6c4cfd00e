import { limits, MINUTE_MS } from '@crew-meetup/shared';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/banner';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ItemRow } from '@/components/ui/item-row';
import { signOut, useMe } from '@/hooks/account';
import { useOnline } from '@/hooks/online';
import { useVisibility } from '@/hooks/presence';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation();
  const { identifier } = useMe();
  const { visible, status } = useVisibility();
  const isOnline = useOnline();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ItemRow
        icon="signOut"
        title={t('signIn.signOut')}
        subtitle={identifier}
        trailing={null}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        worksOffline
        open={asking}
        title={t('settings.signOut.title')}
        message={t('settings.signOut.body')}
        confirmLabel={t('signIn.signOut')}
        onConfirm={() => {
          setAsking(false);
          void signOut();
        }}
        onClose={() => setAsking(false)}
      >
        {status === 'hiding' && (
          <Banner tone="warning" icon="eye" message={t('settings.signOut.hiding')} />
        )}
        {visible && !isOnline && (
          <Banner
            tone="warning"
            icon="offline"
            message={t('settings.signOut.offline', {
              minutes: limits.presence.lifetimeMs / MINUTE_MS,
            })}
          />
        )}
      </ConfirmSheet>
    </>
  );
}

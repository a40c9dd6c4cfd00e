import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '@/components/ui/add-button';
import { Button, type ButtonProps } from '@/components/ui/button';
import { requireMembership } from '@/hooks/membership';
import { requireOnline, useOnline } from '@/hooks/online';

function openForm(again?: string): void {
  if (!requireOnline() || !requireMembership({ then: 'host', again })) return;
  router.push(again ? `/hangs/new?again=${again}` : '/hangs/new');
}

/** A way into Create Hang. `again` is a past hang to start from. */
export function HostButton({ again, ...button }: ButtonProps & { again?: string }): ReactNode {
  return <Button {...button} unavailable={!useOnline()} onPress={() => openForm(again)} />;
}

/** Create Hang in a tab's header. */
export function HostAction(): ReactNode {
  const { t } = useTranslation();
  return (
    <AddButton
      label={t('hangs.createHang')}
      unavailable={!useOnline()}
      onPress={() => openForm()}
    />
  );
}

import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { requireMembership } from '@/hooks/useMembership';
import { requireOnline, useOnline } from '@/hooks/useOnline';

/** Below this width, counted in text size, a title and a labelled button don't share a line. */
const ROOM_FOR_LABEL = 350;

function openForm(again?: string): void {
  if (!requireOnline() || !requireMembership()) return;
  router.push(again ? `/hangs/new?again=${again}` : '/hangs/new');
}

/** A way into Create Hang. `again` is a past hang to start from. */
export function HostButton({ again, ...button }: ButtonProps & { again?: string }): ReactNode {
  return <Button {...button} unavailable={!useOnline()} onPress={() => openForm(again)} />;
}

/** Create Hang in a tab's header. */
export function HostAction(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { width, fontScale } = useWindowDimensions();
  const action = { icon: 'plus', label: t('hangs.createHang') } as const;
  return width / fontScale < ROOM_FOR_LABEL ? (
    <IconButton {...action} variant="tinted" unavailable={!isOnline} onPress={() => openForm()} />
  ) : (
    <HostButton {...action} compact variant="secondary" />
  );
}

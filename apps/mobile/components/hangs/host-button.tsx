import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui/button';
import { requireMembership } from '@/hooks/useMembership';
import { requireOnline, useOnline } from '@/hooks/useOnline';

/** Every way into Create Hang. `again` is a past hang to start from. */
export function HostButton({ again, ...button }: ButtonProps & { again?: string }): ReactNode {
  const isOnline = useOnline();
  function open(): void {
    if (!requireOnline() || !requireMembership()) return;
    router.push(again ? `/hangs/new?again=${again}` : '/hangs/new');
  }
  return <Button {...button} unavailable={!isOnline} onPress={open} />;
}

import type { HangCard } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { useJoin } from '@/hooks/hang-joining';
import { useOnline } from '@/hooks/online';
import { describeRefusal } from '@/lib/hang-words';
import { t } from '@/lib/i18n';

export function JoinButton({ hang, compact }: { hang: HangCard; compact?: boolean }): ReactNode {
  const { join, isJoining } = useJoin(hang);
  const isOnline = useOnline();
  const refusal = describeRefusal(hang);
  const label = t(isJoining ? 'hangs.join.joining' : 'hangs.join.label');
  return (
    <Button
      compact={compact}
      decides={hang.id}
      label={label}
      aria-label={t('hangs.join.spoken', { label, title: hang.title })}
      accessibilityHint={refusal ?? undefined}
      busy={isJoining}
      unavailable={!isJoining && (refusal !== null || !isOnline)}
      onPress={join}
      style={{ minWidth: 84 }}
    />
  );
}

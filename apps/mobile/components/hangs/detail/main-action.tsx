import { isOver, type Hang, type HangCard } from '@crew-meetup/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useWaitForSpot } from '@/hooks/hang-joining';
import { useStopWaiting } from '@/hooks/hangs';
import { useOnline } from '@/hooks/online';
import { useVisibility } from '@/hooks/presence';
import { describeRefusal } from '@/lib/hang-words';
import { HostButton } from '../host-button';
import { JoinButton } from '../join-button';

/** The detail's footer: the thread for those who are in, and the way in for everyone else. */
export function MainAction({ hang, detail }: { hang: HangCard; detail?: Hang }): ReactNode {
  const { t } = useTranslation();
  const { id, state, relation, refusal, waiting } = hang;
  const { visible } = useVisibility();

  if (relation) {
    const openThread = (): void => router.push(`/hangs/${id}/thread`);
    if (!isOver(state)) {
      const count = detail?.unread ?? 0;
      const label =
        count > 0 ? t('hangs.detail.unreadThread', { count }) : t('hangs.detail.thread');
      // It takes the place of Join, under a finger that may be tapping twice.
      return <Button decides icon="comment" label={label} onPress={openThread} />;
    }
    return (
      <>
        <HostButton again={id} label={t(`hangs.again.${relation}`)} />
        <Button compact variant="ghost" label={t('hangs.detail.pastThread')} onPress={openThread} />
      </>
    );
  }

  const reason =
    refusal === 'membership_required' ? t('hangs.join.needsMembership') : describeRefusal(hang);
  const isWaiting = state === 'full' && waiting;
  return (
    <>
      {reason !== null && (
        <Text preset="detail" color="muted" center aria-live="polite">
          {isWaiting ? t('hangs.waiting.promise') : reason}
        </Text>
      )}
      {!visible && reason === null && (
        <Text preset="caption" color="muted" center>
          {t('hangs.join.guestIsShown')}
        </Text>
      )}
      <JoinButton hang={hang} />
      {(isWaiting || (state === 'full' && detail?.canWait)) && <WaitButton hang={hang} />}
    </>
  );
}

function WaitButton({ hang: { id, waiting } }: { hang: HangCard }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const [start, stop] = [useWaitForSpot(id), useStopWaiting(id)];
  return (
    <Button
      decides={`${id}:${waiting}`}
      variant={waiting ? 'secondary' : 'primary'}
      icon={waiting ? undefined : 'bell'}
      label={t(waiting ? 'hangs.waiting.stop' : 'hangs.waiting.ask')}
      busy={start.isPending || stop.isPending}
      unavailable={!isOnline}
      onPress={() => (waiting ? stop : start).run()}
    />
  );
}

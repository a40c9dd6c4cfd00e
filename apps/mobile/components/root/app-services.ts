import { noticeTopics, type Notice } from '@crew-meetup/shared';
import { focusManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { stopAll } from '@/lib/emitter';
import { t } from '@/lib/i18n';
import { hangToOpen, isGoodNews, noticeText } from '@/lib/notice-text';
import { stageOf } from '@/lib/stage';
import { onResume } from '@/services/foreground';
import { localNotifier } from '@/services/notifier';
import { watchConnectivity } from '@/stores/connectivity';
import { startLiveUpdates } from '@/stores/live-updates';
import { startOutbox } from '@/stores/outbox';
import { photoDraft } from '@/stores/photo-draft';
import { startPresence } from '@/stores/presence';
import { resumeSession } from '@/stores/session';
import { currentMe, useSessionStore } from '@/stores/session-state';
import { showToast } from '@/stores/toasts';

function toastNotice(notice: Notice): void {
  if (!currentMe()?.notifications[noticeTopics[notice.kind]]) return;
  const hangId = hangToOpen(notice);
  showToast(noticeText(notice), {
    tone: isGoodNews(notice) ? 'good' : 'neutral',
    action: hangId
      ? { label: t('notices.view'), onPress: () => router.navigate(`/hangs/${hangId}`) }
      : undefined,
  });
}

/** Runs what works behind every screen, for as long as the account's stage allows it. */
export function AppServices(): null {
  const accountId = useSessionStore(({ me }) => me?.id);
  const stage = useSessionStore(({ me }) => stageOf(me));
  const isActive = stage !== 'signedOut' && stage !== 'suspended';
  const isMember = stage === 'member';

  useEffect(() => {
    const stop = stopAll(
      watchConnectivity(),
      onResume(() => focusManager.onFocus()),
      useSessionStore.subscribe(({ me }) => photoDraft.discardIfOutdated(me)),
    );
    void resumeSession();
    return stop;
  }, []);

  useEffect(() => (isActive ? startLiveUpdates() : undefined), [accountId, isActive, isMember]);

  useEffect(
    () =>
      isActive
        ? stopAll(localNotifier.onNotification(toastNotice), localNotifier.register())
        : undefined,
    [accountId, isActive],
  );

  useEffect(
    () => (isMember ? stopAll(startPresence(), startOutbox()) : undefined),
    [accountId, isMember],
  );
  return null;
}

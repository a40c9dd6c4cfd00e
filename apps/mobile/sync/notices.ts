import { noticeTopics, type Notice } from '@crew-meetup/shared';
import { router } from 'expo-router';
import { stopAll, type Unsubscribe } from '@/lib/emitter';
import { t } from '@/lib/i18n';
import { hangToOpen, isGoodNews, noticeText } from '@/lib/notice-text';
import { createLocalNotifier } from '@/services/notifier';
import { showToast } from '@/stores/toasts';
import type { AccountServices } from './account-services';

export interface Notices {
  start(): Unsubscribe;
}

export function createNotices({ api, socket, currentMe }: AccountServices): Notices {
  const notifier = createLocalNotifier(api, socket);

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

  return { start: () => stopAll(notifier.onNotification(toastNotice), notifier.register()) };
}

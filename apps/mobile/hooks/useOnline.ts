import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { t } from '@/lib/i18n';
import { isOnline, probeServer } from '@/stores/connectivity';
import { showToast } from '@/stores/toasts';

export const useOnline = (): boolean => useSyncExternalStore(onlineManager.subscribe, isOnline);

/** True when a write can go ahead. Otherwise it tells the member why not. */
export function requireOnline(): boolean {
  if (isOnline()) return true;
  showToast(t('errors.offline.writeRefused'), { tone: 'warning' });
  void probeServer();
  return false;
}

import { useSyncExternalStore } from 'react';
import { t } from '@/lib/i18n';
import { showToast } from '@/stores/toasts';
import { deviceStatus } from '@/sync/device-status';
import { deviceSession } from './account';

const { isOnline, onOnlineChange } = deviceStatus;

export const { probeServer } = deviceSession;

export const useOnline = (): boolean => useSyncExternalStore(onOnlineChange, isOnline);

/** One dropped request makes the app offline until its next probe, which a Retry needn't wait for. */
export async function recheckOffline(): Promise<void> {
  if (!isOnline()) await probeServer();
}

/** True when a write can go ahead. Otherwise it tells the member why not. */
export function requireOnline(): boolean {
  if (isOnline()) return true;
  showToast(t('errors.offline.writeRefused'), { tone: 'warning' });
  void probeServer();
  return false;
}

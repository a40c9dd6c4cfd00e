import { onlineManager } from '@tanstack/react-query';
import { isInForeground, onResume } from '@/services/foreground';
import type { DeviceStatus } from './account-services';

export const deviceStatus: DeviceStatus = {
  isInForeground,
  onResume,
  isOnline: () => onlineManager.isOnline(),
  onOnlineChange: onlineManager.subscribe,
};

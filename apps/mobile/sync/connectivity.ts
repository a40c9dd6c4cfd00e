import { focusManager, onlineManager } from '@tanstack/react-query';
import { stopAll, type Unsubscribe } from '@/lib/emitter';
import { failureKind, type Failure } from '@/lib/failure';
import { isInForeground, onResume } from '@/services/foreground';
import { onNetworkChange } from '@/services/network';
import type { DeviceStatus } from './account-services';

const PROBE_EVERY_MS = 3000;

const isOnline = (): boolean => onlineManager.isOnline();

export const deviceStatus: DeviceStatus = {
  isInForeground,
  onResume,
  isOnline,
  onOnlineChange: onlineManager.subscribe,
};

interface Connectivity {
  /** Asks the server now. Any answer of its own brings the app back online. */
  probeServer(): Promise<void>;
  /** Takes how each request ended: null for a success. */
  followOutcome(failure: Failure | null): void;
  start(): Unsubscribe;
}

export function createConnectivity(askServer: () => Promise<unknown>): Connectivity {
  let probe: Promise<void> | undefined;
  const probeServer = (): Promise<void> =>
    (probe ??= askServer()
      .catch((error: unknown) => failureKind(error) === 'timeout' && onlineManager.setOnline(false))
      .then(() => (probe = undefined)));
  const probeIfOffline = (): void => void (!isOnline() && isInForeground() && probeServer());

  return {
    probeServer,
    followOutcome(failure) {
      if (!failure || failure.detail) onlineManager.setOnline(true);
      else if (failure.kind === 'offline') onlineManager.setOnline(false);
      // One slow request proves little.
      else if (failure.kind === 'timeout') void probeServer();
    },
    start() {
      // Replaces the browser's own events, which know nothing of login pages or a server that is down.
      onlineManager.setEventListener(() => undefined);
      const timer = setInterval(probeIfOffline, PROBE_EVERY_MS);
      return stopAll(
        () => clearInterval(timer),
        onResume(probeIfOffline),
        onResume(() => focusManager.onFocus()),
        onNetworkChange(({ isConnected, isInternetReachable }) => {
          if (isConnected === false) onlineManager.setOnline(false);
          else if (!isOnline() || isInternetReachable === false) void probeServer();
        }),
      );
    },
  };
}

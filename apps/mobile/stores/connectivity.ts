import { routes } from '@crew-meetup/shared';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { stopAll, type Unsubscribe } from '@/lib/emitter';
import { failureKind } from '@/lib/failure';
import { api, outcomes } from '@/services/api';
import { isInForeground, onResume } from '@/services/foreground';
import { serverAddress } from '@/services/server-address';

const PROBE_EVERY_MS = 3000;
const NETINFO_PROBE_EVERY_MS = 5 * 60_000;

/** Online means that our server answers. Until something fails, it is assumed to. */
export const isOnline = (): boolean => onlineManager.isOnline();

export const onReconnect = (listener: () => void): Unsubscribe =>
  onlineManager.subscribe((online) => online && listener());

let probe: Promise<void> | undefined;

/** Asks the server now. Any answer of its own brings the app back online. */
export function probeServer(): Promise<void> {
  probe ??= api
    .getHealth()
    .catch((error: unknown) => failureKind(error) === 'timeout' && onlineManager.setOnline(false))
    .then(() => (probe = undefined));
  return probe;
}

export function watchConnectivity(): Unsubscribe {
  // Replaces the browser's own events, which know nothing of login pages or a server that is down.
  onlineManager.setEventListener(() => undefined);
  // Left alone, netinfo would probe a Google address.
  NetInfo.configure({
    reachabilityUrl: serverAddress() + routes.getHealth.path,
    reachabilityMethod: 'GET',
    reachabilityTest: async ({ status }) => status === 200,
    reachabilityLongTimeout: NETINFO_PROBE_EVERY_MS,
  });
  const probeIfOffline = (): void => void (!isOnline() && isInForeground() && probeServer());
  const timer = setInterval(probeIfOffline, PROBE_EVERY_MS);

  return stopAll(
    () => clearInterval(timer),
    onResume(probeIfOffline),
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      if (isConnected === false) onlineManager.setOnline(false);
      else if (!isOnline() || isInternetReachable === false) void probeServer();
    }),
    outcomes.on((failure) => {
      if (!failure || failure.detail) onlineManager.setOnline(true);
      else if (failure.kind === 'offline') onlineManager.setOnline(false);
      // One slow request proves little.
      else if (failure.kind === 'timeout') void probeServer();
    }),
  );
}

import { stopAll, type Unsubscribe } from '@/lib/emitter';
import { failureKind, type Failure } from '@/lib/failure';
import type { onNetworkChange } from '@/services/network';
import type { DeviceStatus } from './account-services';

const PROBE_EVERY_MS = 3000;

interface ConnectivityPorts {
  device: DeviceStatus;
  setOnline(isOnline: boolean): void;
  onNetworkChange: typeof onNetworkChange;
  askServer(): Promise<unknown>;
}

interface Connectivity {
  /** Asks the server now. Any answer of its own brings the app back online. */
  probeServer(): Promise<void>;
  /** Takes how each request ended: null for a success. */
  followOutcome(failure: Failure | null): void;
  start(): Unsubscribe;
}

export function createConnectivity(ports: ConnectivityPorts): Connectivity {
  const { setOnline, onNetworkChange, askServer } = ports;
  const { isOnline, isInForeground, onResume } = ports.device;
  let probe: Promise<void> | undefined;
  const probeServer = (): Promise<void> =>
    (probe ??= askServer()
      .catch((error: unknown) => failureKind(error) === 'timeout' && setOnline(false))
      .then(() => (probe = undefined)));
  const probeIfOffline = (): void => void (!isOnline() && isInForeground() && probeServer());

  return {
    probeServer,
    followOutcome(failure) {
      if (!failure || failure.detail) setOnline(true);
      else if (failure.kind === 'offline') setOnline(false);
      // One slow request proves little.
      else if (failure.kind === 'timeout') void probeServer();
    },
    start() {
      const timer = setInterval(probeIfOffline, PROBE_EVERY_MS);
      return stopAll(
        () => clearInterval(timer),
        onResume(probeIfOffline),
        onNetworkChange(({ isConnected, isInternetReachable }) => {
          if (isConnected === false) setOnline(false);
          else if (!isOnline() || isInternetReachable === false) void probeServer();
        }),
      );
    },
  };
}

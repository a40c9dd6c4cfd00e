import { MINUTE_MS, routes } from '@crew-meetup/shared';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Unsubscribe } from '@/lib/emitter';
import { serverAddress } from './server-address';

/**
 * Before anything listens, Bugsnag included: unconfigured, NetInfo probes a Google address, and
 * configuring it drops the listeners that it has.
 */
export function configureNetworkProbe(): void {
  NetInfo.configure({
    reachabilityUrl: serverAddress() + routes.getHealth.path,
    reachabilityMethod: 'GET',
    reachabilityTest: async ({ status }) => status === 200,
    reachabilityLongTimeout: 5 * MINUTE_MS,
  });
}

export const onNetworkChange = (
  listener: (state: Pick<NetInfoState, 'isConnected' | 'isInternetReachable'>) => void,
): Unsubscribe => NetInfo.addEventListener(listener);

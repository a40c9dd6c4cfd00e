import type { Me } from '@crew-meetup/shared';
import { useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { RunningAccount } from '@/sync/account';
import { createDeviceSession } from '@/sync/device-session';

/** The app's one session. It is outside React, so it outlives a remount of the root. */
export const deviceSession = createDeviceSession();

export const { signOut } = deviceSession;

/** For a handler. A component that draws from it uses `useMe`. */
export const currentMe = (): Me | undefined => deviceSession.state.getState().account?.currentMe();

export const useAccountIfAny = (): RunningAccount | null =>
  useStore(deviceSession.state, ({ account }) => account);

const neverChanges = () => (): void => undefined;

function useFromAccount<Value>(read: (account: RunningAccount) => Value): Value | undefined {
  const account = useAccountIfAny();
  return useSyncExternalStore(account?.onMeChange ?? neverChanges, () =>
    account ? read(account) : undefined,
  );
}

export const useMeIfAny = (): Me | undefined => useFromAccount((account) => account.currentMe());

/** `unreachable`: there is a token, but no saved account and no answer. */
export function useSessionPhase(): 'starting' | 'unreachable' | 'known' {
  const isRestored = useStore(deviceSession.state, (state) => state.isRestored);
  const phase = useFromAccount((account) => {
    if (account.currentMe()) return 'known';
    return account.isUnreachable() ? 'unreachable' : 'starting';
  });
  return phase ?? (isRestored ? 'known' : 'starting');
}

export const useSessionEndedByServer = (): boolean =>
  useStore(deviceSession.state, ({ wasEndedByServer }) => wasEndedByServer);

/** A screen that is sliding away after sign-out keeps what it last had. */
function useLastKnown<Value>(value: Value | null | undefined): Value {
  const [last, setLast] = useState(value);
  if (value && value !== last) setLast(value);
  const known = value ?? last;
  if (!known) throw new Error('This hook is for screens behind a signed-in guard.');
  return known;
}

/** For hooks. Components take what they need from those. */
export const useAccount = (): RunningAccount => useLastKnown(useAccountIfAny());

export const useMe = (): Me => useLastKnown(useMeIfAny());

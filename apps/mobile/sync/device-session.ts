import type { Me } from '@crew-meetup/shared';
import { focusManager, onlineManager } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';
import { stopAll, type Unsubscribe } from '@/lib/emitter';
import { failureCode, type Failure } from '@/lib/failure';
import { keys } from '@/lib/query-keys';
import { wipeAccountStorage } from '@/services/account-storage';
import { createApi, type Api } from '@/services/api';
import { reportCrash } from '@/services/crash-reports';
import { credentials, type Credentials } from '@/services/credentials';
import { onNetworkChange } from '@/services/network';
import { createAnswerCache, type AnswerCache } from '@/services/query-cache';
import { serverAddress } from '@/services/server-address';
import { vault } from '@/services/vault';
import { clearToasts } from '@/stores/toasts';
import { startAccount, type RunningAccount } from './account';
import { createConnectivity } from './connectivity';
import { deviceStatus } from './device-status';
import { createUnsentHides } from './presence/unsent-hides';

interface SessionState {
  /** False until it is known who is signed in. */
  isRestored: boolean;
  account: RunningAccount | null;
  /** The server ended the last session, and not the member. */
  wasEndedByServer: boolean;
}

/** Who is signed in on this device. */
export interface DeviceSession {
  state: StoreApi<SessionState>;
  /** For what needs no account. */
  publicApi: Api;
  publicCache: AnswerCache;
  probeServer(): Promise<void>;
  /** Does nothing the second time: Android mounts the root again when it recreates the activity. */
  start(): void;
  /** Leaves only what the keychain and the disk hold. */
  stop(): void;
  begin(signedIn: { token: string; user: Me }): Promise<void>;
  /** Works offline too. The server is told once it can be reached. */
  signOut(): Promise<void>;
  /** Wipes the account from this device, without telling the server. */
  end(): Promise<void>;
}

export function createDeviceSession(): DeviceSession {
  const state = createStore<SessionState>(() => ({
    isRestored: false,
    account: null,
    wasEndedByServer: false,
  }));
  const connectivity = createConnectivity({
    device: deviceStatus,
    setOnline: (isOnline) => onlineManager.setOnline(isOnline),
    onNetworkChange,
    askServer: () => publicApi.getHealth(),
  });
  const apiFor = (token?: string): Api =>
    createApi({ address: serverAddress(), token, onOutcome: connectivity.followOutcome });
  const publicApi = apiFor();
  const unsentHides = createUnsentHides({
    vault,
    device: deviceStatus,
    apiFor,
    onError: reportCrash,
  });
  const publicCache = createAnswerCache();
  // So that a wipe is over before the next account's storage opens.
  const inTurn = pLimit(1);
  let stopWatching: Unsubscribe | undefined;

  async function wipe(): Promise<void> {
    state.getState().account?.stop();
    clearToasts();
    await wipeAccountStorage().catch(reportCrash);
  }

  const end = (wasEndedByServer = false): Promise<void> =>
    inTurn(async () => {
      if (!state.getState().account) return;
      const wiping = Promise.all([credentials.clear().catch(reportCrash), wipe()]);
      state.setState({ account: null, wasEndedByServer });
      await wiping;
    });

  function onOutcome(failure: Failure | null): void {
    connectivity.followOutcome(failure);
    if (failureCode(failure) === 'no_session') void end(true);
  }

  async function open(saved: Credentials, me?: Me): Promise<RunningAccount> {
    const account = await startAccount({
      ...saved,
      me,
      device: deviceStatus,
      unsentHides,
      onOutcome,
    });
    let status = account.currentMe()?.status;
    account.onMeChange(() => {
      const [before, latest] = [status, account.currentMe()];
      status = latest?.status;
      if (status !== 'suspended' || before === status) return;
      // A suspension leaves the session and nothing else.
      void inTurn(async () => {
        if (state.getState().account !== account) return;
        await wipe();
        void (await open(saved, latest)).refresh(keys.me);
      });
    });
    state.setState({ account, wasEndedByServer: false });
    return account;
  }

  return {
    state,
    publicApi,
    publicCache,
    probeServer: connectivity.probeServer,
    start() {
      if (stopWatching) return;
      publicCache.queryClient.mount();
      // Replaces the browser's own events, which know nothing of login pages or a server that is down.
      onlineManager.setEventListener(() => undefined);
      stopWatching = stopAll(
        connectivity.start(),
        deviceStatus.onResume(() => focusManager.onFocus()),
        unsentHides.start(),
        () => publicCache.queryClient.unmount(),
      );
      void inTurn(async () => {
        await unsentHides.restore();
        const saved = await credentials.restore();
        await (saved ? open(saved) : wipe());
        state.setState({ isRestored: true });
      });
    },
    stop() {
      stopWatching?.();
      stopWatching = undefined;
      state.getState().account?.stop();
      publicCache.queryClient.clear();
      state.setState(state.getInitialState());
    },
    begin: ({ token, user }) =>
      inTurn(async () => {
        const saved = { token, accountId: user.id };
        await credentials.save(saved);
        await wipe();
        await open(saved, user);
      }),
    signOut() {
      const { account } = state.getState();
      if (account) void unsentHides.signOut(account.credentials);
      return end();
    },
    end: () => end(),
  };
}

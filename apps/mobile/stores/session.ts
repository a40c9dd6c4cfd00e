import type { Me } from '@crew-meetup/shared';
import { QueryObserver } from '@tanstack/react-query';
import { stopAll, type Unsubscribe } from '@/lib/emitter';
import type { Failure } from '@/lib/failure';
import { keys } from '@/lib/query-keys';
import { accountStorage } from '@/services/account-storage';
import { api, outcomes } from '@/services/api';
import { reportCrash } from '@/services/crash-reports';
import { credentials } from '@/services/credentials';
import { queryClient, refresh } from './query-client';
import { mirrorCacheToDisk } from './saved-cache';
import { currentMe, useSessionStore } from './session-state';
import { clearToasts } from './toasts';

/** Stores the account that a write answered with. The guards and every screen follow it. */
export function setMe(me: Me): void {
  // An answer on its way may be older than this one, or newer: ask again.
  const wasFetching = queryClient.isFetching({ queryKey: keys.me }) > 0;
  void queryClient.cancelQueries({ queryKey: keys.me });
  queryClient.setQueryData(keys.me, me);
  if (wasFetching) void refresh(keys.me);
}

const wipers = new Set<() => unknown>([clearToasts]);

/** Registers more to wipe on sign-out, a dead session, suspension and deletion. */
export function onWipe(wipe: () => unknown): void {
  wipers.add(wipe);
}

async function wipeDevice(): Promise<void> {
  await Promise.all(
    [accountStorage.wipe, ...wipers].map((wipe) => (async () => wipe())().catch(reportCrash)),
  );
}

function followAccount(me: Me): void {
  const before = currentMe();
  useSessionStore.setState({ phase: 'signedIn', me });
  if (me.status === before?.status && me.isStaff === before.isStaff) return;
  if (me.status !== 'verified') queryClient.removeQueries({ queryKey: keys.content });
  if (!me.isStaff) queryClient.removeQueries({ queryKey: keys.staff });
  if (me.status === 'suspended') {
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== keys.me[0] });
    void wipeDevice();
  }
}

function followOutcome(failure: Failure | null): void {
  const code = failure?.detail?.code;
  if (code === 'no_session') void endSession();
  const me = currentMe();
  // Content closes now, without waiting for the account to be fetched.
  if (code === 'suspended' && me) setMe({ ...me, status: 'suspended' });
  if (code && ['not_verified', 'not_staff', 'membership_required'].includes(code)) {
    void refresh(keys.me);
  }
}

let closeAccount: Unsubscribe | undefined;
let ending: Promise<unknown> | undefined;

async function openAccount(accountId: string, user?: Me): Promise<void> {
  await accountStorage.open(accountId);
  closeAccount?.();
  const stopMirroring = mirrorCacheToDisk();
  if (user) queryClient.setQueryData(keys.me, user);

  const observer = new QueryObserver(queryClient, {
    queryKey: keys.me,
    queryFn: () => api.getMe(),
    refetchOnMount: !user,
  });
  const follow = (): void => {
    const { data, isError, isPaused } = observer.getCurrentResult();
    if (data) followAccount(data);
    else if (isError || isPaused) useSessionStore.setState({ phase: 'unreachable' });
  };
  closeAccount = stopAll(stopMirroring, outcomes.on(followOutcome), observer.subscribe(follow));
  follow();
}

/** After `lookForSession`. With a saved account, the app opens without waiting for the server. */
export async function resumeSession(): Promise<void> {
  const saved = credentials.current();
  await (saved ? openAccount(saved.accountId) : endSession());
}

export async function beginSession({ token, user }: { token: string; user: Me }): Promise<void> {
  await ending;
  await credentials.save({ token, accountId: user.id });
  await openAccount(user.id, user);
}

/** Forgets the account on this device. Call it once the server has deleted the account. */
export async function endSession(): Promise<void> {
  closeAccount?.();
  closeAccount = undefined;
  accountStorage.close();
  ending = Promise.all([credentials.clear().catch(reportCrash), wipeDevice()]);
  queryClient.clear();
  useSessionStore.setState({ phase: 'signedOut', me: null });
  await ending;
}

/** Works offline too. The server's session and presence then run out by themselves. */
export async function signOut(): Promise<void> {
  api.signOut().catch(() => undefined);
  await endSession();
}

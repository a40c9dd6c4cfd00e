import type { Me } from '@crew-meetup/shared';
import { stopAll, type Unsubscribe } from '@/lib/emitter';
import type { Failure } from '@/lib/failure';
import { keys } from '@/lib/query-keys';
import { openAccountStorage } from '@/services/account-storage';
import { createApi } from '@/services/api';
import type { Credentials } from '@/services/credentials';
import { createLocalBilling, type LocalBilling } from '@/services/local-billing';
import { createAnswerCache } from '@/services/query-cache';
import { serverAddress } from '@/services/server-address';
import { createSocket } from '@/services/socket';
import { openLink } from '@/services/socket-link';
import type { AccountServices, DeviceStatus } from './account-services';
import { createLiveUpdates, type LiveUpdates } from './live-updates';
import { cacheMe, type CachedMe } from './me';
import { createNotices, type Notices } from './notices';
import { createOutbox, type Outbox } from './outbox';
import { createPhotoDraft, type PhotoDraft } from './photo-draft';
import { createPresence, type Presence } from './presence';
import type { UnsentHides } from './presence/unsent-hides';
import { createUnsentDecisions, type UnsentDecisions } from './review-unsent';
import { mirrorCacheToDisk } from './saved-cache';
import { upgradeStoredData } from './stored-data-upgrade';
import { createThreads, type Threads } from './threads';

/** All that the app holds and runs for one account. Nothing outside it remembers the account. */
export interface RunningAccount extends AccountServices, Pick<CachedMe, 'isUnreachable'> {
  credentials: Credentials;
  /** The one place that chooses the store. */
  billing: LocalBilling;
  liveUpdates: LiveUpdates;
  notices: Notices;
  outbox: Outbox;
  photoDraft: PhotoDraft;
  presence: Presence;
  threads: Threads;
  unsentDecisions: UnsentDecisions;
  stop(): void;
}

interface AccountOptions extends Credentials {
  /** When the server has only just given it. */
  me?: Me;
  device: DeviceStatus;
  unsentHides: UnsentHides;
  onOutcome(failure: Failure | null): void;
}

/** Keeps `start`'s work running for as long as the account passes `test`. */
function runWhile(
  { currentMe, onMeChange }: AccountServices,
  test: (me: Me) => boolean,
  start: () => Unsubscribe,
): Unsubscribe {
  let isRunning = false;
  let stop: Unsubscribe | undefined;
  function setRunning(wanted: boolean): void {
    if (wanted === isRunning) return;
    isRunning = wanted;
    if (wanted) stop = start();
    else stop?.();
  }
  function follow(): void {
    const me = currentMe();
    setRunning(me !== undefined && test(me));
  }
  follow();
  return stopAll(onMeChange(follow), () => setRunning(false));
}

export async function startAccount(options: AccountOptions): Promise<RunningAccount> {
  const { accountId, token, device, unsentHides } = options;
  const storage = await openAccountStorage(accountId);
  upgradeStoredData({ accountId, storage, unsentHides });
  const cache = createAnswerCache();
  const { queryClient } = cache;
  const stopMirroring = mirrorCacheToDisk(queryClient, storage);
  const ended = new AbortController();
  const api = createApi({
    address: serverAddress(),
    token,
    ended: ended.signal,
    onOutcome(failure) {
      if (failure) me.followRefusal(failure);
      options.onOutcome(failure);
    },
  });
  const me = cacheMe(api, cache, options.me);
  const socket = createSocket((listener) => openLink(token, listener));
  const services = { accountId, api, socket, storage, device, unsentHides, ...cache, ...me };

  const liveUpdates = createLiveUpdates(services);
  const outbox = createOutbox(services);
  const photoDraft = createPhotoDraft(services);
  const presence = createPresence(services);
  const notices = createNotices(services, presence.currentAirport);
  const unsentDecisions = createUnsentDecisions(services);
  const threads = createThreads(services);
  const forget = (queryKey: readonly string[]) => (): void =>
    queryClient.removeQueries({ queryKey });

  queryClient.mount();
  const stop = stopAll(
    () => ended.abort(),
    stopMirroring,
    storage.close,
    runWhile(
      services,
      ({ status }) => status !== 'suspended',
      () => stopAll(photoDraft.start(), liveUpdates.start(), notices.start()),
    ),
    runWhile(
      services,
      ({ status }) => status === 'verified',
      () => stopAll(presence.start(), outbox.start(), threads.start(), forget(keys.content)),
    ),
    runWhile(
      services,
      ({ isStaff }) => isStaff,
      () => stopAll(unsentDecisions.start(), forget(keys.staff)),
    ),
    () => queryClient.unmount(),
    // `me` stays for the guards, until this account has been replaced.
    () => queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== keys.me[0] }),
  );
  const billing = createLocalBilling(api, accountId);
  return {
    ...services,
    credentials: { accountId, token },
    billing,
    liveUpdates,
    notices,
    outbox,
    photoDraft,
    presence,
    threads,
    unsentDecisions,
    stop,
  };
}

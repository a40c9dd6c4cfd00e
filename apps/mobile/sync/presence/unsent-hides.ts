import pLimit from 'p-limit';
import { stopAll, type Unsubscribe } from '@/lib/emitter';
import { failureKind } from '@/lib/failure';
import { parseJson } from '@/lib/json';
import type { Api } from '@/services/api';
import type { Credentials } from '@/services/credentials';
import type { vault } from '@/services/vault';
import type { DeviceStatus } from '../account-services';

const KEY = 'unsentHides.v1';
const RETRY_EVERY_MS = 10_000;

/** By account id. After a sign-out it holds the session's token, which is kept only to send this. */
type Entries = Record<string, { token?: string } | undefined>;

/**
 * The accounts that went invisible on this device without the server confirming it. It is in the
 * keychain, outside the account's storage, since the server goes on listing them after a sign-out.
 */
export interface UnsentHides {
  /** Must have ended before an account starts. */
  restore(): Promise<void>;
  has(accountId: string): boolean;
  set(accountId: string, isUnsent: boolean): void;
  /** Ends the session on the server. An unsent hide goes first, however long that takes. */
  signOut(credentials: Credentials): Promise<void>;
  /** Keeps sending for those who have signed out. */
  start(): Unsubscribe;
}

interface Options {
  vault: typeof vault;
  device: DeviceStatus;
  apiFor(token: string): Api;
  onError(error: unknown): void;
}

export function createUnsentHides({ vault, device, apiFor, onError }: Options): UnsentHides {
  const inTurn = pLimit(1);
  let entries: Entries = {};

  function store(accountId: string, entry: Entries[string]): void {
    entries[accountId] = entry;
    const text = JSON.stringify(entries);
    inTurn(() => (text === '{}' ? vault.remove(KEY) : vault.write(KEY, text))).catch(onError);
  }

  async function hideAndSignOut({ accountId, token }: Credentials): Promise<void> {
    const api = apiFor(token);
    const entry = entries[accountId];
    if (entry) {
      const outcome = await api
        .setVisibility({ body: { visible: false } })
        .then(() => 'sent' as const, failureKind);
      if (outcome !== 'sent' && outcome !== 'refused') return;
      // A session that has ended can't send it. The account's next sign-in here does.
      if (entries[accountId] === entry) store(accountId, outcome === 'sent' ? undefined : {});
    }
    await api.signOut().catch(() => undefined);
  }

  function sendAll(): void {
    if (!device.isOnline()) return;
    for (const [accountId, { token } = {}] of Object.entries(entries)) {
      if (token) void hideAndSignOut({ accountId, token });
    }
  }

  const has = (accountId: string): boolean => entries[accountId] !== undefined;
  return {
    async restore() {
      entries = (parseJson(await vault.read(KEY).catch(() => null)) ?? {}) as Entries;
      sendAll();
    },
    has,
    set: (accountId, isUnsent) => store(accountId, isUnsent ? {} : undefined),
    signOut(credentials) {
      if (has(credentials.accountId)) store(credentials.accountId, { token: credentials.token });
      return hideAndSignOut(credentials);
    },
    start() {
      const timer = setInterval(sendAll, RETRY_EVERY_MS);
      return stopAll(device.onOnlineChange(sendAll), () => clearInterval(timer));
    },
  };
}

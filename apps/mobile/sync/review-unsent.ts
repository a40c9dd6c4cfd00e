import type { Decision } from '@crew-meetup/shared';
import { createStore, type StoreApi } from 'zustand';
import { createEmitter, stopAll, type Unsubscribe } from '@/lib/emitter';
import { keys } from '@/lib/query-keys';
import { newRequestKey } from '@/lib/request-key';
import { describeReviewFailure, isFinalRefusal } from '@/lib/review-loss';
import { showToast } from '@/stores/toasts';
import type { AccountServices } from './account-services';

const ENTRY = 'unsent-decisions';
const RETRY_MS = 5_000;

export interface MadeDecision {
  /** Of the submission. */
  id: string;
  name: string;
  decision: Decision;
}

export interface UnsentDecision extends MadeDecision {
  idempotencyKey: string;
  /** A try has ended without an answer. It may have arrived all the same. */
  hasFailed: boolean;
}

/** The desk's decisions, kept on the device and sent again until the server has answered each. */
export interface UnsentDecisions {
  /** Newest first. */
  list: StoreApi<UnsentDecision[]>;
  add(made: MadeDecision): void;
  /** Sends it no more. A try that is under way may still arrive. */
  remove(id: string): void;
  retry(): void;
  onRefusal(listener: (id: string) => void): Unsubscribe;
  /** Resolves when the tries that are under way have ended. */
  triesEnded(): Promise<unknown>;
  start(): Unsubscribe;
}

export function createUnsentDecisions(services: AccountServices): UnsentDecisions {
  const { api, storage, device, refresh } = services;
  const stored = storage.read<UnsentDecision[]>(ENTRY) ?? [];
  const list = createStore(() =>
    stored.map((unsent): UnsentDecision => ({ ...unsent, hasFailed: true })),
  );
  list.subscribe((all) => storage.write(ENTRY, all.length > 0 ? all : undefined));
  const tries = new Map<string, Promise<void>>();
  const refusals = createEmitter<string>();

  function replace({ idempotencyKey }: UnsentDecision, ...by: UnsentDecision[]): void {
    list.setState(
      (all) => all.flatMap((one) => (one.idempotencyKey === idempotencyKey ? by : one)),
      true,
    );
  }

  async function send(unsent: UnsentDecision): Promise<void> {
    const { id, name, decision, idempotencyKey } = unsent;
    try {
      await api.decide({ params: { id }, body: { ...decision, hold: true }, idempotencyKey });
    } catch (error) {
      if (!isFinalRefusal(error)) return replace(unsent, { ...unsent, hasFailed: true });
      showToast(describeReviewFailure(error, name), { tone: 'warning' });
      refusals.emit(id);
    }
    replace(unsent);
    void refresh(keys.staff);
  }

  function retry(): void {
    for (const unsent of list.getState()) {
      const key = unsent.idempotencyKey;
      if (!tries.has(key))
        tries.set(
          key,
          send(unsent).finally(() => tries.delete(key)),
        );
    }
  }

  return {
    list,
    retry,
    onRefusal: refusals.on,
    add(made) {
      const unsent = { ...made, idempotencyKey: newRequestKey(), hasFailed: false };
      list.setState((all) => [unsent, ...all], true);
      retry();
    },
    remove: (id) => list.setState((all) => all.filter((unsent) => unsent.id !== id), true),
    triesEnded: () => Promise.all(tries.values()),
    start() {
      const retryIfOnline = (): void => void (device.isOnline() && retry());
      const timer = setInterval(retryIfOnline, RETRY_MS);
      retry();
      return stopAll(() => clearInterval(timer), device.onOnlineChange(retryIfOnline));
    },
  };
}

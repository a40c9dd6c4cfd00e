import { MOST_SKIPPED, type Decision, type ReviewItem } from '@crew-meetup/shared';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand';
import type { Unsubscribe } from '@/lib/emitter';
import { failureCode, failureKind } from '@/lib/failure';
import { describeFailure } from '@/lib/failure-words';
import { t } from '@/lib/i18n';
import { keys } from '@/lib/query-keys';
import { describeReviewFailure } from '@/lib/review-loss';
import { showToast } from '@/stores/toasts';
import type { AccountServices } from './account-services';
import { createReviewLeases, type Leased } from './review-leases';
import type { UnsentDecisions } from './review-unsent';

/** Leasing gives a decided submission's lease back, so it waits this long for the decision to land. */
const DECISION_WAIT_MS = 2_000;

export interface DeskState {
  /** The next submission is being asked for. */
  isLoading: boolean;
  /** Why that failed. */
  failure?: unknown;
  /** What the U key takes back. */
  last?: { leased: Leased; decision: Decision };
  /** The reviewer asked for this one, so the one on screen is about to go and can't be decided. */
  awaitedId?: string;
  skipped: string[];
}

/** Each act names its submission, and does nothing unless that one is on screen. */
export interface ReviewDesk {
  leases: StoreApi<Leased[]>;
  state: StoreApi<DeskState>;
  /** Returns how to leave, which lets held decisions take effect. */
  open(): Unsubscribe;
  /** Puts this submission on screen. */
  show(id: string): void;
  /** Looks for more work. With `again`, skipped submissions count too. */
  refill(options?: { again: boolean }): void;
  /** Shows the next at once, without waiting for the server. */
  decide(id: string, decision: Decision): void;
  skip(id: string): void;
  /** Takes any recent decision back, and puts its applicant on screen. */
  undo(id: string): Promise<void>;
  /** Renews the leases, and fetches any photo that is missing. */
  renew(): void;
  /** Finds out whether someone else has decided, replaced or deleted what is held. */
  reread(): void;
}

/** One sitting of one reviewer. */
export function createReviewDesk(
  { api, refresh }: AccountServices,
  unsent: UnsentDecisions,
  airline: string | undefined,
): ReviewDesk {
  const leases = createReviewLeases(api);
  const state = createStore<DeskState>(() => ({ isLoading: true, skipped: [] }));
  // Each lease can give another back, so they are asked for one at a time.
  const leasing = pLimit(1);
  const rereading = pLimit(1);
  let isOpen = false;

  const heldIds = (): string[] => leases.store.getState().map(({ item }) => item.id);
  const passedOver = (): string[] =>
    [...state.getState().skipped, ...unsent.list.getState().map(({ id }) => id)].slice(
      -MOST_SKIPPED,
    );

  function onScreen(id: string): Leased | undefined {
    const [leased] = leases.store.getState();
    return leased?.item.id === id && !state.getState().awaitedId ? leased : undefined;
  }

  function explain(error: unknown): void {
    if (failureKind(error) !== 'abandoned')
      showToast(describeReviewFailure(error), { tone: 'warning' });
  }

  function forgetLast(id: string): void {
    if (state.getState().last?.leased.item.id === id) state.setState({ last: undefined });
  }

  function fill(): void {
    void leasing(async () => {
      await Promise.race([
        unsent.triesEnded(),
        new Promise((done) => setTimeout(done, DECISION_WAIT_MS)),
      ]);
      if (!isOpen) return;
      const failure = await leases.fill(airline, passedOver).catch((error: unknown) => error);
      state.setState({ isLoading: false, failure });
    });
  }

  function advance(): void {
    state.setState({ isLoading: true, failure: undefined });
    leases.advance();
    fill();
  }

  function renew(): void {
    void Promise.all(heldIds().map((id) => leasing(async () => isOpen && leases.renew(id)))).catch(
      explain,
    );
    fill();
  }

  /** It doesn't wait for a slow answer to the decision, during which the hold would run out. */
  async function takeBack(id: string): Promise<ReviewItem> {
    const params = { id };
    const ifNoneStored = (next: (refusal: unknown) => Promise<ReviewItem>) => (error: unknown) =>
      failureCode(error) === 'cannot_undo' ? next(error) : Promise.reject(error);
    unsent.remove(id);
    return (
      api
        .undoDecision({ params })
        .catch(ifNoneStored(() => unsent.triesEnded().then(() => api.undoDecision({ params }))))
        // The decision never arrived, or an earlier undo did and its answer was lost.
        .catch(
          ifNoneStored((refusal) =>
            api.leaseSubmission({ params }).catch(() => Promise.reject(refusal)),
          ),
        )
    );
  }

  return {
    leases: leases.store,
    state,
    renew,

    open() {
      isOpen = true;
      const stopListening = unsent.onRefusal(forgetLast);
      return () => {
        isOpen = false;
        stopListening();
        // Leases and holds that can't be ended here run out by themselves.
        leasing(async () => {
          await unsent.triesEnded();
          if (!isOpen) await api.releaseLeases();
        }).catch(() => undefined);
      };
    },

    show(id) {
      state.setState({ awaitedId: id });
      leasing(async () => leases.show({ item: await api.leaseSubmission({ params: { id } }) }))
        .finally(() => state.setState({ awaitedId: undefined }))
        .catch(explain);
    },

    refill({ again } = { again: false }) {
      if (again) state.setState({ skipped: [], isLoading: true });
      fill();
    },

    decide(id, decision) {
      const leased = onScreen(id);
      if (!leased || leased.loss) return;
      state.setState({ last: { leased, decision } });
      unsent.add({ id, name: leased.item.profile.displayName, decision });
      advance();
    },

    skip(id) {
      const leased = onScreen(id);
      if (!leased) return;
      if (!leased.loss) state.setState(({ skipped }) => ({ skipped: [...skipped, id] }));
      advance();
    },

    async undo(id) {
      const { last, awaitedId } = state.getState();
      if (awaitedId) return;
      state.setState({ awaitedId: id });
      try {
        const item = await takeBack(id);
        forgetLast(id);
        leases.show({ ...(last?.leased.item.id === id && last.leased), item });
        // The lease that came with the undo may have displaced the next one's.
        renew();
      } catch (error) {
        if (failureKind(error) === 'refused' || failureKind(error) === 'abandoned') explain(error);
        else
          showToast(t('review.recent.undoUnknown', { cause: describeFailure(error) }), {
            tone: 'danger',
          });
      } finally {
        state.setState({ awaitedId: undefined });
        void refresh(keys.staff);
      }
    },

    reread() {
      if (rereading.pendingCount > 0) return;
      // Without an answer, the decision itself will be refused if it comes too late.
      rereading(() => Promise.all(heldIds().map(leases.reread))).catch(() => undefined);
    },
  };
}

import type { Decision } from '@crew-meetup/shared';
import { createStore, type StoreApi } from 'zustand';
import { Failure, failureKind } from '@/lib/failure';
import { describeFailure } from '@/lib/failure-words';
import { t } from '@/lib/i18n';
import { type Api } from '@/services/api';
import { createReviewLine, newLeaseEnd, type Leased } from './review-line';
import { showToast } from './toasts';

/** As many ids as the server takes in `skip`, less room for decisions on their way. */
const MOST_SKIPPED = 190;

export interface DeskState {
  /** The next submission is being asked for. */
  isLoading: boolean;
  /** Why that failed. */
  failure?: unknown;
  /** What Undo takes back. */
  last?: { leased: Leased; decision: Decision };
  isUndoing: boolean;
  skipped: string[];
}

export interface ReviewDesk {
  line: StoreApi<Leased[]>;
  state: StoreApi<DeskState>;
  /** Starts with this submission, or with the oldest free one. */
  open(id?: string): void;
  close(): void;
  /** Looks for more work. With `again`, skipped submissions count too. */
  refill(options?: { again: boolean }): void;
  /** Decides the one on screen and shows the next at once, without waiting for the server. */
  decide(decision: Decision): void;
  skip(): void;
  undo(): void;
  /** Renews the lease on the one on screen, and fetches any photo that is missing. */
  renew(): void;
}

/** Says who got there first, where someone did. */
function explain(error: unknown, name: string = t('review.lost.someone')): void {
  if (failureKind(error) === 'abandoned') return;
  const { code, reviewer } = (error instanceof Failure && error.detail) || {};
  let message = describeFailure(error);
  if (code === 'submission_replaced') message = t('review.lost.replaced', { name });
  if (reviewer) {
    const decided = reviewer.isYou ? 'decidedByYou' : 'decided';
    const how = code === 'held_by_other' ? 'held' : decided;
    message = t(`review.lost.${how}`, { name, reviewer: reviewer.name });
  }
  showToast(message, { tone: 'warning' });
}

/** One sitting of one reviewer. */
export function createReviewDesk(api: Api): ReviewDesk {
  const line = createReviewLine(api);
  const state = createStore<DeskState>(() => ({ isLoading: true, isUndoing: false, skipped: [] }));
  const sending = new Set<Promise<void>>();
  let isOpen = false;
  let turn: Promise<unknown> = Promise.resolve();

  /** Leasing gives other leases back, so it goes one step at a time and after every decision. */
  function inTurn(step: () => Promise<unknown>, name?: string): void {
    turn = turn
      .then(allSent)
      .then(step)
      .catch((error: unknown) => explain(error, name));
  }

  async function allSent(): Promise<void> {
    while (sending.size > 0) await Promise.all(sending);
  }

  function fill(): void {
    inTurn(async () => {
      if (!isOpen) return;
      const failure = await line
        .fill(() => allSent().then(() => state.getState().skipped))
        .catch((error: unknown) => error);
      state.setState({ isLoading: false, failure });
    });
  }

  function advance(): void {
    state.setState({ isLoading: true, failure: undefined });
    line.advance();
    fill();
  }

  async function send(leased: Leased, decision: Decision): Promise<void> {
    const { id, profile } = leased.item;
    try {
      await api.decide({ params: { id }, body: decision });
    } catch (failure) {
      const isOwnEarlierTry = failure instanceof Failure && failure.detail?.reviewer?.isYou;
      if (isOwnEarlierTry && leased.unsent?.decision === decision) return;
      if (state.getState().last?.leased === leased) {
        const earlier = isOwnEarlierTry ? leased.unsent?.decision : undefined;
        state.setState({ last: earlier && { leased, decision: earlier } });
      }
      const kind = failureKind(failure);
      if (kind === 'refused' || kind === 'abandoned') explain(failure, profile.displayName);
      else if (isOpen) line.putFirst({ ...leased, unsent: { decision, failure } });
      else showToast(t('review.unsent.left', { name: profile.displayName }), { tone: 'danger' });
    }
  }

  return {
    line: line.store,
    state,

    open(id) {
      isOpen = true;
      if (id) inTurn(() => line.hold(id));
      fill();
    },

    close() {
      isOpen = false;
      // Leases that can't be given back run out by themselves.
      inTurn(async () => isOpen || api.releaseLeases().catch(() => undefined));
    },

    refill({ again } = { again: false }) {
      if (again) state.setState({ skipped: [], isLoading: true });
      fill();
    },

    decide(decision) {
      const [leased] = line.store.getState();
      if (!leased) return;
      state.setState({ last: { leased, decision } });
      const sent: Promise<void> = send(leased, decision).finally(() => sending.delete(sent));
      sending.add(sent);
      advance();
    },

    skip() {
      const [leased] = line.store.getState();
      if (!leased) return;
      const skipped = [...state.getState().skipped, leased.item.id];
      state.setState({ skipped: skipped.slice(-MOST_SKIPPED) });
      advance();
    },

    undo() {
      const { last, isUndoing } = state.getState();
      if (!last || isUndoing) return;
      state.setState({ isUndoing: true });
      inTurn(async () => {
        try {
          // The decision may have failed meanwhile, which leaves nothing to undo.
          if (state.getState().last !== last) return;
          const item = await api.undoDecision({ params: { id: last.leased.item.id } });
          state.setState({ last: undefined });
          line.putFirst({ ...last.leased, item, heldUntil: newLeaseEnd(), unsent: undefined });
        } finally {
          state.setState({ isUndoing: false });
        }
        // The lease that came with the undo may have displaced this one's.
        const [, next] = line.store.getState();
        if (next) await line.hold(next.item.id).catch(() => undefined);
      });
    },

    renew() {
      const [leased] = line.store.getState();
      if (!leased) return;
      inTurn(() => line.hold(leased.item.id), leased.item.profile.displayName);
      fill();
    },
  };
}

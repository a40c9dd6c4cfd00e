import {
  limits,
  photoKinds,
  type Decision,
  type PhotoKind,
  type ReviewItem,
} from '@crew-meetup/shared';
import { createStore, type StoreApi } from 'zustand';
import { failureCode, failureKind } from '@/lib/failure';
import { toJpegUri } from '@/lib/jpeg-uri';
import { type Api } from '@/services/api';
import { serverNow } from '@/services/clock';

/** A leased submission. Its photos are data URIs, held in memory only. */
export interface Leased extends Partial<Record<PhotoKind, string>> {
  item: ReviewItem;
  /** By the server's clock. */
  heldUntil: number;
  photoFailure?: unknown;
  /** A decision that didn't reach the server. */
  unsent?: { decision: Decision; failure: unknown };
}

export interface ReviewLine {
  /** The one on screen, then the one that is loaded behind it. */
  store: StoreApi<Leased[]>;
  /** Leases until two are held or none is free, and gives back any lease that left the line. */
  fill(skip: () => Promise<string[]>): Promise<void>;
  /** Leases this submission or renews its lease. If it is no longer ours to have, it leaves. */
  hold(id: string): Promise<void>;
  putFirst(leased: Leased): void;
  /** Takes the one on screen off the line. */
  advance(): void;
}

const { leaseMs, leasesPerReviewer } = limits.review;

export const newLeaseEnd = (): number => serverNow().getTime() + leaseMs;
const isStillHeld = ({ heldUntil }: Leased): boolean => heldUntil > serverNow().getTime();

/** The submissions that one reviewer holds, with their photos fetched ahead. */
export function createReviewLine(api: Api): ReviewLine {
  const store = createStore<Leased[]>(() => []);
  const change = (next: (line: Leased[]) => Leased[]): void => store.setState(next, true);
  const without = (id: string): Leased[] => store.getState().filter(({ item }) => item.id !== id);
  const find = (id: string): Leased | undefined =>
    store.getState().find(({ item }) => item.id === id);
  const update = (id: string, part: Partial<Leased>): void =>
    change((line) => line.map((one) => (one.item.id === id ? { ...one, ...part } : one)));

  function loadPhotos(id: string): void {
    for (const kind of photoKinds.filter((name) => !find(id)?.[name])) {
      api.getPhoto({ params: { id, kind } }).then(
        (bytes) => update(id, { [kind]: toJpegUri(bytes) }),
        (photoFailure: unknown) => update(id, { photoFailure }),
      );
    }
  }

  function admit(item: ReviewItem): void {
    const fresh = { item, heldUntil: newLeaseEnd(), photoFailure: undefined };
    if (find(item.id)) update(item.id, fresh);
    else change((line) => [...line, fresh]);
    loadPhotos(item.id);
  }

  return {
    store,

    async fill(skip) {
      for (;;) {
        const skipped = await skip();
        const line = store.getState();
        if (line.length >= leasesPerReviewer) return;
        const keep = line.map(({ item }) => item.id);
        const { item } = await api.leaseNext({ body: { keep, skip: skipped } });
        for (const kept of line.filter(isStillHeld)) {
          update(kept.item.id, { heldUntil: newLeaseEnd() });
        }
        if (!item) return;
        admit(item);
      }
    },

    async hold(id) {
      const wasInLine = Boolean(find(id));
      try {
        const item = await api.leaseSubmission({ params: { id } });
        // It may have been decided while the answer was on its way.
        if (find(id) || !wasInLine) admit(item);
      } catch (error) {
        const isGone = failureKind(error) === 'refused' && failureCode(error) !== 'too_often';
        if (isGone) change(() => without(id));
        throw error;
      }
    },

    putFirst(leased) {
      const others = without(leased.item.id);
      change(() => [leased, ...others.filter(({ unsent }, index) => index === 0 || unsent)]);
      loadPhotos(leased.item.id);
    },

    // One that waited behind a slow review may be someone else's by now.
    advance: () => change(([, ...rest]) => rest.filter((one) => one.unsent || isStillHeld(one))),
  };
}

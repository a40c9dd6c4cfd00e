import { limits, photoKinds, type PhotoKind, type ReviewItem } from '@crew-meetup/shared';
import { createStore, type StoreApi } from 'zustand';
import { toJpegUri } from '@/lib/jpeg-uri';
import { lossOfFailure, lossOfItem, type Loss } from '@/lib/review-loss';
import type { Api } from '@/services/api';
import { serverNow } from '@/services/clock';

/** A leased submission. Its photos are data URIs, held in memory only. */
export interface Leased extends Partial<Record<PhotoKind, string>> {
  item: ReviewItem;
  /** Tells two leases of one submission apart. */
  serial: number;
  /** By the server's clock. */
  heldUntil: number;
  photoFailure?: unknown;
  loss?: Loss;
}

/** Only `show` and `advance` put another applicant in place of the one on screen. */
export interface ReviewLeases {
  /** The one on screen, then the one that is loaded behind it. */
  store: StoreApi<Leased[]>;
  /** Leases until two are held or none is free, and gives back the rest. */
  fill(airline: string | undefined, skip: () => string[]): Promise<void>;
  /** Renews the lease, and fetches any photo that is missing. */
  renew(id: string): Promise<void>;
  /** Asks what has happened to it since, without renewing. */
  reread(id: string): Promise<void>;
  show(leased: Pick<Leased, 'item' | PhotoKind>): void;
  advance(): void;
}

const { leaseMs, leasesPerReviewer } = limits.review;

const newLeaseEnd = (): number => serverNow().getTime() + leaseMs;
const isStillHeld = ({ heldUntil, loss }: Leased): boolean =>
  !loss && heldUntil > serverNow().getTime();

export function createReviewLeases(api: Api): ReviewLeases {
  const store = createStore<Leased[]>(() => []);
  const change = (next: (all: Leased[]) => Leased[]): void => store.setState(next, true);
  const find = (id: string): Leased | undefined =>
    store.getState().find(({ item }) => item.id === id);
  const update = (id: string, part: Partial<Leased>): void =>
    change((all) =>
      all.map((one) => (one.item.id === id && !one.loss ? { ...one, ...part } : one)),
    );

  let leasesTaken = 0;
  function newlyLeased({ item, selfie, badge }: Pick<Leased, 'item' | PhotoKind>): Leased {
    return { item, selfie, badge, serial: ++leasesTaken, heldUntil: newLeaseEnd() };
  }

  function loadPhotos(id: string): void {
    const leased = find(id);
    for (const kind of photoKinds.filter((name) => leased && !leased.loss && !leased[name])) {
      api.getPhoto({ params: { id, kind } }).then(
        (bytes) => update(id, { [kind]: toJpegUri(bytes) }),
        (photoFailure: unknown) => update(id, { photoFailure }),
      );
    }
  }

  /** The one on screen stays, without its photos, until the reviewer has read why. */
  function lose({ item, serial, heldUntil }: Leased, loss: Loss): void {
    change((all) =>
      all[0]?.serial === serial
        ? [{ item, serial, heldUntil, loss }, ...all.slice(1)]
        : all.slice(0, 1),
    );
  }

  /** An answer that was on its way while the reviewer decided, or undid, is out of date. */
  async function follow(
    id: string,
    ask: () => Promise<Partial<Leased> & Pick<Leased, 'item'>>,
  ): Promise<void> {
    const before = find(id);
    if (!before || before.loss) return;
    const isCurrent = (): boolean => find(id)?.serial === before.serial;
    try {
      const answer = await ask();
      const loss = lossOfItem(answer.item);
      if (!isCurrent()) return;
      if (loss) lose(before, loss);
      else update(id, answer);
    } catch (error) {
      const loss = lossOfFailure(error);
      if (!loss) throw error;
      if (isCurrent()) lose(before, loss);
    }
  }

  return {
    store,

    async fill(airline, skip) {
      while (store.getState().length < leasesPerReviewer) {
        const kept = store.getState();
        const keep = kept.map(({ item }) => item.id);
        const { item } = await api.leaseNext({ body: { airline, keep, skip: skip() } });
        for (const one of kept.filter(isStillHeld))
          update(one.item.id, { heldUntil: newLeaseEnd() });
        if (!item) return;
        if (find(item.id)) continue;
        change((all) => [...all, newlyLeased({ item })].slice(0, leasesPerReviewer));
        loadPhotos(item.id);
      }
    },

    async renew(id) {
      await follow(id, async () => ({
        item: await api.leaseSubmission({ params: { id } }),
        heldUntil: newLeaseEnd(),
        photoFailure: undefined,
      }));
      loadPhotos(id);
    },

    reread: (id) => follow(id, async () => ({ item: await api.getSubmission({ params: { id } }) })),

    show(leased) {
      const { id } = leased.item;
      const behind = store.getState().find(({ item, loss }) => item.id !== id && !loss);
      change(() => [newlyLeased(leased), ...(behind ? [behind] : [])]);
      loadPhotos(id);
    },

    // One that waited behind a slow review may be someone else's by now.
    advance: () => change(([, ...rest]) => rest.filter(isStillHeld)),
  };
}

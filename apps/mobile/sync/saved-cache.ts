import { hydrate, type DehydratedState, type QueryClient } from '@tanstack/react-query';
import type { Unsubscribe } from '@/lib/emitter';
import { SAVED_QUERIES_VERSION, savedLifetimeOf, savedPartOf } from '@/lib/saved-queries';
import type { AccountStorage } from '@/services/account-storage';

const NAME = 'queries';

export interface SavedCache {
  version: string;
  queries: DehydratedState['queries'];
}

function save(queryClient: QueryClient, storage: AccountStorage): void {
  const queries = queryClient
    .getQueryCache()
    .getAll()
    .flatMap(({ queryKey, queryHash, state }): SavedCache['queries'] => {
      const data = savedPartOf(queryKey, state.data);
      const isTooOld = Date.now() - state.dataUpdatedAt > savedLifetimeOf(queryKey);
      if (data === undefined || isTooOld) return [];
      // The last good answer is kept even when its refetch failed, as it does offline.
      const settled = { status: 'success', fetchStatus: 'idle', error: null } as const;
      const fresh = { fetchFailureReason: null, fetchMeta: null, isInvalidated: true };
      return [
        {
          queryKey,
          queryHash,
          dehydratedAt: state.dataUpdatedAt,
          state: { ...state, ...settled, ...fresh, data },
        },
      ];
    });
  storage.write(NAME, { version: SAVED_QUERIES_VERSION, queries } satisfies SavedCache);
}

/** Fills the cache from the open account's storage, then keeps that storage in step with it. */
export function mirrorCacheToDisk(queryClient: QueryClient, storage: AccountStorage): Unsubscribe {
  const saved = storage.read<SavedCache>(NAME);
  if (saved?.version === SAVED_QUERIES_VERSION) {
    hydrate(queryClient, { queries: saved.queries, mutations: [] });
  }

  let timer: ReturnType<typeof setTimeout> | undefined;
  const stop = queryClient.getQueryCache().subscribe((event) => {
    const mayChangeData =
      event.type === 'removed' ||
      (event.type === 'updated' && ['success', 'setState'].includes(event.action.type));
    if (!mayChangeData) return;
    timer ??= setTimeout(() => {
      timer = undefined;
      save(queryClient, storage);
    });
  });
  return () => {
    stop();
    clearTimeout(timer);
  };
}

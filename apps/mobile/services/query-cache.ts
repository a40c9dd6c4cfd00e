import { hashKey, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import { failureCode } from '@/lib/failure';
import { LIVE_KEYS } from '@/lib/query-keys';
import { SAVED_QUERIES_LIFETIME_MS } from '@/lib/saved-queries';

export interface AnswerCache {
  queryClient: QueryClient;
  /**
   * Fetches what is under these keys again. A burst of calls becomes one more fetch and cancels
   * none, so that a busy airport can't starve a slow link of answers.
   */
  refresh(...queryKeys: QueryKey[]): Promise<void>;
}

export function createAnswerCache(): AnswerCache {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      // What was hidden or blocked since must not live on in the cache.
      onError(error, query) {
        if (failureCode(error) === 'not_found') query.setState({ data: undefined });
      },
    }),
    defaultOptions: {
      // Reconnecting refetches, and the member has Retry, so nothing retries blindly.
      queries: { retry: false, gcTime: SAVED_QUERIES_LIFETIME_MS },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  for (const key of LIVE_KEYS) queryClient.setQueryDefaults(key, { refetchOnReconnect: false });

  const running = new Map<string, { again: boolean; done: Promise<void> }>();

  async function refetchUntilCurrent(queryKey: QueryKey, run: { again: boolean }): Promise<void> {
    while (run.again) {
      // An answer already on its way may predate the change.
      await queryClient.refetchQueries(
        { queryKey, fetchStatus: 'fetching' },
        { cancelRefetch: false },
      );
      run.again = false;
      await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }
  }

  async function refresh(...queryKeys: QueryKey[]): Promise<void> {
    await Promise.all(
      queryKeys.map((queryKey) => {
        const id = hashKey(queryKey);
        let run = running.get(id);
        if (run) {
          run.again = true;
        } else {
          run = { again: true, done: Promise.resolve() };
          running.set(id, run);
          run.done = refetchUntilCurrent(queryKey, run).finally(() => running.delete(id));
        }
        return run.done;
      }),
    );
  }

  return { queryClient, refresh };
}

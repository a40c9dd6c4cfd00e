import DataLoader from 'dataloader';
import pLimit from 'p-limit';

/**
 * Calls that arrive while `atOnce` batches run share the next one, so batches grow with the load.
 * Nothing is cached.
 */
export function inBatches<Key, Answer>(
  answerAll: (keys: readonly Key[]) => Promise<Answer[]>,
  { size, atOnce }: { size: number; atOnce: number },
): Pick<DataLoader<Key, Answer>, 'load'> {
  const whenFree = pLimit(atOnce);
  return new DataLoader(
    (keys: readonly Key[]) => {
      const answers = answerAll(keys);
      void whenFree(() => Promise.allSettled([answers]));
      return answers;
    },
    {
      cache: false,
      maxBatchSize: size,
      batchScheduleFn: (dispatch) => void whenFree(() => setImmediate(dispatch)),
    },
  );
}

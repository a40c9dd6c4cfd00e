import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../features/context';
import { deliverDueNotices } from '../features/notices/delivery';

const PAUSE_MS = 2_000;

/** Apart from requests and sweeps, so that a slow mail server delays neither. Returns how to stop. */
export function startNoticeDelivery(context: Context): () => Promise<void> {
  const stop = new AbortController();
  const { signal } = stop;

  async function run(): Promise<void> {
    while (await sleep(PAUSE_MS, true, { signal, ref: false }).catch(() => false)) {
      await deliverDueNotices(context, signal).catch((err: unknown) =>
        context.log.error({ err }, 'Due notices could not be read'),
      );
    }
  }

  const running = run();
  return () => {
    stop.abort();
    return running;
  };
}

import { MINUTE_MS } from '@crew-meetup/shared';
import { sweepSignIns } from '../features/sessions/sweep';
import type { Context } from '../features/context';
import { sweepThreads } from '../features/thread/thread';
import { sweepNotices } from '../features/notices/notices';
import { sweepPresence } from '../features/presence/presence';
import { sweepPhotos } from '../features/verification/photos';

const sweeps = { sweepPhotos, sweepPresence, sweepThreads, sweepNotices, sweepSignIns };

/**
 * Deletes whatever is past its time. Deadlines are in the rows, so a restart misses none, and any
 * number of processes may sweep at once.
 */
export async function sweep(context: Context): Promise<void> {
  for (const [name, run] of Object.entries(sweeps)) {
    await run(context).catch((err: unknown) => context.log.error({ err, name }, 'A sweep failed'));
  }
}

/** Sweeps now and then every minute. Returns how to stop, which waits for a sweep under way. */
export async function startSweeping(context: Context): Promise<() => Promise<void>> {
  let running = sweep(context);
  await running;
  const timer = setInterval(
    () => (running = running.then(() => sweep(context))),
    MINUTE_MS,
  ).unref();
  return () => {
    clearInterval(timer);
    return running;
  };
}

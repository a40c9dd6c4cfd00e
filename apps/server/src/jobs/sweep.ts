import type { Context } from '../features/context';
import { sweepNotices } from '../features/notices/notices';
import { sweepPresence } from '../features/presence/presence';
import { sweepFormerAccounts } from '../features/safety/former-accounts';
import { sweepSignIns } from '../features/sessions/sweep';
import { sweepShown } from '../features/shown/record';
import { sweepShownWritings } from '../features/shown/writings';
import { sweepThreads } from '../features/thread/thread';
import { sweepVerifications } from '../features/verification/sweep';

const sweeps = {
  sweepVerifications,
  sweepShown,
  sweepShownWritings,
  sweepFormerAccounts,
  sweepPresence,
  sweepThreads,
  sweepNotices,
  sweepSignIns,
};

/**
 * Ends or deletes whatever is past its time. Deadlines are in the rows, so a restart misses none, and any
 * number of processes may sweep at once.
 */
export async function sweep(context: Context): Promise<void> {
  for (const [name, run] of Object.entries(sweeps)) {
    await run(context).catch((err: unknown) => context.log.error({ err, name }, 'A sweep failed'));
  }
}

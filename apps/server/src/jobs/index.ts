import { MINUTE_MS } from '@crew-meetup/shared';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../features/context';
import { deliverDueNotices } from '../features/notices/delivery';
import { remindStaffOfUnsafeReports } from '../features/safety/staff-reminder';
import { applyDueDecisions } from '../features/verification/decisions';
import { remindStaffOfLateQueue } from '../features/verification/late-queue';
import { sweep } from './sweep';

/** The signal is aborted when the server stops, for a job that can end early. */
type Job = (context: Context, stopping: AbortSignal) => Promise<unknown>;

/** Each has a loop of its own, so that a slow mail server delays no other. */
const jobs: Record<string, [job: Job, pauseMs: number]> = {
  heldDecisions: [applyDueDecisions, 1_000],
  noticeDelivery: [deliverDueNotices, 2_000],
  lateQueue: [remindStaffOfLateQueue, MINUTE_MS],
  unsafeReports: [remindStaffOfUnsafeReports, MINUTE_MS],
  sweep: [sweep, MINUTE_MS],
};

/** Sweeps once, then repeats every job. Returns how to stop, which waits for those under way. */
export async function startJobs(context: Context): Promise<() => Promise<unknown>> {
  await sweep(context);
  const stop = new AbortController();
  const { signal } = stop;
  const loops = Object.entries(jobs).map(async ([name, [job, pauseMs]]) => {
    while (await sleep(pauseMs, true, { signal, ref: false }).catch(() => false)) {
      await job(context, signal).catch((err: unknown) =>
        context.log.error({ err, name }, 'A job failed'),
      );
    }
  });
  return () => {
    stop.abort();
    return Promise.all(loops);
  };
}

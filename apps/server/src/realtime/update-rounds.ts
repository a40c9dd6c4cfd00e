import { chunk, clamp } from 'es-toolkit';
import { setTimeout as sleep } from 'node:timers/promises';
import { isMember } from '../features/viewer';
import type { Connection } from './connection';
import type { Hub } from './hub';

const SHORTEST_ROUND_MS = 1_000;
/** Leaves the network 3 of the 10 s in which someone who hides must be off every screen. */
const LONGEST_ROUND_MS = 7_000;
const ROUND_MS_PER_SOCKET = 5;
/** Their accounts are read in one query, and requests get a turn between two steps. */
const SOCKETS_PER_STEP = 40;

const pauseUntil = (time: number): Promise<void> =>
  sleep(Math.max(0, time - performance.now()), undefined, { ref: false });

export const isUpdatedInRounds = ({ subscriptions, viewer }: Connection): boolean =>
  subscriptions.size > 0 && isMember(viewer);

/** Spreads the steps evenly over the round. After a late one, the next follow without a pause. */
async function runRound(hub: Hub): Promise<void> {
  const due = [...hub.all].filter(isUpdatedInRounds);
  const started = performance.now();
  const roundMs = clamp(due.length * ROUND_MS_PER_SOCKET, SHORTEST_ROUND_MS, LONGEST_ROUND_MS);
  const steps = chunk(due, SOCKETS_PER_STEP);
  for (const [index, step] of steps.entries()) {
    await pauseUntil(started + (roundMs * index) / steps.length);
    await Promise.all(
      step.map((connection) => {
        // One that is busy with its own frames is updated after them, and holds up no other.
        const isBusy = connection.inTurn.activeCount > 0;
        const updated = hub.enqueue(connection, () => hub.update(connection));
        return isBusy ? undefined : updated;
      }),
    );
  }
  await pauseUntil(started + roundMs);
}

/** Runs every socket's subscriptions once a round. Returns how to stop. */
export function startUpdateRounds(hub: Hub): () => void {
  let isStopped = false;
  async function run(): Promise<void> {
    while (!isStopped) await runRound(hub);
  }
  void run();
  return () => void (isStopped = true);
}

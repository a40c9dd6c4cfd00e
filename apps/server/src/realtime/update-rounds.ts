import { chunk } from 'es-toolkit';
import { setTimeout as sleep } from 'node:timers/promises';
import { isMember } from '../features/viewer';
import type { Connection } from './connection';
import type { Hub } from './hub';

const SHORTEST_ROUND_MS = 1_000;
/** Half of the 10 s in which someone who hides must be off every screen. */
const LONGEST_ROUND_MS = 5_000;
const STEP_MS = 100;
/** Their accounts are read in one query. */
const FEWEST_PER_STEP = 50;

const pause = (ms: number): Promise<void> => sleep(ms, undefined, { ref: false });

/** While the database is slow, updates must not pile up behind one another. */
const isDue = ({ subscriptions, viewer, inTurn }: Connection): boolean =>
  subscriptions.size > 0 && isMember(viewer) && inTurn.pendingCount === 0;

/** Runs every socket's subscriptions once a round, a few sockets at a time. Returns how to stop. */
export function startUpdateRounds(hub: Hub): () => void {
  let isStopped = false;

  function update(connections: Connection[]): void {
    Promise.all(connections.filter(isDue).map((one) => one.inTurn(() => hub.update(one)))).catch(
      (err: unknown) => hub.context.log.warn({ err }, 'Open screens were not brought up to date'),
    );
  }

  async function run(): Promise<void> {
    while (!isStopped) {
      const due = [...hub.all].filter(isDue);
      const perStep = Math.max(
        FEWEST_PER_STEP,
        Math.ceil((due.length * STEP_MS) / LONGEST_ROUND_MS),
      );
      await Promise.all([
        pause(SHORTEST_ROUND_MS),
        ...chunk(due, perStep).map((some, step) =>
          pause((step + 1) * STEP_MS).then(() => update(some)),
        ),
      ]);
    }
  }

  void run();
  return () => void (isStopped = true);
}

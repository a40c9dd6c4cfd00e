import { chunk } from 'es-toolkit';
import { setTimeout as sleep } from 'node:timers/promises';
import { isMember } from '../features/viewer';
import type { Connection } from './connection';
import type { Hub } from './hub';

const SHORTEST_ROUND_MS = 1_000;
/** Leaves the network 3 of the 10 s in which someone who hides must be off every screen. */
const LONGEST_ROUND_MS = 7_000;
const STEP_MS = 100;
/** Their accounts are read in one query. */
const FEWEST_PER_STEP = 20;

const pause = (ms: number): Promise<void> => sleep(ms, undefined, { ref: false });

/** A socket that is busy with its own frames waits for the next round, or it would hold this one up. */
const isDue = ({ subscriptions, viewer, inTurn }: Connection): boolean =>
  subscriptions.size > 0 && isMember(viewer) && inTurn.activeCount === 0;

/** Runs every socket's subscriptions once a round, a few sockets at a time. Returns how to stop. */
export function startUpdateRounds(hub: Hub): () => void {
  let isStopped = false;

  async function update(connections: Connection[]): Promise<void> {
    await Promise.all(
      connections.filter(isDue).map((one) => one.inTurn(() => hub.update(one))),
    ).catch((err: unknown) =>
      hub.context.log.warn({ err }, 'Open screens were not brought up to date'),
    );
  }

  async function run(): Promise<void> {
    while (!isStopped) {
      const due = [...hub.all].filter(isDue);
      const perStep = Math.max(
        FEWEST_PER_STEP,
        Math.ceil((due.length * STEP_MS) / LONGEST_ROUND_MS),
      );
      const shortestRound = pause(SHORTEST_ROUND_MS);
      // One step at a time, so that on an overloaded server requests get a turn between two.
      for (const some of chunk(due, perStep)) await Promise.all([pause(STEP_MS), update(some)]);
      await shortestRound;
    }
  }

  void run();
  return () => void (isStopped = true);
}

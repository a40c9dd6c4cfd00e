import type { Connection } from './connection';
import type { Hub } from './hub';
import { isUpdatedInRounds } from './update-rounds';

const TICK_MS = 100;
const TICKS_PER_ROUND = 300;
const TICKS_PER_CATCH_UP = 20;

/**
 * Visits each socket once a round, a few on every tick. It drops dead ones and rereads the others'
 * accounts and threads, which bounds the harm of a lost event. Returns how to stop.
 */
export function startHeartbeat(hub: Hub): () => void {
  let round: Connection[] = [];
  let tick = 0;

  const timer = setInterval(() => {
    if (tick === 0) round = [...hub.all];
    for (const connection of round.splice(0, Math.ceil(round.length / (TICKS_PER_ROUND - tick)))) {
      if (!connection.answeredPing) {
        connection.socket.terminate();
        continue;
      }
      connection.answeredPing = false;
      connection.socket.ping();
      if (!isUpdatedInRounds(connection)) void hub.refresh(connection);
    }
    if (tick % TICKS_PER_CATCH_UP === 0) {
      hub.rooms
        .catchUp()
        .catch((err: unknown) => hub.context.log.warn({ err }, 'Threads were not checked'));
    }
    tick = (tick + 1) % TICKS_PER_ROUND;
  }, TICK_MS).unref();
  return () => clearInterval(timer);
}

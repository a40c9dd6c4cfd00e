import type { HangState } from '../contracts/hangs';
import type { Problem } from '../contracts/problems';
import { limits } from '../limits';

export interface HangTimeline {
  startAt: Date;
  cancelled: boolean;
  maxSize: number;
  headcount: number;
}

/** The state is never stored, so it is right whether or not any job has run. */
export function hangStateAt(hang: HangTimeline, now: Date): HangState {
  if (hang.cancelled) return 'cancelled';
  const sinceStart = now.getTime() - hang.startAt.getTime();
  if (sinceStart >= limits.hang.durationMs) return 'ended';
  if (sinceStart >= 0) return 'started';
  return hang.headcount >= hang.maxSize ? 'full' : 'open';
}

export const isLive = (state: HangState): state is 'open' | 'full' =>
  state === 'open' || state === 'full';

export const isOver = (state: HangState): state is 'cancelled' | 'ended' =>
  state === 'cancelled' || state === 'ended';

export const smallestSize = (headcount: number): number =>
  Math.max(headcount, limits.hang.size.min);

/** `createdAt` is for a hang that is being moved, so that it can't be put off for ever. */
export const latestStart = (now: Date, createdAt = now): Date =>
  new Date(
    Math.min(
      now.getTime() + limits.hang.latestStartMs,
      createdAt.getTime() + limits.hang.latestMovedStartMs,
    ),
  );

export function startProblem(
  startAt: Date,
  now: Date,
  createdAt = now,
): Extract<Problem, 'start_in_past' | 'start_too_far' | 'start_too_late'> | null {
  if (now.getTime() - startAt.getTime() > limits.hang.startGraceMs) return 'start_in_past';
  if (startAt > latestStart(now)) return 'start_too_far';
  return startAt > latestStart(now, createdAt) ? 'start_too_late' : null;
}

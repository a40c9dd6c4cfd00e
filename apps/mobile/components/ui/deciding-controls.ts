import type { RefObject } from 'react';
import type { View } from 'react-native';
import { size } from '@/theme';
import { isWithin } from './is-within';

export const GUARD_MS = 500;
/** After a smaller move, a finger aimed at the control still lands on it. */
const LEAST_MOVE = size.touch / 2;

interface DecidingControl {
  view: RefObject<View | null> | undefined;
  guard(): void;
  appearedAt: number;
  top?: number;
}

const controls = new Set<DecidingControl>();
let placeFreedAt = -Infinity;

/** Where layout puts a view, whatever is scrolled or sliding. A hidden view has no place. */
function topOf(view: DecidingControl['view']): number | undefined {
  // React Native's views have these properties of the DOM too.
  let node = view?.current as unknown as HTMLElement | null;
  if (!node?.offsetParent) return undefined;
  let top = 0;
  for (; node; node = node.offsetParent as HTMLElement | null) top += node.offsetTop;
  return top;
}

/** A control was tapped, moved or removed, so one that appears now may be taking its place. */
export function notePlaceFreed(): void {
  placeFreedAt = performance.now();
}

/** Calls `guard` whenever the control takes another's place, until the returned function is called. */
export function watchControl(view: DecidingControl['view'], guard: () => void): () => void {
  const control: DecidingControl = { view, guard, appearedAt: performance.now() };
  controls.add(control);
  if (isWithin(GUARD_MS, placeFreedAt)) guard();
  // A list places its rows after they mount, so the first measure waits for the frame.
  const frame = requestAnimationFrame(() => (control.top ??= topOf(view)));
  return () => {
    cancelAnimationFrame(frame);
    controls.delete(control);
  };
}

/** Screens, lists and sheets call this when their layout has changed. */
export function guardMovedControls(): void {
  const moved = [...controls].filter((control) => {
    const before = control.top;
    control.top = topOf(control.view);
    return before !== undefined && Math.abs((control.top ?? before) - before) >= LEAST_MOVE;
  });
  if (moved.length === 0) return;
  notePlaceFreed();
  const arrived = [...controls].filter(({ appearedAt }) => isWithin(GUARD_MS, appearedAt));
  for (const control of [...moved, ...arrived]) control.guard();
}

/** A sheet or toast has gone, and a second tap meant for it would land on what is there now. */
export function guardUncoveredControls(): void {
  for (const control of controls) if (control.view) control.guard();
}

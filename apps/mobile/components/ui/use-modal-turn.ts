import { useId, useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { isWithin } from './is-within';

/** iOS refuses a modal until the last one has gone, and tells an unmounted one nothing. */
const DISMISSAL_MS = Platform.OS === 'ios' ? 100 : 0;

const usePresented = create<string | undefined>(() => undefined);
const wanted = new Set<string>();
let dismissedAt = -Infinity;
let timer: ReturnType<typeof setTimeout> | undefined;

function presentNewest(): void {
  clearTimeout(timer);
  const newest = [...wanted].at(-1);
  if (newest === usePresented.getState()) return;
  if (usePresented.getState()) dismissedAt = performance.now();
  const mustWait = newest && isWithin(DISMISSAL_MS, dismissedAt);
  usePresented.setState(mustWait ? undefined : newest);
  if (mustWait) timer = setTimeout(() => usePresented.setState(newest), DISMISSAL_MS);
}

/**
 * Whether the caller may present its modal now. iOS refuses a second sibling, and the screen then
 * ignores taps. So the newest one is presented alone, and the one before returns when it closes.
 */
export function useModalTurn(isWanted: boolean): boolean {
  const id = useId();
  useLayoutEffect(() => {
    if (!isWanted) return;
    wanted.add(id);
    presentNewest();
    return () => {
      wanted.delete(id);
      presentNewest();
    };
  }, [id, isWanted]);
  return usePresented((presented) => presented === id);
}

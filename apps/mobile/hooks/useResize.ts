import type { HangCard } from '@crew-meetup/shared';
import { useRef, useState } from 'react';
import { api } from '@/services/api';
import { HANG_VIEWS, showHang } from '@/stores/hang-cache';
import { requireOnline } from './useOnline';
import { useWrite } from './useWrite';

/** A run of taps becomes one change, and so one line in the thread. */
const SETTLE_MS = 400;

/** The size follows the host's taps at once, and goes back if the server refuses it. */
export function useResize({ id, maxSize }: HangCard): { size: number; resize(size: number): void } {
  const [wanted, setWanted] = useState<number | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const lastSent = useRef<Promise<unknown>>(Promise.resolve());
  const change = useWrite(
    (size: number) => api.changeHang({ params: { id }, body: { maxSize: size } }),
    { onSuccess: showHang, refresh: HANG_VIEWS },
  );

  async function send(size: number): Promise<void> {
    await (lastSent.current = lastSent.current.then(() => change.run(size)));
    setWanted((latest) => (latest === size ? null : latest));
  }

  return {
    size: wanted ?? maxSize,
    resize(size) {
      if (!requireOnline()) return;
      setWanted(size);
      clearTimeout(timer.current);
      // It outlives the screen, so that going back straight away loses nothing.
      timer.current = setTimeout(() => void send(size), SETTLE_MS);
    },
  };
}

import type { HangCard } from '@crew-meetup/shared';
import { debounce } from 'es-toolkit/function/debounce';
import pLimit from 'p-limit';
import { useState } from 'react';
import { useHangWrite } from './hangs';
import { requireOnline } from './online';

/** A run of taps becomes one change, and so one line in the thread. */
const SETTLE_MS = 400;

interface Resizing {
  size: number;
  /** The server has yet to confirm `size`. */
  isSaving: boolean;
  resize(size: number): void;
}

/** The size follows the host's taps at once, and goes back if the server refuses it. */
export function useResize({ id, maxSize }: HangCard): Resizing {
  const [wanted, setWanted] = useState<number | null>(null);
  const { run } = useHangWrite((api, size: number) =>
    api.changeHang({ params: { id }, body: { maxSize: size } }),
  );
  // It outlives the screen, so that going back straight away loses nothing.
  const [send] = useState(() => {
    const inTurn = pLimit(1);
    return debounce(async (size: number) => {
      await inTurn(run, size);
      setWanted((latest) => (latest === size ? null : latest));
    }, SETTLE_MS);
  });

  return {
    size: wanted ?? maxSize,
    isSaving: wanted !== null,
    resize(size) {
      if (!requireOnline()) return;
      setWanted(size);
      send(size);
    },
  };
}

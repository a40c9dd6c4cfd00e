import { useEffect, useState } from 'react';
import { stopAll } from '@/lib/emitter';
import { serverNow } from '@/services/clock';
import { onResume } from '@/services/foreground';

/** The server's time, ticking. */
export function useNow(everyMs = 15_000): Date {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const tick = (): void => setNow(serverNow());
    const timer = setInterval(tick, everyMs);
    return stopAll(() => clearInterval(timer), onResume(tick));
  }, [everyMs]);
  return now;
}

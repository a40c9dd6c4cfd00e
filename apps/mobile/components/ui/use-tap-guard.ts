import { useEffect, useState } from 'react';

const GUARD_MS = 500;

/** What a control decides about: an id, or `true` where that never changes. */
export type Subject = string | number | boolean;

let lastTapAt = -Infinity;

export function noteTap(): void {
  lastTapAt = performance.now();
}

const followsTap = (): boolean => performance.now() - lastTapAt < GUARD_MS;

/** True for half a second after a tap brought the caller on screen, or its subject changed. */
export function useTapGuard(subject: Subject | undefined): boolean {
  const [guard, setGuard] = useState(() => ({
    subject,
    isOn: subject !== undefined && followsTap(),
  }));
  if (guard.subject !== subject) setGuard({ subject, isOn: subject !== undefined });
  useEffect(() => {
    if (!guard.isOn) return;
    const timer = setTimeout(() => setGuard({ ...guard, isOn: false }), GUARD_MS);
    return () => clearTimeout(timer);
  }, [guard]);
  return guard.isOn;
}

import { createContext, useEffect, useLayoutEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { GUARD_MS, watchControl } from './deciding-controls';

/** What a control decides about: an id, or `true` where that never changes. */
export type Subject = string | number | boolean;

/** The subject of each control inside that names none, as in a sheet's footer. */
export const DefaultSubject = createContext<Subject | undefined>(undefined);

/**
 * True for half a second after the caller took another control's place: its subject changed, it
 * appeared right after a tap or as another control went, or its `view` was moved or uncovered.
 */
export function useTapGuard(subject: Subject | undefined, view?: RefObject<View | null>): boolean {
  const decides = subject !== undefined;
  const [guard, setGuard] = useState({ subject, isOn: false });
  if (guard.subject !== subject) setGuard({ subject, isOn: decides });
  useLayoutEffect(() => {
    if (decides) return watchControl(view, () => setGuard((last) => ({ ...last, isOn: true })));
  }, [decides, view]);
  useEffect(() => {
    if (!guard.isOn) return;
    const timer = setTimeout(
      () => setGuard((last) => (last === guard ? { ...guard, isOn: false } : last)),
      GUARD_MS,
    );
    return () => clearTimeout(timer);
  }, [guard]);
  return guard.isOn;
}

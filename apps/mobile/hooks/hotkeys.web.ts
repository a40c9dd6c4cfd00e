import { useEffect, useEffectEvent } from 'react';
import type { Hotkeys } from './hotkeys';

export const HAS_HOTKEYS = true;

export function useHotkeys(hotkeys: Hotkeys, enabled = true): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const isTyping = (event.target as Element).matches('input, textarea');
    const handle = hotkeys[event.key.toLowerCase()];
    if (!enabled || !handle || isTyping || event.ctrlKey || event.metaKey || event.altKey) return;
    event.preventDefault();
    // A key that is held down may move a photo, but mustn't decide one applicant after another.
    if (!event.repeat || event.key.startsWith('Arrow')) handle();
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => onKey(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);
}

import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import type { Hotkeys } from './hotkeys';

export const HAS_HOTKEYS = true;

/**
 * What the key would type on a US keyboard, where the layout can't say: on a Russian one for
 * letters, on a French one for digits. A Latin letter is always itself, wherever it sits.
 */
function nameByPosition({ key, code }: KeyboardEvent): string {
  const pattern = /[ -~\p{Script=Latin}]/u.test(key) ? /^Digit(.)$/ : /^(?:Digit|Key)(.)$/;
  return pattern.exec(code)?.[1]?.toLowerCase() ?? '';
}

/** They work only while their screen is in front. */
export function useHotkeys(hotkeys: Hotkeys, enabled = true): void {
  const isActive = useIsFocused() && enabled;
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const isTyping = (event.target as Element).matches('input, textarea');
    if (!isActive || isTyping || event.ctrlKey || event.metaKey || event.altKey) return;
    const handle = hotkeys[event.key.toLowerCase()] ?? hotkeys[nameByPosition(event)];
    if (!handle) return;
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

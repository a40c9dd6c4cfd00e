import { AppState } from 'react-native';
import type { Unsubscribe } from '@/lib/emitter';

export const isInForeground = (): boolean => AppState.currentState !== 'background';

/** iOS is only `inactive` behind a dialog or Control Centre, which isn't worth a reconnect. */
export function onResume(listener: () => void): Unsubscribe {
  let wasAway = !isInForeground();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'background') wasAway = true;
    if (state !== 'active' || !wasAway) return;
    wasAway = false;
    listener();
  });
  return () => subscription.remove();
}

import type { Place } from '@/lib/place';
import { checkPlace, usePlaceStore } from '@/stores/presence';

const actions = {
  /** Shows the system's permission dialog, where it still can be shown. */
  askPermission: (): Promise<void> => checkPlace({ ask: true }),
  recheck: (): Promise<void> => checkPlace(),
};

/** Where the device is, as far as anything outside the location service ever knows. */
export function usePlace(): Place & typeof actions {
  return { ...usePlaceStore((store) => store.place), ...actions };
}

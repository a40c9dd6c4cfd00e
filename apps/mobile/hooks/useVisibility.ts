import { currentAirport } from '@/stores/presence';
import { goInvisible, goVisible, useVisibilityStore } from '@/stores/visibility';
import { useMe } from './useMe';
import { useWrite } from './useWrite';

interface Visibility {
  visible: boolean;
  /** False until the member's first choice. */
  chosen: boolean;
  /** Invisible on this device, but others may see the member until the server hears of it. */
  hideQueued: boolean;
  /** Going visible, which counts only once the server agrees. */
  isPending: boolean;
  setVisible(visible: boolean): void;
}

export function useVisibility(): Visibility {
  const me = useMe();
  const hideQueued = useVisibilityStore((store) => store.hideQueued);
  const appear = useWrite(() => goVisible(currentAirport()));
  return {
    visible: me.visible && !hideQueued,
    chosen: me.visibilityChosen || hideQueued,
    hideQueued: hideQueued && me.visible,
    isPending: appear.isPending,
    setVisible: (visible) => void (visible ? appear.run() : goInvisible()),
  };
}

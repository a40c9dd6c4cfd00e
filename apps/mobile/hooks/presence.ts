import { useStore } from 'zustand';
import type { Place } from '@/lib/place';
import { useAccount, useMe } from './account';
import { useAccountSwitch, type AccountSwitch } from './account-switch';
import { useWrite } from './write';

interface PlaceActions {
  /** Shows the system's permission dialog, where it still can be shown. */
  askPermission(): Promise<void>;
  recheck(): Promise<void>;
}

/** Where the device is, as far as anything outside the location service ever knows. */
export function usePlace(): Place & PlaceActions {
  const { presence } = useAccount();
  return {
    ...useStore(presence.state).place,
    askPermission: () => presence.checkPlace({ ask: true }),
    recheck: () => presence.checkPlace(),
  };
}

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
  const { presence } = useAccount();
  const me = useMe();
  const hideQueued = useStore(presence.choice).hideQueued;
  const appear = useWrite(() => presence.goVisible(presence.currentAirport()));
  return {
    visible: me.visible && !hideQueued,
    chosen: me.visibilityChosen || hideQueued,
    hideQueued: hideQueued && me.visible,
    isPending: appear.isPending,
    setVisible: (visible) => void (visible ? appear.run() : presence.goInvisible()),
  };
}

export function useVisibilityDefault(): AccountSwitch {
  const { api } = useAccount();
  return useAccountSwitch(useMe().visibleByDefault, (visibleByDefault) =>
    api.setVisibility({ body: { visibleByDefault } }),
  );
}

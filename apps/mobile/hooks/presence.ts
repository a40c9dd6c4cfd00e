import { useStore } from 'zustand';
import type { Place } from '@/lib/place';
import { keys } from '@/lib/query-keys';
import type { VisibilityStatus } from '@/sync/presence/state';
import { useAccount, useMe } from './account';
import { useAccountSwitch, type AccountSwitch } from './account-switch';
import { requireOnline } from './online';
import { useWrite, type Write } from './write';

interface PlaceActions {
  /** Why the server hasn't been told. */
  error: unknown;
  /** Shows the system's permission dialog, where it still can be shown. */
  askPermission(): Promise<void>;
  recheck(): Promise<void>;
}

/** Where the device is, as far as anything outside the location service ever knows. */
export function usePlace(): Place & PlaceActions {
  const { presence, refresh } = useAccount();
  return {
    ...useStore(presence.state, ({ place }) => place),
    error: useStore(presence.state, ({ error }) => error),
    askPermission: () => presence.checkPlace({ ask: true }),
    recheck: () => presence.checkPlace().then(() => refresh(keys.airport)),
  };
}

interface VisibilityChoice {
  status: VisibilityStatus;
  /** What the member last chose, confirmed or not. */
  visible: boolean;
  /** The choice hasn't reached the server, and is being tried again. */
  isRetrying: boolean;
  /** With the default off each airport starts invisible, so away from one there is no choice. */
  canShow: boolean;
  setVisible(visible: boolean): void;
}

export function useVisibility(): VisibilityChoice {
  const { presence } = useAccount();
  const { visibleByDefault, visibilityChosen } = useMe();
  const { status, place, error } = useStore(presence.state);
  return {
    status,
    visible: status === 'visible' || status === 'showing',
    isRetrying: error !== null,
    canShow: place.airport !== null || visibleByDefault || !visibilityChosen,
    setVisible(visible) {
      if (!visible) presence.goInvisible();
      else if (requireOnline()) presence.goVisible();
    },
  };
}

/** A new member is invisible already, so this first choice is an ordinary write. */
export function useStayInvisible(): Write<void, unknown> {
  const { api, setMe } = useAccount();
  return useWrite(() => api.setVisibility({ body: { visible: false } }), { onSuccess: setMe });
}

/** Turning it on is a tap on Visible. */
export function useVisibilityDefault(): AccountSwitch {
  const { api, presence } = useAccount();
  const { visibleByDefault, presenceRevision } = useMe();
  const { status } = useVisibility();
  const stored = useAccountSwitch(visibleByDefault, (on) =>
    api.setVisibility({
      body: { visibleByDefault: on, ifRevision: on ? presenceRevision : undefined },
    }),
  );
  return {
    ...stored,
    onChange(on) {
      if (status === 'showing') return;
      if (!on || status === 'visible') stored.onChange(on);
      else if (requireOnline()) presence.goVisible({ byDefault: true });
    },
  };
}

import { limits } from '@crew-meetup/shared';
import { createStore, type StoreApi } from 'zustand';
import { stopAll, type Unsubscribe } from '@/lib/emitter';
import type { Place } from '@/lib/place';
import { keys } from '@/lib/query-keys';
import type { AccountServices } from './account-services';
import { findPlace } from './presence-place-finder';
import { createVisibility, type VisibilityWrites } from './presence-visibility';

const LAST_SEEN = 'lastSeen';
const RECHECK_WHEN_UNSURE_MS = 20_000;
const CHECKING: Place = { state: 'checking', airport: null };

export interface Presence extends VisibilityWrites {
  state: StoreApi<{ place: Place }>;
  currentAirport(): string | null;
  checkPlace(options?: { ask: boolean }): Promise<void>;
  start(): Unsubscribe;
}

export function createPresence(services: AccountServices): Presence {
  const { api, socket, storage, refresh } = services;
  const { isOnline, isInForeground, onResume, onOnlineChange } = services.device;
  const visibility = createVisibility(services);
  const { isVisible, sendQueuedHide } = visibility;
  const state = createStore<{ place: Place }>(() => ({ place: CHECKING }));

  const currentAirport = (): string | null => state.getState().place.airport;

  /** The last good fix stands for as long as the server would believe it. */
  function recentPlace(): Place | undefined {
    const seen = storage.read<{ airport: string; at: number }>(LAST_SEEN);
    return seen && Date.now() - seen.at < limits.presence.lifetimeMs
      ? { state: 'at_airport', airport: seen.airport }
      : undefined;
  }

  const watchAirport = (): void =>
    void socket.send({ type: 'watch_airport', airportIata: currentAirport() });

  function show(place: Place): void {
    const before = state.getState().place;
    if (place.state === before.state && place.airport === before.airport) return;
    state.setState({ place });
    if (place.airport === before.airport) return;
    watchAirport();
    // Whether a hang can be joined depends on the airport.
    void refresh(keys.hangs);
  }

  let isCleared = false;

  /** An invisible member sends nothing. What fails is sent again by the next check. */
  async function tellServer(airport: string | null): Promise<void> {
    if (!isVisible() || !isOnline() || (airport === null && isCleared)) return;
    isCleared = false;
    if (airport === null) {
      await api.clearPresence();
      isCleared = true;
      void refresh(keys.me);
    } else {
      const { visible } = await api.reportPresence({ body: { airportIata: airport } });
      void refresh(keys.airport, keys.hangs, ...(visible ? [] : [keys.me]));
    }
  }

  let latestCheck = 0;

  /** With `ask`, the system's permission dialog may be shown. */
  async function checkPlace({ ask = false } = {}): Promise<void> {
    const check = (latestCheck += 1);
    void sendQueuedHide();
    // After a flight, the airport from before it must not stand while the new fix is awaited.
    if (currentAirport() && !recentPlace()) show(CHECKING);
    const place = await findPlace(ask);
    if (check !== latestCheck) return;
    if (place.state === 'unsure') return show(recentPlace() ?? place);

    const { airport } = place;
    storage.write(LAST_SEEN, airport ? { airport, at: Date.now() } : undefined);
    if (airport === null) show(place);
    // The server hears first, since it answers a visible member's Home from their presence.
    await tellServer(airport).catch(() => undefined);
    if (check === latestCheck) show(place);
  }

  /** For a verified member, for as long as the app is open. */
  function start(): Unsubscribe {
    const check = (): void => void (isInForeground() && checkPlace());
    const timers = [
      setInterval(check, limits.presence.checkEveryMs),
      setInterval(() => {
        if (state.getState().place.state === 'unsure') check();
        else void (isOnline() && sendQueuedHide());
      }, RECHECK_WHEN_UNSURE_MS),
    ];
    isCleared = false;
    show(recentPlace() ?? CHECKING);
    void checkPlace();

    return stopAll(
      onResume(check),
      onOnlineChange((online) => online && void checkPlace()),
      socket.onOpenChange((isOpen) => isOpen && watchAirport()),
      () => {
        timers.forEach(clearInterval);
        latestCheck += 1;
        state.setState({ place: CHECKING });
      },
    );
  }

  return { ...visibility, state, currentAirport, checkPlace, start };
}

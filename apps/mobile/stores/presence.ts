import { limits } from '@crew-meetup/shared';
import { create } from 'zustand';
import { stopAll, type Unsubscribe } from '@/lib/emitter';
import type { Place } from '@/lib/place';
import { keys } from '@/lib/query-keys';
import { accountStorage } from '@/services/account-storage';
import { api } from '@/services/api';
import { isInForeground, onResume } from '@/services/foreground';
import { socket } from '@/services/socket';
import { isOnline, onReconnect } from './connectivity';
import { findPlace } from './place-finder';
import { refresh } from './query-client';
import { isVisible, sendQueuedHide } from './visibility';

const LAST_SEEN = 'lastSeen';
const RECHECK_WHEN_UNSURE_MS = 20_000;
const CHECKING: Place = { state: 'checking', airport: null };

export const usePlaceStore = create<{ place: Place }>(() => ({ place: CHECKING }));

export const currentAirport = (): string | null => usePlaceStore.getState().place.airport;

/** The last good fix stands for as long as the server would believe it. */
function recentPlace(): Place | undefined {
  const seen = accountStorage.read<{ airport: string; at: number }>(LAST_SEEN);
  return seen && Date.now() - seen.at < limits.presence.lifetimeMs
    ? { state: 'at_airport', airport: seen.airport }
    : undefined;
}

const watchAirport = (): void =>
  void socket.send({ type: 'watch_airport', airportIata: currentAirport() });

function show(place: Place): void {
  const before = usePlaceStore.getState().place;
  if (place.state === before.state && place.airport === before.airport) return;
  usePlaceStore.setState({ place });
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
export async function checkPlace({ ask = false } = {}): Promise<void> {
  const check = (latestCheck += 1);
  void sendQueuedHide();
  // After a flight, the airport from before it must not stand while the new fix is awaited.
  if (currentAirport() && !recentPlace()) show(CHECKING);
  const place = await findPlace(ask);
  if (check !== latestCheck) return;
  if (place.state === 'unsure') return show(recentPlace() ?? place);

  const { airport } = place;
  accountStorage.write(LAST_SEEN, airport ? { airport, at: Date.now() } : undefined);
  if (airport === null) show(place);
  // The server hears first, since it answers a visible member's Home from their presence.
  await tellServer(airport).catch(() => undefined);
  if (check === latestCheck) show(place);
}

/** For a verified member, for as long as the app is open. */
export function startPresence(): Unsubscribe {
  const check = (): void => void (isInForeground() && checkPlace());
  const timers = [
    setInterval(check, limits.presence.checkEveryMs),
    setInterval(() => {
      if (usePlaceStore.getState().place.state === 'unsure') check();
      else void (isOnline() && sendQueuedHide());
    }, RECHECK_WHEN_UNSURE_MS),
  ];
  isCleared = false;
  show(recentPlace() ?? CHECKING);
  void checkPlace();

  return stopAll(
    onResume(check),
    onReconnect(() => void checkPlace()),
    socket.onOpenChange((isOpen) => isOpen && watchAirport()),
    () => {
      timers.forEach(clearInterval);
      latestCheck += 1;
      usePlaceStore.setState({ place: CHECKING });
    },
  );
}

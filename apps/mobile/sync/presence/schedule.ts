import { limits } from '@crew-meetup/shared';
import { stopAll, type Unsubscribe } from '@/lib/emitter';
import { Failure } from '@/lib/failure';
import { keys } from '@/lib/query-keys';
import type { AccountServices } from '../account-services';
import type { PresenceMachine } from './machine';

const RECHECK_WHEN_UNSURE_MS = 20_000;
const FIRST_RETRY_MS = 1000;
const SLOWEST_RETRY_MS = 8000;

function keepChecking(
  { state, checkPlace, reconcile }: PresenceMachine,
  { device, onMeChange }: AccountServices,
): Unsubscribe {
  const check = (): void => void (device.isInForeground() && checkPlace());
  const checkIfUnsure = (): void => void (state.getState().place.state === 'unsure' && check());
  const timers = [
    setInterval(check, limits.presence.checkEveryMs),
    setInterval(checkIfUnsure, RECHECK_WHEN_UNSURE_MS),
  ];
  void checkPlace();
  return stopAll(
    device.onResume(check),
    device.onOnlineChange(reconcile),
    onMeChange(reconcile),
    // The first answer also brings the server's time, by which a fix may be recent after all.
    onMeChange(checkIfUnsure),
    () => timers.forEach(clearInterval),
  );
}

function keepRetrying({ state, reconcile }: PresenceMachine): Unsubscribe {
  let pauseMs = FIRST_RETRY_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const stopListening = state.subscribe(({ error }, before) => {
    if (error === before.error) return;
    clearTimeout(timer);
    if (!error) return void (pauseMs = FIRST_RETRY_MS);
    const askedSeconds = error instanceof Failure ? error.detail?.retryAfterSeconds : undefined;
    timer = setTimeout(reconcile, askedSeconds ? askedSeconds * 1000 : pauseMs);
    pauseMs = Math.min(2 * pauseMs, SLOWEST_RETRY_MS);
  });
  return stopAll(stopListening, () => clearTimeout(timer));
}

function followAirport(
  { state, currentAirport }: PresenceMachine,
  { socket, refresh, currentMe, onMeChange }: AccountServices,
): Unsubscribe {
  let revision = currentMe()?.presenceRevision;
  const watch = (): void =>
    void socket.send({ type: 'watch_airport', airportIata: currentAirport() });
  return stopAll(
    socket.onOpenChange((isOpen) => isOpen && watch()),
    state.subscribe(({ place }, before) => {
      if (place.airport === before.place.airport) return;
      watch();
      // Whether a hang can be joined depends on the airport.
      void refresh(keys.hangs);
    }),
    onMeChange(() => {
      if (revision === currentMe()?.presenceRevision) return;
      revision = currentMe()?.presenceRevision;
      // The server answers a visible member from where it lists them.
      void refresh(keys.airport, keys.hangs);
    }),
  );
}

/** Runs the machine for a verified member, for as long as the app is open. */
export const runPresence = (machine: PresenceMachine, services: AccountServices): Unsubscribe =>
  stopAll(followAirport(machine, services), keepRetrying(machine), keepChecking(machine, services));

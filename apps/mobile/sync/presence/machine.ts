import type { Visibility } from '@crew-meetup/shared';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { failureKind } from '@/lib/failure';
import type { Place, Reading } from '@/lib/place';
import type { Api } from '@/services/api';
import type { AccountServices } from '../account-services';
import {
  afterAnswer,
  afterReading,
  afterTime,
  CHECKING,
  nextRequest,
  placeOf,
  statusOf,
  type PresenceRequest,
  type PresenceState,
  type Show,
  type VisibilityStatus,
} from './state';

const STAY = 'lastSeen';
const LEFT_AT = 'leftAt';

/** What the screens say. */
export interface PresenceView {
  place: Place;
  status: VisibilityStatus;
  /** Why the last request failed, while there is still something to send. */
  error: unknown;
}

export interface PresenceMachine {
  state: StoreApi<PresenceView>;
  currentAirport(): string | null;
  /** With `ask`, the system's permission dialog may be shown. */
  checkPlace(options?: { ask: boolean }): Promise<void>;
  goVisible(options?: Pick<Show, 'byDefault'>): void;
  /** Stops heartbeats at once, online or not, and is sent until the server confirms it. */
  goInvisible(): void;
  /** For when the time, the connection or the account has changed. Sends what is due. */
  reconcile(): void;
}

export interface PresencePorts {
  findPlace(ask: boolean): Promise<Reading>;
  /** A tap on Visible came to nothing. `error` is null where a later change overtook it. */
  onShowFailed(error: unknown): void;
}

function send(api: Api, request: PresenceRequest, confirmed: Visibility): Promise<Visibility> {
  switch (request.kind) {
    case 'hide':
      return api.setVisibility({ body: { visible: false } });
    case 'show': {
      const { airport, byDefault: visibleByDefault, ifRevision } = request;
      return api.setVisibility({
        body: { visible: true, visibleByDefault, airportIata: airport ?? undefined, ifRevision },
      });
    }
    case 'leave':
      return api.clearPresence().then(({ ok, ...visibility }) => visibility);
    case 'report':
      return api.reportPresence({
        body: { airportIata: request.airport, ifRevision: confirmed.presenceRevision },
      });
  }
}

/** Holds the state, keeps what must outlive a restart, and sends its requests. It has no timers. */
export function createPresenceMachine(
  { accountId, api, storage, device, unsentHides, currentMe, setMe }: AccountServices,
  { findPlace, onShowFailed }: PresencePorts,
): PresenceMachine {
  let state: PresenceState = {
    // A tap on Visible that a restart interrupted is undone too.
    choice: unsentHides.has(accountId) ? { kind: 'hide' } : null,
    reading: CHECKING,
    stay: storage.read(STAY) ?? null,
    leftAt: storage.read(LEFT_AT) ?? null,
    unreported: null,
    error: null,
  };
  const view = createStore<PresenceView>(() => ({
    place: CHECKING,
    // Until it starts, the account is not a member's, and so is not listed.
    status: state.choice ? 'hiding' : 'invisible',
    error: null,
  }));
  let underWay: PresenceRequest | null = null;

  function store(changed: PresenceState): void {
    const before = state;
    state = afterTime(changed, Date.now());
    if (state.choice !== changed.choice) onShowFailed(state.error);
    const me = currentMe();
    if (!me) return;
    if (!nextRequest(state, me)) state = { ...state, leftAt: null, error: null };

    if (!before.choice !== !state.choice) unsentHides.set(accountId, state.choice !== null);
    storage.write(STAY, state.stay ?? undefined);
    storage.write(LEFT_AT, state.leftAt ?? undefined);
    const place = placeOf(state, me, device.isOnline());
    view.setState((shown) => ({
      place: shallow(place, shown.place) ? shown.place : place,
      status: statusOf(state, me),
      error: state.error,
    }));
  }

  function moveTo(changed: PresenceState): void {
    store(changed);
    const me = currentMe();
    const request = me && nextRequest(state, me);
    // One at a time, but going invisible never waits behind a request that hangs.
    const isFree = !underWay || (request?.kind === 'hide' && underWay.kind !== 'hide');
    if (request && isFree && device.isOnline()) void exchange(request, me);
  }

  async function exchange(request: PresenceRequest, asked: Visibility): Promise<void> {
    underWay = request;
    const [outcome] = await Promise.allSettled([send(api, request, asked)]);
    const me = currentMe();
    if (underWay !== request || !me) return;
    const isLatestShow = request.kind === 'show' && request === state.choice;

    if (outcome.status === 'fulfilled') {
      const answer = outcome.value;
      // A slow answer must not replace news of a later change on another device.
      const isLatest =
        me.presenceRevision <= Math.max(asked.presenceRevision, answer.presenceRevision);
      if (isLatest) setMe({ ...me, ...answer });
      underWay = null;
      if (isLatestShow && !answer.visible) onShowFailed(null);
      return moveTo(afterAnswer(state, request, answer));
    }

    underWay = null;
    const error: unknown = outcome.reason;
    if (isLatestShow && failureKind(error) === 'refused') {
      onShowFailed(error);
      goInvisible();
    } else if (failureKind(error) !== 'abandoned') {
      store({ ...state, error });
    }
  }

  const currentAirport = (): string | null => view.getState().place.airport;
  const reconcile = (): void => moveTo(state);
  const goInvisible = (): void => moveTo({ ...state, choice: { kind: 'hide' }, error: null });

  function goVisible({ byDefault }: Pick<Show, 'byDefault'> = {}): void {
    const ifRevision = currentMe()?.presenceRevision ?? 0;
    const airport = currentAirport();
    const choice: Show = { kind: 'show', airport, byDefault, ifRevision, at: Date.now() };
    moveTo({ ...state, choice, error: null });
  }

  let [checksBegun, latestRead] = [0, 0];

  async function checkPlace({ ask = false } = {}): Promise<void> {
    const check = (checksBegun += 1);
    // After a flight, the airport from before it must not stand while the new fix is awaited.
    reconcile();
    const reading = await findPlace(ask);
    const me = currentMe();
    if (check < latestRead || !me) return;
    latestRead = check;
    moveTo(afterReading(state, reading, me, Date.now()));
  }

  return { state: view, currentAirport, checkPlace, goVisible, goInvisible, reconcile };
}

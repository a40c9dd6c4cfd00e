import * as airports from '@crew-meetup/shared/airports';
import { readingOf } from '@/lib/place';
import { createApi } from '@/services/api';
import { createPresenceMachine } from '@/sync/presence/machine';
import { createUnsentHides } from '@/sync/presence/unsent-hides';

export const FIXES = {
  LHR: { latitude: 51.4712, longitude: -0.4602, accuracyM: 30 },
  JFK: { latitude: 40.6413, longitude: -73.7781, accuracyM: 30 },
  town: { latitude: 51.5079, longitude: -0.1281, accuracyM: 30 },
  roughlyLHR: { latitude: 51.4887, longitude: -0.4602, accuracyM: 5000 },
  roughlyBoston: { latitude: 42.3601, longitude: -71.0589, accuracyM: 5000 },
  locationOff: null,
};

/** The app's own presence code, with a disk and keychain in memory. `send` is its network. */
export function createPhone(send) {
  const [disk, keychain] = [new Map(), new Map()];
  const storage = { read: (name) => disk.get(name), write: (name, value) => disk.set(name, value) };
  const vault = {
    read: async (key) => keychain.get(key) ?? null,
    write: async (key, value) => keychain.set(key, value),
    remove: async (key) => keychain.delete(key),
  };
  const device = { isOnline: () => phone.isOnline };
  let app, account, token, unsentHides, sendUnsentHides;

  const apiFor = (token, { signal }) =>
    createApi({ address: '', token, ended: signal, send: (request) => send(phone, request) });
  const findPlace = async () =>
    FIXES[phone.fix]
      ? readingOf({ ...FIXES[phone.fix], takenAt: Date.now() }, airports, [Date.now()])
      : { state: 'denied', airport: null };

  function openAccount() {
    account = new AbortController();
    const services = {
      ...{ storage, device, unsentHides, accountId: disk.get('me').id },
      api: apiFor(token, account),
      currentMe: () => disk.get('me'),
      setMe: phone.hear,
    };
    phone.presence = createPresenceMachine(services, { findPlace, onShowFailed() {} });
    return phone.presence.checkPlace();
  }

  const phone = {
    fix: 'locationOff',
    isOnline: true,
    /** Undefined while signed out. */
    presence: undefined,
    says: () => phone.presence?.state.getState(),
    me: () => disk.get('me'),
    hear(me) {
      disk.set('me', me);
      phone.presence.reconcile();
    },
    /** What the app's timers do. */
    retry() {
      sendUnsentHides();
      phone.presence?.reconcile();
    },
    async restart() {
      [app, account].forEach((running) => running?.abort());
      const run = (app = new AbortController());
      const onOnlineChange = (listener) => ((sendUnsentHides = listener), () => undefined);
      unsentHides = createUnsentHides({
        vault,
        device: { ...device, onOnlineChange },
        apiFor: (token) => apiFor(token, run),
      });
      unsentHides.start()();
      await unsentHides.restore();
      if (token) await openAccount();
    },
    signIn(newToken, me) {
      token = newToken;
      disk.set('me', me);
      return openAccount();
    },
    signOut() {
      void unsentHides.signOut({ token, accountId: disk.get('me').id });
      account.abort();
      disk.clear();
      token = phone.presence = undefined;
    },
  };
  return phone;
}

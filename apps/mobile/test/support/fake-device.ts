import { Platform } from 'react-native';

export const positions = {
  LHR: { latitude: 51.4712, longitude: -0.4602 },
  JFK: { latitude: 40.6413, longitude: -73.7781 },
  centralLondon: { latitude: 51.5079, longitude: -0.1281 },
};

const fresh = () => ({
  permission: 'granted',
  /** What the member answers the system's dialog with. */
  answer: 'granted',
  isLocationOn: true,
  isPrecise: true,
  position: positions.LHR,
  accuracy: 30,
  fixAgeMs: 0,
  keychain: new Map(),
});

/** The phone's location and keychain. Assign to its fields. */
export const fakeDevice = { ...fresh(), reset: () => Object.assign(fakeDevice, fresh()) };

const permission = () => ({
  status: fakeDevice.permission,
  ...(Platform.OS === 'ios'
    ? { ios: { accuracy: fakeDevice.isPrecise ? 'full' : 'reduced' } }
    : { android: { accuracy: fakeDevice.isPrecise ? 'fine' : 'coarse' } }),
});

export const location = {
  Accuracy: { Balanced: 3, High: 4 },
  PermissionStatus: { GRANTED: 'granted', DENIED: 'denied', UNDETERMINED: 'undetermined' },
  hasServicesEnabledAsync: async () => fakeDevice.isLocationOn,
  getForegroundPermissionsAsync: async () => permission(),
  async requestForegroundPermissionsAsync() {
    fakeDevice.permission = fakeDevice.answer;
    return permission();
  },
  getCurrentPositionAsync: async () => ({
    coords: { ...fakeDevice.position, accuracy: fakeDevice.accuracy },
    timestamp: Date.now() - fakeDevice.fixAgeMs,
  }),
};

export const secureStore = {
  getItemAsync: async (key) => fakeDevice.keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void fakeDevice.keychain.set(key, value),
  deleteItemAsync: async (key) => void fakeDevice.keychain.delete(key),
};

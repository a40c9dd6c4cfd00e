jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The app's bundle leaves this out too: see metro.config.js.
jest.mock('react-native-reanimated', () => ({}));

// Nothing is laid out under jest, so FlashList is told that it fills a phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(64),
  };
});

process.env.EXPO_PUBLIC_API_URL = 'https://crew.test';
jest.mock('@/services/http', () => ({
  ...jest.requireActual('@/services/http'),
  sendHttp: require('../support/fake-server').sendHttp,
}));
jest.mock('@/services/socket-link', () => require('../support/fake-socket'));
jest.mock('expo-location', () => require('../support/fake-device').location);
jest.mock('expo-secure-store', () => require('../support/fake-device').secureStore);
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));
jest.mock('@bugsnag/expo', () => ({ start: jest.fn(), notify: jest.fn(), isStarted: () => false }));
jest.mock('expo-image-picker', () => require('../support/fake-camera').imagePicker);
jest.mock('expo-image-manipulator', () => require('../support/fake-camera').imageManipulator);
jest.mock('expo-file-system', () => require('../support/fake-camera').fileSystem);

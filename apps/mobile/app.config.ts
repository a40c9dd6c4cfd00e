import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const APP_ID = 'app.crewmeetup';

/** Up to Android 9, expo-image-picker opens the camera only with the storage permission. */
const withStorageUpToAndroid9: ConfigPlugin = (config) =>
  withAndroidManifest(config, (android) => {
    for (const { $: entry } of android.modResults.manifest['uses-permission'] ?? []) {
      if (entry['android:name'] !== 'android.permission.WRITE_EXTERNAL_STORAGE') continue;
      Object.assign(entry, {
        'android:maxSdkVersion': '28',
        'tools:replace': 'android:maxSdkVersion',
      });
    }
    return android;
  });

const config: ExpoConfig = {
  name: 'Crew Meetup',
  slug: 'crew-meetup',
  scheme: 'crewmeetup',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    // A backup would copy badge photos and cached hangs off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#7132F5',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  // The router strips this prefix from any path, so no route's name may start with "app".
  experiments: { typedRoutes: true, baseUrl: '/app' },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Crew Meetup uses the camera for two photos of your crew badge. Only our reviewers see them.',
        photosPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Crew Meetup works out which airport you are at. Your exact position never leaves this phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#0E0D12' },
      },
    ],
    'expo-localization',
  ],
};

export default withStorageUpToAndroid9(config);

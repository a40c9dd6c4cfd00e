import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

import { ink } from './constants/brand.json';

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
  version: '0.2.0',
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
      backgroundColor: ink,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  // The router strips this prefix from any path, so no route's name may start with "app".
  experiments: { typedRoutes: true, baseUrl: '/app' },
  plugins: [
    // Built with the iOS 27 SDK, an app without the scene life cycle stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-router', { sitemap: false }],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Crew Meetup uses the camera for two photos of your crew badge. Only our reviewers see them.',
        // App Store Connect refuses an app that links Photos or Core Motion without a purpose string.
        photosPermission: 'Crew Meetup never opens your photo library. It only uses the camera.',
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
        motionUsagePermission: 'Crew Meetup never reads your motion or fitness activity.',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: ink,
      },
    ],
    'expo-localization',
  ],
};

export default withStorageUpToAndroid9(config);

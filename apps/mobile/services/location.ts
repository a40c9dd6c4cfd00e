import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { Fix } from '@/lib/place';

export type LocationAccess = 'granted' | 'not_asked' | 'denied';

const FIX_TIMEOUT_MS = 15_000;

/** With `ask`, the system's dialog is shown where it still can be. */
export async function readLocationPermission(ask: boolean): Promise<LocationAccess> {
  const { status } = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (status === Location.PermissionStatus.UNDETERMINED) return 'not_asked';
  // Location switched off for the whole phone has the same remedy: Settings.
  return status === Location.PermissionStatus.GRANTED && (await Location.hasServicesEnabledAsync())
    ? 'granted'
    : 'denied';
}

const options = {
  // Below High, Android leaves GPS off, and finds nothing on a phone without network location.
  accuracy: Platform.OS === 'android' ? Location.Accuracy.High : Location.Accuracy.Balanced,
  mayShowUserSettingsDialog: false,
  // For browsers, where expo-location otherwise accepts a fix of any age.
  maximumAge: 0,
};

/** Null when the device can't tell in time. */
export async function currentFix(): Promise<Fix | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const position = await Promise.race([
    Location.getCurrentPositionAsync(options).catch(() => null),
    new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS))),
  ]);
  clearTimeout(timer);
  if (!position) return null;
  const { latitude, longitude, accuracy } = position.coords;
  return { latitude, longitude, accuracyM: accuracy, takenAt: position.timestamp };
}

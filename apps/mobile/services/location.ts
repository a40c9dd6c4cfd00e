import { openSettings, sendIntent } from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { Fix, LocationGrant } from '@/lib/place';

const FIX_TIMEOUT_MS = 15_000;

/** With `ask`, the system's dialog is shown where it still can be. */
export async function readLocationGrant(ask: boolean): Promise<LocationGrant> {
  const { status, ios, android } = await (ask
    ? Location.requestForegroundPermissionsAsync()
    : Location.getForegroundPermissionsAsync());
  if (status === Location.PermissionStatus.UNDETERMINED) return 'not_asked';
  if (status !== Location.PermissionStatus.GRANTED) return 'denied';
  if (!(await Location.hasServicesEnabledAsync())) return 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

/** Leads to wherever the phone lets the member turn precise location on. */
export async function openLocationSettings(): Promise<void> {
  if (Platform.OS !== 'android') return openSettings();
  // The app's own page has no switch for the whole phone.
  if (!(await Location.hasServicesEnabledAsync())) {
    return sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
  }
  // Android reports a lapsed "Only this time" as a refusal, though it would ask again.
  if ((await readLocationGrant(true)) !== 'granted') return openSettings();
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

import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type AppearanceName = (typeof APPEARANCES)[number];

// It belongs to the device, so it outlives a sign-out.
const STORAGE_KEY = 'appearance/v1';

/** Null until the device's storage has answered. */
export const useAppearance = create<AppearanceName | null>(() => null);

export async function loadAppearance(): Promise<void> {
  const stored = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null);
  useAppearance.setState(APPEARANCES.find((name) => name === stored) ?? 'system');
}

export function chooseAppearance(name: AppearanceName): Promise<void> {
  useAppearance.setState(name);
  return AsyncStorage.setItem(STORAGE_KEY, name);
}

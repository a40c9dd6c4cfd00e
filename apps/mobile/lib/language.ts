import { getLocales } from 'expo-localization';

export const preferredLanguages = (): string[] =>
  getLocales().flatMap(({ languageCode }) => languageCode ?? []);

import { getLocales } from 'expo-localization';

export const preferredLanguages = (): string[] =>
  getLocales().flatMap(({ languageCode }) => languageCode ?? []);

/** The strings that the app starts with. On a phone, that is all of them. */
export { en as firstStrings } from '@/locales/en';

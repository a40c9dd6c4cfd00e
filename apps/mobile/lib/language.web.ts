import { common } from '@/locales/en/common';
import { errors } from '@/locales/en/errors';
import { notices } from '@/locales/en/notices';
import { signIn } from '@/locales/en/signIn';

// expo-localization would also load number formats, which holds up the first screen.
export const preferredLanguages = (): string[] =>
  navigator.languages.map((tag) => tag.replace(/-.*/, ''));

/** What Welcome and the root layout say. web-start/all-routes.ts brings the rest. */
export const firstStrings = { common, errors, notices, signIn };

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from '@/locales/en';
import { preferredLanguages } from './language';

const resources = { en: { translation: en } };

// Hermes has no Intl.PluralRules. i18next then picks `_one` for 1 and `_other` otherwise, which is
// right for English; a language with other plural forms needs a polyfill.
void i18next.use(initReactI18next).init({
  resources,
  lng: preferredLanguages().find((language) => language in resources) ?? 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React escapes text itself.
  interpolation: { escapeValue: false },
});

/** For code outside components, which use `useTranslation`. */
export const t = i18next.t;

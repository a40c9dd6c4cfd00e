import { t } from './i18n';

/** In the order of their keys, 1 to 7. */
export const presetReasons = [
  'unreadable',
  'faceHidden',
  'mismatch',
  'details',
  'expired',
  'notCrew',
  'notOriginal',
] as const;
export type PresetReason = (typeof presetReasons)[number];

export const presetTitle = (preset: PresetReason): string =>
  t(`verification.reasons.${preset}.title`);

/** The stored reason: the preset on the first line, and the reviewer's own words below it. */
export const composeReason = (preset: PresetReason | undefined, words: string): string =>
  [preset && presetTitle(preset), words.trim()].filter(Boolean).join('\n');

/** What to do differently, where the reason starts with a preset. */
export function adviceFor(reason: string): string | undefined {
  const preset = presetReasons.find((name) => presetTitle(name) === reason.split('\n')[0]);
  return preset && t(`verification.reasons.${preset}.advice`);
}

import { hangInput, type Hang, type HangCategory, type HangInput } from '@crew-meetup/shared';
import { pickBy } from 'es-toolkit/object/pickBy';
import type { z } from 'zod';
import { startFromNow, type StartChoice } from './hang-start';
import { t } from './i18n';
import { parseWholeNumber } from './whole-number';

/** Create Hang's fields, as they are typed. */
export interface HangDraft {
  category: HangCategory;
  title: string;
  areaText: string;
  note: string;
  /** Its minutes count from the moment of publishing. */
  startAt: StartChoice;
  maxSize: number;
  sameAirline: boolean;
  womenOnly: boolean;
  ageMin: string;
  ageMax: string;
}

const USUAL_LEAD_MINUTES = 30;
const USUAL_SIZES = { coffee: 4, food: 6, workout: 3, explore: 5, nightlife: 8, other: 4 };

export const suggestionsFor = (category: HangCategory): Pick<HangDraft, 'title' | 'maxSize'> => ({
  title: t(`hangs.form.titles.${category}`),
  maxSize: USUAL_SIZES[category],
});

/** A plain coffee, or a past hang over again. A meeting area means nothing at another airport. */
export function newDraft(airportIata: string, past?: Hang): HangDraft {
  const category = past?.category ?? 'coffee';
  const { title, maxSize } = past ?? suggestionsFor(category);
  return {
    category,
    title,
    maxSize,
    areaText: (past?.airportIata === airportIata && past.areaText) || '',
    note: (past?.relation === 'host' && past.note) || '',
    startAt: USUAL_LEAD_MINUTES,
    sameAirline: past?.sameAirline ?? false,
    womenOnly: past?.womenOnly ?? false,
    ageMin: String(past?.ageMin ?? ''),
    ageMax: String(past?.ageMax ?? ''),
  };
}

const ageFrom = (typed: string): number | null => (typed.trim() ? parseWholeNumber(typed) : null);

export const toHangInput = (draft: HangDraft, now: Date): HangInput => ({
  ...draft,
  startAt: startFromNow(draft.startAt, now).toISOString(),
  ageMin: ageFrom(draft.ageMin),
  ageMax: ageFrom(draft.ageMax),
});

/** The contract's rules, and those that depend on the time and on who is hosting. */
export const hangRulesFor = (hostAge: number, now: Date): z.ZodType<HangInput, HangInput> =>
  hangInput.superRefine(({ startAt, ageMin, ageMax }, context) => {
    const refuse = (field: keyof HangDraft, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    // The API takes a start that has only just passed, but nobody could join that hang.
    if (new Date(startAt) <= now) refuse('startAt', 'start_in_past');
    if (hostAge < (ageMin ?? hostAge)) refuse('ageMin', t('hangs.form.ownAge'));
    if (hostAge > (ageMax ?? hostAge)) refuse('ageMax', t('hangs.form.ownAge'));
  });

/** The fields in which a published hang isn't what the form says, with the form's values. */
export function differencesFrom(hang: Hang, input: HangInput): Partial<HangInput> {
  return pickBy(hangInput.parse(input), (value, field) => value !== hang[field]);
}

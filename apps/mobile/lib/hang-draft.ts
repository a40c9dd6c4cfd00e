import {
  hangInput,
  MINUTE_MS,
  startProblem,
  type Hang,
  type HangCategory,
  type HangInput,
} from '@crew-meetup/shared';
import type { z } from 'zod';
import { t } from './i18n';

/** Create Hang's fields, as they are typed. */
export interface HangDraft {
  category: HangCategory;
  title: string;
  areaText: string;
  note: string;
  /** Minutes from the moment of publishing, or a picked instant. */
  startAt: number | string;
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

export const startOf = (startAt: HangDraft['startAt'], now: Date): Date =>
  new Date(typeof startAt === 'number' ? now.getTime() + startAt * MINUTE_MS : startAt);

// NFKC turns the full-width digits of a Japanese keyboard into plain ones.
const ageFrom = (typed: string): number | null =>
  typed.trim() ? Number(typed.normalize('NFKC')) : null;

export const toHangInput = (draft: HangDraft, now: Date): HangInput => ({
  ...draft,
  startAt: startOf(draft.startAt, now).toISOString(),
  ageMin: ageFrom(draft.ageMin),
  ageMax: ageFrom(draft.ageMax),
});

/** The contract's rules, and those that depend on the time and on who is hosting. */
export const hangRulesFor = (hostAge: number, now: Date): z.ZodType<HangInput, HangInput> =>
  hangInput.superRefine(({ startAt, ageMin, ageMax }, context) => {
    const refuse = (field: keyof HangDraft, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    const problem = startProblem(new Date(startAt), now);
    if (problem) refuse('startAt', problem);
    if (hostAge < (ageMin ?? hostAge)) refuse('ageMin', t('hangs.form.ownAge'));
    if (hostAge > (ageMax ?? hostAge)) refuse('ageMax', t('hangs.form.ownAge'));
  });

import type { Problem } from '../contracts/problems';
import { limits } from '../limits';
import { countCharacters, firstCharacterOf, foldText } from './text';

const TITLE =
  /^(?:capt(?:ain)?|cpt|c(?:om)?mander|cmdr|cmte|comandante|(?:senior )?(?:first|second) officer|s?f\/?o|f\/a|flight attendant|purser|mrs?|ms|mx|miss|mme|mlle|herr|frau|srt?a|sr|sir|dra?|prof)(?:\.\s*|\s+|$)/i;
const AFTER_NAME = /,\s*(?:jr|sr|ii|iii|iv|ph\.?d|m\.?d|mba|esq|atpl?)\.?$/i;
/** "SILVA, Ana", or "SILVA/ANA" as on a ticket. */
const AFTER_SURNAME = /[,/،、，]/;
const BETWEEN_WORDS = /[\s._]+/;
const WORD = /^[\p{L}\p{M}\p{Join_Control}\d'’ʻ-]+$/u;
/** A whole name can be one word in these scripts. */
const UNSPACED_SCRIPT =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}\p{sc=Tibetan}]/u;
const RUN_TOGETHER = /-|\p{Ll}\p{Lu}/u;

const withoutTitles = (name: string): string =>
  TITLE.test(name.trim()) ? withoutTitles(name.trim().replace(TITLE, '')) : name.trim();

const wordsOf = (name: string): string[] =>
  withoutTitles(name).split(BETWEEN_WORDS).filter(foldText);

const isInCapitals = (word: string): boolean =>
  word === word.toUpperCase() && word.slice(1) !== word.slice(1).toLowerCase();

function givenWordOf(name: string): string | undefined {
  const [beforeComma = '', afterComma = ''] = withoutTitles(name).split(AFTER_SURNAME);
  const [first, ...rest] = wordsOf(beforeComma);
  if (!first) return undefined;
  const [given] = wordsOf(afterComma);
  if (given) return given;
  // "SILVA Ana" starts with the surname, and "JJ Smith" doesn't.
  if (rest.length > 0) return isInCapitals(first) && !isInCapitals(beforeComma) ? undefined : first;
  // One word is a surname after a title, and two names in "AnaSilva".
  const hasTitle = withoutTitles(name) !== name;
  return hasTitle || UNSPACED_SCRIPT.test(first) || RUN_TOGETHER.test(first) ? undefined : first;
}

/** Null where no first name can be told apart, so that the member has to be asked. */
export function guessFirstName(displayName: string): string | null {
  const word = givenWordOf(displayName.replace(AFTER_NAME, '')) ?? '';
  return WORD.test(word) && countCharacters(word) <= limits.length.firstName.max ? word : null;
}

/** Digits and Cyrillic and Greek letters, under the Latin letter that they pass for. */
const LOOKALIKES = 'a4аα bвβ cс dԁ e3еε hн il1іιӏ mмμ nν o0оο pрρ s5ѕ t7тτ'.split(' ');

const byLook = (text: string): string =>
  Array.from(
    foldText(text),
    (letter) => LOOKALIKES.find((alike) => alike.includes(letter))?.[0] ?? letter,
  ).join('');

const STAFF_PHRASES =
  'moderat administrat support official reviewer verified helpdesk security crewmeetup crewmember formermember';
/** Refused only as whole words, since Staffan, Padmini and Modesto are names. */
const STAFF_WORDS = 'admin admins mod mods staff system team safety';

function posesAsStaff(firstName: string): boolean {
  const words = byLook(firstName.replace(/([a-z])([A-Z])/g, '$1 $2')).split(' ');
  const joined = words.join('');
  const numberless = byLook(firstName.replace(/\d+$/, ''));
  return (
    byLook(STAFF_PHRASES)
      .split(' ')
      .some((phrase) => joined.includes(phrase)) ||
    byLook(STAFF_WORDS)
      .split(' ')
      .some((word) => [...words, joined, numberless].includes(word))
  );
}

export function firstNameProblem(firstName: string, displayName: string): Problem | null {
  if (!foldText(firstName)) return 'firstName_too_short';
  if (posesAsStaff(firstName)) return 'firstName_like_staff';
  if (firstName === defaultFirstName(displayName)) return null;
  const shown = foldText(firstName).replace(/ /g, '');
  const words = foldText(withoutTitles(displayName)).split(' ');
  // A name of one word that is its own first name has no rest to give away.
  const hasRest = words.length > 1 || guessFirstName(displayName) === null;
  const isWhole =
    shown.length >= words.join('').length && words.every((word) => shown.includes(word));
  return hasRest && isWhole ? 'firstName_whole_name' : null;
}

/** For a profile that was stored before members chose a first name. Never the whole name. */
export function defaultFirstName(displayName: string): string {
  const guess = guessFirstName(displayName);
  return guess && !posesAsStaff(guess) ? guess : firstCharacterOf(displayName);
}

import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Counts what a person sees as one character, the same way on the phone and the server. */
export const countCharacters = (text: string): number => countGraphemes(text);

export function firstCharacterOf(text: string): string {
  const [first = ''] = splitGraphemes(text);
  return first;
}

// These flip the direction of the text after them, or take no room at all.
const INVISIBLE_MARKS = /[\u200b\u202a-\u202e\u2066-\u2069\ufeff]/g;
// Unicode counts these as letters and signs, and fonts draw them as a gap.
const BLANKS = /[\u2800\u3164\uffa0\ufffc\u{1d159}]/gu;
// Joiners and marks stay, since emoji and many scripts need them, but alone they are no text.
const VISIBLE = /[^\s\p{Default_Ignorable_Code_Point}\p{Cf}\p{M}]/u;

/** Text with nothing visible in it becomes empty. */
export function tidyParagraphs(text: string): string {
  const tidy = text
    .replace(INVISIBLE_MARKS, '')
    .replace(BLANKS, ' ')
    .normalize('NFC')
    .replace(/\r\n?|\u0085/g, '\n')
    .trim();
  return VISIBLE.test(tidy) ? tidy : '';
}

export const tidyLine = (text: string): string => tidyParagraphs(text).replace(/\s+/g, ' ');

// With the u flag, the surrogate range matches only halves that have no partner.
// eslint-disable-next-line no-control-regex
const UNREADABLE = /[\u0000-\u0008\u000b-\u001f\u007f-\u009f\ud800-\udfff]/u;

export const isReadable = (text: string): boolean => !UNREADABLE.test(text);

const DIGIT = /\p{Nd}/u;

/** Unicode gives each script's digits in order from zero, and some sets follow one another. */
function valueOfDigit(digit: string): number {
  const codePoint = digit.codePointAt(0)!;
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(codePoint - before - 1))) before++;
  return before % 10;
}

/**
 * For codes, numbers, dates and addresses: digits of any script become 0 to 9, full-width signs
 * become plain, and the direction marks that come along with a copied number go.
 */
export const asciiDigits = (typed: string): string =>
  Array.from(typed.normalize('NFKC').replace(/\p{Cf}/gu, ''), (character) =>
    DIGIT.test(character) ? valueOfDigit(character) : character,
  ).join('');

/** Letters that Unicode doesn't split into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
  ς: 'σ',
};

/**
 * For sorting, searching and comparing names: words without case, accents or punctuation.
 * "São Paulo–Guarulhos" becomes "sao paulo guarulhos", "O'Hare" "ohare" and "Øyvind" "oyvind".
 * Letters of other scripts stay.
 */
export function foldText(text: string): string {
  // Hermes leaves the engine to normalise, and most names have no need.
  const decomposed = /[^ -~]/.test(text) ? text.normalize('NFKD') : text;
  return decomposed
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’‘ʻ]|\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[ßæœøłđðþıħς]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/[\s\p{P}\p{S}]+/gu, ' ')
    .trim();
}

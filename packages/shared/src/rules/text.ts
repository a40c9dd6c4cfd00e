import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Counts what a person sees as one character, the same way on the phone and the server. */
export const countCharacters = (text: string): number => countGraphemes(text);

export const firstNameOf = (displayName: string): string => displayName.split(' ')[0] ?? '';

// These flip the direction of the text after them, or take no room at all.
const INVISIBLE_MARKS = /[\u200b\u202a-\u202e\u2066-\u2069\ufeff]/g;

export const tidyParagraphs = (text: string): string =>
  text.replace(INVISIBLE_MARKS, '').normalize('NFC').replace(/\r\n?/g, '\n').trim();

export const tidyLine = (text: string): string => tidyParagraphs(text).replace(/\s+/g, ' ');

// With the u flag, the surrogate range matches only halves that have no partner.
// eslint-disable-next-line no-control-regex
const UNREADABLE = /[\u0000-\u0008\u000b-\u001f\u007f\ud800-\udfff]/u;

export const isReadable = (text: string): boolean => !UNREADABLE.test(text);

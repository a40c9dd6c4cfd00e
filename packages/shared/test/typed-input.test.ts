import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  asciiDigits,
  countCharacters,
  defaultFirstName,
  firstNameProblem,
  foldText,
  guessFirstName,
  tidyLine,
} from '../src';

test.each([
  ['Ana Silva', 'Ana'],
  ['ANA SILVA', 'ANA'],
  ['Capt. Ana Silva', 'Ana'],
  ['Capt. ANA SILVA', 'ANA'],
  ['Dr.Ana Silva', 'Ana'],
  ['Senior First Officer Ana Silva', 'Ana'],
  ['F/O Ana Silva', 'Ana'],
  ['SILVA, Ana', 'Ana'],
  ['da Silva,Capt Ana Maria', 'Ana'],
  ['SILVA/ANA MS', 'ANA'],
  ['Ana Silva, Capt.', 'Ana'],
  ['John Smith, Jr.', 'John'],
  ['✈️ Ana Silva', 'Ana'],
  ['ana.silva', 'ana'],
  ['Jean-Luc Moreau', 'Jean-Luc'],
  ['Drew Foster', 'Drew'],
  ['Sukarno', 'Sukarno'],
  ['محمد الأحمد', 'محمد'],
  ['प्रिया शर्मा', 'प्रिया'],
  ['山田花子', null],
  ['김민지', null],
  ['สมชายใจดี', null],
  ['AnaSilva', null],
  ['Ana-Silva', null],
  ['anasilva@example.com', null],
  ['Capt. Silva', null],
  ['SILVA Ana', null],
  ['Captain', null],
])('the first name in "%s" is %s', (displayName, firstName) => {
  expect(guessFirstName(displayName)).toBe(firstName);
});

test('a stored name of several words or signs is never shown whole, and what is shown is allowed', () => {
  const word = fc.constantFrom(
    'Ana',
    'SILVA',
    'Capt.',
    'Admin',
    'J.',
    'de',
    '山田',
    '花子',
    'Øyvind',
  );
  const name = fc
    .tuple(
      fc.array(word, { minLength: 2, maxLength: 5 }),
      fc.constantFrom(' ', ', ', '/', '_', '-'),
    )
    .map(([words, between]) => words.join(between));
  fc.assert(
    fc.property(name, (displayName) => {
      const shown = defaultFirstName(displayName);
      expect(countCharacters(shown)).toBeLessThan(countCharacters(displayName));
      expect(firstNameProblem(shown, displayName)).toBeNull();
    }),
    { seed: 15, numRuns: 500 },
  );
});

test.each([
  'Moderator',
  'MODÉRATEUR',
  'M0derat0r',
  'Mоderator',
  'S t a f f',
  'Admin1',
  'ModAna',
  'Ana (staff)',
  'Crew Meetup',
  'Support Team',
  'Former member',
  'Crew member',
])('"%s" poses as staff or as the app', (firstName) => {
  expect(firstNameProblem(firstName, 'Ana Silva')).toBe('firstName_like_staff');
});

test.each(['Staffan', 'Padmini', 'Modesto', 'Mary Jane', 'Crew', '花子'])(
  '"%s" is a name',
  (name) => {
    expect(firstNameProblem(name, `${name} Example`)).toBeNull();
  },
);

test.each([
  ['Ana Silva', 'Capt. Ana Silva'],
  ['AnaSilva', 'SILVA, Ana'],
  ['anasilva', 'Ana Silva'],
  ['山田花子', '山田花子'],
])('"%s" gives away the whole of "%s"', (firstName, displayName) => {
  expect(firstNameProblem(firstName, displayName)).toBe('firstName_whole_name');
});

test('the digits of every numbering system are read', () => {
  const systems = Intl.supportedValuesOf('numberingSystem').filter((name) => name !== 'hanidec');
  expect(systems).toEqual(expect.arrayContaining(['arab', 'arabext', 'deva', 'thai', 'fullwide']));
  for (const numberingSystem of systems) {
    const typed = (9876543210).toLocaleString('en', { numberingSystem, useGrouping: false });
    expect(asciiDigits(typed), numberingSystem).toBe('9876543210');
  }
});

test.each([
  '\u3164',
  '\u200d',
  '\u2800 \u2060',
  '\u115f\u1160',
  '\u00ad\ufe0f',
  '\u0301',
  '\u{e0041}',
])('text of only %j is empty', (text) => expect(tidyLine(text)).toBe(''));

test.each(['👩🏽‍✈️', 'می\u200cخواهم', '?', '한'])('%s is kept as it is', (text) => {
  expect(tidyLine(text)).toBe(text);
});

test('Øyvind and Łukasz sort among O and L', () => {
  const sorted = [
    'Élodie',
    'emma',
    'Lars',
    'Łukasz',
    'Lynn',
    'Olga',
    'Øyvind',
    'Pia',
    'Юлия',
    '花子',
  ];
  expect(sorted.toReversed().sort((a, b) => (foldText(a) < foldText(b) ? -1 : 1))).toEqual(sorted);
});

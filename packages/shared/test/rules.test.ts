import { expect, test } from 'vitest';
import { wholeYearsOld, countCharacters, hangStateAt, HOUR_MS, startSlots, wallTime } from '../src';

test.each([
  ['2009-01-06', '2027-01-06T00:00:00Z', 18],
  ['2009-01-07', '2027-01-06T23:59:59Z', 17],
  ['2008-02-29', '2026-02-28T23:59:59Z', 17],
  ['2008-02-29', '2026-03-01T00:00:00Z', 18],
  ['2008-02-29', '2028-02-29T00:00:00Z', 20],
])('born %s, on %s the age is %i', (birthDate, now, age) => {
  expect(wholeYearsOld(birthDate, new Date(now))).toBe(age);
});

test.each([
  [-1, 1, false, 'open'],
  [-1, 2, false, 'full'],
  [0, 1, false, 'started'],
  [6 * HOUR_MS - 1, 2, false, 'started'],
  [6 * HOUR_MS, 2, false, 'ended'],
  [7 * HOUR_MS, 2, true, 'cancelled'],
])(
  '%i ms from the start, with %i of 2 in and cancelled %s, a hang is %s',
  (ms, headcount, cancelled, state) => {
    expect(
      hangStateAt({ startAt: new Date(0), maxSize: 2, headcount, cancelled }, new Date(ms)),
    ).toBe(state);
  },
);

test('10:00Z reads 19:00 at NRT', () => {
  expect(wallTime(new Date('2027-03-10T10:00:00Z'), 540)).toEqual({
    date: '2027-03-10',
    time: '19:00',
  });
});

const slotsAround = (now, before, at, after) =>
  startSlots(
    { utcOffsetMinutes: before, change: { at, utcOffsetMinutes: after } },
    new Date(now),
  ).map(({ date, time }) => `${date} ${time}`);

test('when LHR’s clocks go forward, the latest start is 13:00 and 01:30 isn’t offered', () => {
  const slots = slotsAround('2027-03-27T12:00:00Z', 0, '2027-03-28T01:00:00Z', 60);
  expect(slots.at(-1)).toBe('2027-03-28 13:00');
  expect(slots).not.toContain('2027-03-28 01:30');
});

test('when they go back, 01:30 is offered twice', () => {
  const slots = slotsAround('2027-10-30T12:00:00Z', 60, '2027-10-31T01:00:00Z', 0);
  expect(slots.filter((slot) => slot === '2027-10-31 01:30')).toHaveLength(2);
});

test.each(['👩🏽‍✈️', '🇬🇧', 'e\u0301', '東', '한'])('%s counts as one character', (character) => {
  expect(countCharacters(character.repeat(3))).toBe(3);
});

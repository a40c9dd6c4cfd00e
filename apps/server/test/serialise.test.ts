import { deepFreeze } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { serialiserFor } from '../src/http/serialise';

const name = fc.constantFrom('Ana', 'さくら', '👩🏽‍✈️', 'a","b', '');
const person = z.object({ name: z.string(), host: z.object({ name: z.string() }).optional() });
const people = fc.sample(fc.record({ name, birthDate: fc.constant('1992-03-14') }), {
  seed: 27,
  numRuns: 5,
});
const orAbsent = (values) => fc.option(values, { nil: undefined });

/** Each kind of field, with its schema and its values. */
const FIELDS = Object.entries({
  note: [z.string().optional(), orAbsent(name)],
  count: [z.number().default(0), orAbsent(fc.nat())],
  seats: [z.array(z.number().nullish()), fc.array(orAbsent(fc.option(fc.nat())))],
  crew: [z.array(person), fc.array(fc.constantFrom(...people.map(deepFreeze)))],
  guests: [z.array(person).optional(), orAbsent(fc.subarray(people))],
  host: [person.nullable(), fc.constantFrom(null, ...people)],
});

test('any answer reads as its schema parses it, with no private field', () => {
  const answer = fc.record(Object.fromEntries(FIELDS.map(([key, [, values]]) => [key, values])));
  fc.assert(
    fc.property(fc.shuffledSubarray(FIELDS), fc.array(answer), (fields, answers) => {
      const schema = z.object(Object.fromEntries(fields.map(([key, [field]]) => [key, field])));
      const serialise = serialiserFor(schema);
      for (const one of answers) expect(serialise(one)).toBe(JSON.stringify(schema.parse(one)));
    }),
    { seed: 27 },
  );
});

test('an item that can still change is written afresh each time', () => {
  const serialise = serialiserFor(z.object({ crew: z.array(person) }));
  const crew = [{ name: 'Ana' }, Object.freeze({ name: 'Bea', host: { name: 'Ana' } })];
  serialise({ crew });
  crew[0].name = crew[1].host.name = 'Zoe';
  expect(serialise({ crew })).toBe(JSON.stringify({ crew }));
});

import { applyChanges, checksumOf } from '@crew-meetup/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { differFor } from '../src/realtime/changes';

const schema = z.object({
  count: z.number(),
  note: z.string().optional(),
  items: z.array(
    z.object({
      id: z.string(),
      name: z.string().nullish(),
      seats: z.array(z.number()),
      host: z.object({ name: z.string() }),
    }),
  ),
});
const differ = differFor(schema, ['items']);

const name = fc.constantFrom('Ana', 'さくら', '👩🏽‍✈️', 'a","b', '');
const secret = fc.constantFrom('secret 1', 'secret 2');
const item = fc.record(
  {
    id: fc.constantFrom(...'abcdef'),
    name: fc.option(name),
    seats: fc.array(fc.nat(1), { maxLength: 1 }),
    host: fc.record({ name: fc.constantFrom('Ana', 'Bea'), secret }),
    secret,
  },
  { requiredKeys: ['id', 'seats', 'host', 'secret'] },
);
const answer = fc.record(
  {
    count: fc.nat(1),
    note: name,
    secret,
    items: fc.uniqueArray(item, { selector: ({ id }) => id }),
  },
  { requiredKeys: ['count', 'secret', 'items'] },
);
const check = (...property) => fc.assert(fc.property(...property), { seed: 27, numRuns: 300 });

function overTheWire(changes = {}) {
  const text = JSON.stringify(changes);
  expect(text).not.toContain('secret');
  return JSON.parse(text);
}

test('a client that applies each change has what the route would answer, whatever it began with', () =>
  check(answer, fc.array(answer, { minLength: 1 }), (stale, answers) => {
    let client = schema.parse(stale);
    let before = differ.recognise({ items: client.items.map(checksumOf) }, answers[0]);
    for (const after of answers) {
      client = applyChanges(client, overTheWire(differ.between(before, after)));
      expect(client).toEqual(schema.parse(after));
      before = after;
    }
  }));

test('a change to private fields alone is no change', () =>
  check(answer, (before) => {
    const after = JSON.parse(JSON.stringify(before).replace(/secret \d/g, 'secret 3'));
    expect(differ.between(before, after)).toBeUndefined();
  }));

test('what the client holds is not sent again', () =>
  check(answer, (now) => {
    const held = { items: schema.parse(now).items.map(checksumOf) };
    expect(differ.between(differ.recognise(held, now), now).lists).toBeUndefined();
    const whole = checksumOf(schema.parse(now));
    expect(differ.between(differ.recognise(whole, now), now)).toBeUndefined();
  }));

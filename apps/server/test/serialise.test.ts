import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { serialiserFor } from '../src/http/serialise';

const schema = z.object({ count: z.number(), items: z.array(z.object({ name: z.string() })) });
const people = ['Ana', 'さくら', '👩🏽‍✈️', 'a","b', '', 'Zoë', 'Ben'].map((name) => ({
  name,
  birthDate: '1992-03-14',
}));

test('lists that share items read as if each had been written afresh, with no private field', () => {
  const list = fc.oneof(fc.subarray(people), fc.array(fc.constantFrom(...people)));
  fc.assert(
    fc.property(fc.array(list), (lists) => {
      const serialise = serialiserFor(schema, true);
      for (const items of lists) {
        const count = items.length;
        expect(String(serialise({ count, items, secret: true }))).toBe(
          JSON.stringify({ count, items: items.map(({ name }) => ({ name })) }),
        );
      }
    }),
    { seed: 27 },
  );
});

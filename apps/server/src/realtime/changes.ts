import { checksumOf, type Changes, type FieldChanges, type ListStep } from '@crew-meetup/shared';
import { isEqual, mapValues } from 'es-toolkit';
import type { z } from 'zod';

type Fields = Record<string, unknown>;
type Shape = Record<string, z.ZodType>;
type Item = Fields & { id: string };

/** The checksum of a client's whole answer, or those of each list's items. */
export type Held = number | Record<string, number[]>;

/** A field whose value at the client isn't known. */
const UNKNOWN = Symbol();

/**
 * Only what the schema lets through is compared or sent, so a private field can neither slip out
 * nor cause a frame. Undefined when nothing differs.
 */
function fieldChanges(
  shape: Shape,
  before: Fields | undefined,
  after: Fields,
): FieldChanges | undefined {
  let changes: FieldChanges | undefined;
  for (const name in shape) {
    const old = before?.[name];
    if (old === after[name] || isEqual(old, after[name])) continue;
    const schema = shape[name]!;
    const value = schema.parse(after[name]);
    if (old !== undefined && old !== UNKNOWN && isEqual(schema.parse(old), value)) continue;
    changes ??= {};
    if (value === undefined) (changes.unset ??= []).push(name);
    else (changes.set ??= {})[name] = value;
  }
  return changes;
}

/** A gap in `before` is an item that the client holds and the server can't name. */
function listSteps(
  shape: Shape,
  before: (Item | undefined)[] | undefined,
  after: Item[],
): ListStep[] | undefined {
  const old = before ?? [];
  let indexes: Map<string | undefined, number> | undefined;
  const steps: ListStep[] = [];
  for (const [index, item] of after.entries()) {
    const from =
      old[index]?.id === item.id
        ? index
        : (indexes ??= new Map(old.map((other, at) => [other?.id, at]))).get(item.id);
    const previous = from === undefined ? undefined : old[from];
    const changes = previous === item ? undefined : fieldChanges(shape, previous, item);
    const last = steps.at(-1);
    if (changes || from === undefined) steps.push({ from, ...changes });
    else if (Array.isArray(last) && last[1] === from) last[1]++;
    else steps.push([from, from + 1]);
  }
  const unchanged = old.length > 0 ? [[0, old.length]] : [];
  return before && isEqual(steps, unchanged) ? undefined : steps;
}

export interface Differ {
  /** What turns one answer into the other. Undefined when a client would see no difference. */
  between(before: Fields, after: Fields): Changes | undefined;
  /** What a client has, as far as its checksums match the answer. */
  recognise(held: Held | undefined, answer: Fields): Fields;
}

/** For a route's answers. The named lists are compared item by item, by `id`. */
export function differFor(schema: z.ZodObject, listNames: string[] = []): Differ {
  const shape: Shape = { ...schema.shape };
  const lists = listNames.map((name) => {
    const { element } = shape[name] as z.ZodArray<z.ZodObject>;
    delete shape[name];
    // After a restart every phone names the same items.
    const checksums = new WeakMap<Item, number>();
    const checksum = (item: Item): number =>
      checksums.get(item) ?? checksums.set(item, checksumOf(element.parse(item))).get(item)!;
    return { name, element, checksum };
  });
  return {
    between(before, after) {
      let changes: Changes | undefined = fieldChanges(shape, before, after);
      for (const { name, element } of lists) {
        const old = before[name] as Item[] | undefined;
        const steps = listSteps(element.shape, old, after[name] as Item[]);
        if (steps) ((changes ??= {}).lists ??= {})[name] = steps;
      }
      return changes;
    },
    recognise(held, answer) {
      if (typeof held === 'number' && held === checksumOf(schema.parse(answer))) return answer;
      const known: Fields = mapValues(shape, () => UNKNOWN);
      if (typeof held !== 'object') return known;
      for (const { name, checksum } of lists) {
        const items = answer[name] as Item[];
        const byChecksum = new Map(items.map((item) => [checksum(item), item]));
        known[name] = held[name]?.map((sum) => byChecksum.get(sum));
      }
      return known;
    },
  };
}

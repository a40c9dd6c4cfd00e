import { z } from 'zod';

/** Adds a value's JSON to the pieces of an answer. */
type Write = (value: unknown, pieces: Buffer[]) => void;

/** Items that were written one after another, each with a comma before it. */
interface Run {
  items: object[];
  bytes: Buffer;
  /** Where each item starts, and where the last one ends. */
  offsets: number[];
}

const [OPEN_LIST, CLOSE_LIST, CLOSE_OBJECT] = [
  Buffer.from('['),
  Buffer.from(']'),
  Buffer.from('}'),
];

const toJson = (schema: z.ZodType, value: unknown): string => JSON.stringify(schema.parse(value));

/** Callers' lists differ by an item or two, so each is a few slices of what was written before. */
function listOf(schema: z.ZodType): Write {
  const runs = new WeakMap<object, Run>();

  function startRun(items: object[]): Run {
    const texts = items.map((item) => `,${toJson(schema, item)}`);
    let end = 0;
    const offsets = [0, ...texts.map((text) => (end += Buffer.byteLength(text)))];
    const run = { items, offsets, bytes: Buffer.alloc(end, texts.join('')) };
    for (const item of items) runs.set(item, run);
    return run;
  }

  return (value, pieces) => {
    const items = value as object[];
    pieces.push(OPEN_LIST);
    for (let next = 0; next < items.length;) {
      const item = items[next]!;
      const run = runs.get(item) ?? startRun(items.filter((other) => !runs.has(other)));
      let index = run.items.indexOf(item);
      const start = run.offsets[index]! + (next === 0 ? ','.length : 0);
      while (next < items.length && items[next] === run.items[index]) {
        next++;
        index++;
      }
      pieces.push(run.bytes.subarray(start, run.offsets[index]));
    }
    pieces.push(CLOSE_LIST);
  };
}

const writerFor = (schema: z.ZodType): Write =>
  schema instanceof z.ZodArray
    ? listOf(schema.element as z.ZodType)
    : (value, pieces) => pieces.push(Buffer.from(toJson(schema, value)));

/**
 * JSON with only what the schema names, so that a private column can't slip out. With `sharedItems`,
 * the same object in many answers' lists is checked and written once, so it must never change.
 */
export function serialiserFor(
  schema: z.ZodType,
  sharedItems = false,
): (value: unknown) => string | Buffer {
  if (!sharedItems || !(schema instanceof z.ZodObject)) return (value) => toJson(schema, value);
  const fields = Object.entries<z.ZodType>(schema.shape).map(([name, field], index) => ({
    name,
    label: Buffer.from(`${index === 0 ? '{' : ','}"${name}":`),
    write: writerFor(field),
  }));
  return (value) => {
    const pieces: Buffer[] = [];
    for (const { name, label, write } of fields) {
      pieces.push(label);
      write((value as Record<string, unknown>)[name], pieces);
    }
    return Buffer.concat([...pieces, CLOSE_OBJECT]);
  };
}

import { z } from 'zod';

/** Undefined for a value that JSON leaves out. */
type Write = (value: unknown) => string | undefined;

const isObject = (value: unknown): value is object => typeof value === 'object' && value !== null;

const canNeverChange = (value: unknown): boolean =>
  !isObject(value) || (Object.isFrozen(value) && Object.values(value).every(canNeverChange));

/** V8 keeps a result of `JSON.stringify` as a tree of pieces, which is slow to copy again and again. */
const inOnePiece = (json: string): string => Buffer.from(json).toString();

const plainWriter =
  (schema: z.ZodType): Write =>
  (value) =>
    JSON.stringify(schema.parse(value));

function listWriter(itemSchema: z.ZodType): Write {
  const write = plainWriter(itemSchema);
  const written = new WeakMap<object, string>();
  function writeItem(item: unknown): string {
    const known = isObject(item) && written.get(item);
    if (known) return known;
    const text = write(item) ?? 'null';
    if (isObject(item) && canNeverChange(item)) written.set(item, inOnePiece(text));
    return text;
  }
  return (items) => `[${(items as unknown[]).map(writeItem).join()}]`;
}

/**
 * JSON with only what the schema names, so that a private column can't slip out. A list item that
 * is frozen throughout, as those in Home's cache are, is checked and written once for all answers.
 */
export function serialiserFor(schema: z.ZodType): Write {
  if (!(schema instanceof z.ZodObject)) return plainWriter(schema);
  const fields = Object.entries<z.ZodType>(schema.shape).map(([name, field]) => ({
    name,
    write:
      field instanceof z.ZodArray ? listWriter(field.element as z.ZodType) : plainWriter(field),
  }));
  return (value) => {
    let json = '';
    for (const { name, write } of fields) {
      const text = write((value as Record<string, unknown>)[name]);
      if (text !== undefined) json += `${json && ','}"${name}":${text}`;
    }
    return `{${json}}`;
  };
}

import { z } from 'zod';

type Serialise = (value: unknown) => string;

const throughSchema =
  (schema: z.ZodType): Serialise =>
  (value) =>
    JSON.stringify(schema.parse(value));

function listOf(schema: z.ZodType): Serialise {
  const serialise = throughSchema(schema);
  const known = new WeakMap<object, string>();
  function once(item: object): string {
    let json = known.get(item);
    if (json === undefined) known.set(item, (json = serialise(item)));
    return json;
  }
  return (items) => `[${(items as object[]).map(once).join(',')}]`;
}

/**
 * JSON with only what the schema names, so that a private column can't slip out. With `sharedItems`,
 * the same object in many answers' lists is checked and written once, so it must never change.
 */
export function serialiserFor(schema: z.ZodType, sharedItems = false): Serialise {
  if (!sharedItems || !(schema instanceof z.ZodObject)) return throughSchema(schema);
  const fields = Object.entries<z.ZodType>(schema.shape).map(([name, field]) => ({
    name,
    serialise:
      field instanceof z.ZodArray ? listOf(field.element as z.ZodType) : throughSchema(field),
  }));
  return (value) => {
    const answer = value as Record<string, unknown>;
    let json = '';
    for (const { name, serialise } of fields)
      json += `${json ? ',' : '{'}"${name}":${serialise(answer[name])}`;
    return `${json}}`;
  };
}

import type { z } from 'zod';

/** The innermost list that holds what an issue is about, and the item's place in it. */
function listedItemAt(json: unknown, path: PropertyKey[]): [unknown[], unknown] | undefined {
  const depth = path.findLastIndex((step) => typeof step === 'number');
  if (depth < 0) return undefined;
  const list = path
    .slice(0, depth)
    .reduce((value, step) => (value as Record<PropertyKey, unknown>)[step], json) as unknown[];
  return [list, list[path[depth] as number]];
}

/**
 * Parses an answer without the list items whose kind this version doesn't know, since a newer
 * server adds kinds. Undefined when anything else is wrong.
 */
export function parseKnownItems(schema: z.ZodType, json: unknown): unknown {
  const { data, error } = schema.safeParse(json);
  if (!error) return data;
  const unknown = error.issues
    .filter(({ code }) => code === 'invalid_value' || code === 'invalid_union')
    .map(({ path }) => listedItemAt(json, path));
  for (const [list, item] of unknown.filter((found) => found !== undefined)) {
    if (list.includes(item)) list.splice(list.indexOf(item), 1);
  }
  return schema.safeParse(json).data;
}

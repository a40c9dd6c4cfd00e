import { z } from 'zod';
import { limits, type LengthName } from '../limits';
import { countCharacters, isReadable, tidyLine, tidyParagraphs } from '../rules/text';
import type { Problem } from './problems';

export const problem = (key: Problem): { error: Problem } => ({ error: key });

function text(name: LengthName, tidy: (text: string) => string): z.ZodString {
  const { min, max } = limits.length[name];
  const tooLong = `${name}_too_long`;
  const tooShort = `${name}_too_short`;
  return z
    .string(min > 0 ? { error: tooShort } : undefined)
    .max(max * limits.codeUnitsPerCharacter, { error: tooLong, abort: true })
    .overwrite(tidy)
    .refine(isReadable, problem('unreadable_text'))
    .refine((value) => countCharacters(value) >= min, { error: tooShort })
    .refine((value) => countCharacters(value) <= max, { error: tooLong })
    .describe(`${min} to ${max} characters`);
}

export const line = (name: LengthName): z.ZodString => text(name, tidyLine);
export const paragraphs = (name: LengthName): z.ZodString => text(name, tidyParagraphs);

const letterCode = (pattern: RegExp, key: Problem): z.ZodString =>
  z.string(problem(key)).trim().toUpperCase().regex(pattern, problem(key));

/** The shape only: the server checks the lists, which are too heavy for the app's first screen. */
export const airportCode = letterCode(/^[A-Z]{3}$/, 'airport_required');
export const airlineCode = letterCode(/^[A-Z0-9]{3}$/, 'airline_required');

export const id = z.guid().toLowerCase();
export const idParams = z.object({ id });
export const requestKey = z.string().regex(/^[\x21-\x7e]{1,200}$/);

/** In answers. Its format isn't checked again, since that would only cost time. */
export const instant = z.string().meta({ format: 'date-time' });

/** A position in a list, as `nextCursor` gave it. */
export const position = z
  .string()
  .regex(/^\d{1,15}$/, 'Use a value from an earlier answer')
  .transform(Number);
export const pageQuery = z.object({ cursor: position.optional() });

export const pageOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const done = z.object({ ok: z.literal(true) });

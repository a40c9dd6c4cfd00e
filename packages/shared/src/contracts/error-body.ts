import { z } from 'zod';
import { errors, type ErrorCode } from './errors';

export const errorSchema = z.object({
  code: z.enum(Object.keys(errors) as ErrorCode[]),
  message: z.string(),
  /** What is wrong with each named input, in English. */
  fields: z.record(z.string(), z.string()).optional(),
  /** The same as codes: a problem's, or the error's own. */
  problems: z.record(z.string(), z.string()).optional(),
  /** With `too_often`. */
  retryAfterSeconds: z.number().optional(),
  /** With `already_decided` and `held_by_other`: who got there first. */
  reviewer: z.object({ name: z.string(), isYou: z.boolean() }).optional(),
});
export type ErrorDetail = z.output<typeof errorSchema>;

export const errorBodySchema = z.object({ error: errorSchema });

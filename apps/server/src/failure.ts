import {
  errors,
  isProblem,
  problems,
  type ErrorCode,
  type ErrorDetail,
  type Problem,
} from '@crew-meetup/shared';
import type { z } from 'zod';

/** A refusal that the caller is meant to read. Any other error is a fault and gets logged. */
export class Failure extends Error {
  readonly status: number;
  readonly detail: ErrorDetail;

  constructor(code: ErrorCode, extra: Partial<Omit<ErrorDetail, 'code'>> = {}) {
    const [status, message] = errors[code];
    super(extra.message ?? message);
    this.status = status;
    this.detail = { code, message, ...extra };
  }
}

function invalidFields(fields: Record<string, string>): Failure {
  const message = Object.entries(fields)
    .map(([field, text]) => `${field}: ${text}`)
    .join('; ');
  return new Failure('invalid_input', { message, fields });
}

export const invalidField = (field: string, problem: Problem): Failure =>
  invalidFields({ [field]: problems[problem] });

const LONGEST_ISSUE = 200;

/** `name` labels an issue with the value as a whole. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  name: string,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const { path, message } of result.error.issues) {
    const field = path.filter((step) => typeof step === 'string').join('.') || name;
    fields[field] ??= isProblem(message) ? problems[message] : message.slice(0, LONGEST_ISSUE);
  }
  throw invalidFields(fields);
}

/** Missing and not yours to see get the same answer. */
export function found<Row>(row: Row | null | undefined): Row {
  if (row == null) throw new Failure('not_found');
  return row;
}

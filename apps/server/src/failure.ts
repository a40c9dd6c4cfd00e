import {
  errors,
  isProblem,
  problems,
  type ErrorCode,
  type ErrorDetail,
  type Problem,
} from '@crew-meetup/shared';
import type { z } from 'zod';
import { mapValues } from 'es-toolkit';

/** A refusal that the caller is meant to read. Any other error is a fault and gets logged. */
export class Failure extends Error {
  readonly status: number;
  readonly detail: ErrorDetail;

  constructor(code: ErrorCode, extra: Partial<Omit<ErrorDetail, 'code'>> = {}) {
    const [status, message] = errors[code];
    super(extra.message ?? message);
    this.status = status;
    // A rule's refusal that names a field is that field's problem too.
    const problems = extra.fields && mapValues(extra.fields, () => code);
    this.detail = { code, message, ...(problems && { problems }), ...extra };
  }
}

const LONGEST_ISSUE = 200;

/** Each issue is a problem's code, or zod's own words for what only a program would get wrong. */
function invalidFields(issues: Record<string, string>): Failure {
  const fields = mapValues(issues, (issue) =>
    isProblem(issue) ? problems[issue] : issue.slice(0, LONGEST_ISSUE),
  );
  return new Failure('invalid_input', {
    message: Object.entries(fields)
      .map(([field, text]) => `${field}: ${text}`)
      .join('; '),
    fields,
    problems: mapValues(issues, (issue) => (isProblem(issue) ? issue : 'invalid_input')),
  });
}

export const invalidField = (field: string, problem: Problem): Failure =>
  invalidFields({ [field]: problem });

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
    fields[field] ??= message;
  }
  throw invalidFields(fields);
}

/** Missing and not yours to see get the same answer. */
export function found<Row>(row: Row | null | undefined): Row {
  if (row == null) throw new Failure('not_found');
  return row;
}

import { limits } from '@crew-meetup/shared';
import { Failure } from './failure';

const nestsDeeperThan = (value: unknown, depth: number): boolean =>
  typeof value === 'object' &&
  value !== null &&
  (depth === 0 || Object.values(value).some((child) => nestsDeeperThan(child, depth - 1)));

/** For bodies, form fields and socket frames alike. */
export function readJson(text: string): unknown {
  let value: unknown;
  try {
    value = JSON.parse(text);
  } catch {
    throw new Failure('invalid_input', { message: 'That isn’t valid JSON.' });
  }
  const { jsonDepth } = limits.request;
  if (nestsDeeperThan(value, jsonDepth)) {
    throw new Failure('invalid_input', { message: `JSON may nest ${jsonDepth} levels deep.` });
  }
  return value;
}

import { getRandomValues } from './random';

/** For idempotency keys and the like. `randomUUID` is missing on a page served without TLS. */
export const newRequestKey = (): string =>
  Array.from(getRandomValues(new Uint8Array(16)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');

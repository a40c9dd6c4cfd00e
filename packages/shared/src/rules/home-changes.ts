import type { Changes, FieldChanges, ListStep } from '../contracts/socket';

type Fields = Record<string, unknown>;

/** The largest prime under 2³⁶. Each step of the checksum stays an exact integer. */
const MODULUS = 68_719_476_731;

/** Names a list item that a client already holds, so that it need not be sent again. */
export function checksumOf(item: unknown): number {
  const json = JSON.stringify(item);
  let sum = 0;
  for (let index = 0; index < json.length; index++) {
    sum = (sum * 65_599 + json.charCodeAt(index)) % MODULUS;
  }
  return sum;
}

function withFields(before: object | undefined, { set, unset = [] }: FieldChanges): Fields {
  const after: Fields = { ...before, ...set };
  for (const name of unset) delete after[name];
  return after;
}

const listFrom = (before: Fields[], steps: ListStep[]): Fields[] =>
  steps.flatMap((step) =>
    Array.isArray(step) ? before.slice(...step) : [withFields(before[step.from ?? -1], step)],
  );

/** What a followed answer has become. `before` is left as it was. */
export function applyChanges(before: object | undefined, changes: Changes): Fields {
  const after = withFields(before, changes);
  for (const [name, steps] of Object.entries(changes.lists ?? {})) {
    after[name] = listFrom((after[name] ?? []) as Fields[], steps);
  }
  return after;
}

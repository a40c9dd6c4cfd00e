import { newRequestKey } from './request-key';

interface Storage {
  read<Value>(name: string): Value | undefined;
  write(name: string, value: unknown): void;
}

/** A form's tries whose outcome isn't known. They share a key, so at most one took effect. */
export interface Attempt {
  key: string;
  /** The values, as JSON. Null once the tries have differed. */
  sent: string | null;
}

/** What a form keeps between visits: the fields that were changed, and its write's key. */
export interface FormDraft<Values> {
  /** Leaves out what has been saved since, as by a try whose reply was lost. */
  changesTo(initial: Partial<Values>): Partial<Values> | undefined;
  keep(values: Values, initial: Partial<Values>): void;
  /** It has been sent, and no answer has said what came of it. */
  isUnconfirmed(): boolean;
  /** The key to send these values under. With `shared`, changed values keep the earlier one. */
  attempt(values: Values, shared: boolean): Attempt;
  /** The last attempt is known to have left nothing behind, so the next one starts afresh. */
  forgetAttempt(): void;
  /** The write is done. Until a field changes, sending again only repeats it. */
  confirm(): void;
  discard(): void;
}

function fieldsUnlike<Values>(
  initial: Partial<Values>,
  values: Partial<Values>,
): Partial<Values> | undefined {
  const changed = Object.entries(values).filter(
    ([field, value]) => value !== initial[field as keyof Values],
  );
  return changed.length > 0 ? (Object.fromEntries(changed) as Partial<Values>) : undefined;
}

/** Without a place to keep it, the draft lasts as long as the form. */
export function openFormDraft<Values extends object>(
  storage?: Storage,
  name?: string,
): FormDraft<Values> {
  const disk = name ? storage : undefined;
  const [valuesEntry, attemptEntry] = [`draft/${name}`, `draft-attempt/${name}`];
  let attempt = disk?.read<Attempt>(attemptEntry);
  let confirmed: Attempt | undefined;

  function setAttempt(next: Attempt | undefined): void {
    attempt = next;
    disk?.write(attemptEntry, next);
  }

  function discard(): void {
    disk?.write(valuesEntry, undefined);
    setAttempt(undefined);
  }

  return {
    changesTo: (initial) => fieldsUnlike(initial, disk?.read(valuesEntry) ?? {}),
    keep(values, initial) {
      confirmed = undefined;
      disk?.write(valuesEntry, fieldsUnlike(initial, values));
    },
    isUnconfirmed: () => attempt !== undefined,
    attempt(values, shared) {
      if (confirmed) return confirmed;
      const sent = JSON.stringify(values);
      if (attempt?.sent === sent) return attempt;
      const next =
        attempt && shared ? { key: attempt.key, sent: null } : { key: newRequestKey(), sent };
      setAttempt(next);
      return next;
    },
    forgetAttempt: () => setAttempt(undefined),
    confirm() {
      confirmed ??= attempt;
      discard();
    },
    discard,
  };
}

import type { QueryKey } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { describeFailure, Failure } from '@/lib/failure';
import { t } from '@/lib/i18n';
import { newRequestKey } from '@/lib/request-key';
import { reportCrash } from '@/services/crash-reports';
import { refresh } from '@/stores/query-client';
import { showToast } from '@/stores/toasts';
import { requireOnline } from './useOnline';

type Form<Values extends FieldValues> = Pick<UseFormReturn<Values>, 'setError' | 'getValues'>;

interface WriteOptions<Input, Output, Values extends FieldValues> {
  onSuccess?(output: Output, input: Input): unknown;
  /** Return true when the screen shows the failure itself. Otherwise it gets a toast. */
  onFailure?(failure: Failure, input: Input): boolean | void;
  /** Fetched again afterwards, also after a failure: a refusal means that the screen was stale. */
  refresh?: readonly QueryKey[];
  /** The server's field errors are shown at this form's fields. */
  form?: Form<Values>;
}

export interface Write<Input, Output> {
  /** Never rejects: the result is undefined when the write didn't go through. */
  run(input: Input): Promise<Output | undefined>;
  isPending: boolean;
  /** Why the last run failed. */
  failure: Failure | null;
}

function showAtFields<Values extends FieldValues>(form: Form<Values>, failure: Failure): boolean {
  const values = form.getValues();
  const known = Object.entries(failure.detail?.fields ?? {}).filter(([name]) => name in values);
  known.forEach(([name, message], index) =>
    form.setError(name as Path<Values>, { message }, { shouldFocus: index === 0 }),
  );
  return known.length > 0;
}

/**
 * A write as the member meets it: refused offline, sent once on a double tap, and explained when it
 * fails. Running the same input again after a failure reuses its idempotency key, so work out
 * anything that moves with the clock inside `send`.
 */
export function useWrite<Output, Input = void, Values extends FieldValues = FieldValues>(
  send: (input: Input, idempotencyKey: string) => Promise<Output>,
  options: WriteOptions<Input, Output, Values> = {},
): Write<Input, Output> {
  const attempts = useRef(new Map<string, { key: string; isRunning: boolean }>());
  const [runningCount, setRunningCount] = useState(0);
  const [failure, setFailure] = useState<Failure | null>(null);

  function explain(error: unknown, input: Input): void {
    if (!(error instanceof Failure)) reportCrash(error);
    else if (error.kind === 'abandoned') return;
    else {
      setFailure(error);
      if (options.onFailure?.(error, input)) return;
      if (options.form && showAtFields(options.form, error)) return;
    }
    const canRetry = error instanceof Failure && error.kind !== 'refused';
    showToast(describeFailure(error), {
      tone: 'danger',
      action: canRetry ? { label: t('common.retry'), onPress: () => void run(input) } : undefined,
    });
  }

  async function run(input: Input): Promise<Output | undefined> {
    const fingerprint = JSON.stringify(input) ?? '';
    const attempt = attempts.current.get(fingerprint) ?? { key: newRequestKey(), isRunning: false };
    if (attempt.isRunning || !requireOnline()) return undefined;
    attempt.isRunning = true;
    attempts.current.set(fingerprint, attempt);
    setFailure(null);
    setRunningCount((count) => count + 1);
    try {
      const output = await send(input, attempt.key);
      await options.onSuccess?.(output, input);
      attempts.current.delete(fingerprint);
      return output;
    } catch (error) {
      explain(error, input);
      return undefined;
    } finally {
      attempt.isRunning = false;
      setRunningCount((count) => count - 1);
      void refresh(...(options.refresh ?? []));
    }
  }

  return { run, isPending: runningCount > 0, failure };
}

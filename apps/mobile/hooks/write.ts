import type { QueryKey } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { Failure } from '@/lib/failure';
import { describeFailure } from '@/lib/failure-words';
import { t } from '@/lib/i18n';
import { reportCrash } from '@/services/crash-reports';
import { dismissToast, showToast } from '@/stores/toasts';
import { useAccountIfAny } from './account';
import { recheckOffline, requireOnline } from './online';

export interface WriteOptions<Input, Output> {
  /** Runs wherever the member is by then: for the cache, and for saying that it is done. */
  onSuccess?(output: Output, input: Input): unknown;
  /** Runs after it, only if the member hasn't left the screen meanwhile: for navigating. */
  onDone?(output: Output, input: Input): void;
  /** Return true when the screen shows the failure itself. Otherwise it gets a toast. */
  onFailure?(failure: Failure, input: Input): boolean | void;
  /** Fetched again afterwards, also after a failure: a refusal means that the screen was stale. */
  refresh?: readonly QueryKey[];
  /** What the toast's Retry does, where the input can have changed on screen since. */
  retry?(): void;
}

export interface Write<Input, Output> {
  /** Never rejects: the result is undefined when the write didn't go through. */
  run(input: Input): Promise<Output | undefined>;
  isPending: boolean;
  /** Why the last run failed. */
  failure: Failure | null;
}

function describeFailedWrite(error: unknown): string {
  const cause = describeFailure(error);
  const gotNoAnswer = error instanceof Failure && !error.detail;
  return gotNoAnswer ? t('errors.unknownOutcome', { cause }) : cause;
}

/**
 * A write as the member meets it: refused offline, one at a time, and explained when it fails. Its
 * Retry lasts only until the next run, and only while its screen is in front. A form, or anything
 * that creates something, uses `useFormWrite`.
 */
export function useWrite<Output, Input = void>(
  send: (input: Input) => Promise<Output>,
  options: WriteOptions<Input, Output> = {},
): Write<Input, Output> {
  const account = useAccountIfAny();
  const [isPending, setPending] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  const isRunning = useRef(false);
  const isInFront = useRef(false);
  const retryToast = useRef(0);
  const latest = useRef({ send, ...options });
  useLayoutEffect(() => {
    latest.current = { send, ...options };
  });
  useFocusEffect(
    useCallback(() => {
      isInFront.current = true;
      return () => {
        isInFront.current = false;
        dismissToast(retryToast.current);
      };
    }, []),
  );

  function explain(error: unknown, input: Input): void {
    if (!(error instanceof Failure)) reportCrash(error);
    else if (error.kind === 'abandoned') return;
    else {
      setFailure(error);
      if (latest.current.onFailure?.(error, input)) return;
    }
    const message = describeFailedWrite(error);
    const canRetry = isInFront.current && error instanceof Failure && error.kind !== 'refused';
    if (!canRetry) return void showToast(message, { tone: 'danger' });
    async function onPress(): Promise<void> {
      await recheckOffline();
      if (isInFront.current) void (latest.current.retry ?? run)(input);
    }
    retryToast.current = showToast(message, {
      tone: 'danger',
      action: { label: t('common.retry'), onPress },
    });
  }

  async function run(input: Input): Promise<Output | undefined> {
    if (isRunning.current || !requireOnline()) return undefined;
    isRunning.current = true;
    dismissToast(retryToast.current);
    setFailure(null);
    setPending(true);
    try {
      const output = await latest.current.send(input);
      await latest.current.onSuccess?.(output, input);
      if (isInFront.current) latest.current.onDone?.(output, input);
      return output;
    } catch (error) {
      explain(error, input);
      return undefined;
    } finally {
      isRunning.current = false;
      setPending(false);
      void account?.refresh(...(latest.current.refresh ?? []));
    }
  }

  return { run, isPending, failure };
}

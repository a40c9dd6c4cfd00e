import { useEffect, useEffectEvent, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormProps,
  type UseFormReturn,
} from 'react-hook-form';
import { Failure, failureKind } from '@/lib/failure';
import { describeFields } from '@/lib/failure-words';
import { openFormDraft } from '@/lib/form-draft';
import { useAccountIfAny } from './account';
import { useWrite, type WriteOptions } from './write';

/** For a form that creates something, which an earlier try with other values may have done already. */
interface EarlierVersion<Sent, Output> {
  differs(made: Output, values: Sent): boolean;
  /** Changes it to these values and returns it, or removes it so that they are sent afresh. */
  replace(made: Output, values: Sent): Promise<Output | undefined>;
}

interface FormWriteOptions<Values extends FieldValues, Sent, Output>
  extends
    Omit<WriteOptions<Sent, Output>, 'retry'>,
    Pick<UseFormProps<Values, unknown, Sent>, 'resolver' | 'mode'> {
  /** Under this name, what is typed and the write's key outlive the screen and the app. */
  draftName?: string;
  defaultValues: DefaultValues<Values>;
  /** Runs on valid values. False stops the write, as when the member has to confirm it first. */
  shouldSend?(values: Sent): boolean;
  /** Work out here whatever moves with the clock, so that a retry has the same values. */
  send(values: Sent, idempotencyKey: string): Promise<Output>;
  earlierVersion?: EarlierVersion<Sent, Output>;
}

/** What `DraftNote` shows. */
export interface DraftStatus {
  /** The form opened with what an earlier visit left, sent without an answer or never sent. */
  kept: 'unconfirmed' | 'unsent' | null;
  discard(): void;
  /** An earlier visit's version turns out to be published, and the member has to choose. */
  choice: { replace(): void; keepBoth(): void; cancel(): void } | null;
}

export interface FormWrite<Values extends FieldValues, Sent = Values> {
  form: UseFormReturn<Values, unknown, Sent>;
  /** Checks the form and sends it as it is now. */
  submit(): Promise<void>;
  isPending: boolean;
  draft: DraftStatus;
}

/** A form and its write, which happens once and with what is on screen. */
export function useFormWrite<Values extends FieldValues, Sent, Output>(
  options: FormWriteOptions<Values, Sent, Output>,
): FormWrite<Values, Sent> {
  const { draftName, defaultValues, resolver, mode, earlierVersion } = options;
  const storage = useAccountIfAny()?.storage;
  const [draft] = useState(() => openFormDraft<Values>(storage, draftName));
  const initial = defaultValues as Partial<Values>;
  const [kept, setKept] = useState<DraftStatus['kept']>(() => {
    if (earlierVersion && draft.isUnconfirmed()) return 'unconfirmed';
    return draft.changesTo(initial) ? 'unsent' : null;
  });
  const [isChoosing, setChoosing] = useState(false);
  const form = useForm<Values, unknown, Sent>({
    resolver,
    mode,
    defaultValues: { ...defaultValues, ...draft.changesTo(initial) },
  });

  const onEdit = useEffectEvent((values: Values) => {
    draft.keep(values, initial);
    // One field can mend another's error, as a country does a phone number's.
    const wrong = (Object.keys(values) as Path<Values>[]).filter(
      (name) => form.getFieldState(name).invalid,
    );
    if (wrong.length > 0) void form.trigger(wrong);
  });
  useEffect(() => {
    let last = JSON.stringify(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback({ name, values }) {
        // Resetting names no field, and must not bring a discarded draft back.
        const isEdit = name && JSON.stringify(values) !== last;
        last = JSON.stringify(values);
        if (isEdit) onEdit(values);
      },
    });
  }, [form]);

  async function sendOnce({
    values,
    mayReplace,
  }: {
    values: Sent;
    mayReplace: boolean;
  }): Promise<Output> {
    const isFirstTry = !draft.isUnconfirmed();
    const { key, sent } = draft.attempt(form.getValues(), earlierVersion !== undefined);
    const made = await options.send(values, key).catch((error: unknown) => {
      if (isFirstTry && failureKind(error) === 'refused') draft.forgetAttempt();
      throw error;
    });
    if (sent !== null || !earlierVersion?.differs(made, values)) return made;
    if (!mayReplace) {
      setChoosing(true);
      throw new Failure('abandoned');
    }
    const replaced = await earlierVersion.replace(made, values);
    if (replaced) return replaced;
    draft.forgetAttempt();
    return sendOnce({ values, mayReplace });
  }

  function showAtFields(failure: Failure): boolean {
    const known = Object.entries(describeFields(failure)).filter(
      ([name]) => name in form.getValues(),
    );
    known.forEach(([name, message], index) =>
      form.setError(name as Path<Values>, { message }, { shouldFocus: index === 0 }),
    );
    return known.length > 0;
  }

  const write = useWrite(sendOnce, {
    refresh: options.refresh,
    retry: () => void submit(),
    onSuccess(output, { values }) {
      draft.confirm();
      setKept(null);
      return options.onSuccess?.(output, values);
    },
    onDone: (output, { values }) => options.onDone?.(output, values),
    onFailure: (failure, { values }) =>
      options.onFailure?.(failure, values) || showAtFields(failure),
  });

  // Someone who has left and come back may have seen the earlier version, and mean a second one.
  async function submit(mayReplace = kept !== 'unconfirmed'): Promise<void> {
    setChoosing(false);
    await form.handleSubmit(
      (values) => options.shouldSend?.(values) !== false && write.run({ values, mayReplace }),
    )();
  }

  const choice = {
    replace: () => void submit(true),
    keepBoth() {
      draft.forgetAttempt();
      setKept(null);
      void submit();
    },
    cancel: () => setChoosing(false),
  };
  function discard(): void {
    draft.discard();
    setKept(null);
    form.reset(defaultValues);
  }
  return {
    form,
    submit: () => submit(),
    isPending: write.isPending,
    draft: { kept, discard, choice: isChoosing ? choice : null },
  };
}

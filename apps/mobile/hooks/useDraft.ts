import { useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { accountStorage } from '@/services/account-storage';

const entryFor = (name: string): string => `draft/${name}`;

/** `useState` that outlives the screen and the app, but not the session. Undefined resets it. */
export function useDraft<Value>(
  name: string,
  initial: Value,
): [value: Value, setValue: (value: Value | undefined) => void] {
  const [edit, setEdit] = useState<{ name: string; value: Value | undefined }>();
  const value = edit?.name === name ? edit.value : accountStorage.read<Value>(entryFor(name));
  return [
    value ?? initial,
    (next) => {
      accountStorage.write(entryFor(name), next);
      setEdit({ name, value: next });
    },
  ];
}

/** What `useFormDraft` kept, to spread over the form's `defaultValues`. */
export const savedDraft = <Values>(name: string): Partial<Values> | undefined =>
  accountStorage.read(entryFor(name));

export const discardDraft = (name: string): void => accountStorage.write(entryFor(name), undefined);

/** Keeps the form's values as they change. Call `discardDraft` once they are sent. */
export function useFormDraft<Values extends FieldValues>(
  name: string,
  { subscribe }: Pick<UseFormReturn<Values>, 'subscribe'>,
): void {
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // Submitting and resetting name no field, and must not bring a discarded draft back.
        callback: ({ name: field, values }) =>
          field && accountStorage.write(entryFor(name), values),
      }),
    [name, subscribe],
  );
}

import { hangFields, wholeYearsOld, type Hang, type HangCategory } from '@crew-meetup/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { Resolver } from 'react-hook-form';
import type { z } from 'zod';
import { cacheHang, HANG_VIEWS } from '@/lib/hang-cache';
import {
  hangRulesFor,
  newDraft,
  suggestionsFor,
  toHangInput,
  type HangDraft,
} from '@/lib/hang-draft';
import { serverNow } from '@/services/clock';
import { useAccount, useMe } from './account';
import { useFormWrite, type FormWrite } from './form-write';

interface HangForm extends FormWrite<HangDraft> {
  /** Brings the category's title and size along, unless the host has changed them. */
  chooseCategory(category: HangCategory): void;
}

const resolverFor =
  (birthDate: string): Resolver<HangDraft> =>
  async (draft, context, options) => {
    const now = serverNow();
    const check = zodResolver(hangRulesFor(wholeYearsOld(birthDate, now), now));
    const { errors } = await check(toHangInput(draft, now), context, options as never);
    return Object.keys(errors).length > 0 ? { values: {}, errors } : { values: draft, errors: {} };
  };

export function useHangForm(airport: string, past?: Hang): HangForm {
  const { api, queryClient } = useAccount();
  const write = useFormWrite({
    draftName: `hang/${airport}/${past?.id ?? 'new'}`,
    defaultValues: newDraft(airport, past),
    resolver: resolverFor(useMe().profile?.birthDate ?? ''),
    mode: 'onTouched',
    send: (draft: HangDraft, idempotencyKey) =>
      api.createHang({ body: toHangInput(draft, serverNow()), airport, idempotencyKey }),
    refresh: HANG_VIEWS,
    onSuccess(hang) {
      showToast(t('hangs.form.published', { title: hang.title }), { tone: 'good' });
      return cacheHang(queryClient, hang);
    },
    onDone: ({ id }) => router.replace(`/hangs/${id}`),
  });
  const { form } = write;

  function chooseCategory(category: HangCategory): void {
    const { title, maxSize, category: previous } = form.getValues();
    const [before, after] = [suggestionsFor(previous), suggestionsFor(category)];
    if (title === before.title || !title.trim()) {
      form.setValue('title', after.title, { shouldValidate: true });
    }
    if (maxSize === before.maxSize) form.setValue('maxSize', after.maxSize);
    form.setValue('category', category);
  }

  return { ...write, chooseCategory };
}

const editable = hangFields.pick({ areaText: true, note: true });
type Edits = z.output<typeof editable>;

/** It keeps no draft: an area that was typed and abandoned must not be saved with a later edit. */
export function useHangEditForm(hang: Hang, onDone: () => void): FormWrite<Edits> {
  const { api, queryClient } = useAccount();
  return useFormWrite({
    resolver: zodResolver(editable),
    defaultValues: { areaText: hang.areaText ?? '', note: hang.note ?? '' },
    send: (body) => api.changeHang({ params: { id: hang.id }, body }),
    refresh: HANG_VIEWS,
    onSuccess: (changed) => cacheHang(queryClient, changed),
    onDone,
  });
}

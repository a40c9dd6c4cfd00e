import { wholeYearsOld, type Hang, type HangCategory } from '@crew-meetup/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { router, useNavigation } from 'expo-router';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';
import {
  hangRulesFor,
  newDraft,
  suggestionsFor,
  toHangInput,
  type HangDraft,
} from '@/lib/hang-draft';
import { t } from '@/lib/i18n';
import { api } from '@/services/api';
import { serverNow } from '@/services/clock';
import { HANG_VIEWS, showHang } from '@/stores/hang-cache';
import { showToast } from '@/stores/toasts';
import { discardDraft, savedDraft, useFormDraft } from './useDraft';
import { useMe } from './useMe';
import { useWrite, type Write } from './useWrite';

interface HangForm {
  form: UseFormReturn<HangDraft>;
  /** Brings the category's title and size along, unless the host has changed them. */
  chooseCategory(category: HangCategory): void;
  publish: Write<HangDraft, Hang>;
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
  const navigation = useNavigation();
  const draftName = `hang/${airport}/${past?.id ?? 'new'}`;
  const form = useForm<HangDraft>({
    defaultValues: { ...newDraft(airport, past), ...savedDraft<HangDraft>(draftName) },
    resolver: resolverFor(useMe().profile?.birthDate ?? ''),
    mode: 'onTouched',
  });
  useFormDraft(draftName, form);

  const publish = useWrite(
    (draft: HangDraft, idempotencyKey) =>
      api.createHang({ body: toHangInput(draft, serverNow()), airport, idempotencyKey }),
    {
      form,
      refresh: HANG_VIEWS,
      async onSuccess(hang) {
        discardDraft(draftName);
        await showHang(hang);
        // On a slow link the host may have gone back, and this would replace whatever they opened.
        if (navigation.isFocused()) router.replace(`/hangs/${hang.id}`);
        else showToast(t('hangs.form.published', { title: hang.title }), { tone: 'good' });
      },
    },
  );

  function chooseCategory(category: HangCategory): void {
    const { title, maxSize, category: previous } = form.getValues();
    const [before, after] = [suggestionsFor(previous), suggestionsFor(category)];
    if (title === before.title || !title.trim()) {
      form.setValue('title', after.title, { shouldValidate: true });
    }
    if (maxSize === before.maxSize) form.setValue('maxSize', after.maxSize);
    form.setValue('category', category);
  }

  return { form, chooseCategory, publish };
}

import {
  hangChangeInput,
  isLive,
  wholeYearsOld,
  type Hang,
  type HangCategory,
  type HangInput,
} from '@crew-meetup/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { Resolver } from 'react-hook-form';
import { cacheHang, HANG_VIEWS } from '@/lib/hang-cache';
import {
  differencesFrom,
  hangRulesFor,
  newDraft,
  suggestionsFor,
  toHangInput,
  type HangDraft,
} from '@/lib/hang-draft';
import { t } from '@/lib/i18n';
import type { Api } from '@/services/api';
import { serverNow } from '@/services/clock';
import { showToast } from '@/stores/toasts';
import { useAccount, useMe } from './account';
import { useFormWrite, type FormWrite } from './form-write';

interface HangForm extends FormWrite<HangDraft> {
  /** Brings the category's title and size along, unless the host has changed them. */
  chooseCategory(category: HangCategory): void;
}

const resolverFor =
  (birthDate: string, shownAt: Date): Resolver<HangDraft> =>
  async (draft, context, options) => {
    const now = serverNow();
    const check = zodResolver(hangRulesFor(wholeYearsOld(birthDate, now), now));
    const { errors } = await check(toHangInput(draft, shownAt), context, options as never);
    return Object.keys(errors).length > 0 ? { values: {}, errors } : { values: draft, errors: {} };
  };

/** A key kept from a lost reply can answer with a hang that has since started or been cancelled. */
async function publish(api: Api, airport: string, body: HangInput, key: string): Promise<Hang> {
  const hang = await api.createHang({ body, airport, idempotencyKey: key });
  const isLeftOver = !isLive(hang.state) && new Date(body.startAt) > new Date(hang.createdAt);
  // Its id is a new key that a later retry arrives at too.
  return isLeftOver ? publish(api, airport, body, hang.id) : hang;
}

/** A category or filter can't be edited, so a hang with the wrong one is cancelled. */
async function amend(api: Api, hang: Hang, input: HangInput): Promise<Hang | undefined> {
  const params = { id: hang.id };
  const body = hangChangeInput.safeParse(differencesFrom(hang, input)).data;
  if (body) return api.changeHang({ params, body });
  await api.cancelHang({ params });
  return undefined;
}

/** `now` is the time that the form shows, so that "In 30 min" publishes the start that is on screen. */
export function useHangForm(airport: string, now: Date, past?: Hang): HangForm {
  const { api, queryClient } = useAccount();
  const write = useFormWrite({
    draftName: `hang/${airport}/${past?.id ?? 'new'}`,
    defaultValues: newDraft(airport, past),
    resolver: resolverFor(useMe().profile?.birthDate ?? '', now),
    mode: 'onTouched',
    send: (draft: HangDraft, key) => publish(api, airport, toHangInput(draft, now), key),
    earlierVersion: {
      differs: (hang, draft) =>
        Object.keys(differencesFrom(hang, toHangInput(draft, now))).length > 0,
      replace: (hang, draft) => amend(api, hang, toHangInput(draft, now)),
    },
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

import { hangFields, isLive, problem, type Hang } from '@crew-meetup/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { pickBy } from 'es-toolkit/object/pickBy';
import { useLayoutEffect, useState } from 'react';
import { z } from 'zod';
import { cacheHang, HANG_VIEWS } from '@/lib/hang-cache';
import { startOf, type StartChoice } from '@/lib/hang-start';
import { serverNow } from '@/services/clock';
import { useAccount } from './account';
import { useFormWrite, type FormWrite } from './form-write';

const texts = hangFields.pick({ title: true, areaText: true, note: true });

/** The start's minutes count from where it is now. */
type HangEdits = z.output<typeof texts> & { startAt: StartChoice };

interface HangEditForm extends FormWrite<HangEdits> {
  startFor(choice: StartChoice): Date;
}

/**
 * It keeps no draft, so that an abandoned area isn't saved with a later edit, and it sends only
 * the fields that were changed, so that it undoes nothing done on another device.
 */
export function useHangEditForm(hang: Hang, onDone: () => void): HangEditForm {
  const { api, queryClient } = useAccount();
  const [{ title, areaText, note }] = useState(hang);
  const unchanged: HangEdits = { title, areaText: areaText ?? '', note: note ?? '', startAt: 0 };
  // A field stays in here once it has been sent: with the reply lost, changing it back is a change.
  const [changed] = useState(() => new Set<keyof HangEdits>());
  const canMove = isLive(hang.state);
  const startFor = (choice: StartChoice): Date => startOf(choice, new Date(hang.startAt));
  const isAhead = (choice: StartChoice): boolean =>
    !canMove || choice === unchanged.startAt || startFor(choice) > serverNow();

  function send(edits: HangEdits): Promise<Hang> {
    for (const field of Object.keys(edits) as (keyof HangEdits)[]) {
      if (edits[field] !== unchanged[field]) changed.add(field);
    }
    const startAt = canMove ? startFor(edits.startAt).toISOString() : undefined;
    const body = pickBy({ ...edits, startAt }, (_, field) => changed.has(field));
    return api.changeHang({ params: { id: hang.id }, body });
  }

  const write = useFormWrite({
    resolver: zodResolver(
      texts.extend({ startAt: z.custom<StartChoice>().refine(isAhead, problem('start_in_past')) }),
    ),
    defaultValues: unchanged,
    send,
    refresh: HANG_VIEWS,
    onSuccess: (saved) => cacheHang(queryClient, saved),
    onDone,
  });
  // Another device has moved it, or a try whose reply was lost.
  const { setValue } = write.form;
  useLayoutEffect(() => setValue('startAt', 0), [hang.startAt, setValue]);
  return { ...write, startFor };
}

import { isLive, latestStart, type Hang } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/forms/form-text-field';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useHangEditForm } from '@/hooks/hang-edit';
import { useOnline } from '@/hooks/online';
import { describeSpan, timeOnClock } from '@/lib/hang-time';
import { describePeople, namesIn } from '@/lib/hang-words';
import { AreaField, NoteField } from '../place-fields';
import { StartField } from '../start-field';

const DELAY_MINUTES = [15, 30];

interface EditHangFormProps {
  hang: Hang;
  now: Date;
  onSaved(): void;
}

export function EditHangForm({ hang, now, onSaved }: EditHangFormProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { form, startFor, submit, isPending } = useHangEditForm(hang, onSaved);
  const { control } = form;
  const { airportIata, clock } = hang;
  const guests = namesIn(hang).slice(1);
  return (
    <Screen
      title={t('hangs.edit.title')}
      footer={
        <Button
          label={t('hangs.edit.save')}
          busy={isPending}
          unavailable={!isOnline}
          onPress={submit}
        />
      }
    >
      {guests.length > 0 ? (
        <Banner
          tone="warning"
          icon="bell"
          message={t('hangs.edit.told', { people: describePeople(guests) })}
        />
      ) : (
        <Banner message={t('hangs.edit.nobodyToTell')} />
      )}
      <FormTextField
        control={control}
        name="title"
        limit="hangTitle"
        label={t('hangs.form.title')}
      />
      {isLive(hang.state) ? (
        <StartField
          control={control}
          name="startAt"
          range={{ airportIata, clock, now, latest: latestStart(now, new Date(hang.createdAt)) }}
          shortcuts={[
            { value: 0, label: t('hangs.edit.keep', { time: timeOnClock(startFor(0), clock) }) },
            ...DELAY_MINUTES.map((value) => ({
              value,
              label: t('hangs.edit.delay', { span: describeSpan(value) }),
            })),
          ]}
          startFor={startFor}
        />
      ) : (
        <Banner icon="clock" message={t('hangs.edit.started')} />
      )}
      <AreaField control={control} name="areaText" />
      <NoteField control={control} name="note" />
    </Screen>
  );
}

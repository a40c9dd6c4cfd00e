import { hangCategories, latestStart, limits, type Hang, type Home } from '@crew-meetup/shared';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DraftNote } from '@/components/data/draft-note';
import { FormTextField } from '@/components/forms/form-text-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { NumberedSection } from '@/components/ui/numbered-section';
import { PillChoice } from '@/components/ui/pills';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useHangForm } from '@/hooks/hang-form';
import { useNow } from '@/hooks/now';
import { useOnline } from '@/hooks/online';
import { useVisibility } from '@/hooks/presence';
import { startFromNow } from '@/lib/hang-start';
import { describeSpan } from '@/lib/hang-time';
import { AreaField, NoteField } from '../place-fields';
import { SizeField } from '../size-field';
import { StartField } from '../start-field';
import { FilterFields } from './filter-fields';

const LEAD_MINUTES = [15, 30, 60, 120];

export function HangForm({ home, past }: { home: Home; past?: Hang }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useOnline();
  const { visible } = useVisibility();
  const { iata, city, name, clock } = home.airport;
  const { form, chooseCategory, submit, isPending, draft } = useHangForm(iata, now, past);
  const { control } = form;
  const [category, maxSize] = useWatch({ control, name: ['category', 'maxSize'] });
  const { isSubmitted } = useFormState({ control });
  const frame = { title: t('hangs.createHang'), subtitle: `${iata} · ${city || name}` };

  // This form's own hang may be what reaches the limit, with its reply late or lost.
  const mayBePublished = isPending || isSubmitted || draft.kept === 'unconfirmed';
  if (home.hostingCount >= limits.hang.livePerHost && !mayBePublished) {
    return (
      <Screen {...frame}>
        <EmptyState
          icon="calendar"
          title={t('hangs.form.limitTitle', { count: home.hostingCount })}
          message={t('hangs.form.limitBody')}
          action={{
            label: t('hangs.form.toMyHangs'),
            onPress: () => router.dismissTo('/my-hangs'),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      {...frame}
      footer={
        <>
          {!visible && (
            <Text preset="caption" color="muted" center>
              {t('hangs.form.hostIsShown')}
            </Text>
          )}
          <Button
            label={t('hangs.form.publish')}
            busy={isPending}
            unavailable={!isOnline}
            onPress={submit}
          />
        </>
      }
    >
      <DraftNote draft={draft} />
      <NumberedSection number={1} title={t('hangs.form.sections.what')}>
        <PillChoice
          fill
          hideLabel
          label={t('hangs.form.category')}
          options={hangCategories.map((value) => ({
            value,
            icon: value,
            label: t(`hangs.categories.${value}`),
          }))}
          value={category}
          onChange={chooseCategory}
        />
        <FormTextField
          control={control}
          name="title"
          limit="hangTitle"
          label={t('hangs.form.title')}
          selectTextOnFocus
        />
      </NumberedSection>
      <NumberedSection number={2} title={t('hangs.form.sections.when')}>
        <StartField
          control={control}
          name="startAt"
          range={{ airportIata: iata, clock, now, latest: latestStart(now) }}
          shortcuts={LEAD_MINUTES.map((value) => ({
            value,
            label: t('hangs.form.lead', { span: describeSpan(value) }),
          }))}
          startFor={(choice) => startFromNow(choice, now)}
        />
      </NumberedSection>
      <NumberedSection number={3} title={t('hangs.form.sections.where')}>
        <AreaField control={control} name="areaText" />
        <NoteField control={control} name="note" />
      </NumberedSection>
      <NumberedSection
        number={4}
        title={t('hangs.form.sections.who')}
        hint={t('hangs.form.whoHint')}
      >
        <Card>
          <SizeField size={maxSize} taken={1} onChange={(size) => form.setValue('maxSize', size)} />
        </Card>
        <FilterFields control={control} />
      </NumberedSection>
    </Screen>
  );
}

import { hangCategories, limits, type Hang, type Home } from '@crew-meetup/shared';
import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { DraftNote } from '@/components/data/draft-note';
import { FormTextField } from '@/components/forms/form-text-field';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/flex';
import { PillChoice } from '@/components/ui/pills';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useHangForm } from '@/hooks/hang-form';
import { useOnline } from '@/hooks/online';
import { useVisibility } from '@/hooks/presence';
import { AreaField, NoteField } from '../place-fields';
import { SizeField } from '../size-field';
import { FilterFields } from './filter-fields';
import { StartField } from './start-field';

export function HangForm({ home, past }: { home: Home; past?: Hang }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { visible } = useVisibility();
  const scroll = useRef<ScrollView>(null);
  const { airport } = home;
  const { form, chooseCategory, submit, isPending, draft } = useHangForm(airport.iata, past);
  const { control } = form;
  const [category, maxSize] = useWatch({ control, name: ['category', 'maxSize'] });
  const frame = { title: t('hangs.createHang'), subtitle: `${airport.iata} · ${airport.name}` };

  // The hang that is being published may itself be what reaches the limit.
  if (home.hostingCount >= limits.hang.livePerHost && !isPending) {
    return (
      <Screen {...frame}>
        <EmptyState
          icon="calendar"
          title={t('hangs.form.limitTitle', { count: home.hostingCount })}
          message={t('hangs.form.limitBody')}
          action={{ label: t('home.place.myHangs'), onPress: () => router.dismissTo('/my-hangs') }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      {...frame}
      scrollRef={scroll}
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
      <PillChoice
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
      <AreaField control={control} name="areaText" />
      <Divider />
      <StartField control={control} airport={airport} />
      <SizeField size={maxSize} taken={1} onChange={(size) => form.setValue('maxSize', size)} />
      <Divider />
      <NoteField control={control} name="note" />
      <FilterFields
        control={control}
        onUnfolded={() => scroll.current?.scrollToEnd({ animated: false })}
      />
    </Screen>
  );
}

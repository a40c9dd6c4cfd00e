import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/forms/form-text-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Point } from '@/components/ui/point';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/hooks/online';
import { useDeletionForm } from '@/hooks/own-data';
import { space } from '@/theme';
import { DownloadDataRow } from './download-data-row';

const POINTS = [
  ['removed', 'trash'],
  ['kept', 'comment'],
  ['safety', 'shieldCheck'],
  ['billing', 'card'],
] as const;

export function DeletionScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { form, submit, isPending } = useDeletionForm();
  return (
    <Screen
      title={t('people.deletion.title')}
      footer={
        <>
          <FormTextField
            control={form.control}
            name="confirm"
            label={t('people.deletion.confirm')}
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
          />
          <Button
            variant="destructive"
            label={t('people.deletion.submit')}
            busy={isPending}
            unavailable={!isOnline}
            onPress={submit}
          />
        </>
      }
    >
      <Text preset="title" level={2}>
        {t('people.deletion.headline')}
      </Text>
      <Card style={{ gap: space.lg }}>
        {POINTS.map(([point, icon]) => (
          <Point
            key={point}
            icon={icon}
            title={t(`people.deletion.${point}.title`)}
            body={t(`people.deletion.${point}.body`)}
          />
        ))}
      </Card>
      <Card rows>
        <DownloadDataRow />
      </Card>
    </Screen>
  );
}

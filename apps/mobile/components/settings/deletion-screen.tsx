import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/forms/form-text-field';
import { Button } from '@/components/ui/button';
import { Point } from '@/components/ui/point';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/account';
import { useOnline } from '@/hooks/online';
import { useDeletionForm } from '@/hooks/own-data';

const POINTS = [
  ['removed', 'trash'],
  ['kept', 'comment'],
  ['billing', 'card'],
  ['suspended', 'ban'],
] as const;

export function DeletionScreen(): ReactNode {
  const { t } = useTranslation();
  const isSuspended = useMe().status === 'suspended';
  const isOnline = useOnline();
  const { form, submit, isPending } = useDeletionForm();
  return (
    <Screen
      title={t('settings.deletion.title')}
      footer={
        <>
          <FormTextField
            control={form.control}
            name="confirm"
            label={t('settings.deletion.confirm')}
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
          />
          <Button
            variant="destructive"
            label={t('settings.deletion.submit')}
            busy={isPending}
            unavailable={!isOnline}
            onPress={submit}
          />
        </>
      }
    >
      <Text preset="title" level={2}>
        {t('settings.deletion.headline')}
      </Text>
      {POINTS.filter(([point]) => point !== 'suspended' || isSuspended).map(([point, icon]) => (
        <Point
          key={point}
          icon={icon}
          title={t(`settings.deletion.${point}.title`)}
          body={t(`settings.deletion.${point}.body`)}
        />
      ))}
    </Screen>
  );
}

import type { Founding } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LastUpdated } from '@/components/data/last-updated';
import { QueryState } from '@/components/data/query-state';
import { FormTextField } from '@/components/forms/form-text-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useFounding, useFoundingCapForm } from '@/hooks/membership';
import { useOnline } from '@/hooks/online';

function CapForm({ cap, sold, foundingLeft }: Founding): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const { form, submit, isPending } = useFoundingCapForm(cap);
  const progress = t('moderation.founding.sold', { sold, cap });
  return (
    <>
      <Card variant="ink">
        <Text preset="overline" color="accent">
          {t('membership.plans.founding')}
        </Text>
        <Text preset="display" level={2}>
          {foundingLeft > 0
            ? t('membership.spotsLeft', { count: foundingLeft })
            : t('membership.soldOut')}
        </Text>
        <ProgressBar label={progress} value={cap > 0 ? sold / cap : 1} />
        <Text preset="code" color="muted">
          {progress}
        </Text>
      </Card>
      <FormTextField
        control={form.control}
        name="cap"
        label={t('moderation.founding.cap')}
        hint={t('moderation.founding.hint')}
        inputMode="numeric"
        onSubmitEditing={submit}
      />
      <Button label={t('common.save')} busy={isPending} unavailable={!isOnline} onPress={submit} />
    </>
  );
}

export function FoundingScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useFounding();
  return (
    <Screen title={t('moderation.founding.title')} banner={<LastUpdated query={query} />}>
      <QueryState query={query}>{(founding) => <CapForm {...founding} />}</QueryState>
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Bullet } from '@/components/ui/bullet';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/flex';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/hooks/online';
import { useRestoreProfile } from '@/hooks/verification';
import { adviceFor } from '@/lib/rejection';
import { space } from '@/theme';

export function RejectedStatus({ reason }: { reason: string }): ReactNode {
  const { t } = useTranslation();
  const advice = adviceFor(reason);
  const [headline, ...words] = reason.split('\n');
  return (
    <>
      <EmptyState
        icon="badge"
        tone="warning"
        title={t('verification.rejected.title')}
        message={t('verification.rejected.body')}
        style={{ paddingVertical: space.sm }}
      />
      <Card variant="inset">
        <Column gap="xs">
          <Text preset="overline" color="muted">
            {t('verification.rejected.reason')}
          </Text>
          <Text preset="strong">{headline}</Text>
          {words.length > 0 && <Text>{words.join('\n')}</Text>}
        </Column>
        {advice && (
          <Bullet icon="tip" color="accent">
            {advice}
          </Bullet>
        )}
      </Card>
    </>
  );
}

/** Gives up a change that wasn't approved, which opens Home again. */
export function RestoreProfileButton(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const restore = useRestoreProfile();
  return (
    <Button
      variant="secondary"
      label={t('verification.rejected.restore')}
      busy={restore.isPending}
      unavailable={!isOnline}
      onPress={() => restore.run()}
    />
  );
}

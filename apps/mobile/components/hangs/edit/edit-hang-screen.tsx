import { isOver } from '@crew-meetup/shared';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/data/query-state';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useHang } from '@/hooks/hangs';
import { useNow } from '@/hooks/now';
import { hangAsOf } from '@/lib/hang-time';
import { EditHangForm } from './edit-hang-form';

export function EditHangScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const now = useNow();
  const query = useHang(id);
  const hang = query.data && hangAsOf(query.data, now);
  const toHang = (): void => router.dismissTo(`/hangs/${id}`);
  if (hang?.relation === 'host' && !isOver(hang.state)) {
    return <EditHangForm key={id} hang={hang} now={now} onSaved={toHang} />;
  }
  return (
    <Screen title={t('hangs.edit.title')}>
      <QueryState query={query}>
        <EmptyState
          icon="lock"
          title={t('hangs.edit.refused')}
          action={{ label: t('thread.toHang'), onPress: toHang }}
        />
      </QueryState>
    </Screen>
  );
}

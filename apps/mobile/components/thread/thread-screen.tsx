import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/data/query-state';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useKnownHang } from '@/hooks/hangs';
import { useNow } from '@/hooks/now';
import { Conversation } from './conversation';

/** The thread closes as soon as the member is no longer in the hang. */
export function ThreadScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const now = useNow();
  const { hang, query } = useKnownHang(id, now);
  if (hang?.relation) return <Conversation key={id} hang={hang} detail={query.data} now={now} />;
  return (
    <Screen title={t('thread.title')}>
      <QueryState query={query}>
        <EmptyState
          icon="lock"
          title={t('thread.outsider')}
          action={{ label: t('thread.toHang'), onPress: () => router.dismissTo(`/hangs/${id}`) }}
        />
      </QueryState>
    </Screen>
  );
}

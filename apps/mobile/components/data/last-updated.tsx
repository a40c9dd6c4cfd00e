import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { useNow } from '@/hooks/now';
import { probeServer, useOnline } from '@/hooks/online';
import { timeAgo } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { toServerTime } from '@/services/clock';
import { space } from '@/theme';

interface LastUpdatedProps {
  query: Pick<UseQueryResult, 'data' | 'dataUpdatedAt' | 'isError'> & { refetch(): unknown };
}

/** For a screen's `banner`. It shows only while the data on screen can't be refreshed. */
export function LastUpdated({ query }: LastUpdatedProps): ReactNode {
  const isOnline = useOnline();
  const now = useNow();
  if (query.data === undefined || (isOnline && !query.isError)) return null;
  const when = timeAgo(toServerTime(query.dataUpdatedAt), now);
  return (
    <Banner
      tone="warning"
      icon="offline"
      message={t(`errors.offline.${isOnline ? 'refreshFailed' : 'lastUpdated'}`, { when })}
      action={{
        label: t('common.retry'),
        onPress: () => void (isOnline ? query.refetch() : probeServer()),
      }}
      style={{ marginVertical: space.sm }}
    />
  );
}

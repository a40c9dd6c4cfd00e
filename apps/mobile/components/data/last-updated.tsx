import { DAY_MS, HOUR_MS, MINUTE_MS } from '@crew-meetup/shared';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { useNow } from '@/hooks/useNow';
import { useOnline } from '@/hooks/useOnline';
import { t } from '@/lib/i18n';
import { toServerTime } from '@/services/clock';
import { probeServer } from '@/stores/connectivity';
import { space } from '@/theme';

function ago(ms: number): string {
  if (ms < MINUTE_MS) return t('errors.offline.justNow');
  if (ms < HOUR_MS) return t('errors.offline.minutesAgo', { count: Math.floor(ms / MINUTE_MS) });
  if (ms < DAY_MS) return t('errors.offline.hoursAgo', { count: Math.floor(ms / HOUR_MS) });
  return t('errors.offline.daysAgo', { count: Math.floor(ms / DAY_MS) });
}

interface LastUpdatedProps {
  query: Pick<UseQueryResult, 'data' | 'dataUpdatedAt' | 'isError'> & { refetch(): unknown };
}

/** For a screen's `banner`. It shows only while the data on screen can't be refreshed. */
export function LastUpdated({ query }: LastUpdatedProps): ReactNode {
  const isOnline = useOnline();
  const now = useNow();
  if (query.data === undefined || (isOnline && !query.isError)) return null;
  const when = ago(now.getTime() - toServerTime(query.dataUpdatedAt));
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

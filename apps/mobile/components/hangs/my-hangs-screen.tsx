import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedScreen } from '@/components/data/paged-screen';
import { PillChoice } from '@/components/ui/pills';
import { EmptyState } from '@/components/ui/states';
import { useMyHangs } from '@/hooks/hangs';
import { useNow } from '@/hooks/now';
import { useRefreshOnFocus } from '@/hooks/refresh';
import { hangAsOf } from '@/lib/hang-time';
import { keys } from '@/lib/query-keys';
import { HangListCard } from './hang-list-card';
import { HostAction } from './host-button';

const PERIODS = ['upcoming', 'past'] as const;

export function MyHangsScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');
  // Both are fetched, so that both are there offline.
  const lists = { upcoming: useMyHangs('upcoming'), past: useMyHangs('past') };
  useRefreshOnFocus(keys.allMyHangs);
  return (
    <PagedScreen
      tab
      spaced
      title={t('common.tabs.myHangs')}
      action={<HostAction />}
      header={
        <PillChoice
          hideLabel
          label={t('hangs.mine.show')}
          options={PERIODS.map((value) => ({ value, label: t(`hangs.mine.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
      }
      list={lists[period]}
      renderItem={({ item }) => <HangListCard hang={hangAsOf(item, now)} now={now} namesAirport />}
      empty={
        <EmptyState
          icon={period === 'past' ? 'history' : 'calendar'}
          title={t(`hangs.mine.none.${period}.title`)}
          message={t(`hangs.mine.none.${period}.body`)}
          action={{ label: t('hangs.mine.find'), onPress: () => router.navigate('/') }}
        />
      }
    />
  );
}

import { isLive } from '@crew-meetup/shared';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedScreen } from '@/components/data/paged-screen';
import { PartedHangs } from '@/components/people/parted-hangs';
import { Column } from '@/components/ui/flex';
import { SectionHeading } from '@/components/ui/section-heading';
import { SegmentedChoice } from '@/components/ui/segmented-choice';
import { EmptyState } from '@/components/ui/states';
import { useMyHangs } from '@/hooks/hangs';
import { useNow } from '@/hooks/now';
import { usePullRefresh, useRefreshOnFocus } from '@/hooks/refresh';
import { hangAsOf } from '@/lib/hang-time';
import { keys } from '@/lib/query-keys';
import { space } from '@/theme';
import { FirstJoinAdvice } from './first-join-advice';
import { MyHangCard } from './hang-list-card';
import { HostAction } from './host-button';

const PERIODS = ['upcoming', 'past'] as const;

export function MyHangsScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');
  // Both are fetched, so that both are there offline.
  const lists = { upcoming: useMyHangs('upcoming'), past: useMyHangs('past') };
  const awaited = useMyHangs('waiting')
    .items.map((hang) => hangAsOf(hang, now))
    .filter(({ state }) => period === 'upcoming' && isLive(state));
  useRefreshOnFocus(keys.allMyHangs);
  const waitingSection = (
    <Column style={{ paddingTop: space.md }}>
      <SectionHeading title={t('hangs.mine.waiting')} />
      {awaited.map((hang) => (
        <MyHangCard key={hang.id} hang={hang} now={now} />
      ))}
    </Column>
  );
  return (
    <>
      <PagedScreen
        tab
        spaced
        title={t('common.tabs.myHangs')}
        action={<HostAction />}
        header={
          <>
            <SegmentedChoice
              hideLabel
              label={t('hangs.mine.show')}
              options={PERIODS.map((value) => ({ value, label: t(`hangs.mine.${value}`) }))}
              value={period}
              onChange={setPeriod}
            />
            {period === 'past' && <PartedHangs />}
          </>
        }
        list={lists[period]}
        renderItem={({ item }) => <MyHangCard hang={hangAsOf(item, now)} now={now} />}
        onRefresh={usePullRefresh(keys.allMyHangs)}
        empty={
          <EmptyState
            icon={period === 'past' ? 'history' : 'calendar'}
            title={t(`hangs.mine.none.${period}.title`)}
            message={t(`hangs.mine.none.${period}.body`)}
            action={{ label: t('hangs.mine.find'), onPress: () => router.navigate('/') }}
          />
        }
        {...(awaited.length > 0 && { ListFooterComponent: waitingSection, empty: null })}
      />
      <FirstJoinAdvice hangs={lists.upcoming.items} />
    </>
  );
}

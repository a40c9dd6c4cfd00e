import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LastUpdated } from '@/components/data/last-updated';
import { QueryState } from '@/components/data/query-state';
import { FirstJoinAdvice } from '@/components/hangs/first-join-advice';
import { HangListCard } from '@/components/hangs/hang-list-card';
import { HostAction, HostButton } from '@/components/hangs/host-button';
import { NextHangCard } from '@/components/hangs/next-hang-card';
import { NoticeBell } from '@/components/notices/notice-bell';
import { PinnedNotices } from '@/components/notices/pinned-notices';
import { Row } from '@/components/ui/flex';
import { ListScreen } from '@/components/ui/list-screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useSteadyOrder } from '@/components/ui/use-steady-order';
import { VerificationReminder } from '@/components/verification/verification-reminder';
import { useMe } from '@/hooks/account';
import { useAirportHangs, useHome } from '@/hooks/home';
import { useNow } from '@/hooks/now';
import { usePlace } from '@/hooks/presence';
import { space } from '@/theme';
import { AirportPass } from './airport-pass';
import { Approval } from './approval';
import { CrewStrip } from './crew-strip';
import { PlaceState } from './place-state';
import { VisibilitySwitch } from './visibility-switch';

function HangsHeading({ hasHangs }: { hasHangs: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap style={{ justifyContent: 'space-between', paddingTop: space.xs }}>
      <Text preset="overline" color="muted" level={2}>
        {t('home.hangs.heading')}
      </Text>
      {hasHangs && (
        <Text preset="caption" color="muted">
          {t('home.hangs.hint')}
        </Text>
      )}
    </Row>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { visibilityChosen } = useMe();
  const { airport, recheck } = usePlace();
  const { state, query } = useHome();
  const home = state === 'at_airport' ? query.data : undefined;
  const listed = useAirportHangs(home, now);
  // What was saved on disk sets no order for the first answer.
  const hangs = useSteadyOrder(listed.hangs, home?.crewOmitted && 'saved');
  const stub = visibilityChosen && <VisibilitySwitch />;

  const header = (
    <>
      <PinnedNotices />
      <VerificationReminder />
      <Approval />
      <NextHangCard />
      {state === 'at_airport' ? (
        <AirportPass code={airport ?? ''} airport={home?.airport} now={now} stub={stub} />
      ) : (
        <PlaceState state={state} stub={stub} />
      )}
      {home && <CrewStrip home={home} hasFailed={query.isError} />}
      {home && <HangsHeading hasHangs={hangs.length > 0} />}
    </>
  );

  return (
    <>
      <ListScreen
        tab
        spaced
        title={t('common.tabs.home')}
        action={
          <Row>
            <NoticeBell />
            {home && <HostAction />}
          </Row>
        }
        banner={home && <LastUpdated query={query} />}
        header={header}
        data={hangs}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <HangListCard hang={item} now={now} />}
        onRefresh={recheck}
        onEndReached={listed.loadMore}
        loadingMore={listed.isLoadingMore}
        empty={
          state === 'at_airport' && (
            <QueryState query={query}>
              <EmptyState title={t('home.hangs.none')} message={t('home.hangs.noneHint')}>
                <HostButton compact variant="ink" label={t('home.hangs.hostFirst')} />
              </EmptyState>
            </QueryState>
          )
        }
      />
      <FirstJoinAdvice hangs={hangs} />
    </>
  );
}

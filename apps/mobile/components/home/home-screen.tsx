import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LastUpdated } from '@/components/data/last-updated';
import { QueryState } from '@/components/data/query-state';
import { FirstJoinAdvice } from '@/components/hangs/first-join-advice';
import { HangListCard } from '@/components/hangs/hang-list-card';
import { HostAction, HostButton } from '@/components/hangs/host-button';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/flex';
import { ListScreen } from '@/components/ui/list-screen';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { useAirportHangs, useHome } from '@/hooks/home';
import { useNow } from '@/hooks/now';
import { requireOnline } from '@/hooks/online';
import { usePlace } from '@/hooks/presence';
import { space } from '@/theme';
import { AirportPass } from './airport-pass';
import { CrewStrip } from './crew-strip';
import { OwnThreads } from './own-threads';
import { PlaceState } from './place-state';
import { VisibilityControl } from './visibility-control';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { recheck } = usePlace();
  const { state, query } = useHome();
  const home = state === 'at_airport' ? query.data : undefined;
  const { hangs, loadMore, isLoadingMore } = useAirportHangs(home, now);

  if (!home) {
    return (
      <Screen tab title={t('common.tabs.home')} onRefresh={recheck}>
        <OwnThreads listed={hangs} now={now} />
        {state === 'at_airport' ? (
          <QueryState query={query} />
        ) : (
          <PlaceState state={state}>
            {state === 'away' && (
              <Button
                compact
                variant="ghost"
                label={t('home.place.myHangs')}
                onPress={() => router.navigate('/my-hangs')}
              />
            )}
          </PlaceState>
        )}
        <Card rows variant="inset" style={styles.atFoot}>
          <VisibilityControl />
        </Card>
      </Screen>
    );
  }

  const { airport } = home;
  return (
    <>
      <ListScreen
        tab
        spaced
        title={airport.city || airport.iata}
        action={<HostAction />}
        banner={<LastUpdated query={query} />}
        header={
          <>
            <AirportPass airport={airport} now={now} />
            <OwnThreads listed={hangs} now={now} />
            <CrewStrip home={home} hasFailed={query.isError} />
            <Row wrap style={styles.hangsHeading}>
              <Text preset="overline" color="faint" level={2}>
                {t('home.hangs.heading')}
              </Text>
              {hangs.length > 0 && (
                <Text preset="caption" color="muted">
                  {t('home.hangs.hint')}
                </Text>
              )}
            </Row>
          </>
        }
        data={hangs}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <HangListCard hang={item} now={now} />}
        onRefresh={() => requireOnline() && Promise.all([recheck(), query.refetch()])}
        onEndReached={loadMore}
        loadingMore={isLoadingMore}
        empty={
          <Card variant="inset">
            <EmptyState
              icon="coffee"
              title={t('home.hangs.none')}
              message={t('home.hangs.noneHint')}
              style={styles.noHangs}
            >
              <HostButton label={t('home.hangs.hostFirst')} />
            </EmptyState>
          </Card>
        }
      />
      <FirstJoinAdvice hangs={hangs} />
    </>
  );
}

const styles = StyleSheet.create({
  atFoot: { marginTop: 'auto' },
  hangsHeading: { justifyContent: 'space-between', paddingTop: space.xs },
  noHangs: { paddingVertical: space.sm },
});

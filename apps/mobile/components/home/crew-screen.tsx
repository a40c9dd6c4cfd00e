import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LastUpdated } from '@/components/data/last-updated';
import { QueryState } from '@/components/data/query-state';
import { MiniProfile, type PersonInContext } from '@/components/people/mini-profile';
import { Avatar } from '@/components/ui/avatar';
import { ItemRow } from '@/components/ui/item-row';
import { ListScreen } from '@/components/ui/list-screen';
import { Divider } from '@/components/ui/flex';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useSteadyOrder } from '@/components/ui/use-steady-order';
import { useHome, useMoreCrew } from '@/hooks/home';
import { requireOnline } from '@/hooks/online';
import { usePlace } from '@/hooks/presence';
import { useCrewFacts } from '@/hooks/profile';
import { PlaceState } from './place-state';

/** Everyone who is visible at the member's airport. It shares Home's answer, so it opens offline. */
export function CrewScreen(): ReactNode {
  const { t } = useTranslation();
  const factsOf = useCrewFacts();
  const [opened, setOpened] = useState<PersonInContext | null>(null);
  const { airport } = usePlace();
  const { state, query } = useHome();
  const home = query.data?.crewOmitted ? undefined : query.data;
  const { loadMore, isLoadingMore } = useMoreCrew(home);
  const crew = useSteadyOrder(home?.crew ?? []);

  if (state !== 'at_airport') {
    return (
      <Screen title={t('home.crew.heading')}>
        <PlaceState state={state} />
      </Screen>
    );
  }
  return (
    <>
      <ListScreen
        title={t('home.crew.title', { airport: airport ?? '' })}
        subtitle={home?.crewCount ? t('home.crew.count', { count: home.crewCount }) : undefined}
        banner={<LastUpdated query={query} />}
        data={crew}
        keyExtractor={({ id }) => id}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <ItemRow
            leading={<Avatar name={item.firstName} size={44} />}
            title={item.firstName}
            subtitle={factsOf(item).join(' · ')}
            onPress={() => setOpened({ ...item, via: 'airport' })}
          />
        )}
        onRefresh={() => requireOnline() && query.refetch()}
        onEndReached={loadMore}
        loadingMore={isLoadingMore}
        empty={
          <QueryState query={{ ...query, data: home }}>
            <EmptyState
              icon="users"
              title={t('home.crew.none')}
              message={t('home.crew.noneHint')}
            />
          </QueryState>
        }
      />
      <MiniProfile person={opened} onClose={() => setOpened(null)} />
    </>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedScreen } from '@/components/data/paged-screen';
import { MiniProfile, type PersonInContext } from '@/components/people/mini-profile';
import { Avatar } from '@/components/ui/avatar';
import { ItemRow } from '@/components/ui/item-row';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { useCrewList, useHome } from '@/hooks/home';
import { usePlace } from '@/hooks/presence';
import { useCrewFacts } from '@/hooks/profile';
import { PlaceState } from './place-state';

/** Everyone who is visible at the member's airport. */
export function CrewScreen(): ReactNode {
  const { t } = useTranslation();
  const factsOf = useCrewFacts();
  const [opened, setOpened] = useState<PersonInContext | null>(null);
  const { airport } = usePlace();
  const { state, query: home } = useHome();
  const list = useCrewList(airport, state === 'at_airport');

  if (state !== 'at_airport') {
    return (
      <Screen title={t('home.crew.heading')}>
        <PlaceState state={state} />
      </Screen>
    );
  }
  const count = home.data?.crewCount;
  return (
    <>
      <PagedScreen
        title={t('home.crew.title', { airport: airport ?? '' })}
        subtitle={count ? t('home.crew.count', { count }) : undefined}
        list={list}
        renderItem={({ item }) => (
          <ItemRow
            leading={<Avatar name={item.firstName} size={44} />}
            title={item.firstName}
            subtitle={factsOf(item).join(' · ')}
            onPress={() => setOpened({ ...item, via: 'airport' })}
          />
        )}
        empty={
          <EmptyState icon="users" title={t('home.crew.none')} message={t('home.crew.noneHint')} />
        }
      />
      <MiniProfile person={opened} onClose={() => setOpened(null)} />
    </>
  );
}

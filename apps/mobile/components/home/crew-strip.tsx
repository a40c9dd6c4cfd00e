import type { Person } from '@crew-meetup/shared';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MiniProfile, type PersonInContext } from '@/components/people/mini-profile';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ItemRow } from '@/components/ui/item-row';
import { SectionHeading } from '@/components/ui/section-heading';
import { Text } from '@/components/ui/text';
import { useSteadyOrder } from '@/components/ui/use-steady-order';
import { useOnline } from '@/hooks/online';
import { useCrewFacts } from '@/hooks/profile';
import type { CachedHome } from '@/lib/saved-queries';
import { size, space } from '@/theme';
import { useTextScale } from '@/theme/text-scale';

const MOST_IN_STRIP = 12;
/** The same with nobody here, so that no Join button moves when the first person arrives. */
const STRIP_HEIGHT = 76;

function CrewCard({ person, onPress }: { person: Person; onPress(): void }): ReactNode {
  const line = { numberOfLines: 1, style: [styles.line, { maxWidth: 150 * useTextScale() }] };
  return (
    <Card onPress={onPress} style={styles.person}>
      <Avatar name={person.firstName} size={40} />
      <View>
        <Text {...line} preset="label">
          {person.firstName}
        </Text>
        {useCrewFacts()(person).map((fact) => (
          <Text {...line} key={fact} preset="caption" color="muted">
            {fact}
          </Text>
        ))}
      </View>
    </Card>
  );
}

interface CrewStripProps {
  home: CachedHome;
  hasFailed: boolean;
}

/** One row however many are here, so that the hangs stay in reach. "See all" has the rest. */
export function CrewStrip({ home, hasFailed }: CrewStripProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const [opened, setOpened] = useState<PersonInContext | null>(null);
  const { crewCount, crewOmitted } = home;
  const crew = useSteadyOrder(home.crew).slice(0, MOST_IN_STRIP);
  const whyOmitted = !isOnline ? 'offline' : hasFailed ? 'failed' : 'loading';
  return (
    <View>
      <SectionHeading
        title={crewCount > 0 ? t('home.crew.count', { count: crewCount }) : t('home.crew.heading')}
        style={styles.heading}
        action={
          crewCount > 1 && (
            <Button
              compact
              variant="ghost"
              label={t('home.crew.seeAll')}
              onPress={() => router.push('/crew')}
              style={styles.seeAll}
            />
          )
        }
      />
      {crew.length === 0 ? (
        <Card rows style={styles.nobody}>
          <ItemRow
            leading={<IconTile icon="users" tone="neutral" />}
            title={t(`home.crew.${crewOmitted ? whyOmitted : 'none'}`)}
            subtitle={crewOmitted ? undefined : t('home.crew.noneHint')}
          />
        </Card>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.people}
        >
          {crew.map((person) => (
            <CrewCard
              key={person.id}
              person={person}
              onPress={() => setOpened({ ...person, via: 'airport' })}
            />
          ))}
        </ScrollView>
      )}
      <MiniProfile person={opened} onClose={() => setOpened(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: size.touch, marginTop: -space.sm, paddingTop: 0 },
  seeAll: { paddingHorizontal: 0 },
  nobody: { minHeight: STRIP_HEIGHT, justifyContent: 'center' },
  strip: { marginHorizontal: -space.lg },
  people: { gap: space.sm, paddingHorizontal: space.lg },
  person: {
    minHeight: STRIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingLeft: space.md,
  },
  // Or a name in Arabic script would sit at the far end from its avatar.
  line: { textAlign: 'left' },
});

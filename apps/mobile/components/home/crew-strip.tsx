import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MiniProfile, type PersonInContext } from '@/components/people/mini-profile';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { IconTile } from '@/components/ui/icon-tile';
import { ItemRow } from '@/components/ui/item-row';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/hooks/online';
import { useCrewFacts } from '@/hooks/profile';
import type { CachedHome } from '@/lib/saved-queries';
import { size, space } from '@/theme';
import { useTextScale } from '@/theme/text-scale';

const MOST_IN_STRIP = 12;
const FITS_WITHOUT_SCROLLING = 3;

/** One row however many are here, so that the hangs stay in reach. "See all" has the rest. */
export function CrewStrip({
  home,
  hasFailed,
}: {
  home: CachedHome;
  hasFailed: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const line = { maxWidth: 160 * useTextScale() };
  const factsOf = useCrewFacts();
  const [opened, setOpened] = useState<PersonInContext | null>(null);
  const { crew, crewCount, crewOmitted } = home;
  const whyOmitted = !isOnline ? 'offline' : hasFailed ? 'failed' : 'loading';
  return (
    <View>
      <Row style={styles.heading}>
        <Text preset="overline" color="faint" level={2} style={styles.fill}>
          {crewCount > 0 ? t('home.crew.count', { count: crewCount }) : t('home.crew.heading')}
        </Text>
        {crewCount > FITS_WITHOUT_SCROLLING && (
          <Button
            compact
            variant="ghost"
            label={t('home.crew.seeAll')}
            onPress={() => router.push('/crew')}
            style={styles.seeAll}
          />
        )}
      </Row>
      {crew.length === 0 ? (
        <ItemRow
          leading={<IconTile icon="users" tone="neutral" size={48} />}
          title={t(`home.crew.${crewOmitted ? whyOmitted : 'none'}`)}
          subtitle={crewOmitted ? undefined : t('home.crew.noneHint')}
          style={crewOmitted && styles.placeholder}
        />
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.people}
        >
          {crew.slice(0, MOST_IN_STRIP).map((person) => (
            <Tappable
              key={person.id}
              style={styles.person}
              onPress={() => setOpened({ ...person, via: 'airport' })}
            >
              <Avatar name={person.firstName} size={48} />
              <Text preset="label" numberOfLines={1} style={[line, styles.name]}>
                {person.firstName}
              </Text>
              {factsOf(person).map((fact) => (
                <Text key={fact} preset="caption" color="muted" numberOfLines={1} style={line}>
                  {fact}
                </Text>
              ))}
            </Tappable>
          ))}
        </ScrollView>
      )}
      <MiniProfile person={opened} onClose={() => setOpened(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: size.touch, marginTop: -space.sm },
  fill: { flex: 1 },
  seeAll: { paddingHorizontal: 0 },
  // As high as the people who will replace it, so that no Join button moves under a thumb.
  placeholder: { minHeight: 106 },
  strip: { marginHorizontal: -space.lg },
  people: { gap: space.md, paddingHorizontal: space.lg },
  person: { minWidth: 92, alignItems: 'center' },

  name: { marginTop: space.xs },
});

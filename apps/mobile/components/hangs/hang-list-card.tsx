import { isOver, type HangCard, type MyHang } from '@crew-meetup/shared';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { UnreadLink } from '@/components/thread/unread-link';
import { AvatarGroup } from '@/components/ui/avatar';
import { CalendarTile } from '@/components/ui/calendar-tile';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/flex';
import { IconTile } from '@/components/ui/icon-tile';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import {
  calendarDayOf,
  describeCountdown,
  describeStart,
  describeStartAtAirport,
  steadyClock,
} from '@/lib/hang-time';
import { describeRefusal, describeSpots, headcountOf, namesIn } from '@/lib/hang-words';
import { size, space } from '@/theme';
import { HangTags, RelationTag } from './hang-tags';
import { HostButton } from './host-button';
import { JoinButton } from './join-button';
import { Seats } from './seats';

interface ListedProps<Listed> {
  hang: Listed;
  now: Date;
}

/** A hang at the member's airport, under its category's colour. */
export const HangListCard = memo(function HangListCard({
  hang,
  now,
}: ListedProps<HangCard>): ReactNode {
  const tile = <IconTile icon={hang.category} tone={hang.category} size={52} />;
  return <CardLayout hang={hang} now={now} tile={tile} when={describeStart(hang, now)} />;
});

/** One of the member's own hangs, at any airport, under its date. */
export function MyHangCard({ hang, now }: ListedProps<MyHang>): ReactNode {
  const day = calendarDayOf(new Date(hang.startAt), steadyClock(hang.utcOffsetMinutes));
  const tile = (
    <CalendarTile
      month={day.toLocaleDateString(undefined, { month: 'short' })}
      day={day.getDate()}
      variant={hang.relation && !isOver(hang.state) ? 'ink' : 'inset'}
    />
  );
  return (
    <CardLayout hang={hang} now={now} tile={tile} when={describeStartAtAirport(hang, now)}>
      <UnreadLink hang={hang} />
    </CardLayout>
  );
}

interface CardLayoutProps extends ListedProps<HangCard> {
  tile: ReactNode;
  when: string;
  children?: ReactNode;
}

/** The top opens the hang, and the bottom holds its people and its one action. */
function CardLayout({ hang, now, tile, when, children }: CardLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { id, state, relation, host } = hang;
  const open = (): void => router.push(`/hangs/${id}`);
  const where = hang.areaText ?? describeRefusal(hang);
  const category = t(`hangs.categories.${hang.category}`);
  return (
    <Card role="group" aria-label={hang.title} style={styles.card}>
      <Tappable onPress={open} style={styles.top}>
        <Row gap="md" style={styles.summary}>
          {tile}
          <View style={styles.words}>
            <Text preset="heading" numberOfLines={3}>
              {hang.title}
            </Text>
            <Row wrap style={styles.when}>
              <Text preset="caption">{when}</Text>
              {!isOver(state) && (
                <Text preset="caption" color="accent">
                  {describeCountdown(new Date(hang.startAt), now)}
                </Text>
              )}
            </Row>
            <Text preset="caption" color="muted" numberOfLines={2}>
              {host && relation !== 'host'
                ? t('hangs.withHost', { category, name: host.firstName })
                : category}
              {where ? ` · ${where}` : ''}
            </Text>
          </View>
        </Row>
        <HangTags hang={hang} />
      </Tappable>
      <Row wrap style={styles.bottom}>
        <Row style={styles.people} onStartShouldSetResponder={() => true} onResponderRelease={open}>
          <AvatarGroup names={namesIn(hang)} most={3} />
          <View style={styles.seats}>
            <Seats taken={headcountOf(hang)} size={hang.maxSize} faded={isOver(state)} />
            <Text preset="caption" color={state === 'full' ? 'warning' : 'muted'}>
              {isOver(state) && relation ? t(`hangs.mine.was.${relation}`) : describeSpots(hang)}
            </Text>
          </View>
        </Row>
        <RelationTag hang={hang} />
        {/* A list reuses its rows, and a join under way must not move to another hang. */}
        {!relation && <JoinButton key={id} hang={hang} compact />}
        {relation && isOver(state) && (
          <HostButton compact variant="secondary" again={id} label={t(`hangs.again.${relation}`)} />
        )}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: 14 },
  top: { gap: space.sm },
  summary: { alignItems: 'flex-start' },
  words: { flex: 1, gap: 1 },
  when: { rowGap: 0 },
  bottom: { justifyContent: 'flex-end' },
  people: { flexGrow: 1, flexBasis: 120, minHeight: size.touch },
  seats: { flex: 1, gap: 2 },
});

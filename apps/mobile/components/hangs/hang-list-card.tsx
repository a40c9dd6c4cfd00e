import { isLive, isOver, type HangCard } from '@crew-meetup/shared';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NewMessages } from '@/components/thread/new-messages';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { describeCountdown, describeMoment } from '@/lib/hang-time';
import { describeFilters, describeRefusal } from '@/lib/hang-words';
import { size, space } from '@/theme';
import { HangTags, RelationTag } from './hang-tags';
import { HostButton } from './host-button';
import { JoinButton } from './join-button';
import { Seats } from './seats';

interface HangListCardProps {
  hang: HangCard;
  now: Date;
  /** For a list that spans airports. */
  namesAirport?: boolean;
}

/** The top opens the hang, and the bottom holds its one action. */
export const HangListCard = memo(function HangListCard(props: HangListCardProps): ReactNode {
  const { t } = useTranslation();
  const { hang } = props;
  const { id, state, maxSize, spotsLeft, relation } = hang;
  const taken = maxSize - spotsLeft;
  const open = (): void => router.push(`/hangs/${id}`);
  return (
    <Card role="group" aria-label={hang.title} style={styles.card}>
      <Tappable onPress={open} style={styles.top}>
        <Summary {...props} />
      </Tappable>
      <Row wrap style={styles.bottom}>
        <View style={styles.seats} onStartShouldSetResponder={() => true} onResponderRelease={open}>
          <Seats taken={taken} size={maxSize} faded={isOver(state)} />
          <Text
            preset={state === 'full' ? 'tag' : 'caption'}
            color={state === 'full' ? 'warning' : 'muted'}
          >
            {state === 'open' && t('hangs.seats.left', { count: spotsLeft })}
            {state === 'full' && t('hangs.states.full')}
            {state === 'started' && t('hangs.seats.going', { taken, size: maxSize })}
            {isOver(state) && relation && t(`hangs.mine.was.${relation}`)}
          </Text>
        </View>
        <RelationTag hang={hang} />
        {/* A list reuses its rows, and a join under way must not move to another hang. */}
        {!relation && <JoinButton key={id} hang={hang} onCard />}
        {relation && isOver(state) && (
          <HostButton compact variant="secondary" again={id} label={t(`hangs.again.${relation}`)} />
        )}
      </Row>
      <NewMessages hang={hang} style={styles.messages} />
    </Card>
  );
});

function Summary({ hang, now, namesAirport }: HangListCardProps): ReactNode {
  const { t } = useTranslation();
  const { state, host, areaText } = hang;
  const startAt = new Date(hang.startAt);
  const when = describeMoment(startAt, hang.utcOffsetMinutes, now);
  const time = namesAirport ? t('hangs.time.atAirport', { when, airport: hang.airportIata }) : when;
  const category = t(`hangs.categories.${hang.category}`);
  const where = areaText ?? describeRefusal(hang);
  return (
    <>
      <Row gap="md" style={styles.heading}>
        <IconTile icon={hang.category} size={48} tone={isOver(state) ? 'neutral' : 'accent'} />
        <View style={styles.fill}>
          <Text preset="caption" color="muted" numberOfLines={1}>
            {host && hang.relation !== 'host'
              ? t('hangs.hostedBy', { category, name: host.firstName })
              : category}
          </Text>
          <Text preset="heading" numberOfLines={3} style={styles.title}>
            {hang.title}
          </Text>
        </View>
      </Row>
      <Column gap="xs">
        <Row>
          <Icon name="clock" size={16} color="muted" />
          <Text preset="detail" style={styles.fill}>
            {time}
            {!isOver(state) && (
              <Text preset="label" color="accent">{` · ${describeCountdown(startAt, now)}`}</Text>
            )}
          </Text>
        </Row>
        {where !== null && (
          <Row>
            <Icon name={areaText ? 'mapMarker' : 'lock'} size={16} color="muted" />
            <Text preset="detail" color="muted" numberOfLines={2} style={styles.fill}>
              {where}
            </Text>
          </Row>
        )}
      </Column>
      {(!isLive(state) ||
        (state === 'full' && hang.waiting) ||
        describeFilters(hang).length > 0) && (
        <Row wrap gap="xs">
          <HangTags hang={hang} />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  top: { gap: space.sm, padding: space.lg, paddingBottom: space.sm },
  heading: { paddingBottom: 2 },
  title: { fontSize: 17, lineHeight: 23 },
  fill: { flex: 1 },
  bottom: { paddingHorizontal: space.lg, paddingBottom: space.md },
  messages: { marginHorizontal: space.lg, marginBottom: space.lg },
  seats: { flexGrow: 1, flexBasis: 100, minHeight: size.touch, justifyContent: 'center', gap: 3 },
});

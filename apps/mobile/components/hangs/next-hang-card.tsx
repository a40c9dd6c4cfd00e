import { isOver, type MyHang } from '@crew-meetup/shared';
import { minBy } from 'es-toolkit/array/minBy';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnreadLink } from '@/components/thread/unread-link';
import { AvatarGroup } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/account';
import { useMyHangs } from '@/hooks/hangs';
import { useNow } from '@/hooks/now';
import { describeCountdown, hangAsOf, steadyClock, timeOnClock } from '@/lib/hang-time';
import { describePeople, namesIn, othersIn } from '@/lib/hang-words';
import { makeStyles, space } from '@/theme';
import { useTextScale } from '@/theme/text-scale';
import { PushBackOffer } from './push-back-offer';

/** The member's next hang, wherever they are, and what is unread in their other ones. */
export function NextHangCard(): ReactNode {
  const now = useNow();
  const hangs = useMyHangs('upcoming')
    .items.map((hang) => hangAsOf(hang, now))
    .filter(({ state }) => !isOver(state));
  // One that began hours ago gives way to one that is about to.
  const next = minBy(hangs, ({ startAt }) => Math.abs(Date.parse(startAt) - now.getTime()));
  if (!next) return null;
  return (
    <Column gap="sm">
      <NextHang key={next.id} hang={next} now={now} />
      {hangs.map((hang) => hang !== next && <UnreadLink key={hang.id} hang={hang} namesHang />)}
    </Column>
  );
}

function NextHang({ hang, now }: { hang: MyHang; now: Date }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, unread } = hang;
  const start = new Date(hang.startAt);
  const others = othersIn(hang, useMe().profile?.firstName);
  // One line each keeps Home's first Join in view, but would leave little of enlarged text.
  const lines = useTextScale() > 1 ? 3 : 1;
  return (
    <Card role="group" aria-label={t('hangs.next.label')} style={styles.card}>
      <Row>
        <Tappable onPress={() => router.push(`/hangs/${id}`)} style={styles.words}>
          <Text preset="overline" color="accent">
            {t(`hangs.next.${hang.state === 'started' ? 'started' : 'ahead'}`, {
              countdown: describeCountdown(start, now),
            })}
          </Text>
          <Text preset="heading" numberOfLines={lines}>
            {hang.title}
          </Text>
          <Text preset="caption" numberOfLines={lines}>
            {`${timeOnClock(start, steadyClock(hang.utcOffsetMinutes))} · ${hang.areaText}`}
          </Text>
          <Row gap="xs" style={styles.people}>
            <AvatarGroup names={namesIn(hang)} size={20} on="accentTint" />
            <Text preset="caption" color="muted" numberOfLines={lines} style={styles.words}>
              {others.length > 0
                ? t('hangs.next.with', { people: describePeople(others) })
                : t('hangs.next.alone')}
            </Text>
          </Row>
        </Tappable>
        <IconButton
          icon="comment"
          variant="filled"
          count={unread}
          label={unread ? t('thread.unread', { count: unread }) : t('hangs.detail.thread')}
          onPress={() => router.push(`/hangs/${id}/thread`)}
        />
      </Row>
      <PushBackOffer hang={hang} now={now} />
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: space.sm, paddingVertical: space.md, backgroundColor: colors.accentTint },
  words: { flex: 1 },
  people: { paddingTop: space.xs },
}));

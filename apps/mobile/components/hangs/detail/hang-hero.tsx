import { isLive, isOver, type HangCard } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Column, Divider, Row } from '@/components/ui/flex';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { copyText } from '@/hooks/hang-sharing';
import { describeCountdown, describeStartAtAirport } from '@/lib/hang-time';
import { space } from '@/theme';
import { HangTags, RelationTag } from '../hang-tags';

interface HangHeroProps {
  hang: HangCard;
  note: string | null | undefined;
  hostDeleted: boolean;
  now: Date;
}

/** The invitation: what, when and where. */
export function HangHero({ hang, note, hostDeleted, now }: HangHeroProps): ReactNode {
  const { t } = useTranslation();
  const { state, areaText, category } = hang;
  return (
    <Card variant="ink" style={styles.hero}>
      <HangTags hang={hang}>
        <RelationTag hang={hang} />
        <Tag tone={category} icon={category} label={t(`hangs.categories.${category}`)} />
      </HangTags>
      <Column gap="xs">
        <Text preset="hero" level={2}>
          {hang.title}
        </Text>
        <Row wrap style={styles.when}>
          <Text color="muted">{describeStartAtAirport(hang, now)}</Text>
          {!isOver(state) && (
            <Text preset="strong" color="accent">
              {describeCountdown(new Date(hang.startAt), now)}
            </Text>
          )}
        </Row>
      </Column>
      {areaText ? (
        <Place icon="mapMarker" title={areaText} detail={note}>
          <IconButton
            icon="copy"
            iconSize={18}
            label={t('hangs.copy.area')}
            onPress={() => copyText(areaText)}
          />
        </Place>
      ) : hostDeleted ? (
        <Place icon="mapMarkerSlash" title={t('hangs.detail.hostDeleted')} />
      ) : (
        isLive(state) && (
          <Place
            icon="lock"
            title={t('hangs.detail.withheld')}
            detail={t('hangs.detail.withheldHint')}
          />
        )
      )}
    </Card>
  );
}

interface PlaceProps {
  icon: IconName;
  title: string;
  detail?: string | null;
  children?: ReactNode;
}

function Place({ icon, title, detail, children }: PlaceProps): ReactNode {
  return (
    <>
      <Divider />
      <Row gap="md">
        <Icon name={icon} color="accent" />
        <View style={styles.words}>
          <Text preset="strong">{title}</Text>
          {Boolean(detail) && (
            <Text selectable preset="detail" color="muted">
              {detail}
            </Text>
          )}
        </View>
        {children}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { padding: space.lg + space.xs, paddingBottom: space.lg },
  when: { rowGap: 0, alignItems: 'baseline' },
  words: { flex: 1, gap: 2 },
});

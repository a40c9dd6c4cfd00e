import { isLive, isOver, type HangCard } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Row } from '@/components/ui/flex';
import { IconTile } from '@/components/ui/icon-tile';
import { ItemRow } from '@/components/ui/item-row';
import { Text } from '@/components/ui/text';
import { describeCountdown, describeMoment } from '@/lib/hang-time';
import { HangTags, RelationTag } from '../hang-tags';

interface HangFactsProps {
  hang: HangCard;
  note: string | null | undefined;
  now: Date;
}

/** What, when and where. */
export function HangFacts({ hang, note, now }: HangFactsProps): ReactNode {
  const { t } = useTranslation();
  const { state, areaText, airportIata: airport } = hang;
  const startAt = new Date(hang.startAt);
  const when = describeMoment(startAt, hang.utcOffsetMinutes, now);
  return (
    <Column>
      <IconTile icon={hang.category} size={56} tone={isOver(state) ? 'neutral' : 'accent'} />
      <Text preset="hero" level={2}>
        {hang.title}
      </Text>
      <Row wrap gap="xs">
        <RelationTag hang={hang} />
        <HangTags hang={hang} />
      </Row>
      <View>
        <ItemRow
          leading={<IconTile icon="clock" tone="neutral" />}
          title={t('hangs.time.atAirport', { when, airport })}
          subtitle={isOver(state) ? undefined : describeCountdown(startAt, now)}
          style={COMPACT}
        />
        {areaText !== null && (
          <ItemRow
            leading={<IconTile icon="mapMarker" tone="neutral" />}
            title={areaText}
            subtitle={t('hangs.form.area')}
            style={COMPACT}
          />
        )}
        {areaText === null && isLive(state) && (
          <ItemRow
            leading={<IconTile icon="lock" tone="neutral" />}
            title={t('hangs.detail.withheld')}
            subtitle={t('hangs.detail.withheldHint')}
            style={COMPACT}
          />
        )}
      </View>
      {Boolean(note) && <Text selectable>{note}</Text>}
    </Column>
  );
}

const COMPACT = { minHeight: 0, paddingVertical: 6 };

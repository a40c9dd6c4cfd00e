import { utcOffsetAt, wallTime, type Home } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { DashedLine } from './dashed-line';
import { Ticket } from './ticket';

interface AirportPassProps {
  code: string;
  /** Undefined until Home has loaded. */
  airport?: Home['airport'];
  now: Date;
  stub?: ReactNode;
  /** Beside the airport's name. */
  children?: ReactNode;
}

/** Where the member is, drawn as a boarding pass. */
export function AirportPass({ code, airport, now, stub, children }: AirportPassProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Ticket stub={stub}>
      <Row style={styles.labels}>
        <Text preset="overline" color="muted" style={styles.label}>
          {t('home.youAreAt')}
        </Text>
        {airport && (
          <Text preset="overline" color="muted" style={[styles.label, styles.atEnd]}>
            {t('home.localTime')}
          </Text>
        )}
      </Row>
      <Row>
        <Text preset="display" color="accent" maxFontSizeMultiplier={1}>
          {code}
        </Text>
        <DashedLine />
        <View style={styles.plane}>
          <Icon name="plane" color="muted" />
        </View>
        <DashedLine />
        {airport && (
          <Text preset="hero" maxFontSizeMultiplier={1.2} style={styles.time}>
            {wallTime(now, utcOffsetAt(airport.clock, now)).time}
          </Text>
        )}
      </Row>
      <Row wrap>
        <Text preset="detail" color="muted" style={styles.name}>
          {airport?.name ?? ' '}
        </Text>
        {children}
      </Row>
    </Ticket>
  );
}

const styles = StyleSheet.create({
  labels: { alignItems: 'flex-end', justifyContent: 'space-between' },
  label: { flexShrink: 1 },
  atEnd: { textAlign: 'right' },
  plane: { transform: [{ rotate: '90deg' }] },
  time: { fontVariant: ['tabular-nums'] },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});

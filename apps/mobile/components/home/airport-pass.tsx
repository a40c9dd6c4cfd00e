import { utcOffsetAt, wallTime, type Home } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { makeStyles, radius, space } from '@/theme';
import { VisibilityControl } from './visibility-control';

const NOTCH = 16;

/** Where the member is, drawn as a boarding pass whose stub says who can see them. */
export function AirportPass({ airport, now }: { airport: Home['airport']; now: Date }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <View style={styles.face}>
        <Text preset="overline" color="onFill">
          {t('home.youAreAt')}
        </Text>

        <Row gap="md">
          <Text preset="hero" color="onFill" maxFontSizeMultiplier={1.2} style={styles.code}>
            {airport.iata}
          </Text>
          <View style={styles.route} />
          <View style={styles.plane}>
            <Icon name="plane" color="onFill" />
          </View>
          <View style={styles.route} />
          <Text preset="hero" color="onFill" maxFontSizeMultiplier={1.2} style={styles.time}>
            {wallTime(now, utcOffsetAt(airport.clock, now)).time}
          </Text>
        </Row>
        <Row gap="lg" style={styles.captions}>
          <Text preset="detail" color="onFill" style={styles.name}>
            {airport.name}
          </Text>
          <Text preset="detail" color="onFill" style={styles.clockCaption}>
            {t('home.localTime')}
          </Text>
        </Row>
      </View>
      <View style={styles.stub}>
        <View style={[styles.notch, { left: -NOTCH / 2 }]} />
        <View style={[styles.notch, { right: -NOTCH / 2 }]} />
        <VisibilityControl />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  face: {
    padding: space.lg,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.accent,
  },
  code: { fontSize: 40, lineHeight: 50, letterSpacing: 0.5 },
  route: { flex: 1, height: 1, opacity: 0.4, backgroundColor: colors.onFill },
  plane: { transform: [{ rotate: '90deg' }] },
  time: { fontVariant: ['tabular-nums'] },
  captions: { alignItems: 'flex-start' },
  name: { flex: 1 },
  clockCaption: { maxWidth: '35%', textAlign: 'right' },
  stub: {
    paddingHorizontal: space.lg,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.accentTint,
  },
  notch: {
    position: 'absolute',
    top: -NOTCH / 2,
    width: NOTCH,
    height: NOTCH,
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
}));

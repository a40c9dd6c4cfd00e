import type { Me } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BrandMark } from '@/components/ui/brand-mark';
import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useReference } from '@/hooks/reference';
import { makeStyles, radius, space } from '@/theme';
import { useTextScale } from '@/theme/text-scale';
import { PASS_MARGIN } from './ticket';

/** All that other crew see of the member, drawn as a badge. */
export function CrewPass({ profile }: { profile: NonNullable<Me['profile']> }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { firstName, airlineCode, role, homeBaseIata } = profile;
  const facts = [
    ['airline', useReference('airlines')?.airlineByCode(airlineCode)?.name ?? airlineCode],
    ['role', t(`profile.roles.${role}`)],
    ['base', homeBaseIata],
  ] as const;
  const widths = {
    airline: { flexGrow: 3, flexBasis: 100 * useTextScale() },
    role: { flexGrow: 1 },
    base: {},
  };
  return (
    <Column gap="lg" style={styles.badge}>
      <View style={styles.lanyardSlot} />
      <Row gap="md">
        <Column grow gap="xs">
          <Row gap="xs">
            <Icon name="shieldCheck" size={16} color="onLime" />
            <Text preset="overline" color="onLime" style={styles.shrink}>
              {t('home.crewPass.verified')}
            </Text>
          </Row>
          <Text preset="display" color="onLime" level={2} maxFontSizeMultiplier={1}>
            {firstName}
          </Text>
        </Column>
        <BrandMark size={56} />
      </Row>
      <Row wrap style={styles.facts}>
        {facts.map(([name, value]) => (
          <View key={name} style={widths[name]}>
            <Text preset="overline" color="onLime">
              {t(`home.crewPass.${name}`)}
            </Text>
            <Text preset="heading" color="onLime">
              {value}
            </Text>
          </View>
        ))}
      </Row>
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    padding: PASS_MARGIN,
    paddingTop: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.lime,
  },
  lanyardSlot: {
    alignSelf: 'center',
    width: 52,
    height: 9,
    marginBottom: -space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
  facts: { alignItems: 'flex-start', columnGap: space.md },
  shrink: { flexShrink: 1 },
}));

import type { Me } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BrandMark } from '@/components/ui/brand-mark';
import { Card } from '@/components/ui/card';
import { Column, Divider, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useReference } from '@/hooks/reference';
import { makeStyles, radius, space } from '@/theme';
import { VisibilityQuestion } from './visibility-question';

const STEPS = ['see', 'join', 'meet'] as const;
const MARGIN = 20;

/** Leads a new member's Home, until they have chosen whether crew may see them. */
export function CrewPass({ profile }: { profile: NonNullable<Me['profile']> }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { firstName, airlineCode, role, homeBaseIata } = profile;
  const facts = [
    ['airline', useReference('airlines')?.airlineByCode(airlineCode)?.name ?? airlineCode],
    ['role', t(`profile.roles.${role}`)],
    ['base', homeBaseIata],
  ] as const;
  return (
    <Card role="region" aria-label={t('home.crewPass.label')} style={styles.card}>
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
            <Text preset="display" color="onLime" level={2}>
              {firstName}
            </Text>
          </Column>
          <BrandMark size={56} />
        </Row>
        <Row wrap style={styles.facts}>
          {facts.map(([name, value]) => (
            <View key={name} style={styles.shrink}>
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

      <Column gap="lg" style={styles.lower}>
        <Column role="list">
          {STEPS.map((step, index) => (
            <Row key={step} role="listitem" gap="md" style={styles.step}>
              <Text aria-hidden preset="code" color="accent">{`0${index + 1}`}</Text>
              <View style={styles.shrink}>
                <Text preset="strong">{t(`home.crewPass.${step}.title`)}</Text>
                <Text preset="caption" color="muted">
                  {t(`home.crewPass.${step}.body`)}
                </Text>
              </View>
            </Row>
          ))}
        </Column>
        <Divider />
        <VisibilityQuestion />
      </Column>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { gap: 0, padding: 0 },
  badge: {
    padding: MARGIN,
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
  facts: { alignItems: 'flex-start', justifyContent: 'space-between', columnGap: space.lg },
  lower: { padding: MARGIN },
  step: { alignItems: 'baseline' },
  shrink: { flexShrink: 1 },
}));

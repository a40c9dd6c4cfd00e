import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import type { PlanOffer } from '@/services/billing';
import { makeStyles, radius, space } from '@/theme';

interface PlanCardProps {
  offer: PlanOffer;
  selected: boolean;
  onSelect: () => void;
}

export function PlanCard({ offer, selected, onSelect }: PlanCardProps): ReactNode {
  const { plan, price, period, spotsLeft, isOffered } = offer;
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card
      role="radio"
      aria-checked={selected}
      disabled={!isOffered}
      variant={isOffered ? 'raised' : 'inset'}
      onPress={onSelect}
      style={[styles.card, selected && styles.selected]}
    >
      <View style={[styles.mark, selected && styles.marked, !isOffered && styles.unmarkable]}>
        {selected && <Icon name="check" size={18} color="accentOnInk" />}
      </View>
      <Column grow gap="xs">
        <Row wrap style={styles.heading}>
          <Text preset="heading" color={isOffered ? 'ink' : 'muted'} style={styles.shrinks}>
            {t(`membership.plans.${plan}`)}
          </Text>
          <Text preset="label" color={isOffered ? 'ink' : 'muted'} style={styles.shrinks}>
            {t(`membership.price.${period}`, { price })}
          </Text>
        </Row>
        <Text preset="caption" color="muted">
          {t(`membership.about.${plan}`)}
        </Text>
        {spotsLeft !== null && (
          <Row style={styles.spots}>
            {spotsLeft > 0 ? (
              <Tag tone="lime" label={t('membership.spotsLeft', { count: spotsLeft })} />
            ) : (
              <Tag
                tone="ink"
                label={t(isOffered ? 'membership.renewable' : 'membership.soldOut')}
              />
            )}
          </Row>
        )}
      </Column>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { flexDirection: 'row', borderWidth: 2, borderColor: 'transparent' },
  selected: { borderColor: colors.ink },
  heading: { justifyContent: 'space-between', rowGap: 0 },
  shrinks: { flexShrink: 1 },
  spots: { marginTop: space.xs },
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  marked: { borderColor: colors.ink, backgroundColor: colors.ink },
  unmarkable: { borderColor: colors.rim },
}));

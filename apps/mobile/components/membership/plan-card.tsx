import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import type { PlanOffer } from '@/services/billing';
import { makeStyles, radius } from '@/theme';

interface PlanCardProps {
  offer: PlanOffer;
  selected: boolean;
  onSelect: () => void;
}

export function PlanCard({ offer, selected, onSelect }: PlanCardProps): ReactNode {
  const { plan, price, period, spotsLeft } = offer;
  const { t } = useTranslation();
  const styles = useStyles();
  const soldOut = spotsLeft === 0;
  return (
    <Card
      role="radio"
      aria-checked={selected}
      disabled={soldOut}
      variant={soldOut ? 'inset' : 'raised'}
      onPress={onSelect}
      style={selected && styles.selected}
    >
      <Row gap="md">
        <View style={[styles.mark, selected && styles.marked, soldOut && styles.unmarkable]}>
          {selected && <Icon name="check" size={18} color="onFill" />}
        </View>
        <Column grow gap="xs">
          <Row wrap style={styles.heading}>
            <Text preset="heading" color={soldOut ? 'muted' : 'ink'} style={styles.name}>
              {t(`membership.plans.${plan}`)}
            </Text>
            {spotsLeft !== null && (
              <Tag
                tone={soldOut ? 'neutral' : 'warning'}
                label={
                  soldOut
                    ? t('membership.soldOut')
                    : t('membership.spotsLeft', { count: spotsLeft })
                }
              />
            )}
          </Row>
          <Text color="muted">{t(`membership.price.${period}`, { price })}</Text>
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  selected: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  heading: { justifyContent: 'space-between' },
  name: { flexShrink: 1 },
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  marked: { borderColor: colors.accent, backgroundColor: colors.accent },
  unmarkable: { borderColor: colors.rim },
}));

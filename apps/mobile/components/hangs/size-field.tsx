import { limits, smallestSize } from '@crew-meetup/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/ui/flex';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { describeSize } from '@/lib/hang-words';
import { showToast } from '@/stores/toasts';
import { space, useTheme } from '@/theme';
import { Seats } from './seats';

interface SizeFieldProps {
  size: number;
  taken: number;
  isSaving?: boolean;
  unavailable?: boolean;
  onChange(size: number): void;
}

/** The host's stepper, with the seats that it makes. It goes inside a card. */
export function SizeField({
  size,
  taken,
  isSaving,
  unavailable,
  onChange,
}: SizeFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const explainLimit = (end: 'min' | 'max'): void =>
    void showToast(
      end === 'min' && taken > limits.hang.size.min
        ? t('hangs.detail.belowHeadcount', { count: taken })
        : t('errors.problems.size_out_of_range'),
    );
  return (
    <Column gap="sm">
      <View style={styles.stepper}>
        <Stepper
          label={t('hangs.form.size')}
          value={size}
          min={smallestSize(taken)}
          max={limits.hang.size.max}
          unavailable={unavailable}
          onChange={onChange}
          onLimit={explainLimit}
        />
      </View>
      <Row style={styles.seats}>
        <Seats large taken={taken} size={size} />
        {isSaving && (
          <ActivityIndicator aria-label={t('hangs.seats.saving')} color={colors.muted} />
        )}
      </Row>
      <Text preset="caption" color="muted">
        {describeSize(size, taken)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The stepper brings a card's padding of its own.
  stepper: { marginHorizontal: -space.lg, marginVertical: -space.sm },
  seats: { justifyContent: 'space-between' },
});

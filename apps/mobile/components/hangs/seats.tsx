import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from '@/components/ui/svg';
import { useTheme } from '@/theme';

// A seat as a seat map draws it: a cushion inside two armrests.
const CUSHION = 'M9 2.5h6a3 3 0 0 1 3 3V15a2 2 0 0 1-2 2H8a2 2 0 0 1-2-2V5.5a3 3 0 0 1 3-3Z';
const ARMRESTS = 'M2.2 10v7a4 4 0 0 0 4 4h11.6a4 4 0 0 0 4-4v-7';

interface SeatsProps {
  taken: number;
  size: number;
  large?: boolean;
  /** For a hang that is over. */
  faded?: boolean;
}

/** The group as a row of filled and empty seats. A screen reader gets it as one sentence. */
export function Seats({ taken, size, large, faded }: SeatsProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const side = large ? 24 : size > 8 ? 11 : 15;
  return (
    <View
      accessible
      role="img"
      aria-label={t('hangs.seats.spoken', { taken, size })}
      style={[styles.row, { gap: large ? 3 : 2 }]}
    >
      {Array.from({ length: size }, (_, index) => {
        const isMarked = index < taken && !faded;
        const stroke = isMarked ? colors.accent : colors.outline;
        const line = { stroke, strokeWidth: 1.6, strokeLinecap: 'round' } as const;
        return (
          <Svg key={index} width={side} height={side} viewBox="0 0 24 24">
            <Path
              d={CUSHION}
              {...line}
              fill={isMarked ? colors.lime : index < taken ? colors.rim : 'none'}
            />
            <Path d={ARMRESTS} {...line} fill="none" />
          </Svg>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
});

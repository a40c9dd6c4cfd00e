import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '@/theme';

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
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('hangs.seats.spoken', { taken, size })}
      style={[styles.row, large && styles.largeRow]}
    >
      {Array.from({ length: size }, (_, index) => {
        const fill = index < taken && (faded ? styles.faded : styles.taken);
        return (
          <View key={index} style={styles.seat}>
            <View style={[styles.back, large && styles.largeBack, fill]} />
            <View style={[styles.cushion, large && styles.largeCushion, fill]} />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 3 },
  largeRow: { gap: 6 },
  seat: { alignItems: 'center', gap: 1 },
  back: {
    width: 9,
    height: 11,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: 1.5,
    borderTopLeftRadius: 4,
    borderTopRightRadius: 4,
  },
  largeBack: {
    width: 16,
    height: 19,
    borderWidth: 1.5,
    borderRadius: 3,
    borderTopLeftRadius: 7,
    borderTopRightRadius: 7,
  },
  cushion: { width: 11, height: 2, borderRadius: 3, backgroundColor: colors.outline },
  largeCushion: { width: 20, height: 4 },
  taken: { backgroundColor: colors.accent, borderColor: colors.accent },
  faded: { backgroundColor: colors.outline },
}));

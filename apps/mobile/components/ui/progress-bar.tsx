import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles, radius } from '@/theme';

interface ProgressBarProps extends ViewProps {
  label: string;
  /** From 0 to 1. */
  value: number;
}

export function ProgressBar({ label, value, style, ...rest }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      {...rest}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { height: 6, borderRadius: radius.round, backgroundColor: colors.divider },
  fill: { height: '100%', borderRadius: radius.round, backgroundColor: colors.accent },
}));

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '@/theme';

export function BarSurface(): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        { borderRadius: radius.round, backgroundColor: colors.card },
      ]}
    />
  );
}

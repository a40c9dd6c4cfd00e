import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '@/theme';

export function BarSurface(): ReactNode {
  const { scheme, colors } = useTheme();
  return (
    <BlurView
      tint={scheme}
      intensity={60}
      style={[StyleSheet.absoluteFill, { borderRadius: radius.round, overflow: 'hidden' }]}
    >
      <View style={{ flex: 1, backgroundColor: colors.frosted }} />
    </BlurView>
  );
}

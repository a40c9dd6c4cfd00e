import { useState } from 'react';
import { Platform, RefreshControl, type ScrollViewProps } from 'react-native';
import { useTheme } from '@/theme';

/** Spins for a pull only, until its promise settles, and never for a refresh in the background. */
export function usePullToRefresh(onRefresh?: () => unknown): ScrollViewProps['refreshControl'] {
  const { colors } = useTheme();
  const [refreshing, setRefreshing] = useState(false);
  if (!onRefresh || Platform.OS === 'web') return undefined;
  return (
    <RefreshControl
      refreshing={refreshing}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
      onRefresh={() => {
        setRefreshing(true);
        void Promise.allSettled([onRefresh()]).then(() => setRefreshing(false));
      }}
    />
  );
}

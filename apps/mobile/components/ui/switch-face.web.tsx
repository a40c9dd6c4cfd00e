import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius } from '@/theme';

/** The browser's switch is a control of its own, which may not sit inside the row's. */
export function SwitchFace({ on }: { on: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.on]}>
      <View style={[styles.thumb, on && styles.thumbOn]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { width: 50, padding: 3, borderRadius: radius.round, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.lime },
  thumbOn: { backgroundColor: colors.onLime },
  thumb: { width: 24, height: 24, borderRadius: radius.round, backgroundColor: colors.card },
}));

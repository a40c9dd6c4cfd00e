import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useWideWindow } from '@/components/ui/use-wide-window';
import { HAS_HOTKEYS } from '@/hooks/hotkeys';
import { makeStyles, space } from '@/theme';

/** Keys are advertised only where a keyboard is likely. */
export const useShowsKeys = (): boolean => useWideWindow() && HAS_HOTKEYS;

export function KeyCap({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.cap}>
      <Text preset="tag" color="muted" center>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  cap: {
    minWidth: 24,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderRadius: 6,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderColor: colors.rim,
    backgroundColor: colors.inset,
  },
}));

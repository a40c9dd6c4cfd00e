import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { useTheme } from '@/theme';
import { palettes } from '@/theme/palette';

/** Only the picture of a switch: its row takes the presses. */
export function SwitchFace({ on }: { on: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch
        value={on}
        thumbColor={on ? colors.onLime : palettes.light.card}
        trackColor={{ true: colors.lime, false: colors.outline }}
      />
    </View>
  );
}

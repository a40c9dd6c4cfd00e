import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from './svg';
import { useTheme, type ColorName } from '@/theme';
import { iconOutlines } from './icons.generated';

export type IconName = keyof typeof iconOutlines;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Screen readers skip it: the control or text beside it carries the meaning. */
export function Icon({ name, size = 20, color = 'ink' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path d={iconOutlines[name]} fill={colors[color]} />
      </Svg>
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tones, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'plain', size = 40 }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[tones[tone].surface],
      }}
    >
      <Icon name={icon} size={size / 2} color={tones[tone].text} />
    </View>
  );
}

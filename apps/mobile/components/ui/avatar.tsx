import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius } from '@/theme';
import { Icon } from './icon';
import { Text } from './text';

interface AvatarProps {
  /** Without one, as for a hidden or former member, it shows a figure. */
  name?: string | null;
  size?: number;
}

export function Avatar({ name, size = 40 }: AvatarProps): ReactNode {
  const styles = useStyles();
  const [initial] = name?.trim().normalize() ?? '';
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      {initial ? (
        <Text
          preset="heading"
          color="accent"
          maxFontSizeMultiplier={1}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.56 }}
        >
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="user" size={size / 2} color="accent" />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accentTint,
  },
}));

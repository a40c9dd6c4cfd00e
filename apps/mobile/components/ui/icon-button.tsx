import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, size, space, type ColorName } from '@/theme';
import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  color?: ColorName;
  iconSize?: number;
  /** A grey circle, a lime one, or the icon alone. */
  variant?: 'tinted' | 'filled' | 'plain';
  /** Shown in a badge when above 0. Say it in the label too. */
  count?: number;
}

const ICON_COLORS = { plain: 'ink', tinted: 'ink', filled: 'onLime' } as const;
const MOST_COUNTED = 9;

export function IconButton({
  icon,
  label,
  variant = 'tinted',
  count = 0,
  color = ICON_COLORS[variant],
  iconSize = 22,
  style,
  ...rest
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const inactive = rest.disabled || rest.unavailable;
  return (
    <Tappable
      aria-label={label}
      {...rest}
      style={[styles.button, variant !== 'plain' && styles[inactive ? 'inactive' : variant], style]}
    >
      <Icon name={icon} size={iconSize} color={inactive ? 'outline' : color} />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text preset="tag" color="accentOnInk" maxFontSizeMultiplier={1}>
            {count > MOST_COUNTED ? `${MOST_COUNTED}+` : count}
          </Text>
        </View>
      )}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tinted: { backgroundColor: colors.inset },
  filled: { backgroundColor: colors.lime },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.ink,
  },
  inactive: { backgroundColor: colors.inset },
}));

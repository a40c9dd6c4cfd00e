import type { ReactNode } from 'react';
import { makeStyles, radius, size, type ColorName } from '@/theme';
import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  color?: ColorName;
  iconSize?: number;
  variant?: 'plain' | 'tinted' | 'filled';
}

const ICON_COLORS = { plain: 'ink', tinted: 'accent', filled: 'onFill' } as const;

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = ICON_COLORS[variant],
  iconSize = 24,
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
  tinted: { backgroundColor: colors.accentTint },
  filled: { backgroundColor: colors.accent },
  inactive: { backgroundColor: colors.inset },
}));

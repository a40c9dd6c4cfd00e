import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { makeStyles, size, space, useTheme, type ColorName } from '@/theme';
import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';

const LABEL_COLORS = {
  primary: 'onLime',
  ink: 'accentOnInk',
  secondary: 'ink',
  tinted: 'ink',
  ghost: 'ink',
  destructive: 'onFill',
  ghostDestructive: 'danger',
} as const satisfies Record<string, ColorName>;

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  compact?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  compact,
  busy,
  onPress,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const inactive = rest.disabled || rest.unavailable;
  const color = inactive ? 'faint' : LABEL_COLORS[variant];
  const bare = variant === 'ghost' || variant === 'ghostDestructive';
  return (
    <Tappable
      aria-busy={busy}
      haptic={bare ? undefined : 'press'}
      pressedStyle={variant === 'primary' && !inactive ? styles.primaryDown : undefined}
      {...rest}
      onPress={(event) => !busy && onPress?.(event)}
      style={[
        styles.button,
        compact && styles.compact,
        bare && styles.bare,
        !bare && styles[inactive ? 'inactive' : variant],
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={compact ? 18 : 20} color={color} />
      )}
      <Text preset={compact ? 'label' : 'heading'} color={color} center style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    minHeight: size.control,
    minWidth: size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: size.control / 2,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  compact: { minHeight: size.touch },
  label: { flexShrink: 1 },
  bare: { minHeight: size.touch, paddingHorizontal: space.sm },
  primary: { backgroundColor: colors.lime },
  primaryDown: { backgroundColor: colors.limeDown },
  ink: { backgroundColor: colors.ink },
  secondary: { borderColor: colors.rim },
  tinted: { backgroundColor: colors.inset },
  destructive: { backgroundColor: colors.danger },
  inactive: { backgroundColor: colors.inset },
}));

import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { makeStyles, radius, size, space, useTheme, type ColorName } from '@/theme';
import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';
import { Text } from './text';

const LABEL_COLORS = {
  primary: 'onFill',
  secondary: 'ink',
  ghost: 'accent',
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
      pressedStyle={variant === 'primary' && !inactive ? styles.primaryDown : undefined}
      {...rest}
      onPress={(event) => !busy && onPress?.(event)}
      style={[
        styles.button,
        compact && styles.compact,
        !bare && styles[inactive ? 'inactive' : variant],
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <Text preset={compact ? 'label' : 'strong'} color={color} center style={styles.label}>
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
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compact: { minHeight: size.touch },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  primaryDown: { backgroundColor: colors.accentDown },
  secondary: { backgroundColor: colors.card, borderColor: colors.rim },
  destructive: { backgroundColor: colors.danger },
  inactive: { backgroundColor: colors.inset, borderColor: colors.divider },
}));

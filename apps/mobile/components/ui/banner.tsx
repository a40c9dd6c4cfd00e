import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, size, space, tones, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';
import { Text } from './text';

export const TONE_ICONS = {
  neutral: 'info',
  accent: 'info',
  good: 'checkCircle',
  warning: 'warning',
  danger: 'alert',
  verified: 'shieldCheck',
} as const satisfies Partial<Record<Tone, IconName>>;

interface BannerProps extends ViewProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONE_ICONS;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A message that stays in the page. Screen readers announce a `danger` one at once. */
export function Banner({
  message,
  title,
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  action,
  style,
  ...rest
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { text, surface } = tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live={tone === 'danger' ? 'assertive' : undefined}
      {...rest}
      style={[styles.banner, { backgroundColor: colors[surface] }, style]}
    >
      <Icon name={icon} color={text} />
      <View style={styles.words}>
        {Boolean(title) && <Text preset="strong">{title}</Text>}
        <Text preset="detail">{message}</Text>
        {action && (
          <Tappable onPress={() => action.onPress()} style={styles.action}>
            <Text preset="label" color={tone === 'neutral' ? 'accent' : text}>
              {action.label}
            </Text>
          </Tappable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: space.md, padding: 14, borderRadius: radius.input },
  words: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: size.touch,
    minWidth: size.touch,
    marginTop: -space.xs,
    marginBottom: -space.md,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space, tones, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface TagProps extends ViewProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** As wide as its words when it stands in a `Row`. */
export function Tag({ label, tone = 'neutral', icon, style, ...rest }: TagProps): ReactNode {
  const { colors } = useTheme();
  const { text, surface } = tones[tone];
  return (
    <View {...rest} style={[styles.tag, { backgroundColor: colors[surface] }, style]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <Text preset="tag" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
  label: { flexShrink: 1 },
});

import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { textPresets, useTheme, type ColorName, type TextPreset } from '@/theme';

export interface TextProps extends NativeTextProps {
  preset?: TextPreset;
  color?: ColorName;
  center?: boolean;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({
  preset = 'body',
  color = 'ink',
  center,
  level,
  style,
  ...rest
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      role={level && 'heading'}
      aria-level={level}
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        textPresets[preset],
        { color: colors[color] },
        center && { textAlign: 'center' },
        style,
      ]}
    />
  );
}

import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { textPresets, textScales, useTheme, type ColorName, type TextPreset } from '@/theme';
import { enlarged } from '@/theme/text-scale';

export interface TextProps extends NativeTextProps {
  preset?: TextPreset;
  color?: ColorName;
  center?: boolean;
  maxFontSizeMultiplier?: number;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
}

const HEADLINES: TextPreset[] = ['display', 'hero', 'title'];

export function Text({
  preset = 'body',
  color = 'ink',
  center,
  level,
  maxFontSizeMultiplier = textScales[HEADLINES.includes(preset) ? 'headline' : 'usual'],
  style,
  ...rest
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      role={level && 'heading'}
      aria-level={level}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...rest}
      style={enlarged(
        [
          textPresets[preset], // Without a least width, a browser lets one long word push the text out of its row.
          { color: colors[color], minWidth: 0 },
          center && { textAlign: 'center' },
          style,
        ],
        maxFontSizeMultiplier,
      )}
    />
  );
}

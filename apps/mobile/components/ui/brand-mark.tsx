import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Rect, Svg } from './svg';
import brand from '@/constants/brand.json';
import { palettes } from '@/theme/palette';

/** The app icon, so it keeps its colours in the dark too. */
export function BrandMark({ size = 72 }: { size?: number }): ReactNode {
  const { accent, onFill } = palettes.light;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${brand.grid} ${brand.grid}`}>
        <Rect width={brand.grid} height={brand.grid} rx={brand.corner} fill={accent} />
        <Path
          d={brand.ring}
          fill="none"
          stroke={onFill}
          strokeWidth={brand.ringWidth}
          strokeLinecap="round"
        />
        <Path d={brand.plane} fill={onFill} />
      </Svg>
    </View>
  );
}

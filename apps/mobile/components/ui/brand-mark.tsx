import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Rect, Svg } from './svg';
import brand from '@/constants/brand.json';

/** The app icon, so it keeps its colours in the dark too. */
export function BrandMark({ size = 72 }: { size?: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${brand.grid} ${brand.grid}`}>
        <Rect width={brand.grid} height={brand.grid} rx={brand.corner} fill={brand.ink} />
        <Path
          d={brand.ring}
          fill="none"
          stroke={brand.lime}
          strokeWidth={brand.ringWidth}
          strokeLinecap="round"
        />
        <Path d={brand.plane} fill={brand.lime} />
      </Svg>
    </View>
  );
}

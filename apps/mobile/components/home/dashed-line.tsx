import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from '@/components/ui/svg';
import { size, useTheme } from '@/theme';

const THICKNESS = 1.5;

/** Fills the width that it is given. */
export function DashedLine(): ReactNode {
  return (
    <View aria-hidden style={{ flex: 1, height: THICKNESS }}>
      <Svg width="100%" height={THICKNESS}>
        <Path
          d={`M0 ${THICKNESS / 2}H${size.column}`}
          stroke={useTheme().colors.rim}
          strokeWidth={THICKNESS}
          strokeDasharray="4 5"
        />
      </Svg>
    </View>
  );
}

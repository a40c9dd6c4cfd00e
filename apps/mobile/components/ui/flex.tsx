import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { space, useTheme } from '@/theme';

interface FlexProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

const GROW = { flex: 1 };

export function Column({ gap = 'md', grow, style, ...rest }: FlexProps): ReactNode {
  return <View {...rest} style={[{ gap: space[gap] }, grow && GROW, style]} />;
}

export function Row({
  gap = 'sm',
  wrap,
  style,
  ...rest
}: FlexProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      {...rest}
      gap={gap}
      style={[
        { flexDirection: 'row', alignItems: 'center', flexWrap: wrap ? 'wrap' : 'nowrap' },
        style,
      ]}
    />
  );
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.divider }} />;
}

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, textScales } from '@/theme';
import { Card } from './card';
import { Text } from './text';

interface CalendarTileProps {
  /** Short, as "Oct". */
  month: string;
  day: string | number;
  variant?: 'ink' | 'inset';
}

/** Screen readers skip it, so give the date in words beside it. */
export function CalendarTile({ month, day, variant = 'inset' }: CalendarTileProps): ReactNode {
  return (
    <Card aria-hidden variant={variant} style={styles.tile}>
      <Text
        preset="tag"
        color={variant === 'ink' ? 'accent' : 'muted'}
        maxFontSizeMultiplier={textScales.headline}
      >
        {month}
      </Text>
      <Text preset="figure" maxFontSizeMultiplier={textScales.headline} style={styles.day}>
        {day}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 52,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 0,
    padding: space.xs,
    borderRadius: radius.input,
  },
  day: { marginTop: -space.xs },
});

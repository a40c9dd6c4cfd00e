import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space } from '@/theme';
import { Tappable, type TappableProps } from './tappable';

interface CardProps extends TappableProps {
  /** `inset` is a flat grey panel. */
  variant?: 'raised' | 'inset';
  /** Leaves the vertical spacing to the rows inside. */
  rows?: boolean;
}

/** With `onPress` the whole card is one button, so it may hold no other. */
export function Card({ variant = 'raised', rows, style, ...rest }: CardProps): ReactNode {
  const styles = useStyles();
  const Container = rest.onPress ? Tappable : View;
  return (
    <Container
      {...(rest as object)}
      style={[styles.card, styles[variant], rows && styles.rows, style]}
    />
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  card: { gap: space.md, padding: space.lg, borderRadius: radius.card },
  raised: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.divider,
    boxShadow: shadows.card,
  },
  inset: { backgroundColor: colors.inset },
  rows: { gap: 0, paddingVertical: space.xs },
}));

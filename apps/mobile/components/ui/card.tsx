import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space } from '@/theme';
import { Divider } from './flex';
import { InkColors } from './surfaces';
import { Tappable, type TappableProps } from './tappable';

interface CardProps extends TappableProps {
  /** `inset` is a grey panel. Whatever is inside an `ink` one takes the colours for ink. */
  variant?: 'raised' | 'inset' | 'ink';
  /** Holds rows, and draws a line between them. */
  rows?: boolean;
}

/** With `onPress` the whole card is one button, so it may hold no other. */
export function Card(props: CardProps): ReactNode {
  const Colors = props.variant === 'ink' ? InkColors : Fragment;
  return (
    <Colors>
      <CardSurface {...props} />
    </Colors>
  );
}

function CardSurface({ variant, rows, style, children, ...rest }: CardProps): ReactNode {
  const styles = useStyles();
  const Container = rest.onPress ? Tappable : View;
  return (
    <Container
      {...(rest as object)}
      style={[styles.card, variant === 'inset' && styles.inset, rows && styles.rows, style]}
    >
      {rows
        ? Children.toArray(children)
            .filter(isValidElement)
            .map((row, place) => (
              <Fragment key={row.key}>
                {place > 0 && <Divider />}
                {row}
              </Fragment>
            ))
        : children}
    </Container>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  inset: { backgroundColor: colors.inset },
  rows: { gap: 0, paddingVertical: space.xs },
}));

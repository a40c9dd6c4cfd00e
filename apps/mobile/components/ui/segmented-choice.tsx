import type { ReactNode } from 'react';
import { makeStyles, size, space } from '@/theme';
import { PillChoice, type PillChoiceProps } from './pills';

/** One choice out of two or three, in one track. */
export function SegmentedChoice<T extends string | number | boolean>(
  props: PillChoiceProps<T>,
): ReactNode {
  return <PillChoice fill groupStyle={useStyles().track} {...props} />;
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    gap: 0,
    padding: space.xs,
    borderRadius: size.touch / 2 + space.xs,
    backgroundColor: colors.inset,
  },
}));

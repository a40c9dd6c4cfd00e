import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTextScale } from '@/theme/text-scale';
import { Button, type ButtonProps } from './button';
import { IconButton } from './icon-button';

/** Below this width, counted in text size, a title and a labelled button don't share a line. */
const ROOM_FOR_LABEL = 350;

/** The "+" in a tab's header, with its label where there is room. */
export function AddButton(
  props: Pick<ButtonProps, 'label' | 'unavailable' | 'onPress'>,
): ReactNode {
  const room = useWindowDimensions().width / useTextScale();
  return room < ROOM_FOR_LABEL ? (
    <IconButton {...props} icon="plus" variant="filled" />
  ) : (
    <Button {...props} icon="plus" compact />
  );
}

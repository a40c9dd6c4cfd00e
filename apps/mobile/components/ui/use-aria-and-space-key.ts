import type { RefObject } from 'react';
import type { View } from 'react-native';

/** Phones need nothing here: see the web twin. */
export const useAriaAndSpaceKey: (
  control: RefObject<View | null>,
  inactive: boolean,
) => void = () => {};

import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';

/** A phone keeps a covered list's place by itself: see the web twin. */
export const useKeptListPlace: <T>(
  list: RefObject<FlashListRef<T> | null>,
) => (offset: number) => void = () => () => {};

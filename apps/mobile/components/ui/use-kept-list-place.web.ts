import { useEffect, useRef } from 'react';
import { useScreenInFront } from './use-screen-in-front';

/**
 * A browser gives a covered screen no size, so its list collapses and loses its place. This returns
 * to the row that was in view. Call its result on each scroll.
 */
export const useKeptListPlace: typeof import('./use-kept-list-place').useKeptListPlace = (list) => {
  const isInFront = useScreenInFront();
  const place = useRef<{ index: number; viewOffset: number }>(undefined);
  useEffect(() => {
    if (isInFront && place.current) void list.current?.scrollToIndex(place.current);
  }, [isInFront, list]);
  return (offset) => {
    if (!isInFront || !list.current) return;
    const index = list.current.getFirstVisibleIndex();
    const row = offset > 0 ? list.current.getLayout(index) : undefined;
    place.current = row && {
      index,
      viewOffset: offset - list.current.getFirstItemOffset() - row.y,
    };
  };
};

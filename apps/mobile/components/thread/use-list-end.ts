import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useState, type RefObject } from 'react';
import { Keyboard, type ScrollViewProps } from 'react-native';

/** As a share of the list's height. Within it, the list follows each new row. */
const NEAR_END = 0.15;

export const FOLLOW_NEWEST = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_END,
  animateAutoScrollToBottom: false,
};

interface ListEnd extends Pick<ScrollViewProps, 'onScroll'> {
  isAtEnd: boolean;
  showEnd(): void;
}

/** For a list that opens at its newest row. */
export function useListEnd<Row>(list: RefObject<FlashListRef<Row> | null>): ListEnd {
  const [isAtEnd, setAtEnd] = useState(true);
  const showEnd = useCallback(() => list.current?.scrollToEnd({ animated: false }), [list]);

  // The keyboard takes its room from the end of the list.
  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', showEnd);
    return () => listener.remove();
  }, [showEnd]);

  return {
    isAtEnd,
    showEnd,
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const below = contentSize.height - contentOffset.y - layoutMeasurement.height;
      setAtEnd(below <= layoutMeasurement.height * NEAR_END);
    },
  };
}

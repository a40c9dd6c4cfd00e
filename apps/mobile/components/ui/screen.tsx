import { useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView } from 'react-native';
import { space } from '@/theme';
import { EnclosingScroll } from './enclosing-scroll';
import { Frame, useFrameScroll, type FrameProps } from './frame';
import { KEYBOARD_SCROLLABLE } from './keyboard-scrollable';
import { usePullToRefresh } from './use-pull-to-refresh';
import { useRevealFocus } from './use-reveal-focus';

interface ScreenProps extends FrameProps {
  onRefresh?: () => unknown;
  scrollRef?: RefObject<ScrollView | null>;
  children?: ReactNode;
}

/** A screen that scrolls, with its children evenly spaced. Long lists use `ListScreen`. */
export function Screen({ onRefresh, scrollRef, children, ...frame }: ScreenProps): ReactNode {
  const scroll = useFrameScroll(frame);
  const refreshControl = usePullToRefresh(onRefresh);
  const ownRef = useRef<ScrollView>(null);
  const ref = scrollRef ?? ownRef;
  useRevealFocus(ref);
  return (
    <Frame {...frame}>
      <ScrollView
        ref={ref}
        {...scroll}
        {...KEYBOARD_SCROLLABLE}
        refreshControl={refreshControl}
        contentContainerStyle={[scroll.contentContainerStyle, { flexGrow: 1, gap: space.lg }]}
      >
        <EnclosingScroll value={ref}>{children}</EnclosingScroll>
      </ScrollView>
    </Frame>
  );
}

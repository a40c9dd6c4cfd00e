import { useEffect, type RefObject } from 'react';
import { Keyboard, Platform, TextInput, type ScrollView } from 'react-native';
import { space } from '@/theme';
import { contentOf } from './enclosing-scroll';

/** Room for a field's hint or error. */
const MARGIN = space.xxxl;

/**
 * Scrolls the focused field back into sight when the keyboard has shrunk its scroll view over it.
 * Android's scroll view does that by itself.
 */
export function useRevealFocus(scroll: RefObject<ScrollView | null>): void {
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    const listener = Keyboard.addListener('keyboardDidShow', () => {
      const field = TextInput.State.currentlyFocusedInput();
      const view = scroll.current;
      if (!field || !view) return;
      view.getNativeScrollRef()?.measureInWindow((_x, viewTop, _width, viewHeight) =>
        field.measureInWindow((_x, top, _width, height) => {
          if (top + height + MARGIN <= viewTop + viewHeight) return;
          // This never answers for a field on another screen, or in the footer.
          field.measureLayout(contentOf(view), (_x, y) =>
            view.scrollTo({ y: Math.min(y, y + height + MARGIN - viewHeight) }),
          );
        }),
      );
    });
    return () => listener.remove();
  }, [scroll]);
}

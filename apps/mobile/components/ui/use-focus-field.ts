import { use } from 'react';
import { AccessibilityInfo, Keyboard, type TextInput, type View } from 'react-native';
import { space } from '@/theme';
import { contentOf, EnclosingScroll } from './enclosing-scroll';

/** Scrolls a field into sight, and gives it the keyboard or else the screen reader's focus. */
export function useFocusField(): (field: View, input?: TextInput | null) => void {
  const scrollRef = use(EnclosingScroll);
  return (field, input) => {
    const scroll = scrollRef?.current;
    if (scroll) {
      field.measureLayout(contentOf(scroll), (_x, y) =>
        scroll.scrollTo({ y: Math.max(0, y - space.xxxl) }),
      );
    }
    if (input) return input.focus();
    Keyboard.dismiss();
    AccessibilityInfo.sendAccessibilityEvent(field, 'focus');
  };
}

import { createContext, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

/** The scroll view of the screen or sheet that a component is in. */
export const EnclosingScroll = createContext<RefObject<ScrollView | null> | null>(null);

/** React Native's types leave this method out. */
export const contentOf = (scroll: ScrollView): View =>
  (scroll as ScrollView & { getInnerViewRef(): View }).getInnerViewRef();

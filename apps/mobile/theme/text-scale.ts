import { useWindowDimensions, type StyleProp, type TextStyle } from 'react-native';

/** How much larger than usual the member wants text. */
export const useTextScale = (): number => useWindowDimensions().fontScale;

/** A phone enlarges text by itself. */
export const enlarged: (style: StyleProp<TextStyle>, atMost: number) => StyleProp<TextStyle> = (
  style,
) => style;

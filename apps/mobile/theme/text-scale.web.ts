import { StyleSheet } from 'react-native';

// react-native-web sets text in pixels, and so ignores the browser's font size.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const useTextScale = (): number => Math.max(1, scale);

export const enlarged: typeof import('./text-scale').enlarged = (style, atMost) => {
  if (scale <= 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  const by = Math.min(scale, atMost);
  return [
    style,
    { fontSize: fontSize && fontSize * by, lineHeight: lineHeight && lineHeight * by },
  ];
};

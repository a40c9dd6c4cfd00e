import type { TextStyle } from 'react-native';
import { fonts } from './fonts';

const capitals = {
  fontFamily: fonts.mono,
  fontSize: 11,
  lineHeight: 16,
  textTransform: 'uppercase',
} as const;

export const textPresets = {
  display: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 46, letterSpacing: -1.2 },
  hero: { fontFamily: fonts.bold, fontSize: 27, lineHeight: 32, letterSpacing: -0.7 },
  title: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 26, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20, letterSpacing: 0.2 },
  smallLabel: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16, letterSpacing: 0.2 },
  // Safari zooms the page in on an input with smaller text.
  input: { fontFamily: fonts.regular, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  overline: { ...capitals, letterSpacing: 1.1 },
  tag: { ...capitals, letterSpacing: 0.5 },
  code: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 18 },
  figure: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26, fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export type TextPreset = keyof typeof textPresets;

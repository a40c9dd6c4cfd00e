import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { inkPalettes, palettes, type Palette, type Scheme } from './palette';

export { radius, size, space, textScales } from './metrics';
export { tones, type ColorName, type Tone } from './palette';
export { textPresets, type TextPreset } from './text-presets';

export interface Theme {
  scheme: Scheme;
  colors: Palette;
  /** Values for `boxShadow`. */
  shadows: { floating: string };
}

const themesOf = ({ light, dark }: Record<Scheme, Palette>): Record<Scheme, Theme> => ({
  light: {
    scheme: 'light',
    colors: light,
    shadows: { floating: '0 8px 28px rgba(14, 17, 19, 0.14)' },
  },
  dark: { scheme: 'dark', colors: dark, shadows: { floating: '0 8px 28px rgba(0, 0, 0, 0.6)' } },
});

export const pageThemes = themesOf(palettes);
export const inkThemes = themesOf(inkPalettes);

export const CurrentTheme = createContext(pageThemes.light);

export const useTheme = (): Theme => use(CurrentTheme);

/** Makes a `useStyles` hook whose sheet is built once per theme, for all who use it. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (theme: Theme) => T,
): () => T {
  const sheets = new Map<Theme, T>();
  function sheetFor(theme: Theme): T {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  }
  return function useStyles() {
    return sheetFor(useTheme());
  };
}

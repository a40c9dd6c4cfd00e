import { StyleSheet, useColorScheme } from 'react-native';
import { palettes, type Palette, type Scheme } from './palette';

export { radius, size, space, textScales } from './metrics';
export { tones, type ColorName, type Tone } from './palette';
export { textPresets, type TextPreset } from './text-presets';

export interface Theme {
  scheme: Scheme;
  colors: Palette;
  /** Values for `boxShadow`. */
  shadows: { card: string; floating: string };
}

const themes: Record<Scheme, Theme> = {
  light: {
    scheme: 'light',
    colors: palettes.light,
    shadows: {
      card: '0 2px 10px rgba(16, 17, 20, 0.05)',
      floating: '0 6px 24px rgba(16, 17, 20, 0.14)',
    },
  },
  dark: {
    scheme: 'dark',
    colors: palettes.dark,
    shadows: { card: '0 2px 10px rgba(0, 0, 0, 0.3)', floating: '0 6px 24px rgba(0, 0, 0, 0.6)' },
  },
};

export function useTheme(): Theme {
  return themes[useColorScheme() === 'dark' ? 'dark' : 'light'];
}

/** Makes a `useStyles` hook whose sheet is built once per scheme, for all who use it. */
export function makeStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (theme: Theme) => T,
): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  const sheetFor = (theme: Theme): T => (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}

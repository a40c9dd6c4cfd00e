import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';

const swapIn = (uri: number) => ({ uri, display: FontDisplay.SWAP });

const files = {
  Inter_400Regular: swapIn(Inter_400Regular),
  Inter_500Medium: swapIn(Inter_500Medium),
  PlusJakartaSans_600SemiBold: swapIn(PlusJakartaSans_600SemiBold),
};

const family = (name: keyof typeof files): string =>
  Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;

export const fonts = {
  regular: family('Inter_400Regular'),
  medium: family('Inter_500Medium'),
  heading: family('PlusJakartaSans_600SemiBold'),
};

/** Loads the fonts and says when to draw. A browser swaps them in later, so it never waits. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(files);
  return Platform.OS === 'web' || loaded || error !== null;
}

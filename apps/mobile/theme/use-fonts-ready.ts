import { useFonts } from 'expo-font';
import { fontFiles } from './fonts';

/** Loads the fonts and says when to draw. */
export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(fontFiles);
  return loaded || error !== null;
}

import { fontFiles } from './fonts';

// On the web an asset is its address.
for (const [family, address] of Object.entries(fontFiles)) {
  document.fonts.add(new FontFace(family, `url("${address}")`, { display: 'swap' }));
}

/** A browser fetches each font when it first needs it and swaps it in, so it never waits. */
export const useFontsReady = (): boolean => true;

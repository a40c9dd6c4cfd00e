import { fontFiles } from './fonts';

// On the web an asset is its address.
for (const [family, address] of Object.entries(fontFiles)) {
  document.fonts.add(new FontFace(family, `url("${address}")`, { display: 'swap' }));
}

// Otherwise widths are rounded to whole pixels, which all but closes small bold text's spaces.
document.head
  .appendChild(document.createElement('style'))
  .sheet?.insertRule('* { text-rendering: geometricPrecision }');

/** A browser fetches each font when it first needs it and swaps it in, so it never waits. */
export const useFontsReady = (): boolean => true;

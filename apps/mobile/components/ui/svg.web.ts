// Browsers draw SVG themselves, which keeps the library out of the first download.
export const Svg = 'svg';
export const Path = 'path';
export const Rect = 'rect';

// Browsers draw SVG themselves, which keeps the library out of the web build.
export const Svg = 'svg';
export const Path = 'path';
export const Rect = 'rect';

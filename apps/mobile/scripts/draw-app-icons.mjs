// Draws the app icon, adaptive icon, splash image and favicon from constants/brand.json.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const inApp = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));
const { ink, lime, grid, corner, ring, ringWidth, plane } = JSON.parse(
  await readFile(inApp('constants/brand.json'), 'utf8'),
);

const tile = (rounding) =>
  `<rect width="${grid}" height="${grid}" rx="${rounding}" fill="${ink}"/>`;
const mark = (scale) => `
  <g transform="translate(${(grid * (1 - scale)) / 2} ${(grid * (1 - scale)) / 2}) scale(${scale})">
    <path d="${ring}" fill="none" stroke="${lime}" stroke-width="${ringWidth}" stroke-linecap="round"/>
    <path d="${plane}" fill="${lime}"/>
  </g>`;

const pictures = [
  { name: 'icon', pixels: 1024, shapes: tile(0) + mark(1) },
  // Android masks all but the middle two thirds.
  { name: 'adaptive-icon', pixels: 1024, shapes: mark(0.66) },
  { name: 'splash', pixels: 448, shapes: tile(corner) + mark(1) },
  { name: 'favicon', pixels: 48, shapes: tile(corner) + mark(1) },
];

for (const { name, pixels, shapes } of pictures) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 ${grid} ${grid}">${shapes}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true, colors: 32 })
    .toFile(inApp(`assets/${name}.png`));
}

import { inkPalettes, palettes, tones } from '@/theme/palette';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const SURFACES = ['page', 'inset', 'card'];
const pairs = (fronts, backs) => fronts.flatMap((front) => backs.map((back) => [front, back]));

describe.each([
  ['light', palettes.light, SURFACES],
  ['dark', palettes.dark, SURFACES],
  ['light page’s ink', inkPalettes.light, ['inset', 'card']],
  ['dark page’s ink', inkPalettes.dark, ['inset', 'card']],
])('the %s palette meets WCAG AA', (_, palette, surfaces) => {
  const below = (least, candidates) =>
    candidates.filter((names) => {
      const both = names.map((name) => luminance(palette[name]) + 0.05);
      return !(Math.max(...both) / Math.min(...both) >= least);
    });

  test('for text on every surface', () => {
    const texts = ['ink', 'muted', 'faint', 'accent', 'good', 'warning', 'danger', 'verified'];
    expect(below(4.5, pairs(texts, surfaces))).toEqual([]);
  });

  test('for text on tints and fills', () => {
    const toned = Object.values(tones).map(({ text, surface }) => [text, surface]);
    const tints = Object.keys(palette).filter((name) => name.endsWith('Tint'));
    const filled = [...pairs(['onFill'], ['ink', 'accent', 'danger']), ['onLime', 'limeDown']];
    expect(below(4.5, [...toned, ...pairs(['ink', 'muted'], tints), ...filled])).toEqual([]);
  });

  test('for outlines, and for a chosen pill beside the others', () => {
    expect(below(3, pairs(['outline', 'ink'], surfaces))).toEqual([]);
  });
});

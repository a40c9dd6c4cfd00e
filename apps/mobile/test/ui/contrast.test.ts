import { palettes, tones } from '@/theme/palette';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const SURFACES = ['page', 'inset', 'card'];
const pairs = (fronts, backs) => fronts.flatMap((front) => backs.map((back) => [front, back]));

describe.each(['light', 'dark'])('the %s palette meets WCAG AA', (scheme) => {
  const below = (least, candidates) =>
    candidates.filter((names) => {
      const both = names.map((name) => luminance(palettes[scheme][name]) + 0.05);
      return !(Math.max(...both) / Math.min(...both) >= least);
    });

  test('for text on every surface', () => {
    const texts = ['ink', 'muted', 'faint', 'accent', 'good', 'warning', 'danger', 'verified'];
    expect(below(4.5, pairs(texts, SURFACES))).toEqual([]);
  });

  test('for text on tints and fills', () => {
    const tinted = Object.values(tones).flatMap(({ text, surface }) =>
      pairs([text, 'ink', 'muted'], [surface]),
    );
    const filled = pairs(['onFill'], ['accent', 'accentDown', 'danger']);
    expect(below(4.5, [...tinted, ...filled])).toEqual([]);
  });

  test('for the outlines of fields', () => {
    expect(below(3, pairs(['outline'], SURFACES))).toEqual([]);
  });
});

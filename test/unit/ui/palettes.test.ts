import { DARK_PALETTE, LIGHT_PALETTE } from '../../../src/themes/palettes';

const MIN_TEXT_CONTRAST = 4.5;
const SURFACES = ['background', 'card', 'field', 'sheet'] as const;
const TONES = ['neutral', 'positive', 'negative', 'warning'] as const;

// Relative luminance and contrast ratio as WCAG 2 defines them.
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test('getContrast gives 21 for black on white', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', LIGHT_PALETTE],
  ['dark', DARK_PALETTE],
])('the %s palette', (_name, palette) => {
  const pairs = [
    ['onAccent on accent', palette.onAccent, palette.accent],
    ...SURFACES.flatMap(surface => [
      [`text on ${surface}`, palette.text, palette[surface]],
      [`mutedText on ${surface}`, palette.mutedText, palette[surface]],
      ...TONES.map(tone => [
        `${tone} text on ${surface}`,
        palette.tones[tone].text,
        palette[surface],
      ]),
    ]),
    ...TONES.flatMap(tone => {
      const { text, tint } = palette.tones[tone];
      return [
        [`${tone} text on its tint`, text, tint],
        [`text on the ${tone} tint`, palette.text, tint],
        [`mutedText on the ${tone} tint`, palette.mutedText, tint],
      ];
    }),
  ];

  test.each(pairs)(
    '%s has a contrast of 4.5:1',
    (_pair, foreground, background) => {
      expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );
});

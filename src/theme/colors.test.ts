import { darkColors, darkSwatches, lightColors, lightSwatches, toneColors } from './colors';

const WCAG_AA_CONTRAST = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_COLORS = [
  'text',
  'placeholder',
  ...Object.values(toneColors).map((tone) => tone.foreground),
];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((name) => [
    [name, 'background'],
    [name, 'surface'],
  ]),
  ...Object.values(toneColors).map(({ foreground, tint }) => [foreground, tint]),
  ['onBrand', 'brand'],
  ['onBrandMuted', 'brand'],
  ['onBrand', 'dangerFill'],
];

describe.each([
  ['light', lightColors, lightSwatches],
  ['dark', darkColors, darkSwatches],
])('the %s theme', (_scheme, colors, swatches) => {
  it.each(COLOR_PAIRS)('has AA contrast for %s on %s', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      WCAG_AA_CONTRAST,
    );
  });

  it.each(swatches)('has AA contrast for initials in $foreground', ({ foreground, tint }) => {
    expect(getContrast(foreground, tint)).toBeGreaterThanOrEqual(WCAG_AA_CONTRAST);
  });
});

import { CATEGORY_COLORS } from './categoryStyles';
import { THEMES } from './tokens';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_TOKENS = ['textPrimary', 'textSecondary', 'textMuted', 'accent', 'success', 'warning', 'danger'];

/** Returns the RGB channels, between 0 and 1, of hex colours drawn in order from bottom to top. */
function compositeLayers(layers) {
  return layers.reduce(
    (backdrop, layer) => {
      const [red, green, blue, alpha = 1] = layer.match(/\w\w/g).map((byte) => parseInt(byte, 16) / 255);
      return [red, green, blue].map((channel, index) => channel * alpha + backdrop[index] * (1 - alpha));
    },
    [0, 0, 0],
  );
}

/** WCAG 2 relative luminance. */
function computeLuminance(layers) {
  const [red, green, blue] = compositeLayers(layers).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeMinContrast(textColor, backgrounds) {
  const ratios = backgrounds.map(
    (layers) => (computeLuminance([textColor]) + 0.05) / (computeLuminance(layers) + 0.05),
  );
  return Math.min(...ratios.map((ratio) => Math.max(ratio, 1 / ratio)));
}

describe.each(Object.values(THEMES))('$name theme', ({ name, colors, backgroundGradient }) => {
  const bases = [...backgroundGradient, colors.surfaceSheet, colors.surfaceElevated].map((color) => [color]);
  const cards = bases.map((layers) => [...layers, colors.surfaceCard]);
  const surfaces = [...bases, ...cards];

  it.each([
    ...TEXT_TOKENS.map((token) => [`${token} on every surface`, colors[token], surfaces]),
    ['accent on accentTint', colors.accent, surfaces.map((layers) => [...layers, colors.accentTint])],
    ['textSecondary on surfaceMuted', colors.textSecondary, [[colors.surfaceMuted]]],
    ['textOnFill on every fill', colors.textOnFill, [[colors.accentFill], [colors.successFill], [colors.dangerFill]]],
    ...Object.entries(CATEGORY_COLORS).map(([colorName, shades]) => [`${colorName} on a card`, shades[name], cards]),
  ])('has a contrast of 4.5:1 for %s', (_description, textColor, backgrounds) => {
    expect(computeMinContrast(textColor, backgrounds)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});

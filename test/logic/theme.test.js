import { DARK_THEME, LIGHT_THEME } from '@/theme/colors';

const MIN_TEXT_CONTRAST = 4.5;

/** Composites `#RRGGBB` and `#RRGGBBAA` layers, bottom first, to RGB channels from 0 to 1. */
function compositeLayers(layers) {
  return layers.reduce(
    (base, layer) => {
      const [red, green, blue, alpha = 1] = layer
        .match(/\w\w/g)
        .map((hex) => parseInt(hex, 16) / 255);
      return [red, green, blue].map(
        (channel, index) => channel * alpha + base[index] * (1 - alpha),
      );
    },
    [0, 0, 0],
  );
}

function getLuminance(layers) {
  const [red, green, blue] = compositeLayers(layers).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor, backgroundLayers) {
  const luminances = [
    getLuminance([...backgroundLayers, textColor]),
    getLuminance(backgroundLayers),
  ];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', DARK_THEME],
  ['light', LIGHT_THEME],
])('the %s theme meets WCAG AA', (themeName, { colors, tones }) => {
  describe.each(['page', 'card'])('on the %s color', (surface) => {
    test.each(['text', 'textSecondary', 'textTertiary', 'brand', 'blue', 'purple', 'red', 'green'])(
      'for %s text',
      (color) => {
        expect(getContrast(colors[color], [colors[surface]])).toBeGreaterThanOrEqual(
          MIN_TEXT_CONTRAST,
        );
      },
    );

    test.each(Object.entries(tones))('for the %s tone', (toneName, { foreground, background }) => {
      expect(getContrast(foreground, [colors[surface], background])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    });
  });

  test('for the primary button', () => {
    expect(getContrast(colors.onBrand, [colors.brandFill])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });
});

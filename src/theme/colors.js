const INK = '#0C0C14';
const WHITE = '#FFFFFF';
const YELLOW = '#FACC15';
const DEEP_RED = '#C81E1E';

function toHexByte(value) {
  return Math.round(value).toString(16).padStart(2, '0');
}

function applyOpacity(hexColor, opacity) {
  return hexColor + toHexByte(opacity * 255);
}

/** Returns the opaque result of painting `hexColor` at `opacity` over `baseHexColor`. */
function blendColors(hexColor, baseHexColor, opacity) {
  const channels = [1, 3, 5].map((index) => {
    const [value, baseValue] = [hexColor, baseHexColor].map((color) =>
      parseInt(color.slice(index, index + 2), 16),
    );
    return toHexByte(value * opacity + baseValue * (1 - opacity));
  });
  return `#${channels.join('')}`;
}

function createTheme({ isDark, palette, tintOpacity, borderOpacity }) {
  const colors = {
    ...palette,
    onBrand: INK,
    dangerFill: DEEP_RED,
    onDanger: WHITE,
    scrim: applyOpacity('#000000', 0.68),
    cameraBackground: '#000000',
    cameraScrim: applyOpacity('#000000', 0.65),
  };

  const createTint = (color) => ({
    foreground: color,
    // Over the light page's gray, a green tint would resemble the neutral one.
    background: blendColors(color, isDark ? colors.page : colors.card, tintOpacity),
    border: applyOpacity(color, borderOpacity),
  });

  const tones = {
    brand: createTint(colors.brand),
    blue: createTint(colors.blue),
    purple: createTint(colors.purple),
    red: createTint(colors.red),
    green: createTint(colors.green),
    neutral: { foreground: colors.text, background: colors.chip, border: colors.hairline },
    warning: { foreground: INK, background: YELLOW, border: isDark ? YELLOW : '#806600' },
    danger: { foreground: WHITE, background: DEEP_RED, border: DEEP_RED },
  };

  return { isDark, colors, tones };
}

export const DARK_THEME = createTheme({
  isDark: true,
  tintOpacity: 0.1,
  borderOpacity: 0.26,
  palette: {
    page: '#09090E',
    card: '#13131B',
    raised: '#191921',
    chip: '#202029',
    hairline: applyOpacity(WHITE, 0.07),
    inputBorder: applyOpacity(WHITE, 0.34),
    text: '#F2F2F7',
    textSecondary: applyOpacity('#F2F2F7', 0.7),
    textTertiary: applyOpacity('#F2F2F7', 0.52),
    brandFill: '#F97316',
    brand: '#F97316',
    blue: '#60A5FA',
    purple: '#A78BFA',
    red: '#F54A49',
    green: '#22C55E',
  },
});

export const LIGHT_THEME = createTheme({
  isDark: false,
  tintOpacity: 0.07,
  borderOpacity: 0.22,
  palette: {
    page: '#F3F3F8',
    card: WHITE,
    raised: '#F8F8FC',
    chip: '#EFEFF5',
    hairline: applyOpacity('#000000', 0.07),
    inputBorder: applyOpacity('#000000', 0.43),
    text: INK,
    textSecondary: applyOpacity(INK, 0.72),
    textTertiary: applyOpacity(INK, 0.59),
    brandFill: '#EA6C0A',
    brand: '#AE4D00',
    blue: '#1E65D7',
    purple: '#7C3AED',
    red: '#D0121A',
    green: '#017B34',
  },
});

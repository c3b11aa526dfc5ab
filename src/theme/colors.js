const INK = '#0C0C14';
const WHITE = '#FFFFFF';
const YELLOW = '#FACC15';
const DEEP_RED = '#C81E1E';

function applyOpacity(hexColor, opacity) {
  const alpha = Math.round(opacity * 255);
  return hexColor + alpha.toString(16).padStart(2, '0');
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
    background: applyOpacity(color, tintOpacity),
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
    brand: '#AA4B00',
    blue: '#1D61D0',
    purple: '#7C3AED',
    red: '#CB1119',
    green: '#017832',
  },
});

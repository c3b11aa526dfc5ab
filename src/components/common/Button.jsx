import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { RADIUS } from '@/theme/layout';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// Values are keys of the theme's colors.
const VARIANTS = {
  primary: { background: 'brandFill', foreground: 'onBrand' },
  contrast: { background: 'text', foreground: 'page' },
  secondary: { background: 'chip', foreground: 'text', border: 'inputBorder' },
  danger: { background: 'dangerFill', foreground: 'onDanger' },
  quiet: { foreground: 'textSecondary' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isSmall = false,
  isBusy = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background, foreground, border } = VARIANTS[variant];

  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        !isSmall && styles.large,
        background && { backgroundColor: colors[background] },
        border && { borderColor: colors[border], borderWidth: StyleSheet.hairlineWidth },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon color={foreground} name={icon} size={18} />}
      <AppText align="center" color={foreground} variant="bodyStrong">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.button,
    flexDirection: 'row',
    gap: 8,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  large: { minHeight: 54 },
});

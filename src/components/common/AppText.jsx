import { Text } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { MAX_FONT_SCALES, TYPOGRAPHY } from '@/theme/typography';

/** `color` is a key of the theme's colors; `tone`, a key of its tones, takes precedence. */
export function AppText({ variant = 'body', color = 'text', tone, align, style, ...textProps }) {
  const { colors, tones } = useTheme();
  const textColor = tone ? tones[tone].foreground : colors[color];

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[TYPOGRAPHY[variant], { color: textColor, textAlign: align, flexShrink: 1 }, style]}
      {...textProps}
    />
  );
}

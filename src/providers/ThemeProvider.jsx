import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { createAppearanceStore } from '@/features/settings/appearance.store';
import { useFeatureStore } from '@/hooks/useContainer';
import { ThemeContext } from '@/hooks/useTheme';
import { DARK_THEME, LIGHT_THEME } from '@/theme/colors';

export function ThemeProvider({ children }) {
  const { appearance } = useFeatureStore(createAppearanceStore);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;

  useEffect(() => {
    setBackgroundColorAsync(theme.colors.page);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

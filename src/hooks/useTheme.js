import { createContext, useContext } from 'react';

import { DARK_THEME } from '@/theme/colors';

export const ThemeContext = createContext(DARK_THEME);

export function useTheme() {
  return useContext(ThemeContext);
}

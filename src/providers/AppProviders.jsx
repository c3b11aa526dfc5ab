import { useFonts } from 'expo-font';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { i18n } from '@/i18n';
import { FONT_ASSETS } from '@/theme/fonts';

import { ContainerProvider } from './ContainerProvider';
import { ThemeProvider } from './ThemeProvider';

export function AppProviders({ services, children }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  return (
    <I18nextProvider i18n={i18n}>
      <ContainerProvider services={services}>
        <ThemeProvider>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            {areFontsLoaded || fontError ? children : null}
          </SafeAreaProvider>
        </ThemeProvider>
      </ContainerProvider>
    </I18nextProvider>
  );
}

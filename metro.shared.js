import { getDefaultConfig } from 'expo/metro-config.js';

// Expo's switch for omitting the 1 MB icon font of native tabs, which the app does not use.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

/** The bundler settings shared by the production and development entries. */
export function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  // Evaluates each module on first use instead of at launch.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

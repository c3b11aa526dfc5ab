import { createCommonServices } from '@/services/commonServices';

import { lockServices } from './lockServices';
import { network } from './network';
import { passwordServices } from './passwordServices';
import { configureQrDecoder } from './qrDecoder';

/** The common services, plus stand-ins for the native modules that a browser lacks. */
export function createBrowserServices() {
  configureQrDecoder();

  return {
    ...createCommonServices(),
    ...passwordServices,
    ...lockServices,
    browser: { openUrl: async (url) => window.open(url, '_blank', 'noopener,noreferrer') },
    // Chromium logs an error for a vibration that no tap preceded.
    haptics: { playImpact: async () => {} },
    network,
    systemSettings: {
      openAppSettings: async () =>
        window.alert("Allow the camera in this browser's site settings, then come back."),
    },
  };
}

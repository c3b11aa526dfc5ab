import { backgroundTimer } from './backgroundTimer';
import { biometrics } from './biometrics';
import { browser } from './browser';
import { cipher } from './cipher';
import { createCommonServices } from './commonServices';
import { files } from './files';
import { keystore } from './keystore';
import { screenCapture } from './screenCapture';
import { systemSettings } from './systemSettings';

/** The full set of services on Android and iOS. */
export function createDeviceServices() {
  return {
    ...createCommonServices(),
    backgroundTimer,
    biometrics,
    browser,
    cipher,
    files,
    keystore,
    screenCapture,
    systemSettings,
  };
}

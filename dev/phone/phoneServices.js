import { install as installWebCrypto } from 'react-native-quick-crypto';

import { createDeviceServices } from '@/services/deviceServices';

export function createPhoneServices() {
  // Local billing signs with the WebCrypto global, which Hermes lacks.
  installWebCrypto();
  return createDeviceServices();
}

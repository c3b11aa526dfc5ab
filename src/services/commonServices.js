import AsyncStorage from '@react-native-async-storage/async-storage';

import { ENDPOINTS } from '@/config/endpoints';

import { appState } from './appState';
import { createUnavailableBilling } from './billing';
import { clipboard } from './clipboard';
import { crypto } from './crypto';
import { haptics } from './haptics';
import { createNetwork } from './network';
import { scanner } from './scanner';

/** The services whose libraries load on every platform. */
export function createCommonServices() {
  return {
    appState,
    clipboard,
    createBilling: createUnavailableBilling,
    crypto,
    endpoints: ENDPOINTS,
    extraSettingsSections: [],
    haptics,
    network: createNetwork(),
    scanner,
    storage: AsyncStorage,
  };
}

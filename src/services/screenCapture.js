import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

// Android blanks the app switcher together with screenshots. iOS has a separate, unkeyed switch.
const activeKeys = new Set();

export const screenCapture = {
  async block(key) {
    activeKeys.add(key);
    await Promise.all([
      preventScreenCaptureAsync(key),
      Platform.OS === 'ios' && enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
    ]);
  },

  async unblock(key) {
    activeKeys.delete(key);
    await Promise.all([
      allowScreenCaptureAsync(key),
      Platform.OS === 'ios' && activeKeys.size === 0 && disableAppSwitcherProtectionAsync(),
    ]);
  },
};

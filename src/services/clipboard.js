import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';

export const clipboard = {
  // Android lets any app write, but only the focused window read. iOS suspends a background app.
  canWriteInBackground: Platform.OS === 'android',
  readsEmptyWithoutFocus: Platform.OS === 'android',

  readText: () => getStringAsync(),

  async writeText(text) {
    if (!(await setStringAsync(text))) throw new Error('setStringAsync returned false');
  },
};

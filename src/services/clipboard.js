import { getStringAsync, setStringAsync } from 'expo-clipboard';

export const clipboard = {
  readText: () => getStringAsync(),

  async writeText(text) {
    if (!(await setStringAsync(text))) throw new Error('setStringAsync returned false');
  },
};

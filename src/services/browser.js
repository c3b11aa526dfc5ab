import { openBrowserAsync } from 'expo-web-browser';

export const browser = {
  async openUrl(url) {
    // Android would hand any other scheme to whichever app registered it.
    if (!/^https?:\/\//.test(url)) throw new Error('url must use the http or https scheme');
    await openBrowserAsync(url);
  },
};

import { openBrowserAsync } from 'expo-web-browser';

import { waitForModalDismissal } from './modalDismissal';

const DIALOG_DISMISSAL_MS = 200;

export const browser = {
  async openUrl(url) {
    // Android would hand any other scheme to whichever app registered it.
    if (!/^https?:\/\//.test(url)) throw new Error('url must use the http or https scheme');
    // The library presents from the topmost modal, which may be a dialog that is closing.
    await waitForModalDismissal(DIALOG_DISMISSAL_MS);
    await openBrowserAsync(url);
  },
};

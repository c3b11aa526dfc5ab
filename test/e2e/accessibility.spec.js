import { openTool, runCheck, submitInput } from './support/checks.js';
import { expectAccessible, getButton, getHeading, openTab, test } from './support/fixtures.js';
import { launchAsSubscriber, WEB_RISK_TEST_URL } from './support/premium.js';

// Each function goes from Home to a screen and waits for it.
const SCREENS = {
  Home: (page) => getHeading(page, 'Hookless').waitFor(),
  'URL Check with an error': async (page) => {
    await openTool(page, 'URL Check');
    await submitInput(page, 'hello');
    await page.getByRole('alert').waitFor();
  },
  'SMS Check': async (page) => {
    await openTool(page, 'SMS Check');
    await page.getByRole('textbox').waitFor();
  },
  'QR Scan without permission': async (page) => {
    await openTool(page, 'QR Scan');
    await getButton(page, 'Open settings').waitFor();
  },
  'a Safe result': (page) => runCheck(page, 'URL Check', 'www.example.org'),
  'a message result': (page) =>
    runCheck(page, 'SMS Check', 'Your parcel is held, pay fee at bit.ly/x1'),
  'the open confirmation': async (page) => {
    await runCheck(page, 'URL Check', 'paypal.example.net');
    await getButton(page, 'Open anyway').click();
    await page.getByRole('dialog').waitFor();
  },
  'a Web Risk result': async (page) => {
    await launchAsSubscriber(page);
    await runCheck(page, 'URL Check', WEB_RISK_TEST_URL);
    await page.getByRole('link', { name: 'Advisory' }).waitFor();
  },
  'the recovery guide': async (page) => {
    await openTool(page, 'I already tapped it');
    await page.getByRole('button', { name: 'I typed a password' }).click();
  },
  Premium: async (page) => {
    await getButton(page, 'Free plan').click();
    await getButton(page, 'Restore purchases').waitFor();
  },
  'the History upsell': async (page) => {
    await openTab(page, 'History');
    await getButton(page, 'See Premium').waitFor();
  },
  'the not-found screen': async (page) => {
    await page.goto('/no-such-screen');
    await getButton(page, 'Go to Home').waitFor();
  },
};

for (const colorScheme of ['light', 'dark']) {
  test.describe(`${colorScheme} theme`, () => {
    test.use({ colorScheme });

    for (const [name, openScreen] of Object.entries(SCREENS)) {
      test(`${name} is accessible`, async ({ page }) => {
        await page.goto('/');
        await openScreen(page);
        await expectAccessible(page);
      });
    }
  });
}

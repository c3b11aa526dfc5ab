import { expectAccessible, getButton, getHeading, getText, test } from './support/fixtures.js';
import {
  enableBiometrics,
  enableLock,
  enterPin,
  pressSettingsRow,
  WRONG_PIN,
} from './support/lock.js';

async function openLockScreen(page) {
  await enableLock(page);
  await enableBiometrics(page);
  await page.reload();
  await getButton(page, 'Use PIN').click();
}

// Each function goes from Home to a screen and waits for it.
const SCREENS = {
  Settings: async (page) => {
    await pressSettingsRow(page, 'Request server data deletion');
    await getText(page, 'deleted from our server').waitFor();
  },
  'the privacy statement': async (page) => {
    await pressSettingsRow(page, 'Privacy statement');
    await getHeading(page, 'Your data is never sold').waitFor();
  },
  'Set PIN': async (page) => {
    await pressSettingsRow(page, 'Set PIN');
    await getHeading(page, 'Choose a PIN').waitFor();
  },
  'the lock screen during a lockout': async (page) => {
    await openLockScreen(page);
    await enterPin(page, WRONG_PIN, 5);
    await page.getByRole('timer').waitFor();
  },
  'the Forgot PIN screen': async (page) => {
    await openLockScreen(page);
    await getButton(page, 'Forgot PIN').click();
    await getButton(page, 'Set a new PIN').waitFor();
  },
  'the wipe dialog over unreadable settings': async (page) => {
    await enableLock(page);
    await page.evaluate(() => localStorage.removeItem('keystore:hookless.lockSettings'));
    await page.reload();
    await getButton(page, 'Delete all local data').click();
    await page.getByRole('textbox').fill('DELETE');
  },
};

test.use({ viewport: { width: 320, height: 568 } });

for (const [name, openScreen] of Object.entries(SCREENS)) {
  for (const colorScheme of ['light', 'dark']) {
    test(`${name} is accessible in the ${colorScheme} theme`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      await page.goto('/');
      await openScreen(page);
      await expectAccessible(page);
    });
  }
}

import { ROUTES } from '../../src/constants/routes.js';
import { expect, getButton, getHeading, getText, openTab, test } from './support/fixtures.js';
import {
  enableBiometrics,
  enableLock,
  enterPin,
  expectHome,
  expectLocked,
  getBiometricPrompt,
  getSwitch,
  PIN,
  pressDigits,
  pressSettingsRow,
  setVisibility,
  WRONG_PIN,
} from './support/lock.js';

const NEW_PIN = '097531';

test.describe('setting a PIN', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await pressSettingsRow(page, 'Set PIN');
  });

  test('three digits cannot be confirmed', async ({ page }) => {
    await pressDigits(page, '1234');
    await getButton(page, 'Delete last digit').click();

    await expect(getButton(page, 'Confirm')).toBeDisabled();
  });

  test('a seventh digit is ignored', async ({ page }) => {
    await pressDigits(page, '1234567');

    await expect(page.getByRole('img', { name: '6 digits entered' })).toBeVisible();
  });

  test('a different second entry leaves the lock off', async ({ page }) => {
    await enterPin(page, PIN);
    await enterPin(page, WRONG_PIN);
    await expect(page.getByRole('alert')).toHaveText("The PINs didn't match. Start again.");

    await getButton(page, 'Back').click();
    await expect(getSwitch(page, 'App lock')).not.toBeChecked();
  });
});

test.describe('with the lock on', () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.install();
    await page.goto('/');
    await enableLock(page);
  });

  test('acceptance 10: five wrong PINs lock input for 30 s', async ({ page }) => {
    const startMs = Date.now();
    await page.reload();
    await page.clock.setFixedTime(startMs);
    await enterPin(page, WRONG_PIN, 5);
    await expect(page.getByRole('timer')).toContainText('Try again in 30 seconds');

    await page.clock.setFixedTime(startMs + 29_000);
    await expect(page.getByRole('timer')).toContainText('Try again in 1 second');
    await expect(getButton(page, '2')).toBeDisabled();

    await page.clock.setFixedTime(startMs + 30_000);
    await enterPin(page, PIN);
    await expectHome(page);
  });

  test('a return after 60 s locks, and unlocking opens Home', async ({ page }) => {
    await setVisibility(page, 'hidden');
    await page.clock.fastForward(60_000);
    await setVisibility(page, 'visible');
    await expectLocked(page);

    await enterPin(page, PIN);
    await expectHome(page);
  });

  test('every route shows only the lock screen', async ({ page }) => {
    test.slow();
    await page.reload();
    await expectLocked(page);
    const lockScreenText = await page.locator('#root').textContent();

    for (const route of Object.values(ROUTES)) {
      await page.goto(route);
      await expect(page.locator('#root')).toHaveText(lockScreenText);
    }
  });

  test('the back button does not leave the lock screen', async ({ page }) => {
    await pressSettingsRow(page, 'Privacy statement');
    await expect(page).toHaveURL(ROUTES.privacy);
    await page.reload();
    await expectLocked(page);
    await page.goBack();

    await expectLocked(page);
  });

  test('changing the PIN requires the current one', async ({ page }) => {
    await pressSettingsRow(page, 'Change PIN');
    await enterPin(page, WRONG_PIN);
    await expect(page.getByRole('alert')).toContainText('Wrong PIN');

    await enterPin(page, PIN);
    await enterPin(page, NEW_PIN, 2);
    await expect(getText(page, 'PIN changed')).toBeVisible();

    await page.reload();
    await enterPin(page, NEW_PIN);
    await expectHome(page);
  });

  test('wrong PINs in Settings count toward the lockout', async ({ page }) => {
    await getSwitch(page, 'App lock').click();
    await enterPin(page, WRONG_PIN, 5);
    await page.getByRole('timer').waitFor();
    await page.reload();

    await expectLocked(page);
    await expect(page.getByRole('timer')).toBeVisible();
  });

  test('the current PIN turns the lock off', async ({ page }) => {
    await getSwitch(page, 'App lock').click();
    await enterPin(page, PIN);
    await expect(getSwitch(page, 'App lock')).not.toBeChecked();

    await page.goto('/');
    await expectHome(page);
  });

  test('a forgotten PIN leads to a wipe that needs a typed word', async ({ page }) => {
    await page.reload();
    await getButton(page, 'Forgot PIN').click();
    await getButton(page, 'Delete all local data').click();
    await page.getByRole('textbox').fill('delet');
    await expect(getButton(page, 'Delete')).toBeDisabled();

    await page.getByRole('textbox').fill('Delete ');
    await getButton(page, 'Delete').click();
    await expectHome(page);
  });

  test('biometric unlock stays off without a match', async ({ page }) => {
    await getSwitch(page, 'Biometric unlock').click();
    await enterPin(page, PIN);
    await getButton(page, 'No match').click();

    await expect(getSwitch(page, 'Biometric unlock')).not.toBeChecked();
  });

  test.describe('and biometrics on', () => {
    test.beforeEach(async ({ page }) => {
      await enableBiometrics(page);
      await page.reload();
    });

    test('a match opens Home', async ({ page }) => {
      await getButton(page, 'Match').click();

      await expectHome(page);
    });

    test('a cancelled prompt leaves the keypad usable', async ({ page }) => {
      await getButton(page, 'Use PIN').click();
      await setVisibility(page, 'visible');
      await enterPin(page, PIN);

      await expectHome(page);
    });

    test('the biometric button reopens the prompt', async ({ page }) => {
      await getButton(page, 'No match').click();
      await getButton(page, 'Use biometrics').click();

      await expect(getBiometricPrompt(page)).toBeVisible();
    });

    test('a removed fingerprint leaves only the PIN', async ({ page }) => {
      await getButton(page, 'Match').click();
      await openTab(page, 'Settings');
      await getSwitch(page, 'A fingerprint is enrolled').click();
      await expectLocked(page);
      await expect(getButton(page, 'Use biometrics')).toBeHidden();

      await enterPin(page, PIN);
      await expectHome(page);
    });

    test('a match replaces a forgotten PIN', async ({ page }) => {
      await getButton(page, 'Use PIN').click();
      await getButton(page, 'Forgot PIN').click();
      await getButton(page, 'Set a new PIN').click();
      await getButton(page, 'Match').click();
      await expect(getHeading(page, 'Choose a PIN')).toBeVisible();
      await enterPin(page, NEW_PIN, 2);
      await expectHome(page);

      await page.reload();
      await getButton(page, 'Use PIN').click();
      await enterPin(page, NEW_PIN);
      await expectHome(page);
    });

    test('a mismatch cannot replace a forgotten PIN', async ({ page }) => {
      await getButton(page, 'Match').click();
      await pressSettingsRow(page, 'Change PIN');
      await getButton(page, 'Forgot PIN').click();
      await getButton(page, 'Set a new PIN').click();
      await getButton(page, 'No match').click();

      await expect(page.getByRole('alert')).toContainText("wasn't confirmed");
    });
  });
});

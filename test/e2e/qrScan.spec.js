import { CHROMIUM_OPTIONS } from '../support/chromium.js';
import { createFakeCameraArgs, createQrImageFile } from '../support/qrImages.js';
import { expectUsage, openTool } from './support/checks.js';
import {
  expect,
  expectAccessible,
  getButton,
  getHeading,
  getText,
  runGuarded,
  test,
} from './support/fixtures.js';

const cameraTest = test.extend({
  cameraPayload: ['HELLO', { option: true }],

  // The camera's video is a launch flag, so each payload needs its own browser.
  context: async ({ playwright, cameraPayload }, runTest, testInfo) => {
    const args = await createFakeCameraArgs(cameraPayload, testInfo.outputPath('camera.y4m'));
    const browser = await playwright.chromium.launch({ ...CHROMIUM_OPTIONS, args });
    try {
      await runGuarded(await browser.newContext({ permissions: ['camera'] }), runTest);
    } finally {
      await browser.close();
    }
  },
});

async function openScanner(page) {
  await page.goto('/');
  await openTool(page, 'QR Scan');
}

async function scanImage(page, payloads) {
  const imageFile = await createQrImageFile(page.context().browser(), payloads);
  await openScanner(page);
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Scan a picture').click();
  await (await fileChooser).setFiles(imageFile);
}

test('acceptance 3: a denied camera shows an explanation and a settings button', async ({
  page,
}) => {
  await openScanner(page);

  await expect(getText(page, 'needs the camera to read a QR code')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
});

cameraTest('acceptance 4: plain text is not a link and cannot be opened', async ({ page }) => {
  await openScanner(page);

  await expect(getHeading(page, 'Not a link')).toBeVisible();
  await expect(getText(page, 'HELLO', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Open anyway')).toHaveCount(0);
});

cameraTest.describe('with a link in view', () => {
  cameraTest.use({ cameraPayload: 'HTTPS://MENU.EXAMPLE.ORG/TABLE7' });

  cameraTest.beforeEach(async ({ page }) => {
    await openScanner(page);
    await expect(getText(page, 'menu.example.org', { exact: true })).toBeVisible();
  });

  cameraTest('the camera is off behind the result', async ({ page }) => {
    await expect(page.locator('video')).toHaveCount(0);
  });

  cameraTest('going back does not count the same code again', async ({ page }) => {
    await getButton(page, 'Go back').click();
    await expect(getText(page, 'You have just checked this code')).toBeVisible();
    await getButton(page, 'Back').click();

    await expectUsage(page, 1);
  });

  cameraTest('the same code can be checked again on request', async ({ page }) => {
    await getButton(page, 'Go back').click();
    await getButton(page, 'Check it again').click();

    await expect(getHeading(page, 'Safe')).toBeVisible();
  });
});

cameraTest.describe('with a blank code in view', () => {
  cameraTest.use({ cameraPayload: ' ' });

  cameraTest('the viewfinder reports it accessibly', async ({ page }) => {
    await openScanner(page);

    await expect(page.getByRole('alert')).toHaveText(/empty/);
    await expectAccessible(page);
  });
});

test('a picture of a Wi-Fi code shows its unescaped fields', async ({ page }) => {
  await scanImage(page, ['WIFI:T:WPA;S:Barn\\;Loft;P:hay\\;bale42;;']);

  await expect(getText(page, 'Barn;Loft', { exact: true })).toBeVisible();
  await expect(getText(page, 'hay;bale42', { exact: true })).toBeVisible();
});

test('a risky link inside plain text brings a warning', async ({ page }) => {
  await scanImage(page, ['Pay now at https://paypal.example.net/pay']);

  await expect(getText(page, 'It holds a risky link')).toBeVisible();
});

test('a picture without a code says so', async ({ page }) => {
  await scanImage(page, []);

  await expect(page.getByRole('alert')).toContainText('No QR code was found');
});

test('a picture with two codes lets the user choose', async ({ page }) => {
  await scanImage(page, ['https://one.example.org', 'https://two.example.org']);
  await getButton(page, 'https://two.example.org').click();

  await expect(getText(page, 'two.example.org', { exact: true })).toBeVisible();
});

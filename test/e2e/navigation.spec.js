import { openTool, runCheck } from './support/checks.js';
import { expect, getButton, getHeading, getText, test } from './support/fixtures.js';

test.beforeEach(({ page }) => page.goto('/'));

test('a flagged result leads through the recovery guide to the generator', async ({ page }) => {
  await runCheck(page, 'URL Check', 'paypal.example.net');
  await openTool(page, 'I already tapped it');
  await page.getByRole('button', { name: 'I typed a password' }).click();
  await getButton(page, 'Make a new password').click();

  await expect(getButton(page, 'Regenerate')).toBeVisible();
});

test('the recovery guide leads from Home to the vault', async ({ page }) => {
  await openTool(page, 'I already tapped it');
  await page.getByRole('button', { name: 'I gave someone a code' }).click();
  await getButton(page, 'Open the vault').click();

  await expect(getText(page, 'No saved passwords yet')).toBeVisible();
});

for (const path of ['/no-such-screen', '/result?id=unknown']) {
  test(`${path} offers a way to Home`, async ({ page }) => {
    await page.goto(path);
    await getButton(page, 'Go to Home').click();

    await expect(getHeading(page, 'Hookless')).toBeVisible();
  });
}

test('a wide window shows a phone-width column', async ({ page }) => {
  await page.setViewportSize({ width: 1400, height: 900 });

  expect((await page.getByRole('tablist').boundingBox()).width).toBe(440);
});

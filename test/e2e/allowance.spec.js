import { expectUsage, launchWithUsage, openTool, runCheck } from './support/checks.js';
import { expect, getButton, getText, test } from './support/fixtures.js';

test('acceptance 9: after 10 checks the button is disabled and the reset time is shown', async ({
  page,
}) => {
  await launchWithUsage(page, 9);
  await runCheck(page, 'URL Check', 'example.org');
  await getButton(page, 'Go back').click();

  await expect(getButton(page, 'Check')).toBeDisabled();
  await expect(getText(page, 'resets at midnight (12:00 AM)')).toBeVisible();
});

test('the keyboard cannot submit past the limit', async ({ page }) => {
  await launchWithUsage(page, 10);
  await openTool(page, 'URL Check');
  await page.getByRole('textbox').fill('example.org');
  await page.keyboard.press('Enter');
  await expect(getText(page, 'Daily limit reached')).toHaveCount(2);
  await getButton(page, 'Back').click();

  await expectUsage(page, 10);
});

test('the limit disables "Check this link"', async ({ page }) => {
  await launchWithUsage(page, 9);
  await runCheck(page, 'SMS Check', 'The rota is at https://choir.example.org');

  await expect(getButton(page, 'Check this link')).toBeDisabled();
});

test('the limit disables scanning', async ({ page }) => {
  await launchWithUsage(page, 10);
  await openTool(page, 'QR Scan');

  await expect(getButton(page, 'Scan a picture')).toBeDisabled();
});

test('the count survives a restart', async ({ page }) => {
  await page.goto('/');
  await runCheck(page, 'URL Check', 'example.org');
  await page.goto('/');

  await expectUsage(page, 1);
});

test('the count resets at midnight while the app stays open', async ({ page }) => {
  await page.clock.install({ time: new Date(2027, 2, 10, 23, 50) });
  await launchWithUsage(page, 10);
  await openTool(page, 'URL Check');
  await expect(getButton(page, 'Check')).toBeDisabled();

  await page.clock.fastForward('10:01');

  await expect(getButton(page, 'Check')).toBeEnabled();
});

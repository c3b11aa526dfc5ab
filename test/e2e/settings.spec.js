import appJson from '../../app.json' with { type: 'json' };
import { launchWithUsage } from './support/checks.js';
import { expect, getHeading, getText, openTab, test } from './support/fixtures.js';
import { pressSettingsRow } from './support/lock.js';
import { launchAsSubscriber } from './support/premium.js';

test("Settings shows today's usage", async ({ page }) => {
  await launchWithUsage(page, 3);
  await openTab(page, 'Settings');

  await expect(getText(page, '3 of 10 checks. Resets at')).toBeVisible();
});

test('the current plan follows a subscription to its expiry', async ({ page }) => {
  const planRow = page.getByRole('button', { name: 'Current plan' });
  await launchAsSubscriber(page);
  await openTab(page, 'Settings');
  await expect(planRow).toContainText('Premium until');

  await pressSettingsRow(page, 'Expire premium');
  await expect(planRow).toContainText('Free. Premium ended on');
});

test('Settings shows the version', async ({ page }) => {
  await page.goto('/settings');

  await expect(getText(page, `Hookless ${appJson.expo.version}`)).toBeVisible();
});

test('the chosen appearance survives a restart', async ({ page }) => {
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();

  await expect(getHeading(page, 'Settings')).toHaveCSS('color', 'rgb(242, 242, 247)');
});

test('the privacy statement names every recipient of data', async ({ page }) => {
  await page.goto('/');
  await pressSettingsRow(page, 'Privacy statement');

  for (const recipient of ['Have I Been Pwned', 'ML Kit', 'Web Risk', 'AI service', 'our server']) {
    await expect(getText(page, recipient).first()).toBeVisible();
  }
});

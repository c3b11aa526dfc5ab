import { expect, getButton, getText, openTab, test } from './support/fixtures.js';
import { launchAsSubscriber } from './support/premium.js';

for (const [outcome, expectedMessage] of [
  ['Is cancelled', 'The purchase was cancelled'],
  ['Fails', 'The purchase did not go through'],
]) {
  test(`a purchase that ${outcome.toLowerCase()} is reported`, async ({ page }) => {
    await page.goto('/');
    await openTab(page, 'Settings');
    await page
      .getByRole('radiogroup', { name: 'A test purchase' })
      .getByRole('radio', { name: outcome })
      .click();
    await openTab(page, 'Home');
    await getButton(page, 'Free plan').click();
    await page.getByRole('button', { name: 'Subscribe yearly' }).click();

    await expect(page.getByRole('alert')).toContainText(expectedMessage);
  });
}

test('Restore purchases reports that there is nothing to restore', async ({ page }) => {
  await page.goto('/');
  await getButton(page, 'Free plan').click();
  await getButton(page, 'Restore purchases').click();

  await expect(page.getByRole('alert')).toContainText('No active subscription');
});

test('Restore purchases recovers a lost entitlement', async ({ page }) => {
  await launchAsSubscriber(page);
  await page.evaluate(() => localStorage.removeItem('hookless.entitlement'));
  await page.goto('/');
  await getButton(page, 'Free plan').click();
  await getButton(page, 'Restore purchases').click();

  await expect(getText(page, 'Premium is active')).toBeVisible();
});

import { expectUsage } from './support/checks.js';
import { dumpStorage, expect, getButton, getHeading, openTab, test } from './support/fixtures.js';
import {
  confirmDialog,
  expectText,
  getField,
  getShownPassword,
  getVaultRows,
  injectStorageFault,
  openGenerator,
  readClipboard,
  saveGeneratedPassword,
} from './support/passwords.js';

let password;

async function keepDigitsOnly(page) {
  for (const name of ['Lowercase', 'Uppercase', 'Symbols']) {
    await page.getByRole('switch', { name }).click();
  }
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await page.goto('/');
  password = await openGenerator(page);
});

test('acceptance 6: length 20 with digits only gives 20 digits and 66 bits, Fair', async ({
  page,
}) => {
  await getButton(page, 'Longer').click({ clickCount: 4 });
  await keepDigitsOnly(page);

  await expect(getShownPassword(page)).toHaveText(/^\d{20}$/);
  await expectText(page, '66 bits');
  await expectText(page, 'Fair');
});

test('49.8 bits is shown as 49 bits, Weak', async ({ page }) => {
  await getButton(page, 'Shorter').click();
  await keepDigitsOnly(page);

  await expectText(page, '49 bits');
  await expectText(page, 'Weak');
});

test('the slider spans lengths 8 to 64', async ({ page }) => {
  await page.getByRole('slider').dragTo(getButton(page, 'Longer'));
  await expect(getShownPassword(page)).toHaveText(/^.{64}$/);

  await page.getByRole('slider').dragTo(getButton(page, 'Shorter'));
  await expect(getShownPassword(page)).toHaveText(/^.{8}$/);
});

test('the last character set cannot be switched off', async ({ page }) => {
  await keepDigitsOnly(page);
  await page.getByRole('switch', { name: 'Digits' }).click();

  await expectText(page, 'At least one kind of character must stay on.');
  await expect(page.getByRole('switch', { name: 'Digits' })).toBeChecked();
});

test('Regenerate gives another password without using a check', async ({ page }) => {
  await getButton(page, 'Regenerate').click();
  await expect(getShownPassword(page)).not.toHaveText(password);

  await getButton(page, 'Back').click();
  await expectUsage(page, 0);
});

test('a copied password is cleared after 60 s, also across a restart', async ({ page }) => {
  await getButton(page, 'Copy').click();
  await expectText(page, /^Copied/);
  await page.reload();
  await expect(getShownPassword(page)).toBeVisible();
  expect(await readClipboard(page)).toBe(password);

  await page.clock.fastForward(60_000);

  await expect.poll(() => readClipboard(page)).toBe('');
});

test('a copy that is not saved brings a reminder', async ({ page }) => {
  await getButton(page, 'Copy').click();
  await expectText(page, /^Using this password\? Save it first/);
});

test('a copied password can be restored after regenerating', async ({ page }) => {
  const copiedPassword = await getShownPassword(page).textContent();
  await getButton(page, 'Copy').click();
  await getButton(page, 'Regenerate').click();
  await getButton(page, 'Bring it back').click();

  await expect(getShownPassword(page)).toHaveText(copiedPassword);
});

test('a saved password cannot be saved again', async ({ page }) => {
  await saveGeneratedPassword(page, 'Mail');

  await expect(getButton(page, 'Saved')).toBeDisabled();
});

test("a free user's generated password is not stored", async ({ page }) => {
  await page.clock.runFor(3000);
  await getButton(page, 'Password history').click();

  await expectText(page, 'Password history comes with Premium');
  expect(await dumpStorage(page)).not.toContain('password-history');
});

test('a breach result is saved with the password', async ({ page }) => {
  await getButton(page, 'Check breach').click();
  await expect(getHeading(page, 'Not found')).toBeVisible();
  await saveGeneratedPassword(page, 'Mail');
  await getButton(page, 'Back').click();
  await openTab(page, 'Vault');

  await expect(getVaultRows(page)).toContainText('No breach found');
});

test('a failed save says so, and keeps the password and label for a retry', async ({ page }) => {
  const removeFault = await injectStorageFault(page, 'setItem', 'file:');
  await saveGeneratedPassword(page, 'Mail');

  await expectText(page, 'Not saved');
  await expect(getShownPassword(page)).toHaveText(password);

  await removeFault();
  await confirmDialog(page, 'Save');
  await expectText(page, 'Saved to your vault.');
});

test('a typed label is not discarded without a question', async ({ page }) => {
  await getButton(page, 'Save').click();
  await getField(page, 'Label').fill('Mail');
  await confirmDialog(page, 'Cancel');
  await confirmDialog(page, 'Keep editing');

  await expect(getField(page, 'Label')).toHaveValue('Mail');
});

test('Save needs a label', async ({ page }) => {
  await saveGeneratedPassword(page, ' ');
  await expectText(page, 'Give it a label, so you can find it later.');
});

import { createSampleEntries, toVaultStorageItems } from '../support/vaultSeed.js';
import { runCheck } from './support/checks.js';
import { dumpStorage, expect, getButton, getHeading, openTab, test } from './support/fixtures.js';
import {
  confirmDialog,
  expectRevealedPassword,
  expectText,
  fillAddForm,
  getField,
  getShownPassword,
  getVaultRows,
  injectStorageFault,
  launchWithItems,
  launchWithVault,
  openEntry,
  openGenerator,
  readClipboard,
  saveGeneratedPassword,
  setPageVisibility,
} from './support/passwords.js';

const MAIL = { label: 'Mail', password: 'password' };
const BANK = { label: 'Bank', password: ' plum kettle 48 ' };

test('acceptance 8: "Mail" reveals the same value after a restart, and is stored encrypted', async ({
  context,
  page,
}) => {
  await page.goto('/');
  const password = await openGenerator(page);
  await saveGeneratedPassword(page, 'Mail');
  await expectText(page, 'Saved to your vault.');
  await page.close();

  const reopenedPage = await context.newPage();
  await reopenedPage.goto('/');
  await openTab(reopenedPage, 'Vault');
  await openEntry(reopenedPage, 'Mail');

  await expectRevealedPassword(reopenedPage, password);
  expect(await reopenedPage.evaluate(() => localStorage['file:vault.0.json'])).toMatch(
    /^\{"version":1,"revision":1,"nonce":"[\w+/]{16}","cipherText":"[\w+/=]+"\}$/,
  );
  expect(await dumpStorage(reopenedPage)).not.toContain(password);
});

test('a marker label and password reach no storage, route, log or request', async ({ page }) => {
  const observedText = [];
  page.on('console', (message) => observedText.push(message.text()));
  page.on('framenavigated', (frame) => observedText.push(frame.url()));
  page.on('request', (request) =>
    observedText.push(request.url(), request.postData(), JSON.stringify(request.headers())),
  );

  await launchWithItems(page, {});
  await fillAddForm(page, { label: 'MARKER-label', password: 'MARKER-password' });
  await getButton(page, 'Save').click();
  await openEntry(page, 'MARKER-label');
  await getButton(page, 'Copy').click();
  await getButton(page, 'Check breach').click();
  await expectText(page, /^Checked \d/);

  observedText.push(
    await dumpStorage(page),
    await page.evaluate(() => JSON.stringify(history.state)),
  );
  expect(observedText.join()).not.toContain('MARKER');
});

test.describe('adding a password', () => {
  test.beforeEach(async ({ page }) => {
    await launchWithVault(page, [MAIL]);
    await getField(page, 'Search').fill('mail');
    await fillAddForm(page, BANK);
  });

  test('stores it exactly as typed', async ({ page }) => {
    await getButton(page, 'Save').click();
    await openEntry(page, 'Bank');
    await expectRevealedPassword(page, BANK.password);
  });

  test('stores it once on a double tap', async ({ page }) => {
    await getButton(page, 'Save').dblclick();
    await expectText(page, 'Saved to your vault.');
    await openTab(page, 'Vault');
    await expectText(page, '2 saved passwords');
  });

  test('moves from the label to the password on Enter', async ({ page }) => {
    await getField(page, 'Label').press('Enter');
    await expect(getField(page, 'Password')).toBeFocused();
  });

  test('keeps the form after a failed save', async ({ page }) => {
    await injectStorageFault(page, 'setItem', 'file:');
    await getButton(page, 'Save').click();

    await expectText(page, 'Not saved');
    await expect(getField(page, 'Password')).toHaveValue(BANK.password);
  });

  test('asks each time before discarding the form', async ({ page }) => {
    await getButton(page, 'Back').click();
    await confirmDialog(page, 'Keep editing');
    await getButton(page, 'Back').click();
    await confirmDialog(page, 'Discard');

    await expectText(page, '1 saved password');
  });
});

test.describe('a saved password', () => {
  test.beforeEach(async ({ page }) => {
    await launchWithVault(page, [MAIL]);
    await openEntry(page, 'Mail');
  });

  test('is copied without being revealed', async ({ page }) => {
    await getButton(page, 'Copy').click();
    await expect.poll(() => readClipboard(page)).toBe(MAIL.password);
    await expect(getShownPassword(page)).toBeHidden();
  });

  test('blocks screen capture only until the user leaves the vault', async ({ page }) => {
    await expectRevealedPassword(page, MAIL.password);
    await expect(page.locator('body')).toHaveAttribute('data-capture-blocked');

    await getButton(page, 'Back').click();
    await openTab(page, 'Home');
    await expect(page.locator('body')).not.toHaveAttribute('data-capture-blocked');
  });

  test('shows no label in the background, and is hidden on return', async ({ page }) => {
    await expectRevealedPassword(page, MAIL.password);
    await setPageVisibility(page, 'hidden');
    await expect(page.getByText('Mail', { exact: true })).toHaveCount(0);

    await setPageVisibility(page, 'visible');
    await expect(getHeading(page, 'Mail')).toBeVisible();
    await expect(getShownPassword(page)).toBeHidden();
  });

  test('can be renamed to text that looks like markup', async ({ page }) => {
    const label = '<b>{{label}}</b> $t(save) $&';
    await getButton(page, 'Rename').click();
    await getField(page, 'Label').fill(label);
    await confirmDialog(page, 'Save');
    await getButton(page, 'Delete').click();

    await expect(page.getByRole('dialog')).toContainText(`“${label}” will be removed`);
  });

  test('keeps its last breach result and date after a restart', async ({ page }) => {
    await getButton(page, 'Check breach').click();
    await expectText(page, /^Checked \d/);
    await page.reload();

    await expectText(page, 'Found 37,615 times');
    await expectText(page, /^Checked \d/);
  });

  test('is deleted only after a confirmation', async ({ page }) => {
    await getButton(page, 'Delete').click();
    await confirmDialog(page, 'Cancel');
    await getButton(page, 'Delete').click();
    await confirmDialog(page, 'Delete');

    await expectText(page, 'No saved passwords yet');
  });
});

test('entries that share a password are marked and named', async ({ page }) => {
  await launchWithVault(page, [MAIL, BANK, { ...MAIL, label: 'Shop' }]);
  await expect(getVaultRows(page).filter({ hasText: 'Reused' })).toContainText(['Mail', 'Shop']);

  await openEntry(page, 'Mail');
  await expectText(page, /also saved as “Shop”\.$/);
});

test('search finds the last of 1,000 entries', async ({ page }) => {
  await launchWithVault(page, createSampleEntries(1000));
  await getField(page, 'Search').pressSequentially('1000');
  await expect(getVaultRows(page)).toHaveText([/Account 1000/]);
});

test('a keystore error offers a retry and no reset', async ({ page }) => {
  await launchWithVault(page, [MAIL]);
  await page.goto('/');
  const removeFault = await injectStorageFault(page, 'getItem', 'keystore:hookless.vaultKey');
  await openTab(page, 'Vault');
  await expectText(page, "The vault won't open");
  await expect(getButton(page, 'Reset vault')).toBeHidden();

  await removeFault();
  await getButton(page, 'Retry').click();
  await expect(getVaultRows(page)).toContainText('Mail');
});

test.describe('a vault whose key is lost', () => {
  test.beforeEach(async ({ page }) => {
    const items = toVaultStorageItems([MAIL]);
    delete items['keystore:hookless.vaultKey'];
    await launchWithItems(page, items);
    await expectText(page, 'The vault cannot be read');
  });

  test('is reset only after a confirmation', async ({ page }) => {
    await getButton(page, 'Reset vault').click();
    expect(await dumpStorage(page)).toContain('vault.0.json');

    await confirmDialog(page, 'Reset');
    await expectText(page, 'No saved passwords yet');
  });

  test('leaves the other tools working', async ({ page }) => {
    await openTab(page, 'Home');
    await runCheck(page, 'URL Check', 'example.org');
    await expect(getHeading(page, 'Safe')).toBeVisible();
  });
});

test.describe('returning from an entry of a long list', () => {
  test.beforeEach(async ({ page }) => {
    await launchWithVault(page, createSampleEntries(1000));
    await getVaultRows(page).first().hover();
    await page.mouse.wheel(0, 3000);
    await openEntry(page, /Account 38\D/);
    await getButton(page, 'Back').click();
    await expectText(page, 'Account 38');
  });

  test('keeps the scroll position', async ({ page }) => {
    await expect(page.getByText('Account 38', { exact: true })).toBeInViewport();
  });

  test('mounts only the rows near the viewport', async ({ page }) => {
    expect(await getVaultRows(page).count()).toBeLessThan(40);
  });
});

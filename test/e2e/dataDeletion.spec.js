import { createVaultStorageItems } from '../support/vaultSeed.js';
import { expectUsage, returnHome, runCheck } from './support/checks.js';
import { captureRequests, expect, getButton, getText, openTab, test } from './support/fixtures.js';
import { enableLock, expectHome, getSwitch, pressSettingsRow } from './support/lock.js';
import { launchAsSubscriber, readInstallId, setBackendSwitches } from './support/premium.js';

const LOCAL_DELETION = 'Delete all local data';
const SERVER_DELETION = 'Request server data deletion';

test('acceptance 12: a wipe empties the vault and history and turns the lock off', async ({
  page,
}) => {
  await launchAsSubscriber(page);
  await page.evaluate(
    (items) => void Object.assign(localStorage, items),
    createVaultStorageItems(1),
  );
  await runCheck(page, 'URL Check', 'example.org');
  await returnHome(page);
  await openTab(page, 'History');
  await expect(getText(page, 'example.org')).toBeVisible();
  await openTab(page, 'Vault');
  await expect(getText(page, 'Account 1')).toBeVisible();
  await enableLock(page);

  await pressSettingsRow(page, LOCAL_DELETION);
  await getButton(page, 'Delete').click();

  await expectUsage(page, 0);
  await openTab(page, 'Vault');
  await expect(getText(page, 'No saved passwords yet')).toBeVisible();
  await openTab(page, 'History');
  // The free plan sees this only while History has no records.
  await expect(getText(page, 'History comes with Premium')).toBeVisible();
  await page.goto('/settings');
  await expect(getSwitch(page, 'App lock')).not.toBeChecked();
});

test.describe('on a first launch', () => {
  let installId;

  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await expectHome(page);
    installId = await readInstallId(page);
  });

  test('a cancelled wipe deletes nothing', async ({ page }) => {
    await pressSettingsRow(page, LOCAL_DELETION);
    await getButton(page, 'Cancel').click();

    await expect(page.getByRole('dialog')).toBeHidden();
    expect(await readInstallId(page)).toBe(installId);
  });

  test('server deletion sends only the installId', async ({ page }) => {
    const requests = captureRequests(page);
    await pressSettingsRow(page, SERVER_DELETION);

    await expect(page.getByRole('alert')).toContainText('deleted from our server');
    expect(requests.map((request) => [request.url(), request.postDataJSON()])).toEqual([
      [expect.stringMatching(/\/deletion$/), { installId }],
    ]);
  });

  test('a failed server deletion is reported and can be repeated', async ({ page }) => {
    await setBackendSwitches(page, { status: 500 });
    await pressSettingsRow(page, SERVER_DELETION);
    await expect(page.getByRole('alert')).toContainText("didn't confirm the deletion");

    await setBackendSwitches(page, {});
    await pressSettingsRow(page, SERVER_DELETION);
    await expect(page.getByRole('alert')).toContainText('deleted from our server');
  });

  test('server deletion while offline names the cause', async ({ context, page }) => {
    await context.setOffline(true);
    await pressSettingsRow(page, SERVER_DELETION);

    await expect(getText(page, "You're offline, so the request wasn't sent")).toBeVisible();
  });

  test('the wipe dialog waits for the server deletion that it offers', async ({ page }) => {
    await setBackendSwitches(page, { delayMs: 2000 });
    await pressSettingsRow(page, LOCAL_DELETION);
    await getButton(page, SERVER_DELETION).click();
    await expect(getButton(page, 'Delete')).toBeDisabled();

    await expect(page.getByRole('alert')).toContainText('deleted from our server');
    await expect(getButton(page, 'Delete')).toBeEnabled();
  });
});

import { toVaultStorageItems } from '../../support/vaultSeed.js';
import { openTool } from './checks.js';
import { expect, getButton, getText, openTab } from './fixtures.js';

export function getShownPassword(page) {
  return page.getByTestId('password');
}

export function getField(page, label) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function getVaultRows(page) {
  return page.getByRole('button', { name: /Saved \d/ });
}

export function openEntry(page, label) {
  return getVaultRows(page).filter({ hasText: label }).click();
}

export function confirmDialog(page, buttonName) {
  return getButton(page.getByRole('dialog'), buttonName).click();
}

export function readClipboard(page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

/** Opens the generator from Home and returns its password. */
export async function openGenerator(page) {
  await openTool(page, /^Password/);
  return getShownPassword(page).textContent();
}

export async function saveGeneratedPassword(page, label) {
  await getButton(page, 'Save').click();
  await getField(page, 'Label').fill(label);
  await confirmDialog(page, 'Save');
}

export async function fillAddForm(page, { label, password }) {
  await getButton(page, 'Add a password').click();
  await getField(page, 'Label').fill(label);
  await getField(page, 'Password').fill(password);
}

/** Launches on the Vault tab. The localStorage `items` are written on the first load only. */
export async function launchWithItems(page, items) {
  await page.addInitScript((initialItems) => {
    if (localStorage.length === 0) Object.assign(localStorage, initialItems);
  }, items);
  await page.goto('/');
  await openTab(page, 'Vault');
}

export function launchWithVault(page, entries) {
  return launchWithItems(page, toVaultStorageItems(entries));
}

export async function expectRevealedPassword(page, expectedPassword) {
  await getButton(page, 'Reveal').click();
  // toHaveText would normalize white space.
  expect(await getShownPassword(page).textContent()).toBe(expectedPassword);
}

export function expectText(page, text) {
  return expect(getText(page, text, { exact: true })).toBeVisible();
}

/** Makes the Storage method `methodName` throw for keys with `prefix`, until the result is called. */
export async function injectStorageFault(page, methodName, prefix) {
  await page.evaluate(
    ([name, keyPrefix]) => {
      const method = Storage.prototype[name];
      Storage.prototype[name] = function callUnlessFaulty(key, value) {
        if (key.startsWith(keyPrefix)) throw new Error(`Injected ${name} fault`);
        return method.call(this, key, value);
      };
      window.removeStorageFault = () => {
        Storage.prototype[name] = method;
      };
    },
    [methodName, prefix],
  );
  return () => page.evaluate(() => window.removeStorageFault());
}

export function setPageVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { configurable: true, value });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

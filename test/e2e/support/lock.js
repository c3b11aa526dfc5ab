import { expect, getButton, getHeading, openTab } from './fixtures.js';

export const PIN = '2468';
export const WRONG_PIN = '1357';

export function getSwitch(page, name) {
  return page.getByRole('switch', { name });
}

export function getBiometricPrompt(page) {
  return page.getByRole('dialog', { name: 'Biometric stand-in' });
}

export function expectLocked(page) {
  return expect(getHeading(page, 'Hookless is locked')).toBeVisible();
}

export function expectHome(page) {
  return expect(getHeading(page, 'Hookless')).toBeVisible();
}

export async function pressDigits(page, digits) {
  for (const digit of digits) await getButton(page, digit).click();
}

export async function enterPin(page, pin, repeatCount = 1) {
  for (let index = 0; index < repeatCount; index += 1) {
    await pressDigits(page, pin);
    await getButton(page, 'Confirm').click();
  }
}

export async function pressSettingsRow(page, name) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name }).click();
}

/** Turns the lock on with PIN, and ends on Settings. */
export async function enableLock(page) {
  await openTab(page, 'Settings');
  await getSwitch(page, 'App lock').click();
  await enterPin(page, PIN, 2);
  await expect(getSwitch(page, 'App lock')).toBeChecked();
}

export async function enableBiometrics(page) {
  await getSwitch(page, 'Biometric unlock').click();
  await enterPin(page, PIN);
  await getButton(page, 'Match').click();
  await expect(getSwitch(page, 'Biometric unlock')).toBeChecked();
}

/** The web build derives the app state from the page's visibility: 'hidden' or 'visible'. */
export function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { configurable: true, value });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

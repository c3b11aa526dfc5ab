import { expect, getButton, getText } from './fixtures.js';

export const WEB_RISK_TEST_URL = 'http://testsafebrowsing.appspot.com/s/phishing.html';

/** Launches the app, subscribes, and returns to Home. */
export async function launchAsSubscriber(page) {
  await page.goto('/');
  await getButton(page, 'Free plan').click();
  await page.getByRole('button', { name: 'Subscribe monthly' }).click();
  await expect(getText(page, 'Premium is active')).toBeVisible();
  await getButton(page, 'Back').click();
}

export function readInstallId(page) {
  return page.evaluate(() => JSON.parse(localStorage['hookless.installId']).data);
}

/** Sets the backend stub's `delayMs` and `status` switches for this page's install. */
export async function setBackendSwitches(page, switches) {
  const apiUrl = process.env.E2E_API_URL ?? '/api';
  const response = await page.request.put(`${apiUrl}/switches/${await readInstallId(page)}`, {
    data: switches,
  });
  expect(response.status()).toBe(204);
}

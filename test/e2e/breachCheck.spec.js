import { expectUsage, launchWithUsage } from './support/checks.js';
import { captureRequests, expect, getButton, test } from './support/fixtures.js';
import { expectText, getField, openGenerator, setPageVisibility } from './support/passwords.js';

const FOUND_TITLE = /^Found [1-9][\d,]* times$/;
const UNAVAILABLE_TITLE = "Can't check offline; try again";

async function enterPassword(page, password, usedCount = 0) {
  await launchWithUsage(page, usedCount);
  await openGenerator(page);
  await getButton(page, /^Breach Check/).click();
  await getField(page, 'Password').fill(password);
}

async function expectCheckResult(page, expectedTitle) {
  await getButton(page, 'Check breach').click();
  await expectText(page, expectedTitle);
}

test('acceptance 7: "password" is found, and only 5BAA6 leaves the device', async ({ page }) => {
  const apiRequests = captureRequests(page);
  await enterPassword(page, 'password');
  const requests = [];
  page.on('request', (request) => requests.push(request));

  await expectCheckResult(page, FOUND_TITLE);

  expect(apiRequests).toHaveLength(1);
  expect(requests.map((request) => request.url())).toEqual([
    expect.stringMatching(/\/range\/5BAA6$/),
  ]);
  expect(requests[0].postData()).toBeNull();
  expect(JSON.stringify(await requests[0].allHeaders())).not.toMatch(/install|cookie|1E4C9B/i);
});

test('an unlisted password is not found', async ({ page }) => {
  await enterPassword(page, ' plum kettle 48 ');
  await expectCheckResult(page, 'Not found');
});

test('a result disappears when the password is edited', async ({ page }) => {
  await enterPassword(page, 'password');
  await expectCheckResult(page, FOUND_TITLE);
  await getField(page, 'Password').fill('password?');

  await expect(page.getByText(FOUND_TITLE)).toBeHidden();
});

test('repeated taps count once', async ({ page }) => {
  await enterPassword(page, 'password');
  await getButton(page, 'Check breach').dblclick();
  await expectCheckResult(page, FOUND_TITLE);

  await page.goto('/');
  await expectUsage(page, 1);
});

test('an offline check can be retried once online', async ({ context, page }) => {
  await enterPassword(page, 'password');
  await context.setOffline(true);
  await expectCheckResult(page, UNAVAILABLE_TITLE);

  await context.setOffline(false);
  await expectCheckResult(page, FOUND_TITLE);
});

test('a Wi-Fi sign-in page does not read as "Not found"', async ({ page }) => {
  await page.route(/\/range\//, (route) => route.fulfill({ body: '<h1>Sign in</h1>' }));
  await enterPassword(page, 'password');
  await expectCheckResult(page, UNAVAILABLE_TITLE);
});

test('the last check of the day shows its result and disables the button', async ({ page }) => {
  await enterPassword(page, 'password', 9);
  await expectCheckResult(page, FOUND_TITLE);

  await expectText(page, 'Daily limit reached');
  await expect(getButton(page, 'Check breach')).toBeDisabled();
});

test('a shown password is masked again when the user leaves the app', async ({ page }) => {
  await enterPassword(page, 'password');
  await getButton(page, 'Show password').click();
  await expect(getField(page, 'Password')).toHaveJSProperty('type', 'text');

  await setPageVisibility(page, 'hidden');
  await setPageVisibility(page, 'visible');

  await expect(getField(page, 'Password')).toHaveJSProperty('type', 'password');
});

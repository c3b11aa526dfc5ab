import { expectUsage, openTool, runCheck, submitInput } from './support/checks.js';
import {
  captureRequests,
  dumpStorage,
  expect,
  getButton,
  getHeading,
  getText,
  test,
} from './support/fixtures.js';
import { launchAsSubscriber, setBackendSwitches, WEB_RISK_TEST_URL } from './support/premium.js';

test.beforeEach(({ page }) => launchAsSubscriber(page));

test('the daily limit is 100', async ({ page }) => {
  await expectUsage(page, 0, 100);
});

test('acceptance 11: an AI outage leaves the rules result with a note', async ({ page }) => {
  await setBackendSwitches(page, { status: 500 });
  await runCheck(page, 'SMS Check', 'Your parcel is held, pay fee at bit.ly/x1');

  await expect(getText(page, 'AI unavailable')).toBeVisible();
  await expect(getHeading(page, /Suspicious|Dangerous/)).toBeVisible();
  await expect(getText(page, 'Rules', { exact: true })).toBeVisible();
  await expect(getText(page, 'AI', { exact: true })).toHaveCount(0);
});

test('a Web Risk match is Dangerous and credits Google', async ({ page }) => {
  await runCheck(page, 'URL Check', WEB_RISK_TEST_URL);

  await expect(getHeading(page, 'Dangerous')).toBeVisible();
  await expect(getText(page, 'Web Risk', { exact: true })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Advisory provided by Google' })).toBeVisible();
});

test('a link cannot be opened until the lookup ends', async ({ page }) => {
  const lookupRoute = new Promise((resolve) => page.route('**/threat/url', resolve));
  await runCheck(page, 'URL Check', 'example.org');
  await expect(getText(page, 'Not final')).toBeVisible();
  await expect(getButton(page, 'Open anyway')).toBeDisabled();

  await (await lookupRoute).continue();

  await expect(getHeading(page, 'Safe')).toBeVisible();
  await expect(getButton(page, 'Open anyway')).toBeEnabled();
});

test('a 429 shows as the daily limit beside the local result', async ({ page }) => {
  await setBackendSwitches(page, { status: 429 });
  await runCheck(page, 'URL Check', 'example.org');

  await expect(getText(page, /used all 100 checks. Your limit resets/)).toBeVisible();
  await expect(getHeading(page, 'Safe')).toBeVisible();
});

test('offline, the lookup is skipped without a request', async ({ page, context }) => {
  await openTool(page, 'URL Check');
  await submitInput(page, '');
  await expect(page.getByRole('alert')).toBeVisible();
  await context.setOffline(true);
  await expect(getText(page, "You're offline")).toBeVisible();
  const requests = captureRequests(page);
  await submitInput(page, 'example.org');

  await expect(getText(page, 'Web Risk skipped')).toBeVisible();
  expect(requests).toEqual([]);
});

for (const [name, toolName, input, secretPattern] of [
  [
    'a one-time code',
    'SMS Check',
    'Your verification code is 48291375. Never share it.',
    /48291375/,
  ],
  [
    'userinfo and a fragment',
    'URL Check',
    'https://ann:hunter2@example.org/a#token9',
    /hunter2|token9/,
  ],
]) {
  test(`${name} is absent from traffic and storage`, async ({ page }) => {
    const requests = captureRequests(page);
    await runCheck(page, toolName, input);
    await expect.poll(() => dumpStorage(page)).toContain('hookless.history.');

    expect(requests).toHaveLength(1);
    expect(requests[0].postData()).not.toMatch(secretPattern);
    expect(await dumpStorage(page)).not.toMatch(secretPattern);
  });
}

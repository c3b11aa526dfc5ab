import { expectUsage, openTool, runCheck } from './support/checks.js';
import {
  captureRequests,
  expect,
  getButton,
  getHeading,
  getText,
  test,
} from './support/fixtures.js';

const PARCEL_SCAM = 'Your parcel is held, pay fee at bit.ly/x1';

async function pasteText(page, text) {
  await page.evaluate((value) => navigator.clipboard.writeText(value), text);
  await getButton(page, 'Paste').click();
}

test.beforeEach(({ page }) => page.goto('/'));

test('acceptance 5: a free message check flags a parcel scam by rules alone', async ({ page }) => {
  const requests = captureRequests(page);
  await openTool(page, 'SMS Check');
  await pasteText(page, PARCEL_SCAM);
  await expect(page.getByRole('textbox')).toHaveValue(PARCEL_SCAM);
  await getButton(page, 'Check').click();

  await expect(getHeading(page, /Suspicious|Dangerous/)).toBeVisible();
  await expect(getText(page, 'https://bit.ly/x1', { exact: true })).toBeVisible();
  await expect(getText(page, /\bAI\b|Web Risk/)).toHaveCount(0);
  expect(requests).toEqual([]);
});

test('"Check this link" opens the result for that link', async ({ page }) => {
  await runCheck(page, 'SMS Check', PARCEL_SCAM);
  await getButton(page, 'Check this link').click();

  await expect(getText(page, 'This is a short link')).toBeVisible();
  await expect(getButton(page, 'Open anyway')).toBeVisible();
});

test('a Safe link from a flagged message needs confirmation to open', async ({ page }) => {
  await runCheck(page, 'SMS Check', PARCEL_SCAM);
  await getButton(page, 'Check this link').click();
  await getButton(page, 'Open anyway').click();

  await expect(page.getByRole('dialog')).toContainText('came in a message that looks like a scam');
});

test('a long list of links starts with the five riskiest', async ({ page }) => {
  const safeLinks = [1, 2, 3, 4, 5, 6].map((index) => `https://example.org/${index}`);
  await runCheck(page, 'SMS Check', `${safeLinks.join(' ')} https://paypal.example.net/a`);
  await expect(getButton(page, 'Check this link')).toHaveCount(5);
  await expect(getText(page, 'https://paypal.example.net/a', { exact: true })).toBeVisible();

  await getButton(page, 'Show all 7 links').click();

  await expect(getButton(page, 'Check this link')).toHaveCount(7);
});

test('a message result has no open button', async ({ page }) => {
  await runCheck(page, 'SMS Check', PARCEL_SCAM);

  await expect(getButton(page, 'Open anyway')).toHaveCount(0);
});

test('Paste replaces the previous text', async ({ page }) => {
  await openTool(page, 'SMS Check');
  await page.getByRole('textbox').fill('first message');
  await pasteText(page, 'second message');

  await expect(page.getByRole('textbox')).toHaveValue('second message');
});

test('an empty clipboard is reported', async ({ page }) => {
  await openTool(page, 'SMS Check');
  await pasteText(page, '');

  await expect(page.getByRole('alert')).toContainText('nothing to paste');
});

test('a message over 2,000 characters is refused whole and not counted', async ({ page }) => {
  const message = 'a'.repeat(2001);
  await openTool(page, 'SMS Check');
  await pasteText(page, message);
  await getButton(page, 'Check').click();

  await expect(page.getByRole('alert')).toHaveText(/2,?000/);
  await expect(page.getByRole('textbox')).toHaveValue(message);
  await getButton(page, 'Back').click();
  await expectUsage(page, 0);
});

test('markup and direction overrides are shown as inert text', async ({ page }) => {
  await runCheck(page, 'SMS Check', '<b>hi</b> {{name}} $t(back) \u202Egpj');

  await expect(getText(page, '<b>hi</b> {{name}} $t(back) \uFFFDgpj')).toBeVisible();
});

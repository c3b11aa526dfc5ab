import {
  captureOpenedUrls,
  expectUsage,
  openTool,
  returnHome,
  runCheck,
  submitInput,
} from './support/checks.js';
import {
  captureRequests,
  dumpStorage,
  expect,
  getButton,
  getHeading,
  getText,
  test,
} from './support/fixtures.js';

const DANGEROUS_URL = 'http://192.168.4.7/login@bank';

test.beforeEach(({ page }) => page.goto('/'));

test('acceptance 1: an IP host with an @ is Dangerous', async ({ page }) => {
  await runCheck(page, 'URL Check', DANGEROUS_URL);

  await expect(getHeading(page, 'Dangerous')).toBeVisible();
  await expect(getText(page, /IP address 192\.168\.4\.7/)).toBeVisible();
  await expect(getText(page, '@ sign')).toBeVisible();
  await expect(getText(page, 'This result is advisory')).toBeVisible();
});

test('acceptance 2: a missing scheme becomes https', async ({ page }) => {
  await runCheck(page, 'URL Check', 'example.org');

  await expect(getHeading(page, 'Safe')).toBeVisible();
  await expect(getText(page, 'https://example.org', { exact: true })).toBeVisible();
});

for (const [name, input, expectedMessage] of [
  ['empty input', '', /paste a link/],
  ['a single word', 'hello', /site/],
  ['a non-web scheme', 'javascript:alert(1)', /javascript/],
  ['over-long input', `https://example.org/${'a'.repeat(8192)}`, /8,?192/],
]) {
  test(`${name} is refused, kept and not counted`, async ({ page }) => {
    await openTool(page, 'URL Check');
    await submitInput(page, input);

    await expect(page.getByRole('alert')).toHaveText(expectedMessage);
    await expect(page.getByRole('textbox')).toHaveValue(input);
    await getButton(page, 'Back').click();
    await expectUsage(page, 0);
  });
}

test('a host label wider than the screen is shown whole', async ({ page }) => {
  const label = 'library'.repeat(8);
  await runCheck(page, 'URL Check', `${label}.example.org`);

  await expect(getText(page, `${label}.`, { exact: true })).toBeInViewport({ ratio: 1 });
});

test('a Safe link opens with its percent escapes unchanged', async ({ page }) => {
  const url = 'https://files.example.com/get?k=a%2Fb%2Bc%26d';
  const openedUrls = await captureOpenedUrls(page);
  await runCheck(page, 'URL Check', url);
  await getButton(page, 'Open anyway').click();

  await expect.poll(() => openedUrls).toEqual([url]);
});

test('a flagged link opens only after confirmation', async ({ page }) => {
  const url = 'https://paypal.example.net/login';
  const openedUrls = await captureOpenedUrls(page);
  await runCheck(page, 'URL Check', url);

  await getButton(page, 'Open anyway').click();
  await getButton(page, 'Cancel').click();
  expect(openedUrls).toEqual([]);

  await getButton(page, 'Open anyway').click();
  await getButton(page, 'Open link').click();
  await expect.poll(() => openedUrls).toEqual([url]);
});

test('a free check puts the link in no request, route or stored value', async ({ page }) => {
  const requests = captureRequests(page);
  await runCheck(page, 'URL Check', 'marker.example.org');

  expect(requests).toEqual([]);
  expect(page.url()).not.toContain('marker');
  expect(await dumpStorage(page)).not.toContain('marker');
});

test('the second tap of a double tap does not reach the result', async ({ page }) => {
  const openedUrls = await captureOpenedUrls(page);
  await runCheck(page, 'URL Check', 'example.org');
  await getButton(page, 'Go back').click();
  await getButton(page, 'Check').hover({ position: { x: 300, y: 20 } });
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(60_000);

  await page.mouse.down();
  await page.mouse.up();
  await expect(getButton(page, 'Open anyway')).toBeVisible();
  await page.mouse.down();
  await page.mouse.up();

  await expect(getHeading(page, 'Safe')).toBeVisible();
  expect(openedUrls).toEqual([]);
});

test('a double tap counts once', async ({ page }) => {
  await openTool(page, 'URL Check');
  await page.getByRole('textbox').fill('example.org');
  await getButton(page, 'Check').evaluate((button) => {
    button.click();
    button.click();
  });
  await returnHome(page);

  await expectUsage(page, 1);
});

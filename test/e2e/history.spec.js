import { expectUsage, returnHome, runCheck } from './support/checks.js';
import {
  expect,
  expectAccessible,
  getButton,
  getHeading,
  getText,
  openTab,
  test,
} from './support/fixtures.js';
import { launchAsSubscriber } from './support/premium.js';

function getRows(page) {
  return page.getByRole('button', { name: / · (URL|QR|SMS)/ });
}

test('free users see an upsell', async ({ page }) => {
  await page.goto('/');
  await openTab(page, 'History');

  await expect(getHeading(page, 'History comes with Premium')).toBeVisible();
});

test.describe('with two saved checks', () => {
  test.beforeEach(async ({ page }) => {
    await launchAsSubscriber(page);
    await runCheck(page, 'URL Check', 'example.org');
    await returnHome(page);
    await runCheck(page, 'SMS Check', 'See you at six');
    await expect(getText(page, 'AI', { exact: true })).toBeVisible();
    await page.goto('/');
    await openTab(page, 'History');
    await expect(getRows(page)).toHaveCount(2);
  });

  test('they are listed newest first', async ({ page }) => {
    await expect(getRows(page)).toHaveText([/See you at six/, /example\.org/]);
  });

  test('the list is accessible', ({ page }) => expectAccessible(page));

  test('the filter keeps one kind', async ({ page }) => {
    await page.getByRole('radio', { name: 'URL' }).click();

    await expect(getRows(page)).toHaveText([/example\.org/]);
  });

  test('reopening one is not counted', async ({ page }) => {
    await getRows(page).last().click();
    await expect(getText(page, 'https://example.org', { exact: true })).toBeVisible();
    await getButton(page, 'Go back').click();
    await openTab(page, 'Home');

    await expectUsage(page, 2, 100);
  });

  test('a left swipe deletes one without opening it', async ({ page }) => {
    const { y, height } = await getRows(page).first().boundingBox();
    await page.mouse.move(300, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(80, y + height / 2, { steps: 12 });
    await page.mouse.up();

    await expect(getRows(page)).toHaveText([/example\.org/]);
  });

  test('the delete button deletes one', async ({ page }) => {
    await getButton(page, 'Delete example.org').click();

    await expect(getRows(page)).toHaveText([/See you at six/]);
  });

  test('"Clear all" deletes both after confirmation', async ({ page }) => {
    await getButton(page, 'Clear all').click();
    await getButton(page.getByRole('dialog'), 'Clear all').click();

    await expect(getHeading(page, 'No checks yet')).toBeVisible();
  });
});

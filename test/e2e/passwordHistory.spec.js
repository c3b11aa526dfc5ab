import { expect, getButton, test } from './support/fixtures.js';
import { confirmDialog, expectText, getShownPassword, openGenerator } from './support/passwords.js';
import { launchAsSubscriber } from './support/premium.js';

const SETTLE_DELAY_MS = 2000;
const DAY_MS = 86_400_000;

let firstPassword;

const getRevealButtons = (page) => page.getByRole('button', { name: 'Reveal the password' });

async function settleAndOpenHistory(page) {
  await page.clock.fastForward(SETTLE_DELAY_MS);
  await getButton(page, 'Password history').click();
}

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await launchAsSubscriber(page);
  firstPassword = await openGenerator(page);
  await getButton(page, 'Copy').click();
});

test('a slider drag records only the password that it ends on', async ({ page }) => {
  const { x, y, width, height } = await page.getByRole('slider').boundingBox();
  await page.mouse.move(x + width / 4, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 5 });
  await page.clock.fastForward(SETTLE_DELAY_MS);
  await page.mouse.move(x + width, y + height / 2, { steps: 5 });
  await page.mouse.up();
  await settleAndOpenHistory(page);

  await expect(page.getByText(/^\d+ characters$/)).toHaveText(['64 characters', '16 characters']);
});

test('after expiry the history is readable and records nothing', async ({ page }) => {
  await page.clock.setSystemTime(Date.now() + 40 * DAY_MS);
  await getButton(page, 'Regenerate').click();
  await settleAndOpenHistory(page);

  await expectText(page, /^Premium has ended/);
  await expect(getRevealButtons(page)).toHaveCount(1);
  await getRevealButtons(page).click();
  await expect(getShownPassword(page)).toHaveText(firstPassword);
});

for (const actionName of ['Delete', 'Clear all']) {
  test(`${actionName} removes a password after a confirmation`, async ({ page }) => {
    await getButton(page, 'Password history').click();
    await page.getByRole('button', { name: actionName }).click();
    await confirmDialog(page, actionName);
    await page.clock.runFor(SETTLE_DELAY_MS);

    await expectText(page, 'No passwords made yet');
  });
}

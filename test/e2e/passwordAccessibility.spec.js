import { expectAccessible, getButton, test } from './support/fixtures.js';
import {
  expectRevealedPassword,
  expectText,
  getField,
  launchWithVault,
  openEntry,
  openGenerator,
  saveGeneratedPassword,
} from './support/passwords.js';
import { launchAsSubscriber } from './support/premium.js';

const lastBreachCheckedAt = '2026-12-01T12:00:00.000Z';
const ENTRIES = [
  { label: 'Mail', password: 'pa55 w@rd', lastBreachCount: 0, lastBreachCheckedAt },
  { label: 'W'.repeat(60), password: 'pa55 w@rd', lastBreachCount: 12, lastBreachCheckedAt },
];

for (const colorScheme of ['light', 'dark']) {
  test.describe(`${colorScheme} password screens at 320×568`, () => {
    test.use({ colorScheme, viewport: { width: 320, height: 568 } });

    test('the vault, an entry and the add form are accessible', async ({ page }) => {
      await launchWithVault(page, ENTRIES);
      await expectText(page, 'Mail');
      await expectAccessible(page);

      await openEntry(page, 'Mail');
      await expectRevealedPassword(page, ENTRIES[0].password);
      await expectAccessible(page);

      await getButton(page, 'Back').click();
      await getButton(page, 'Add a password').click();
      await getButton(page, 'Save').click();
      await expectAccessible(page);
    });

    test('the generator, its history and its save dialog are accessible', async ({ page }) => {
      await launchAsSubscriber(page);
      await openGenerator(page);
      await getButton(page, 'Check breach').click();
      await expectText(page, 'Not found');
      await expectAccessible(page);

      await getButton(page, 'Password history').click();
      await page.getByRole('button', { name: 'Reveal the password' }).click();
      await expectAccessible(page);

      await getButton(page, 'Back').click();
      await saveGeneratedPassword(page, '');
      await expectAccessible(page);
    });

    test('Breach Check is accessible', async ({ page }) => {
      await page.goto('/breach-check');
      await getField(page, 'Password').fill('password');
      await getField(page, 'Password').press('Enter');
      await expectText(page, /^Found/);
      await expectAccessible(page);
    });
  });
}

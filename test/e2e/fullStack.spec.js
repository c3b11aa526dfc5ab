import { createTemporaryDatabase, runQuery } from '../../dev/servers/database.js';
import { startDevServer } from '../../dev/servers/devServer.js';
import { startPreview } from '../support/previewServer.js';
import { expectUsage, returnHome, runCheck } from './support/checks.js';
import { test as baseTest, expect, getHeading, getText, openTab } from './support/fixtures.js';
import { launchAsSubscriber, WEB_RISK_TEST_URL } from './support/premium.js';

const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  databaseUrl: async ({}, runTest) => {
    const database = await createTemporaryDatabase();
    await runTest(database.url);
    await database.drop();
  },
  baseURL: async ({ databaseUrl }, runTest) => {
    const preview = await startPreview({ startBackend: () => startDevServer({ databaseUrl }) });
    await runTest(preview.url);
    await preview.close();
  },
});

test('a subscription runs its course against the real server', async ({ page, databaseUrl }) => {
  await test.step('a Web Risk match is counted in PostgreSQL', async () => {
    await launchAsSubscriber(page);
    await runCheck(page, 'URL Check', WEB_RISK_TEST_URL);
    await expect(getText(page, 'Advisory provided by Google')).toBeVisible();
    await expect(getHeading(page, 'Dangerous')).toBeVisible();
    expect(await runQuery(databaseUrl, 'SELECT count FROM usage_rows')).toEqual([{ count: 1 }]);
    await returnHome(page);
  });

  await test.step('expiry restores the free limit', async () => {
    await openTab(page, 'Settings');
    await page.getByRole('button', { name: 'Expire premium' }).click();
    await openTab(page, 'Home');
    await expectUsage(page, 1, 10);
  });

  await test.step('History stays readable and stops recording', async () => {
    await runCheck(page, 'URL Check', 'example.org');
    await returnHome(page);
    await openTab(page, 'History');
    await expect(page.getByRole('button', { name: '· URL' })).toHaveText([/testsafebrowsing/]);
  });

  await test.step('server deletion removes the usage rows', async () => {
    await openTab(page, 'Settings');
    await page.getByRole('button', { name: 'Request server data deletion' }).click();
    await expect
      .poll(() => runQuery(databaseUrl, 'SELECT status FROM deletion_requests'))
      .toEqual([{ status: 'done' }]);
    expect(await runQuery(databaseUrl, 'SELECT count FROM usage_rows')).toEqual([]);
  });
});

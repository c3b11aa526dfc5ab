import { randomUUID } from 'node:crypto';

import { setUpBackend } from './support/testBackend.js';
import { waitUntil } from './support/waitUntil.js';

const backend = setUpBackend();

async function insertDeletionRequest(ageInDays) {
  const installId = randomUUID();
  await backend.query(
    "INSERT INTO deletion_requests VALUES ($1, now() - make_interval(days => $2), 'done')",
    [installId, ageInDays],
  );
  return installId;
}

async function hasDeletionRequest(installId) {
  const sql = 'SELECT 1 FROM deletion_requests WHERE install_id = $1';
  return (await backend.query(sql, [installId])).length > 0;
}

/** A server purges at startup, and removing expired deletion requests is the last step. */
async function runPurge() {
  const expiredInstallId = await insertDeletionRequest(365);
  await backend.startInstance();
  await waitUntil(async () => !(await hasDeletionRequest(expiredInstallId)));
}

test.each([
  [30, 5],
  [31, 0],
])('a count of 5 that is %i days old is %i after a purge', async (ageInDays, expectedCount) => {
  const installId = randomUUID();
  await backend.insertUsage(installId, 5, ageInDays);

  await runPurge();

  expect(await backend.getUsageCount(installId)).toBe(expectedCount);
});

test.each([
  ['keeps', 30, true],
  ['removes', 31, false],
])('a purge %s a deletion request that is %i days old', async (_, ageInDays, isKept) => {
  const installId = await insertDeletionRequest(ageInDays);

  await runPurge();

  expect(await hasDeletionRequest(installId)).toBe(isKept);
});

test("a purge keeps today's row of an install that also has an expired one", async () => {
  const installId = randomUUID();
  await backend.insertUsage(installId, 5, 40);
  await backend.insertUsage(installId, 2);

  await runPurge();

  expect(await backend.getUsageCount(installId)).toBe(2);
});

test('a purge removes more rows than one batch holds', async () => {
  await backend.query(
    "INSERT INTO usage_rows SELECT gen_random_uuid(), '2020-01-01', 1 FROM generate_series(1, 12000)",
  );

  await runPurge();

  expect(await backend.query("SELECT 1 FROM usage_rows WHERE day = '2020-01-01'")).toEqual([]);
});

import { createInstall } from './support/install.js';
import { setUpBackend } from './support/testBackend.js';

const backend = setUpBackend();

function getDeletionRequests(installId) {
  return backend.query('SELECT status FROM deletion_requests WHERE install_id = $1', [installId]);
}

test("removes the install's usage on every day", async () => {
  const install = createInstall(backend.url);
  await backend.insertUsage(install.id, 3);
  await backend.insertUsage(install.id, 7, 5);

  await install.post('/deletion').expect(200, { status: 'done' });

  expect(await backend.getUsageCount(install.id)).toBe(0);
});

test("keeps other installs' usage", async () => {
  const otherInstall = createInstall(backend.url);
  await otherInstall.post('/usage');

  await createInstall(backend.url).post('/deletion').expect(200);

  expect(await backend.getUsageCount(otherInstall.id)).toBe(1);
});

test('records the request as done', async () => {
  const install = createInstall(backend.url);

  await install.post('/deletion');

  expect(await getDeletionRequests(install.id)).toEqual([{ status: 'done' }]);
});

test('keeps one record for concurrent requests', async () => {
  const install = createInstall(backend.url);

  await Promise.all(Array.from({ length: 10 }, () => install.post('/deletion').expect(200)));

  expect(await getDeletionRequests(install.id)).toEqual([{ status: 'done' }]);
});

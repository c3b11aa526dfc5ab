import { createInstall, createPremiumInstall } from './support/install.js';
import { setUpBackend } from './support/testBackend.js';

const backend = setUpBackend();

test('each call increments the count', async () => {
  const install = createInstall(backend.url);

  await install.post('/usage').expect(200, { count: 1, limit: 10 });
  await install.post('/usage').expect(200, { count: 2, limit: 10 });
});

test('/usage needs no body', async () => {
  await createInstall(backend.url).createRequest('/usage').expect(200, { count: 1, limit: 10 });
});

test('/usage accepts an empty object', async () => {
  await createInstall(backend.url).createRequest('/usage').send({}).expect(200);
});

test('lookups and /usage share one count', async () => {
  const install = await createPremiumInstall(backend.url);

  await install.post('/threat/url');
  await install.post('/ai/sms');

  await install.post('/usage').expect(200, { count: 3, limit: 100 });
});

test('the count restarts on a new UTC day', async () => {
  const install = createInstall(backend.url);
  await backend.insertUsage(install.id, 10, 1);

  await install.post('/usage').expect(200, { count: 1, limit: 10 });
});

test('the 11th free call gets 429 with the limit and the next UTC midnight', async () => {
  const install = createInstall(backend.url);
  await backend.insertUsage(install.id, 9);
  await install.post('/usage').expect(200);

  const response = await install.post('/usage').expect(429);

  expect(response.body).toEqual({
    error: { code: 'daily_limit', message: expect.any(String) },
    limit: 10,
    resetAt: new Date(new Date().setUTCHours(24, 0, 0, 0)).toISOString(),
  });
});

test.each(['/threat/url', '/ai/sms'])('%s calls no provider at the limit', async (path) => {
  const install = await createPremiumInstall(backend.url);
  await backend.insertUsage(install.id, 100);

  await install.post(path).expect(429);

  expect(backend.provider.requests).toEqual([]);
});

test('a call at the limit leaves the count unchanged', async () => {
  const install = await createPremiumInstall(backend.url);
  await backend.insertUsage(install.id, 100);

  await install.post('/threat/url').expect(429);

  expect(await backend.getUsageCount(install.id)).toBe(100);
});

test('checks counted under premium apply to the free limit', async () => {
  const install = createInstall(backend.url);
  await backend.insertUsage(install.id, 40);

  await install.post('/usage').expect(429);
});

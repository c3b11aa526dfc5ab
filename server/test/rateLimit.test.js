import supertest from 'supertest';

import { createInstall } from './support/install.js';
import { setUpBackend } from './support/testBackend.js';

const CLIENT_ADDRESS = '203.0.113.1';
const OTHER_ADDRESS = '203.0.113.2';

const backend = setUpBackend();

function postUsage(serverUrl, forwardedFor) {
  return createInstall(serverUrl).post('/usage').set('X-Forwarded-For', forwardedFor);
}

/** Starts a server on which CLIENT_ADDRESS has used its one request for this minute. */
async function startServerAtLimit(settings) {
  const serverUrl = await backend.startInstance({ RATE_LIMIT_PER_MINUTE: '1', ...settings });
  await postUsage(serverUrl, CLIENT_ADDRESS).expect(200);
  return serverUrl;
}

test('an address over the limit gets 503 with Retry-After', async () => {
  const serverUrl = await startServerAtLimit();

  const response = await postUsage(serverUrl, CLIENT_ADDRESS)
    .expect(503)
    .expect('Retry-After', /^\d+$/);

  expect(response.body.error.code).toBe('rate_limited');
});

test('clients behind one proxy have separate limits', async () => {
  const serverUrl = await startServerAtLimit();

  await postUsage(serverUrl, OTHER_ADDRESS).expect(200);
});

test('an address that the client prepends to X-Forwarded-For is ignored', async () => {
  const serverUrl = await startServerAtLimit();

  await postUsage(serverUrl, `${OTHER_ADDRESS}, ${CLIENT_ADDRESS}`).expect(503);
});

test('X-Forwarded-For is ignored from a peer outside TRUST_PROXY', async () => {
  const serverUrl = await startServerAtLimit({ TRUST_PROXY: '198.51.100.0/24' });

  await postUsage(serverUrl, OTHER_ADDRESS).expect(503);
});

test('/health is not limited', async () => {
  const serverUrl = await startServerAtLimit();

  await supertest(serverUrl).get('/health').set('X-Forwarded-For', CLIENT_ADDRESS).expect(200);
});

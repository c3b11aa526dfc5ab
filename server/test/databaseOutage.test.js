import supertest from 'supertest';

import { startDatabaseProxy } from './support/databaseProxy.js';
import { createPremiumInstall } from './support/install.js';
import { setUpBackend } from './support/testBackend.js';
import { waitUntil } from './support/waitUntil.js';

const PATHS = ['/threat/url', '/ai/sms', '/usage', '/deletion'];
const RESPONSE_TIMEOUT_MS = 5_000;

const backend = setUpBackend();
let proxy;
let serverUrl;
let install;

function getHealth() {
  return supertest(serverUrl).get('/health').timeout(RESPONSE_TIMEOUT_MS);
}

/** Sends more concurrent requests than the pool has connections. */
function sendRequestBurst() {
  const paths = PATHS.flatMap((path) => Array(10).fill(path));
  return Promise.all(paths.map((path) => install.post(path).timeout(RESPONSE_TIMEOUT_MS)));
}

beforeEach(async () => {
  proxy = await startDatabaseProxy(backend.databaseUrl);
  serverUrl = await backend.startInstance({ DATABASE_URL: proxy.url });
  install = await createPremiumInstall(serverUrl);
  await getHealth().expect(200, { status: 'ok' });
});

afterEach(() => proxy.close());

describe.each(['reset', 'discard'])('with the database proxy in %s mode', (mode) => {
  beforeEach(() => proxy.setMode(mode));

  test('/health responds 503', async () => {
    const response = await getHealth().expect(503);

    expect(response.body.error.code).toBe('database_unavailable');
  });

  test('every route responds 503 without calling a provider', async () => {
    const responses = await sendRequestBurst();

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([503]));
    expect(backend.provider.requests).toEqual([]);
  });

  test('the server recovers when the database returns', async () => {
    await sendRequestBurst();

    proxy.setMode('forward');

    await waitUntil(async () => (await getHealth()).ok);
    await install.post('/usage').expect(200, { count: 1, limit: 100 });
  });
});

test('a provider failure is still reported when its refund fails', async () => {
  backend.provider.setHandler((request, response) => {
    proxy.setMode('reset');
    response.sendStatus(500);
  });

  await install.post('/threat/url').expect(502);
});

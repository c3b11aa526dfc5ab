import { once } from 'node:events';
import { createServer } from 'node:net';

import { getCleanResult, sendCleanResult } from './support/fakeProvider.js';
import { createPremiumInstall } from './support/install.js';
import { setUpBackend } from './support/testBackend.js';

const APP_TIMEOUT_MS = 8_000;

function createStatusFailure(status) {
  return [
    `status ${status}`,
    (request, response) => sendCleanResult(request, response.status(status)),
  ];
}

function redirectToCleanResult(request, response) {
  if (request.path === '/moved') sendCleanResult(request, response);
  else response.redirect(307, '/moved');
}

function sendOversizedCleanResult(request, response) {
  response.type('json').send(JSON.stringify(getCleanResult(request)).padStart(1024 * 1024));
}

function sendEndlessBody(request, response) {
  const timer = setInterval(() => response.write(' '), 100);
  response.on('close', () => clearInterval(timer));
}

const FAILURES = [
  ...[400, 403, 429, 500, 503, 504].map(createStatusFailure),
  ['HTML with status 200', (request, response) => response.send('<html>Sign in</html>')],
  ['an empty body', (request, response) => response.end()],
  ['truncated JSON', (request, response) => response.type('json').send('{"threat":{"threatTy')],
  ['a closed connection', (request) => request.socket.destroy()],
  ['a redirect', redirectToCleanResult],
  ['an oversized body', sendOversizedCleanResult],
  ['no response', () => {}],
  ['a body that never ends', sendEndlessBody],
];

const backend = setUpBackend();

describe.each(['/threat/url', '/ai/sms'])('%s', (path) => {
  test.each(FAILURES)("responds 502 within the app's timeout on %s", async (_, handler) => {
    const install = await createPremiumInstall(backend.url);
    backend.provider.setHandler(handler);

    const response = await install.post(path).timeout(APP_TIMEOUT_MS).expect(502);

    expect(response.body).toEqual({
      error: { code: 'provider_failed', message: expect.any(String) },
    });
  });

  test('does not count a failed call', async () => {
    const install = await createPremiumInstall(backend.url);
    await install.post(path).expect(200);
    backend.provider.setHandler((request, response) => response.sendStatus(500));

    await install.post(path).expect(502);

    expect(await backend.getUsageCount(install.id)).toBe(1);
  });

  test('does not retry a failed call', async () => {
    const install = await createPremiumInstall(backend.url);
    backend.provider.setHandler((request, response) => response.sendStatus(429));

    await install.post(path);

    expect(backend.provider.requests).toHaveLength(1);
  });
});

test("a stalled TLS handshake results in 502 within the app's timeout", async () => {
  const silentServer = createServer((socket) => socket.resume()).listen(0, '127.0.0.1');
  await once(silentServer, 'listening');
  const settings = { WEB_RISK_BASE_URL: `https://127.0.0.1:${silentServer.address().port}` };
  const install = await createPremiumInstall(await backend.startInstance(settings));

  try {
    await install.post('/threat/url').timeout(APP_TIMEOUT_MS).expect(502);
  } finally {
    silentServer.close();
  }
});

test.each([
  ['/threat/url', 'WEB_RISK_API_KEY'],
  ['/ai/sms', 'AI_BASE_URL'],
  ['/threat/url', 'ENTITLEMENT_PUBLIC_KEY'],
])('%s responds 503 without %s', async (path, setting) => {
  const install = await createPremiumInstall(await backend.startInstance({ [setting]: '' }));

  const response = await install.post(path).expect(503);

  expect(response.body.error.code).toBe('not_configured');
});

test('startup warns when a provider is set without ENTITLEMENT_PUBLIC_KEY', async () => {
  await backend.startInstance({ ENTITLEMENT_PUBLIC_KEY: '' });

  expect(backend.logLines.join('')).toContain('ENTITLEMENT_PUBLIC_KEY is not set');
});

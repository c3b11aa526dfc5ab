import { createLogger } from '../src/logger.js';
import { sendCleanResult } from './support/fakeProvider.js';
import { createPremiumInstall } from './support/install.js';
import { AI_API_KEY, setUpBackend, WEB_RISK_API_KEY } from './support/testBackend.js';

// Short enough to fit the excerpt that a JSON.parse error quotes.
const SECRET = 'zq7secret';
const SECRET_FIELDS = { url: `https://example.test/${SECRET}`, text: `Meet at ${SECRET}` };

const backend = setUpBackend();
let install;

beforeEach(async () => {
  install = await createPremiumInstall(backend.url);
});

async function sendLookups() {
  await install.post('/threat/url', SECRET_FIELDS);
  await install.post('/ai/sms', SECRET_FIELDS);
}

function logError(error) {
  const logger = createLogger({ destination: { write: (line) => backend.logLines.push(line) } });
  logger.error({ error }, 'Request failed');
}

function findSecrets(text) {
  return [SECRET, install.token, WEB_RISK_API_KEY, AI_API_KEY].filter((secret) =>
    text.includes(secret),
  );
}

function expectNoSecretInLog() {
  expect(backend.logLines).not.toEqual([]);
  expect(findSecrets(backend.logLines.join(''))).toEqual([]);
}

test('a request is logged as JSON with nothing that identifies the client', async () => {
  await install.post('/threat/url');

  expect(backend.logLines.map((line) => JSON.parse(line))).toEqual([
    {
      level: 30,
      time: expect.any(Number),
      pid: process.pid,
      hostname: expect.any(String),
      msg: 'Request completed',
      method: 'POST',
      route: '/threat/url',
      status: 200,
      durationMs: expect.any(Number),
    },
  ]);
});

test.each([
  ['succeeds', sendCleanResult],
  ['closes the connection', (request) => request.socket.destroy()],
  ['echoes the input as text', (request, response) => response.send(SECRET)],
  ['echoes the input as JSON', (request, response) => response.json({ threat: SECRET })],
  ['echoes the input in an error', (request, response) => response.status(400).json([SECRET])],
])('the log holds no secret when the provider %s', async (_, handler) => {
  backend.provider.setHandler(handler);

  await sendLookups();

  expectNoSecretInLog();
});

test.each([
  ['malformed JSON', () => install.createRequest('/ai/sms').type('json').send(`{"a":${SECRET}}`)],
  ['a field of the wrong type', () => install.post('/ai/sms', { text: [SECRET] })],
  ['an unknown path', () => install.post(`/${SECRET}`)],
  ['a query string', () => install.post(`/usage?url=${SECRET}`)],
  ['an invalid token', () => install.post('/ai/sms').auth(SECRET, { type: 'bearer' })],
])('the log holds no secret after a request with %s', async (_, sendRequest) => {
  await sendRequest();

  expectNoSecretInLog();
});

test('an unexpected error is logged with its stack and without its message or properties', () => {
  const error = Object.assign(new TypeError(`Invalid URL\n${SECRET}`), { input: SECRET });

  logError(error);

  expectNoSecretInLog();
  expect(JSON.parse(backend.logLines[0]).error.stack).toContain('privacy.test.js');
});

test('an error whose message was replaced is logged without its original message', () => {
  const error = Object.assign(new Error('Replaced'), { stack: new Error(SECRET).stack });

  logError(error);

  expectNoSecretInLog();
});

test('the database holds no secret after lookups', async () => {
  await sendLookups();

  const [{ dump }] = await backend.query("SELECT schema_to_xml('public', true, false, '') AS dump");

  expect(dump).toContain(install.id);
  expect(findSecrets(dump)).toEqual([]);
});

import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import supertest from 'supertest';

import { createInstall, createPremiumInstall } from './support/install.js';
import { setUpBackend } from './support/testBackend.js';

const backend = setUpBackend();
let install;

beforeEach(async () => {
  install = await createPremiumInstall(backend.url);
});

function createErrorBody(code, message) {
  return { error: { code, message } };
}

describe.each(['/threat/url', '/ai/sms', '/usage', '/deletion'])('%s', (path) => {
  test('rejects a missing X-Install-Id', async () => {
    await install
      .post(path)
      .unset('X-Install-Id')
      .expect(400, createErrorBody('invalid_request', 'X-Install-Id is required.'));
  });

  test('rejects an X-Install-Id that is not a UUID', async () => {
    await createInstall(backend.url, { id: "1' OR '1'='1" })
      .post(path)
      .expect(400, createErrorBody('invalid_request', 'X-Install-Id must be a UUID.'));
  });

  test('rejects an installId that differs from the header', async () => {
    const response = await install.post(path, { installId: randomUUID() }).expect(400);

    expect(response.body.error.code).toBe('install_id_mismatch');
  });

  test.each([
    ['{"installId":', 'invalid_json'],
    ['null', 'invalid_json'],
    ['[]', 'invalid_request'],
  ])('rejects the body %s', async (body, expectedCode) => {
    const response = await install.createRequest(path).type('json').send(body).expect(400);

    expect(response.body.error.code).toBe(expectedCode);
  });

  test('rejects an oversized body', async () => {
    const response = await install.post(path, { padding: 'a'.repeat(100_000) }).expect(413);

    expect(response.body.error.code).toBe('body_too_large');
  });
});

test.each([
  ['/threat/url', 'url is required.', { url: undefined }],
  ['/threat/url', 'url must be a string.', { url: ['https://example.test/'] }],
  ['/threat/url', 'url must be an http or https URL.', { url: 'example.test' }],
  ['/threat/url', 'url must be an http or https URL.', { url: 'javascript:alert(1)' }],
  [
    '/threat/url',
    'url must be at most 8000 bytes when percent-encoded.',
    { url: `https://example.test${'/'.repeat(3_000)}` },
  ],
  ['/ai/sms', 'text is required.', { text: null }],
  ['/ai/sms', 'text must be a string.', { text: 42 }],
  ['/ai/sms', 'text must not be blank.', { text: ' \n' }],
  ['/ai/sms', 'text must be at most 2000 characters.', { text: 'a'.repeat(2_001) }],
  ['/deletion', 'installId is required.', { installId: undefined }],
])('%s responds "%s"', async (path, message, fields) => {
  await install.post(path, fields).expect(400, createErrorBody('invalid_request', message));
});

test.each([
  ['2,000 emoji', '📦'.repeat(2_000)],
  ['a null character and a lone surrogate', 'a\u0000\ud83d'],
])('accepts a text of %s', async (_, text) => {
  await install.post('/ai/sms', { text }).expect(200);
});

test.each(['http://192.0.2.7/login@bank', 'https://bücher.test/ü', 'HTTPS://[2001:db8::1]:8443'])(
  'accepts the URL %s',
  async (url) => {
    await install.post('/threat/url', { url }).expect(200);
  },
);

test('names the content type when the body is a form', async () => {
  const request = install.createRequest('/deletion').type('form');

  const response = await request.send({ installId: install.id }).expect(400);

  expect(response.body.error.message).toContain('application/json');
});

test('rejects a compressed body', async () => {
  const request = install.createRequest('/usage').type('json').set('Content-Encoding', 'gzip');

  await request.send(gzipSync('{}')).expect(400);
});

test.each(['/unknown', '/usage', '/%zz'])('GET %s gets a JSON 404', async (path) => {
  const response = await supertest(backend.url).get(path).expect(404);

  expect(response.body.error.code).toBe('not_found');
});

test('responses carry security headers', async () => {
  await install.post('/usage').expect('X-Content-Type-Options', 'nosniff');
});

test('responses are not cacheable', async () => {
  await install.post('/usage').expect('Cache-Control', 'no-store');
});

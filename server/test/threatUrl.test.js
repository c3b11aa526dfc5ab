import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { createPremiumInstall } from './support/install.js';
import { setUpBackend, WEB_RISK_API_KEY } from './support/testBackend.js';

const backend = setUpBackend();
let install;
let url;

beforeEach(async () => {
  install = await createPremiumInstall(backend.url);
  // Unique per test, because the server caches matches.
  url = `https://example.test/${randomUUID()}`;
});

function setThreatReply(lifetimeMs) {
  const expireTime = new Date(Date.now() + lifetimeMs).toISOString().replace('Z', '123456Z');
  backend.provider.setReply({ threat: { threatTypes: ['MALWARE'], expireTime } });
}

test('reports no match for an empty reply', async () => {
  await install.post('/threat/url', { url }).expect(200, { match: false, threatTypes: [] });
});

test('reports the threat types of a match', async () => {
  setThreatReply(60_000);

  await install.post('/threat/url', { url }).expect(200, { match: true, threatTypes: ['MALWARE'] });
});

test('requests three threat types and sends the key in a header', async () => {
  await install.post('/threat/url', { url });

  expect(backend.provider.requests).toEqual([
    {
      method: 'GET',
      path: '/v1/uris:search',
      query: { uri: url, threatTypes: ['MALWARE', 'SOCIAL_ENGINEERING', 'UNWANTED_SOFTWARE'] },
      headers: expect.objectContaining({ 'x-goog-api-key': WEB_RISK_API_KEY }),
    },
  ]);
});

test('keeps the query string of a URL inside the uri parameter', async () => {
  const urlWithQuery = `${url}?a=1+2%20&threatTypes=OTHER&uri=https://other.test/`;

  await install.post('/threat/url', { url: urlWithQuery });

  expect(backend.provider.requests[0].query.uri).toBe(urlWithQuery);
});

test("keeps the longest accepted URL within Google's 16 KB request limit", async () => {
  const longUrl = `${url}${'(!~)'.repeat(1_975)}`;

  await install.post('/threat/url', { url: longUrl }).expect(200);

  expect(backend.provider.requests[0].query.uri).toBe(longUrl);
});

test('removes userinfo and fragment before the lookup', async () => {
  await install.post('/threat/url', { url: 'https://ann:secret@example.test/a?b=c#token' });

  expect(backend.provider.requests[0].query.uri).toBe('https://example.test/a?b=c');
});

test.each([
  ['an array', []],
  ['null', null],
  ['a string that holds JSON', '{}'],
  ['an error object', { error: { code: 403 } }],
  ['a null threat', { threat: null }],
  ['a threat without types', { threat: {} }],
  ['an empty type list', { threat: { threatTypes: [] } }],
  ['a type that was not requested', { threat: { threatTypes: ['THREAT_TYPE_UNSPECIFIED'] } }],
])('responds 502 when the reply is %s', async (_, reply) => {
  backend.provider.setReply(reply);

  await install.post('/threat/url', { url }).expect(502);
});

describe('match cache', () => {
  test('serves a repeated match without a second lookup', async () => {
    setThreatReply(60_000);
    await install.post('/threat/url', { url });

    const response = await install.post('/threat/url', { url });

    expect(response.body.match).toBe(true);
    expect(backend.provider.requests).toHaveLength(1);
  });

  test('counts a cached match', async () => {
    setThreatReply(60_000);

    await install.post('/threat/url', { url });
    await install.post('/threat/url', { url });

    expect(await backend.getUsageCount(install.id)).toBe(2);
  });

  test('evicts a match at its expireTime', async () => {
    setThreatReply(500);
    await install.post('/threat/url', { url });
    backend.provider.setReply({});
    await sleep(600);

    const response = await install.post('/threat/url', { url });

    expect(response.body.match).toBe(false);
  });

  test('does not cache a miss', async () => {
    await install.post('/threat/url', { url });
    setThreatReply(60_000);

    const response = await install.post('/threat/url', { url });

    expect(response.body.match).toBe(true);
  });
});

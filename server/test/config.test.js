import { generateKeyPairSync } from 'node:crypto';

import { ENTITLEMENT_PUBLIC_PEM } from '../../dev/keys/entitlementKey.js';
import { loadConfig } from '../src/config.js';

const DATABASE_URL = 'postgres://hookless@database.test/hookless';

function generatePemKeyPair(namedCurve) {
  return generateKeyPairSync('ec', {
    namedCurve,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

test('only DATABASE_URL is required', () => {
  expect(loadConfig({ DATABASE_URL })).toEqual({
    databaseUrl: DATABASE_URL,
    port: 3000,
    rateLimitPerMinute: 600,
    trustProxy: 'loopback, linklocal, uniquelocal',
    entitlementPublicKey: null,
    webRisk: null,
    ai: null,
  });
});

test('an empty value counts as unset', () => {
  expect(loadConfig({ DATABASE_URL, PORT: '', AI_BASE_URL: '' })).toEqual(
    loadConfig({ DATABASE_URL }),
  );
});

test("Web Risk defaults to Google's origin", () => {
  const { webRisk } = loadConfig({ DATABASE_URL, WEB_RISK_API_KEY: 'key' });

  expect(webRisk).toEqual({ baseUrl: 'https://webrisk.googleapis.com', apiKey: 'key' });
});

test('ENTITLEMENT_PUBLIC_KEY may have escaped line breaks', () => {
  const singleLinePem = ENTITLEMENT_PUBLIC_PEM.replaceAll('\n', '\\n');

  const config = loadConfig({ DATABASE_URL, ENTITLEMENT_PUBLIC_KEY: singleLinePem });

  expect(config.entitlementPublicKey).toBe(ENTITLEMENT_PUBLIC_PEM);
});

test.each([
  ['DATABASE_URL', 'missing', undefined],
  ['DATABASE_URL', 'for MySQL', 'mysql://database.test/hookless'],
  ['DATABASE_URL', 'not percent-encoded', 'postgres://hookless:50%off@database.test/hookless'],
  ['TRUST_PROXY', 'a hop count', '1'],
  ['TRUST_PROXY', 'a boolean', 'true'],
  ['PORT', 'not a number', 'http'],
  ['PORT', 'out of range', '65536'],
  ['RATE_LIMIT_PER_MINUTE', 'zero', '0'],
  ['ENTITLEMENT_PUBLIC_KEY', 'truncated', ENTITLEMENT_PUBLIC_PEM.slice(0, 60)],
  ['ENTITLEMENT_PUBLIC_KEY', 'a private key', generatePemKeyPair('P-256').privateKey],
  ['ENTITLEMENT_PUBLIC_KEY', 'on another curve', generatePemKeyPair('P-384').publicKey],
  ['WEB_RISK_BASE_URL', 'not an origin', 'https://webrisk.test/v1'],
  ['AI_BASE_URL', 'missing /v1', 'https://ai.test'],
  ['AI_BASE_URL', 'a URL with credentials', 'https://user:password@ai.test/v1'],
])('names %s when it is %s', (name, _, value) => {
  expect(() => loadConfig({ DATABASE_URL, AI_MODEL: 'model', [name]: value })).toThrow(name);
});

test('TRUST_PROXY accepts named subnets, addresses and CIDR ranges', () => {
  const proxyList = 'loopback, 192.0.2.1,2001:db8::/32';

  expect(loadConfig({ DATABASE_URL, TRUST_PROXY: proxyList }).trustProxy).toBe(proxyList);
});

test('AI_BASE_URL requires AI_MODEL', () => {
  expect(() => loadConfig({ DATABASE_URL, AI_BASE_URL: 'https://ai.test/v1' })).toThrow(
    'AI_MODEL is required',
  );
});

test('the error lists every invalid setting and no value', () => {
  expect(() => loadConfig({ DATABASE_URL: 'secret', PORT: 'secret' })).toThrow(
    new Error(
      'Invalid settings: DATABASE_URL must be a percent-encoded postgres:// URL; PORT must be an integer.',
    ),
  );
});

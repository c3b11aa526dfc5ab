import { generateKeyPairSync, randomUUID } from 'node:crypto';

import { SignJWT, UnsecuredJWT } from 'jose';

import { ENTITLEMENT_PUBLIC_PEM } from '../../dev/keys/entitlementKey.js';
import { createClaims, getEpochSeconds, signEntitlement } from './support/entitlement.js';
import { createInstall, createPremiumInstall } from './support/install.js';
import { setUpBackend } from './support/testBackend.js';
import { waitUntil } from './support/waitUntil.js';

const otherKeyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });

function createSigner(claims) {
  return (installId) => signEntitlement(installId, { claims });
}

function signWithEmbeddedKey(installId) {
  return new SignJWT(createClaims(installId))
    .setProtectedHeader({ alg: 'ES256', jwk: otherKeyPair.publicKey.export({ format: 'jwk' }) })
    .sign(otherKeyPair.privateKey);
}

function signWithPublicKeyAsSecret(installId) {
  return new SignJWT(createClaims(installId))
    .setProtectedHeader({ alg: 'HS256' })
    .sign(Buffer.from(ENTITLEMENT_PUBLIC_PEM));
}

const INVALID_TOKENS = [
  ['is missing', 401, () => undefined],
  ['is not a JWT', 401, () => 'premium'],
  ['has undecodable segments', 401, () => '%.%.%'],
  ['has expired', 401, createSigner({ exp: getEpochSeconds() - 1 })],
  ['has no exp', 401, createSigner({ exp: undefined })],
  ['has a past exp in milliseconds', 401, createSigner({ exp: Date.now() - 1000 })],
  ['has no sub', 401, createSigner({ sub: undefined })],
  ['has another audience', 401, createSigner({ aud: 'other-app' })],
  ['is signed by another key', 401, (installId) => signEntitlement(installId, otherKeyPair)],
  ['embeds its own key', 401, signWithEmbeddedKey],
  ['uses HS256', 401, signWithPublicKeyAsSecret],
  ['is unsigned', 401, (installId) => new UnsecuredJWT(createClaims(installId)).encode()],
  ['belongs to another install', 403, () => signEntitlement(randomUUID())],
];

const backend = setUpBackend();

describe.each(INVALID_TOKENS)('a token that %s', (_, expectedStatus, createToken) => {
  test.each(['/threat/url', '/ai/sms'])('reaches no provider through %s', async (path) => {
    const install = await createPremiumInstall(backend.url, createToken);

    await install.post(path).expect(expectedStatus);

    expect(backend.provider.requests).toEqual([]);
  });

  test('gets the free limit from /usage', async () => {
    const install = await createPremiumInstall(backend.url, createToken);

    await install.post('/usage').expect(200, { count: 1, limit: 10 });
  });
});

test('a rejected lookup is not counted', async () => {
  const install = createInstall(backend.url);

  await install.post('/threat/url').expect(401);

  expect(await backend.getUsageCount(install.id)).toBe(0);
});

test('a cached token is rejected after it expires', async () => {
  const exp = getEpochSeconds() + 3;
  const install = await createPremiumInstall(backend.url, createSigner({ exp }));
  await install.post('/threat/url').expect(200);

  await waitUntil(() => getEpochSeconds() >= exp);

  await install.post('/threat/url').expect(401);
});

test('a cached token is rejected for another install', async () => {
  const owner = await createPremiumInstall(backend.url);
  await owner.post('/threat/url').expect(200);

  await createInstall(backend.url, { token: owner.token }).post('/threat/url').expect(403);
});

test('an upper-case install id matches its token', async () => {
  const id = randomUUID().toUpperCase();
  const install = createInstall(backend.url, { id, token: await signEntitlement(id) });

  await install.post('/threat/url').expect(200);
});

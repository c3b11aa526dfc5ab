import { SignJWT } from 'jose';

import { ENTITLEMENT_PRIVATE_JWK } from '../../../dev/keys/entitlementKey.js';

export function getEpochSeconds() {
  return Math.floor(Date.now() / 1000);
}

export function createClaims(installId, overrides) {
  const iat = getEpochSeconds();
  return {
    aud: 'hookless',
    sub: installId,
    productId: 'monthly',
    iat,
    exp: iat + 3600,
    ...overrides,
  };
}

export function signEntitlement(installId, { claims, privateKey = ENTITLEMENT_PRIVATE_JWK } = {}) {
  return new SignJWT(createClaims(installId, claims))
    .setProtectedHeader({ alg: 'ES256' })
    .sign(privateKey);
}

import { createPublicKey } from 'node:crypto';

import { errors, jwtVerify } from 'jose';
import { LRUCache } from 'lru-cache';

const VERIFY_OPTIONS = {
  algorithms: ['ES256'],
  audience: 'hookless',
  requiredClaims: ['sub', 'exp'],
};

// An `exp` above this is in milliseconds. Read as seconds, it would never expire.
const MAX_EXPIRY_SECONDS = 1e11;

const MAX_CACHED_TOKENS = 10_000;

export function createEntitlementVerifier(publicKeyPem) {
  const publicKey = createPublicKey(publicKeyPem);
  // An install sends the same token with every request, and signature checks are CPU-intensive.
  const claimsByToken = new LRUCache({ max: MAX_CACHED_TOKENS });

  async function verifyToken(token) {
    try {
      const { payload } = await jwtVerify(token, publicKey, VERIFY_OPTIONS);
      claimsByToken.set(token, payload);
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  }

  /** Returns the install id that `token` entitles, or null if it is invalid or expired. */
  async function getEntitledInstallId(token) {
    const claims = claimsByToken.get(token) ?? (await verifyToken(token));
    if (typeof claims?.sub !== 'string') return null;
    const isCurrent = claims.exp * 1000 > Date.now() && claims.exp < MAX_EXPIRY_SECONDS;
    return isCurrent ? claims.sub.toLowerCase() : null;
  }

  return { getEntitledInstallId };
}

import { hash } from 'node:crypto';

import { LRUCache } from 'lru-cache';
import { array, object, string } from 'yup';

import { createJsonClient } from './jsonClient.js';
import { THREAT_TYPES } from './threatTypes.js';

const TIMEOUT_MS = 4_000;
const MAX_CACHED_THREATS = 10_000;

// Only `{}` means "no match". An object with other keys may be a proxy's or a portal's error.
const replySchema = object({
  threat: object({
    threatTypes: array(string().required().oneOf(THREAT_TYPES)).required().min(1),
    expireTime: string(),
  }),
})
  .required()
  .noUnknown();

function removePrivateParts(url) {
  const parsedUrl = new URL(url);
  parsedUrl.username = '';
  parsedUrl.password = '';
  parsedUrl.hash = '';
  return parsedUrl.href;
}

export function buildSearchPath(uri) {
  const query = new URLSearchParams({ uri });
  for (const threatType of THREAT_TYPES) query.append('threatTypes', threatType);
  return `/v1/uris:search?${query}`;
}

/** Creates a client for the Google Web Risk Lookup API. */
export function createWebRiskClient({ baseUrl, apiKey }) {
  const requestJson = createJsonClient({
    providerName: 'Web Risk',
    baseUrl,
    headers: { 'x-goog-api-key': apiKey },
    timeoutMs: TIMEOUT_MS,
    parseReply: (reply) => replySchema.validateSync(reply, { strict: true }),
  });
  // Google requires clients to cache a match until its expireTime, and no longer.
  const threatTypesByUriHash = new LRUCache({ max: MAX_CACHED_THREATS });

  /** Returns the threat types that list `url`. An empty array means no match. */
  async function findThreatTypes(url) {
    const uri = removePrivateParts(url);
    const uriHash = hash('sha256', uri);
    const cachedThreatTypes = threatTypesByUriHash.get(uriHash);
    if (cachedThreatTypes) return cachedThreatTypes;

    const { threat } = await requestJson({ method: 'GET', path: buildSearchPath(uri) });
    if (!threat) return [];
    const ttl = Date.parse(threat.expireTime) - Date.now();
    if (ttl > 0) threatTypesByUriHash.set(uriHash, threat.threatTypes, { ttl });
    return threat.threatTypes;
  }

  return { findThreatTypes };
}

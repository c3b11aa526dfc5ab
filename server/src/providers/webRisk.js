import { hash } from 'node:crypto';

import { LRUCache } from 'lru-cache';
import { array, object, string } from 'yup';

import { addBackoff } from './backoff.js';
import { createJsonClient } from './jsonClient.js';
import { THREAT_TYPES } from './threatTypes.js';

const PROVIDER_NAME = 'Web Risk';
const THREAT_TYPES_QUERY = THREAT_TYPES.map((type) => `threatTypes=${type}`).join('&');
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

/** Uses the encoding that the URL length limit measures. URLSearchParams escapes more characters. */
export function buildSearchPath(uri) {
  return `/v1/uris:search?uri=${encodeURIComponent(uri)}&${THREAT_TYPES_QUERY}`;
}

/** Creates a client for the Google Web Risk Lookup API. */
export function createWebRiskClient({ baseUrl, apiKey }) {
  const requestJson = createJsonClient({
    providerName: PROVIDER_NAME,
    baseUrl,
    headers: { 'x-goog-api-key': apiKey },
    timeoutMs: TIMEOUT_MS,
    parseReply: (reply) => replySchema.validateSync(reply, { strict: true }),
  });
  // Google requires clients to back off after errors, and to cache a match until its expireTime.
  const requestWithBackoff = addBackoff(PROVIDER_NAME, requestJson);
  const threatTypesByUriHash = new LRUCache({ max: MAX_CACHED_THREATS });

  /** Returns the threat types that list `url`. An empty array means no match. */
  async function findThreatTypes(url) {
    const uri = removePrivateParts(url);
    const uriHash = hash('sha256', uri);
    const cachedThreatTypes = threatTypesByUriHash.get(uriHash);
    if (cachedThreatTypes) return cachedThreatTypes;

    const { threat } = await requestWithBackoff({ method: 'GET', path: buildSearchPath(uri) });
    if (!threat) return [];
    const ttl = Date.parse(threat.expireTime) - Date.now();
    if (ttl > 0) threatTypesByUriHash.set(uriHash, threat.threatTypes, { ttl });
    return threat.threatTypes;
  }

  return { findThreatTypes };
}

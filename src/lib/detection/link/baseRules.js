import { SUSPICIOUS_TLDS } from '../lists/suspiciousTlds.js';
import { createBrandEvidence, findBrandInHost } from './brandMatch.js';

const MAX_ORDINARY_SUBDOMAIN_COUNT = 4;
const MAX_ORDINARY_URL_LENGTH = 120;

export function matchIpHost({ isIp, host }) {
  return isIp ? { params: { host } } : null;
}

// Parsing converts every non-ASCII host to Punycode, so this covers mixed scripts too.
export function matchPunycodeHost({ isPunycode, host, unicodeHost }) {
  return isPunycode ? { params: { host, unicodeHost } } : null;
}

export function matchAtSign({ url, host, hasUserinfo, path, query, fragment, isKnownSite }) {
  if (!url.includes('@')) return null;
  if (hasUserinfo) return { variant: 'userinfo', params: { host } };

  const hasOnlyHandles = !/[^/]@/.test(path) && !`${query}${fragment}`.includes('@');
  return hasOnlyHandles && isKnownSite ? null : { params: {} };
}

export function matchBrandMismatch(link) {
  return createBrandEvidence(findBrandInHost(link), link);
}

export function matchShortener({ isShortener, siteDomain }) {
  return isShortener ? { params: { site: siteDomain } } : null;
}

export function matchPlainHttp({ scheme }) {
  return scheme === 'http' ? { params: {} } : null;
}

export function matchSuspiciousTld({ topLevelDomain }) {
  return SUSPICIOUS_TLDS.has(topLevelDomain) ? { params: { ending: topLevelDomain } } : null;
}

export function matchManySubdomains({ subdomainCount, siteDomain }) {
  if (subdomainCount <= MAX_ORDINARY_SUBDOMAIN_COUNT) return null;
  return { params: { subdomainCount, site: siteDomain } };
}

export function matchLongUrl({ url }) {
  return url.length > MAX_ORDINARY_URL_LENGTH ? { params: { characterCount: url.length } } : null;
}
